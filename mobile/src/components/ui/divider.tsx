import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { ICON_TILE_SIZE } from './icon-tile';

const INSETS = { none: 0, text: SPACING.lg, tile: SPACING.lg + ICON_TILE_SIZE + SPACING.md };

/** `tile` starts the line after a row's `IconTile`. */
export type DividerInset = keyof typeof INSETS;

export function Divider({ inset = 'none' }: { inset?: DividerInset }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ height: 1, marginStart: INSETS[inset], backgroundColor: colors.divider }} />
  );
}
