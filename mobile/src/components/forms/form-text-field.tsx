import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '../ui/text-field';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'ref' | 'value' | 'error' | 'onChangeText' | 'onBlur'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** The fields that are validated again when this one changes. */
  dependentNames?: FieldPath<Values>[];
  /** Rewrites the text when the field loses focus. */
  formatOnBlur?: (text: string) => string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  dependentNames,
  formatOnBlur,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, ...field },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentNames } });

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={() => {
        const formattedText = formatOnBlur?.(value) ?? value;
        if (formattedText !== value) field.onChange(formattedText);
        field.onBlur();
      }}
    />
  );
}
