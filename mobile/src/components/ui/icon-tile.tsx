import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRoleName } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';

export const ICON_TILE_SIZE = 40;

interface IconTileProps {
  icon: LucideIcon;
  colorRole: ColorRoleName;
}

export function IconTile({ icon: Icon, colorRole }: IconTileProps): ReactElement {
  const { container, text } = useTheme().colors[colorRole];
  return (
    <View style={[styles.tile, { backgroundColor: container }]}>
      <Icon size={20} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
  },
});
