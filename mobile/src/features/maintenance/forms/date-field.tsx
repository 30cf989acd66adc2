import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormTextFieldProps } from '../../../components/forms/form-text-field';
import { DatePickerSheet } from '../../../components/ui/date-picker-sheet';
import { PickerField } from '../../../components/ui/picker-field';
import { parseIsoDate, toIsoDate, type IsoDate } from '../../../domain/dates';
import { useFormatter } from '../../../i18n/localization-provider';
import { useToday } from '../../../platform/use-today';

interface DateFieldProps<Values extends FieldValues, Output> extends Pick<
  FormTextFieldProps<Values, Output>,
  'control' | 'name' | 'label'
> {
  maximumDate?: Date;
}

/** Holds an `IsoDate`, or an empty string until a date is chosen. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  maximumDate,
}: DateFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const date: IsoDate | null = field.value || null;

  return (
    <>
      <PickerField
        label={label}
        value={date && formatter.formatDate(date, 'medium')}
        placeholder={t('maintenance.reminder.chooseDate')}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <DatePickerSheet
        isOpen={isOpen}
        title={label}
        mode="date"
        value={parseIsoDate(date ?? today)}
        maximumDate={maximumDate}
        onSelect={(value) => field.onChange(toIsoDate(value))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
