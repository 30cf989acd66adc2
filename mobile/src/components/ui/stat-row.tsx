import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { Text } from './text';
import { useIsCompactScreen } from './use-is-compact-screen';

const DIVIDER_WIDTH = 1;

interface StatRowProps {
  stats: readonly { label: string; value: string }[];
}

/** Labelled figures side by side, for use inside a `Card`. They wrap instead of truncating. */
export function StatRow({ stats }: StatRowProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompactScreen();
  const paddingStart = isCompact ? SPACING.sm : SPACING.md;
  // Moves the divider of each line's first figure outside the clipped area.
  const marginStart = -(paddingStart + DIVIDER_WIDTH);
  return (
    <View style={styles.clip}>
      <View style={[styles.row, { marginStart }]}>
        {stats.map(({ label, value }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}, ${value}`}
            style={[styles.stat, { paddingStart, borderColor: colors.divider }]}
          >
            <Text variant="bodySmall" isSecondary>
              {label}
            </Text>
            <Text variant={isCompact ? 'titleMedium' : 'titleLarge'}>{value}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    rowGap: SPACING.md,
  },
  stat: { flexGrow: 1, flexShrink: 1, borderStartWidth: DIVIDER_WIDTH },
});
