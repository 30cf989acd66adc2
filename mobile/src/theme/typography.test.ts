import { getMaximumFontScale, getTextStyle } from './typography';

it('uses Bricolage Grotesque for Latin scripts', () => {
  expect(getTextStyle('headline', 'latin').fontFamily).toBe('BricolageGrotesque_700Bold');
});

it('uses the system font with a weight for other scripts', () => {
  expect(getTextStyle('headline', 'nonLatin')).toEqual({
    fontSize: 28,
    lineHeight: 34,
    fontWeight: 700,
  });
});

it('increases the line height for scripts with stacked marks', () => {
  expect(getTextStyle('bodyLarge', 'tall').lineHeight).toBe(26);
});

it.each([
  ['bodyLarge', 2],
  ['display', 1.5],
] as const)('scales %s text up to %d times', (variant, expected) => {
  expect(getMaximumFontScale(variant)).toBe(expected);
});
