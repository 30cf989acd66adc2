import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/text';
import { addDaysToDate } from '../../../domain/dates';
import { useFormatter } from '../../../i18n/localization-provider';
import { useServices } from '../../../platform/services';
import { SPACING } from '../../../theme/metrics';
import { MAXIMUM_GRID_FONT_SCALE } from './calendar-day';

const REFERENCE_SUNDAY = '2023-01-01';
/** Some languages, such as Arabic and Swahili, do not abbreviate weekdays. */
const MAXIMUM_LABEL_LENGTH = 5;

export function WeekdayRow(): ReactElement {
  const formatter = useFormatter();
  const { firstWeekday } = useServices().deviceLocale;
  const dates = Array.from({ length: 7 }, (_, index) =>
    addDaysToDate(REFERENCE_SUNDAY, firstWeekday + index),
  );
  const fitsShortLabels = dates.every(
    (date) => formatter.formatDate(date, 'weekdayShort').length <= MAXIMUM_LABEL_LENGTH,
  );

  return (
    <View aria-hidden style={styles.row}>
      {dates.map((date) => (
        <Text
          key={date}
          variant="labelSmall"
          isSecondary
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAXIMUM_GRID_FONT_SCALE}
          style={styles.label}
        >
          {formatter.formatDate(date, fitsShortLabels ? 'weekdayShort' : 'weekdayNarrow')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: SPACING.xs },
  label: { flex: 1 },
});
