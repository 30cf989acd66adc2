import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { G, Svg } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '../../theme/illustration-colors';

interface ArtworkCanvasProps {
  viewBoxWidth: number;
  viewBoxHeight: number;
  /** Sets the width; the height follows from the view box. */
  style: ViewStyle;
  children: ReactNode;
}

/** A decorative SVG with the stroke that all artwork shares. */
export function ArtworkCanvas({
  viewBoxWidth,
  viewBoxHeight,
  style,
  children,
}: ArtworkCanvasProps): ReactElement {
  return (
    <View aria-hidden style={[{ aspectRatio: viewBoxWidth / viewBoxHeight }, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${viewBoxWidth} ${viewBoxHeight}`}>
        <G
          fill="none"
          stroke={ILLUSTRATION_COLORS.stroke}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}
