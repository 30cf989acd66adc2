import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '../../theme/illustration-colors';
import { ArtworkCanvas } from './artwork-canvas';

const { stroke, green, yellow } = ILLUSTRATION_COLORS;

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <ArtworkCanvas viewBoxWidth={100} viewBoxHeight={100} style={{ width: size }}>
      <G strokeWidth={4}>
        <Path d="M53 10C66 28 84 43 84 63a31 31 0 0 1-62 0C22 43 40 28 53 10Z" fill={stroke} />
        <Path d="M49 5C62 23 80 38 80 58a31 31 0 0 1-62 0C18 38 36 23 49 5Z" fill={green} />
        <Path d="M54 33 35 61h13l-4 19 20-29H51Z" fill={yellow} />
      </G>
    </ArtworkCanvas>
  );
}
