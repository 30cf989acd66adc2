import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRoleName } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { Text } from './text';

interface BadgeProps {
  label: string;
  colorRole: ColorRoleName;
  icon?: LucideIcon;
}

export function Badge({ label, colorRole, icon: Icon }: BadgeProps): ReactElement {
  const { container, text } = useTheme().colors[colorRole];
  return (
    <View style={styles.wrapper}>
      <View style={[styles.badge, { backgroundColor: container }]}>
        {Icon && <Icon size={14} color={text} />}
        <Text variant="labelSmallStrong" color={text}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as wide as its label in a column as well as in a row.
  wrapper: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sm,
  },
});
