import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme-provider';

interface DirectionalIconProps {
  icon: LucideIcon;
  size: number;
  color: string;
}

/** An arrow or chevron, mirrored in right-to-left layouts. */
export function DirectionalIcon({ icon: Icon, size, color }: DirectionalIconProps): ReactElement {
  const { layoutDirection } = useTheme();
  return (
    <View style={layoutDirection === 'rtl' && styles.mirrored}>
      <Icon size={size} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
