import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Room above the highest tick for a marker. */
const TOP_OVERFLOW = 8;

/** Makes a gifted chart draw only its data, with its origin at the bottom of the layer's parent. */
export const DATA_ONLY_CHART_PROPS = {
  hideAxesAndRules: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: TOP_OVERFLOW,
  disableScroll: true,
  // The library starts timers of this length even when isAnimated is false.
  animationDuration: 0,
} as const;

interface PlotLayerProps {
  isMirrored: boolean;
  children: ReactNode;
}

/** The library positions with left and right, so it is laid out left to right and then mirrored. */
export function PlotLayer({ isMirrored, children }: PlotLayerProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.layer, { direction: 'ltr', transform: [{ scaleX: isMirrored ? -1 : 1 }] }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: -TOP_OVERFLOW,
    bottom: 0,
    width: '100%',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
