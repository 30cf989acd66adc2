import type { TFunction } from 'i18next';
import type { TextInputProps } from 'react-native';

const MAXIMUM_NUMBER_LENGTH = 24;

/** Without `onSubmitEditing` the return key closes the keypad; with it the keypad stays open. */
export function getNumberKeyboardProps(
  t: TFunction,
  onSubmitEditing: TextInputProps['onSubmitEditing'],
): Omit<TextInputProps, 'style'> {
  return {
    inputMode: 'decimal',
    autoComplete: 'off',
    maxLength: MAXIMUM_NUMBER_LENGTH,
    returnKeyType: onSubmitEditing ? 'next' : 'done',
    // The iOS number pad has a button above it in place of a return key, in English by default.
    inputAccessoryViewButtonLabel: onSubmitEditing ? t('common.next') : t('common.done'),
    submitBehavior: onSubmitEditing ? 'submit' : 'blurAndSubmit',
    onSubmitEditing,
  };
}
