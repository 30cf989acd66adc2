import type { TextInputProps } from 'react-native';

import { MINIMUM_TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { getMaximumFontScale, getTextStyle, type TextVariant } from '../../theme/typography';

/** Returns the props that theme a borderless text input which fills its row. */
export function useTextInputAppearance(variant: TextVariant): TextInputProps {
  const { colors, colorScheme, script, layoutDirection } = useTheme();
  return {
    keyboardAppearance: colorScheme,
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.accent.text,
    maxFontSizeMultiplier: getMaximumFontScale(variant),
    style: {
      ...getTextStyle(variant, script),
      // A line height shifts the text of a single-line input on iOS.
      lineHeight: undefined,
      flex: 1,
      minWidth: 0,
      minHeight: MINIMUM_TOUCH_TARGET,
      paddingHorizontal: 0,
      paddingVertical: 0,
      color: colors.textPrimary,
      // Unlike Text, TextInput does not mirror its alignment.
      textAlign: layoutDirection === 'rtl' ? 'right' : 'left',
    },
  };
}
