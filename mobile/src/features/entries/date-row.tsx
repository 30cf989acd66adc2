import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePickerSheet } from '../../components/ui/date-picker-sheet';
import { ValueRow } from '../../components/ui/value-row';
import { getRecordedDate } from '../../domain/dates';
import { applyPickedDate, toPickerDate } from '../../domain/entries/entry-date';
import { useFormatter } from '../../i18n/localization-provider';
import { useServices } from '../../platform/services';
import { useToday } from '../../platform/use-today';
import { useEntryField, useEntryForm } from './entry-form-context';

export function DateRow(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatRecordedTime } = useFormatter();
  const { clock } = useServices();
  const today = useToday();
  const { form } = useEntryForm();
  const {
    field: { value: dateTime, onChange },
    fieldState,
  } = useEntryField('dateTime');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function changeDate(pickedDate: Date): void {
    onChange(applyPickedDate(dateTime, pickedDate));
    // Android's time dialog has no maximum, so a future time is reported at once.
    void form.trigger('dateTime');
  }

  return (
    <>
      <ValueRow
        label={t('common.date')}
        value={t('common.pair', {
          first: formatRelativeDate(getRecordedDate(dateTime), today),
          second: formatRecordedTime(dateTime),
        })}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <DatePickerSheet
        isOpen={isPickerOpen}
        title={t('common.date')}
        mode="datetime"
        value={toPickerDate(dateTime)}
        maximumDate={clock.now()}
        onSelect={changeDate}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
