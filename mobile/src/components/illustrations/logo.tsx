import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { LOGO_PATHS } from '../../theme/logo-paths';
import { ArtworkCanvas } from './artwork-canvas';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <ArtworkCanvas viewBoxWidth={100} viewBoxHeight={100} style={{ width: size }}>
      <G strokeWidth={4}>
        {LOGO_PATHS.map((path) => (
          <Path key={path.d} {...path} />
        ))}
      </G>
    </ArtworkCanvas>
  );
}
