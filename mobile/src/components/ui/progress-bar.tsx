import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ accessibilityLabel, progress }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
    >
      <View
        style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.accent.text }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, alignSelf: 'stretch', borderRadius: RADII.full, overflow: 'hidden' },
});
