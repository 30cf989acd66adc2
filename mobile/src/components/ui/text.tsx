import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../../theme/theme-provider';
import { getMaximumFontScale, getTextStyle, type TextVariant } from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** A theme colour. Takes precedence over `isSecondary`. */
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
  /** Uses tabular figures, so that numbers in a column align. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'bodyLarge',
  color,
  isSecondary = false,
  isCentered = false,
  isNumeric = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, script, layoutDirection } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaximumFontScale(variant)}
      {...textProps}
      style={[
        getTextStyle(variant, script),
        {
          color: color ?? (isSecondary ? colors.textSecondary : colors.textPrimary),
          writingDirection: layoutDirection,
        },
        styles.text,
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
