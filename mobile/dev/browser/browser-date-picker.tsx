import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../src/components/ui/card';
import { IconButton } from '../../src/components/ui/icon-button';
import { Text } from '../../src/components/ui/text';
import { toIsoDate } from '../../src/domain/dates';
import type { DatePicker, DatePickerProps } from '../../src/platform/date-picker/date-picker';
import { RADII, SPACING } from '../../src/theme/metrics';
import { useTheme } from '../../src/theme/theme-provider';
import { FONT_FAMILIES } from '../../src/theme/typography';
import { MonthGrid } from './month-grid';

/** Has the layout of the inline picker on iOS. */
function BrowserDatePicker({
  mode,
  value,
  maximumDate,
  locale,
  onChange,
}: DatePickerProps): ReactElement {
  const [month, setMonth] = useState(() => startOfMonth(value));
  const nextMonth = addMonths(month, 1);
  const time = lightFormat(value, 'HH:mm');

  function selectDateTime(day: Date, selectedTime: string): void {
    const dateTime = new Date(`${toIsoDate(day)}T${selectedTime}`);
    onChange(maximumDate !== undefined && dateTime > maximumDate ? maximumDate : dateTime);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="titleMedium" style={styles.monthName}>
          {month.toLocaleDateString(locale, { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Previous month"
          isDirectional
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          accessibilityLabel="Next month"
          isDirectional
          isDisabled={maximumDate !== undefined && nextMonth > maximumDate}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <MonthGrid
        month={month}
        value={value}
        maximumDate={maximumDate}
        locale={locale}
        onChange={(day) => selectDateTime(day, time)}
      />
      {mode === 'datetime' && (
        <TimeRow time={time} onChange={(selectedTime) => selectDateTime(value, selectedTime)} />
      )}
    </Card>
  );
}

function TimeRow({
  time,
  onChange,
}: {
  time: string;
  onChange: (time: string) => void;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, styles.timeRow]}>
      <Text variant="bodyLargeStrong">Time</Text>
      <input
        type="time"
        aria-label="Time"
        value={time}
        onChange={(event) => onChange(event.target.value || time)}
        style={{
          padding: SPACING.sm,
          border: 0,
          borderRadius: RADII.sm,
          font: `16px ${FONT_FAMILIES[600]}`,
          color: colors.textPrimary,
          background: colors.surfaceVariant,
        }}
      />
    </View>
  );
}

export const browserDatePicker: DatePicker = { presentation: 'inline', Picker: BrowserDatePicker };

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.md },
  monthName: { flex: 1 },
  timeRow: { justifyContent: 'space-between', padding: SPACING.xs },
});
