import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getNumberKeyboardProps } from '../../../components/forms/number-keyboard';
import type { TextFieldProps } from '../../../components/ui/text-field';
import type { AmountField } from '../../../domain/entries/entry-amounts';
import { createEntryDraft, getAmountFieldFormat } from '../../../domain/entries/entry-draft';
import { formatNumberInput, reformatNumberInput } from '../../../domain/text/number-input';
import { useFormatter } from '../../../i18n/localization-provider';
import { useEntryField, useEntryForm, useEntrySelector } from '../entry-form-context';

/** Returns the props of a field that shows its typed text, or else its saved, default or derived amount. */
export function useAmountField(
  name: AmountField,
  nextName: AmountField | null,
): Omit<TextFieldProps, 'label'> & { value: string } {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const { form, inputContext } = useEntryForm();
  const {
    field: { ref, value: typedText, onChange },
    fieldState,
  } = useEntryField(name);
  const amount = useEntrySelector(
    (input, context) => createEntryDraft(input, context).amounts[name],
  );
  const isDerived = useEntrySelector(
    (input, context) => createEntryDraft(input, context).derivedField === name,
  );
  const [isFocused, setIsFocused] = useState(false);

  const format = getAmountFieldFormat(name, inputContext.settings.currency);
  const amountText = formatNumberInput(amount, format, locale);
  // A cleared field stays empty while it has focus, so that a new number can be typed.
  const showsTypedText = typedText !== null && (typedText !== '' || isFocused);

  function handleBlur(): void {
    setIsFocused(false);
    const formattedText = typedText && reformatNumberInput(typedText, format, locale);
    if (formattedText !== typedText) onChange(formattedText);
  }

  return {
    ...getNumberKeyboardProps(t, nextName === null ? undefined : () => form.setFocus(nextName)),
    ref,
    value: showsTypedText ? typedText : amountText,
    placeholder: formatNumberInput(amount ?? 0, format, locale),
    hint: isDerived ? t('entries.calculated') : undefined,
    error: fieldState.error?.message,
    isHighlighted: isDerived,
    selectTextOnFocus: !showsTypedText && amount !== null,
    onChangeText: onChange,
    onFocus: () => setIsFocused(true),
    onBlur: handleBlur,
  };
}
