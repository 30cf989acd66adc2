import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../services';
import type { DatePicker, DatePickerProps } from './date-picker';

function IosDatePicker({ colorScheme, onChange, ...props }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...props}
      display="inline"
      themeVariant={colorScheme}
      onValueChange={(_event, value) => onChange(value)}
      style={styles.iosPicker}
    />
  );
}

/** Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog. */
function AndroidDatePicker({
  mode,
  value,
  maximumDate,
  onChange,
  onDismiss,
}: DatePickerProps): null {
  const { deviceLocale } = useServices();

  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: deviceLocale.uses24HourClock ?? undefined,
      onValueChange: (_event, dateTime) => onChange(dateTime),
      onDismiss,
      onError: onDismiss,
    });
  }

  const openDateDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      maximumDate,
      onValueChange: (_event, date) => (mode === 'date' ? onChange(date) : openTimeDialog(date)),
      onDismiss,
      onError: onDismiss,
    });
  });

  useEffect(() => openDateDialog(), []);

  return null;
}

export const iosDatePicker: DatePicker = { presentation: 'inline', Picker: IosDatePicker };
export const androidDatePicker: DatePicker = { presentation: 'dialog', Picker: AndroidDatePicker };

const styles = StyleSheet.create({
  iosPicker: { alignSelf: 'center' },
});
