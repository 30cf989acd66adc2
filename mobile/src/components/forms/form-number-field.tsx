import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { reformatNumberInput, type NumberInputFormat } from '../../domain/text/number-input';
import { useFormatter } from '../../i18n/localization-provider';
import { FormTextField, type FormTextFieldProps } from './form-text-field';
import { getNumberKeyboardProps } from './number-keyboard';

interface FormNumberFieldProps<Values extends FieldValues, Output> extends FormTextFieldProps<
  Values,
  Output
> {
  format: NumberInputFormat;
}

/** Holds the typed text, and on blur shows the number as it was read. */
export function FormNumberField<Values extends FieldValues, Output>({
  format,
  ...fieldProps
}: FormNumberFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  return (
    <FormTextField
      {...getNumberKeyboardProps(t, fieldProps.onSubmitEditing)}
      {...fieldProps}
      formatOnBlur={(text) => reformatNumberInput(text, format, locale)}
    />
  );
}
