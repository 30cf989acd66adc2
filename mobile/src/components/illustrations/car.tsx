import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '../../theme/illustration-colors';
import { useTheme } from '../../theme/theme-provider';
import { getVehicleColors } from '../../theme/vehicle-colors';
import { ArtworkCanvas } from './artwork-canvas';

const { white, yellow } = ILLUSTRATION_COLORS;
const WHEEL_CENTERS_X = [48, 142];

/** Occupies 190 × 96 units. */
export function CarShape({ bodyColor }: { bodyColor: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d="M8 62c0-12 6-17 20-20l20-22c4-4 8-6 15-6h44c8 0 12 2 17 7l19 20c24 2 39 7 39 21v8c0 4-3 7-7 7H15c-4 0-7-3-7-7Z"
        fill={bodyColor}
      />
      <Path d="M44 42 58 26c2-2 4-3 7-3h17v19ZM91 23h15c4 0 7 1 10 4l14 15H91Z" fill={white} />
      <Path d="M168 54h12v8h-12Z" fill={yellow} />
      <Path d="M94 53h10" />
      {WHEEL_CENTERS_X.map((centerX) => (
        <G key={centerX}>
          <Circle cx={centerX} cy={76} r={15} fill={colors.outlineShadow} />
          <Circle cx={centerX} cy={76} r={7} fill={white} />
        </G>
      ))}
    </>
  );
}

export function Car({ colorIndex, width }: { colorIndex: number; width: number }): ReactElement {
  const { colorScheme } = useTheme();
  return (
    <ArtworkCanvas viewBoxWidth={190} viewBoxHeight={96} style={{ width }}>
      <CarShape bodyColor={getVehicleColors(colorIndex, colorScheme).body} />
    </ArtworkCanvas>
  );
}
