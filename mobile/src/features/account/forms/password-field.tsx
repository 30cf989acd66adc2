import { AUTH_LIMITS } from '@tankwatt/contract';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '../../../components/forms/form-text-field';
import { IconButton } from '../../../components/ui/icon-button';

interface PasswordFieldProps<Values extends FieldValues, Output> extends Omit<
  FormTextFieldProps<Values, Output>,
  'label'
> {
  label?: string;
  /** Shows the length rule, and lets a password manager suggest a password. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues, Output>({
  label,
  isNew = false,
  ...fieldProps
}: PasswordFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const count = AUTH_LIMITS.minimumPasswordLength;

  return (
    <FormTextField
      label={label ?? t('account.fields.password')}
      hint={isNew ? t('account.fields.passwordLength', { count }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          accessibilityLabel={
            isVisible ? t('account.fields.hidePassword') : t('account.fields.showPassword')
          }
          edge="end"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
