import { ACCENTS } from '@tankwatt/contract';

import { createColors, type Colors } from './colors';
import { getVehicleColors, VEHICLE_COLOR_COUNT } from './vehicle-colors';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const ROLE_NAMES = ['accent', 'neutral', 'warning', 'error', 'fuel', 'charge', 'service'] as const;
const THEMES = COLOR_SCHEMES.flatMap((scheme) => ACCENTS.map((accent) => ({ scheme, accent })));

function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function calculateContrast(colorPair: string[]) {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors: Colors) {
  const surfaces = [colors.background, colors.surface];
  const tintedSurfaces = [...surfaces, colors.surfaceVariant, colors.accent.container];
  return [
    ...tintedSurfaces.map((surface) => [colors.textPrimary, surface]),
    ...tintedSurfaces.map((surface) => [colors.textSecondary, surface]),
    ...ROLE_NAMES.flatMap((name) =>
      [...surfaces, colors[name].container].map((surface) => [colors[name].text, surface]),
    ),
    [colors.onAccent, colors.accent.fill],
    [colors.onAccent, colors.warning.fill],
    [colors.onError, colors.error.fill],
    [colors.onInverseSurface, colors.inverseSurface],
    [colors.inverseAccent, colors.inverseSurface],
  ];
}

it.each(THEMES)(
  'gives all text a contrast of 4.5 in $scheme with $accent',
  ({ scheme, accent }) => {
    const textPairs = listTextPairs(createColors(scheme, accent));

    expect(textPairs.filter((pair) => calculateContrast(pair) < 4.5)).toEqual([]);
  },
);

it.each(COLOR_SCHEMES)('gives chart colours and field borders a contrast of 3 in %s', (scheme) => {
  const { surface, inputBorder, fuel, charge, service } = createColors(scheme, 'green');
  const seriesColors = Array.from(
    { length: VEHICLE_COLOR_COUNT },
    (_, colorIndex) => getVehicleColors(colorIndex, scheme).series,
  );
  const graphicColors = [...seriesColors, inputBorder, fuel.fill, charge.fill, service.fill];

  expect(graphicColors.filter((color) => calculateContrast([color, surface]) < 3)).toEqual([]);
});
