import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme-provider';
import type { MarkKind } from './calendar-marks';

const DOT_SIZE = 8;

interface CalendarDotProps {
  kind: MarkKind;
  isOnInverseSurface?: boolean;
}

/** The kinds differ in shape as well as in colour: a square, a disc and a ring. */
export function CalendarDot({ kind, isOnInverseSurface = false }: CalendarDotProps): ReactElement {
  const { colors } = useTheme();
  const { service, warning, onInverseSurface } = colors;
  const styleByKind: Record<MarkKind, ViewStyle> = {
    service: { backgroundColor: service.fill, borderColor: service.fill, borderRadius: 2 },
    reminder: { backgroundColor: warning.fill, borderColor: warning.text },
    estimate: { borderColor: warning.text, borderWidth: 1.5 },
  };
  return (
    <View
      style={[
        styles.dot,
        styleByKind[kind],
        isOnInverseSurface && { borderColor: onInverseSurface },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 1, borderRadius: RADII.full },
});
