import { addDays } from 'date-fns/addDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../src/components/ui/text';
import { Touchable } from '../../src/components/ui/touchable';
import type { DatePickerProps } from '../../src/platform/date-picker/date-picker';
import { useServices } from '../../src/platform/services';
import { RADII } from '../../src/theme/metrics';
import { useTheme } from '../../src/theme/theme-provider';

interface MonthGridProps extends Pick<
  DatePickerProps,
  'value' | 'maximumDate' | 'locale' | 'onChange'
> {
  /** The first day of the month. */
  month: Date;
}

function listDays(firstDay: Date, dayCount: number): Date[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));
}

export function MonthGrid({
  month,
  value,
  maximumDate,
  locale,
  onChange,
}: MonthGridProps): ReactElement {
  const { colors } = useTheme();
  const { firstWeekday } = useServices().deviceLocale;
  const blankCellCount = (month.getDay() - firstWeekday + 7) % 7;

  return (
    <View style={styles.grid}>
      {listDays(addDays(month, -blankCellCount), 7).map((day) => (
        <Text key={day.getDay()} variant="labelSmall" isSecondary isCentered style={styles.weekday}>
          {day.toLocaleDateString(locale, { weekday: 'narrow' })}
        </Text>
      ))}
      <View style={{ width: `${blankCellCount * CELL_WIDTH_PERCENT}%` }} />
      {listDays(month, getDaysInMonth(month)).map((day) => {
        const isSelected = isSameDay(day, value);
        return (
          <Touchable
            key={day.getDate()}
            aria-label={day.toLocaleDateString(locale, { dateStyle: 'long' })}
            disabled={maximumDate !== undefined && day > maximumDate}
            onPress={() => onChange(day)}
            style={[styles.day, isSelected && { backgroundColor: colors.accent.fill }]}
          >
            <Text
              variant={isSelected ? 'bodyLargeStrong' : 'bodyLarge'}
              color={isSelected ? colors.onAccent : undefined}
            >
              {day.getDate().toLocaleString(locale)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const CELL_WIDTH_PERCENT = 14.28;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: `${CELL_WIDTH_PERCENT}%`, height: 24 },
  day: {
    width: `${CELL_WIDTH_PERCENT}%`,
    aspectRatio: 1.1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
  },
});
