import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '../../../components/forms/form-text-field';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.fields.email')}
      inputMode="email"
      // Password managers pair a password with the field that is marked as the username.
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
