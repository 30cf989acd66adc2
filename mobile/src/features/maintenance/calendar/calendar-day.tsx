import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';

import { Text } from '../../../components/ui/text';
import { Touchable } from '../../../components/ui/touchable';
import { useFormatter } from '../../../i18n/localization-provider';
import type { Colors } from '../../../theme/colors';
import { MINIMUM_TOUCH_TARGET, RADII } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme-provider';
import { CalendarDot } from './calendar-dot';
import { MARK_KINDS } from './calendar-marks';

/** The largest text scale at which two digits fit one of seven columns. */
export const MAXIMUM_GRID_FONT_SCALE = 1.4;

export type DayMarking = NonNullable<CalendarProps['markedDates']>[string];

interface CalendarDayProps {
  date?: DateData;
  marking?: DayMarking;
  onPress?: (date?: DateData) => void;
}

export function CalendarDay({
  date,
  marking = {},
  onPress,
}: CalendarDayProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  if (date === undefined) return null;

  const { color, backgroundColor } = getDayColors(marking, colors);
  const markKinds = MARK_KINDS.filter((kind) => marking.dots?.some((dot) => dot.key === kind));
  const labels = [
    formatter.formatDate(date.dateString, 'weekdayDayMonth'),
    ...(marking.today ? [t('common.today')] : []),
    ...markKinds.map((kind) => t(`maintenance.calendar.${kind}`)),
  ];

  return (
    <Touchable
      aria-label={labels.join(', ')}
      aria-selected={marking.selected}
      onPress={() => onPress?.(date)}
      style={[styles.day, { backgroundColor }]}
    >
      <Text
        variant={marking.selected || marking.today ? 'bodyLargeStrong' : 'bodyLarge'}
        color={color}
        maxFontSizeMultiplier={MAXIMUM_GRID_FONT_SCALE}
      >
        {formatter.formatNumber(date.day)}
      </Text>
      <View style={styles.dots}>
        {markKinds.map((kind) => (
          <CalendarDot key={kind} kind={kind} isOnInverseSurface={marking.selected} />
        ))}
      </View>
    </Touchable>
  );
}

function getDayColors(
  { selected, today }: DayMarking,
  colors: Colors,
): { color: string; backgroundColor: string } {
  if (selected) return { color: colors.onInverseSurface, backgroundColor: colors.inverseSurface };
  if (today) return { color: colors.accent.text, backgroundColor: colors.accent.container };
  return { color: colors.textPrimary, backgroundColor: colors.surface };
}

const styles = StyleSheet.create({
  day: {
    minHeight: MINIMUM_TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 4,
    borderRadius: RADII.md,
  },
  dots: { position: 'absolute', bottom: 6, flexDirection: 'row', gap: 2 },
});
