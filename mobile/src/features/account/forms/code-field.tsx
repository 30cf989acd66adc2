import { AUTH_LIMITS } from '@tankwatt/contract';
import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldFrame, getFieldBoxStyle } from '../../../components/ui/field-frame';
import { Text } from '../../../components/ui/text';
import { toLatinDigits } from '../../../domain/text/digits';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme-provider';

const { codeLength } = AUTH_LIMITS;
/** Digits run left to right in every language. */
const DIGIT_DIRECTION = { direction: 'ltr' } as const;

interface CodeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Called when the last digit is typed, pasted or autofilled. */
  onComplete: () => void;
}

/** One text input behind a row of digit boxes, so that paste and autofill work as usual. */
export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  onComplete,
}: CodeFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const code: string = value;
  const activeIndex = Math.min(code.length, codeLength - 1);

  // `maxLength` would cut a pasted "482 913" before its space is removed.
  function handleChangeText(text: string): void {
    const nextCode = toLatinDigits(text).replace(/\D/g, '').slice(0, codeLength);
    onChange(nextCode);
    if (nextCode.length === codeLength && nextCode !== code) onComplete();
  }

  return (
    <FieldFrame label={t('account.fields.code')} error={fieldState.error?.message}>
      <View>
        <TextInput
          ref={ref}
          aria-label={t('account.fields.code')}
          value={code}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          keyboardAppearance={colorScheme}
          style={[StyleSheet.absoluteFill, { color: colors.background }]}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        <View aria-hidden style={[styles.boxes, DIGIT_DIRECTION]}>
          {Array.from({ length: codeLength }, (_, index) => (
            <View
              key={index}
              style={[
                getFieldBoxStyle(colors, {
                  isFocused: isFocused && index === activeIndex,
                  hasError: fieldState.invalid,
                }),
                styles.box,
              ]}
            >
              <Text variant="titleLarge" isNumeric maxFontSizeMultiplier={1.6}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'none' },
  box: { flex: 1, minHeight: 60, justifyContent: 'center', paddingHorizontal: 0 },
});
