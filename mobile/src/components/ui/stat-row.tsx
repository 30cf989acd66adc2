import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COMPACT_SCREEN_WIDTH, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { Text } from './text';

const DIVIDER_WIDTH = 1;

interface StatRowProps {
  stats: readonly { label: string; value: string }[];
}

/** Labelled figures side by side, for use inside a `Card`. They wrap instead of truncating. */
export function StatRow({ stats }: StatRowProps): ReactElement {
  const { colors } = useTheme();
  const valueVariant =
    useWindowDimensions().width < COMPACT_SCREEN_WIDTH ? 'titleMedium' : 'titleLarge';
  return (
    <View style={styles.clip}>
      <View style={styles.row}>
        {stats.map(({ label, value }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}, ${value}`}
            style={[styles.stat, { borderColor: colors.divider }]}
          >
            <Text variant="bodySmall" isSecondary>
              {label}
            </Text>
            <Text variant={valueVariant}>{value}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin moves the divider of each line's first figure outside the clipped area.
  clip: { overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: SPACING.md,
    marginStart: -(SPACING.md + DIVIDER_WIDTH),
  },
  stat: { flexGrow: 1, flexShrink: 1, paddingStart: SPACING.md, borderStartWidth: DIVIDER_WIDTH },
});
