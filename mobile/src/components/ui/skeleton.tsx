import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';

export interface SkeletonProps {
  /** One block per element of the loaded screen. The default width is the full width. */
  blocks: readonly { height: number; width?: DimensionValue }[];
}

export function Skeleton({ blocks }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.stack}>
      {blocks.map((size, index) => (
        <View
          key={index}
          style={[styles.block, size, { backgroundColor: colors.surfaceVariant }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.lg },
  block: { borderRadius: RADII.lg },
});
