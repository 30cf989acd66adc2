import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useServices } from '../../platform/services';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { FieldFrame, getFieldBoxStyle, type FieldFrameProps } from './field-frame';
import { InsideSheetContext } from './sheet-contexts';
import { Text } from './text';
import { useTextInputAppearance } from './use-text-input-appearance';

/** A longer unit would hide the number in a half-width field, so it follows the label instead. */
const MAXIMUM_INLINE_SUFFIX_LENGTH = 6;

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** Precedes the text in its own size: a currency symbol. */
  prefix?: string;
  /** A unit or status at the end of the field. */
  suffix?: string;
  /** A control at the end of the field. */
  trailing?: ReactNode;
  /** For the main amount of a form. */
  isLarge?: boolean;
  /** Tints the field, to mark a calculated value. */
  isHighlighted?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  suffix,
  trailing,
  isLarge = false,
  isHighlighted = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const { SheetTextInput } = useServices();
  const Input = use(InsideSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const variant = isLarge ? 'displaySmall' : 'input';
  const showsPlaceholder = inputProps.placeholder !== undefined && !inputProps.value && !isLarge;
  const appearance = useTextInputAppearance(
    inputProps.multiline || showsPlaceholder ? 'bodyLarge' : variant,
  );
  const isSuffixInLabel = !isLarge && (suffix?.length ?? 0) > MAXIMUM_INLINE_SUFFIX_LENGTH;

  return (
    <FieldFrame label={isSuffixInLabel ? `${label} (${suffix})` : label} hint={hint} error={error}>
      <View
        style={[
          getFieldBoxStyle(colors, { isFocused, hasError: error !== undefined }),
          isHighlighted && { backgroundColor: colors.accent.container },
        ]}
      >
        {prefix !== undefined && (
          <Text variant={variant} style={styles.prefix}>
            {prefix}
          </Text>
        )}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...appearance}
          {...inputProps}
          style={[
            appearance.style,
            isLarge && styles.large,
            inputProps.multiline && styles.multiline,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix !== undefined && !isSuffixInLabel && (
          <Text variant="labelMedium" isSecondary style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  prefix: { flexShrink: 0, marginEnd: SPACING.xs },
  suffix: { flexShrink: 0, marginStart: SPACING.xs },
  large: { minHeight: 64 },
  multiline: { minHeight: 112, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
