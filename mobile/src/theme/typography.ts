import type { TextStyle } from 'react-native';

import type { ScriptCategory } from '../i18n/languages';

export const FONT_FAMILIES = {
  400: 'BricolageGrotesque_400Regular',
  500: 'BricolageGrotesque_500Medium',
  600: 'BricolageGrotesque_600SemiBold',
  700: 'BricolageGrotesque_700Bold',
  800: 'BricolageGrotesque_800ExtraBold',
} as const;

const TYPE_SCALE = {
  display: { fontSize: 52, lineHeight: 58, fontWeight: 800, letterSpacing: -1.5 },
  displaySmall: { fontSize: 36, lineHeight: 42, fontWeight: 800, letterSpacing: -1 },
  headline: { fontSize: 28, lineHeight: 34, fontWeight: 700, letterSpacing: -0.5 },
  titleLarge: { fontSize: 22, lineHeight: 28, fontWeight: 700, letterSpacing: -0.3 },
  titleMedium: { fontSize: 18, lineHeight: 24, fontWeight: 700, letterSpacing: 0 },
  titleSmall: { fontSize: 16, lineHeight: 22, fontWeight: 700, letterSpacing: 0 },
  input: { fontSize: 18, lineHeight: 24, fontWeight: 600, letterSpacing: 0 },
  bodyLarge: { fontSize: 16, lineHeight: 22, fontWeight: 400, letterSpacing: 0 },
  bodyLargeStrong: { fontSize: 16, lineHeight: 22, fontWeight: 600, letterSpacing: 0 },
  labelLarge: { fontSize: 15, lineHeight: 20, fontWeight: 600, letterSpacing: 0 },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: 400, letterSpacing: 0 },
  labelMedium: { fontSize: 14, lineHeight: 20, fontWeight: 500, letterSpacing: 0 },
  labelSmall: { fontSize: 12, lineHeight: 16, fontWeight: 500, letterSpacing: 0 },
  labelSmallStrong: { fontSize: 12, lineHeight: 16, fontWeight: 700, letterSpacing: 0 },
} as const;

const TALL_SCRIPT_LINE_HEIGHT_RATIO = 1.6;

export type TextVariant = keyof typeof TYPE_SCALE;

/** Without a limit iOS scales text to 357%, at which one word is wider than the screen. */
export function getMaximumFontScale(variant: TextVariant): number {
  return variant === 'display' || variant === 'displaySmall' ? 1.5 : 2;
}

/** Bricolage Grotesque covers only Latin scripts; the others use the system font. */
export function getTextStyle(variant: TextVariant, script: ScriptCategory): TextStyle {
  const { fontSize, lineHeight, fontWeight, letterSpacing } = TYPE_SCALE[variant];
  switch (script) {
    case 'latin':
      return { fontSize, lineHeight, letterSpacing, fontFamily: FONT_FAMILIES[fontWeight] };
    case 'nonLatin':
      return { fontSize, lineHeight, fontWeight };
    case 'tall':
      return {
        fontSize,
        lineHeight: Math.round(fontSize * TALL_SCRIPT_LINE_HEIGHT_RATIO),
        fontWeight,
      };
  }
}
