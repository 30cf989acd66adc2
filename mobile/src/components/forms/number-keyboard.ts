import type { TextInputProps } from 'react-native';

const MAXIMUM_NUMBER_LENGTH = 24;

/** Without `onSubmitEditing` the return key closes the keypad; with it the keypad stays open. */
export function getNumberKeyboardProps(
  onSubmitEditing: TextInputProps['onSubmitEditing'],
): Omit<TextInputProps, 'style'> {
  return {
    inputMode: 'decimal',
    autoComplete: 'off',
    maxLength: MAXIMUM_NUMBER_LENGTH,
    // iOS shows a return key above a number pad only when returnKeyType is set.
    returnKeyType: onSubmitEditing ? 'next' : 'done',
    submitBehavior: onSubmitEditing ? 'submit' : 'blurAndSubmit',
    onSubmitEditing,
  };
}
