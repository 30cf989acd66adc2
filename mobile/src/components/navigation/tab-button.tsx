import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { useIsCompactScreen } from '../ui/use-is-compact-screen';

interface TabButtonProps {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({
  icon: Icon,
  label,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.accent.fill : colors.surface;
  // On a compact screen a long label takes width from its neighbour. A percentage minWidth
  // would overflow, because Yoga resolves it against the whole bar and not against the parent.
  const flexBasis = useIsCompactScreen() ? 'auto' : 0;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, { flexBasis }]}
    >
      <View style={[styles.indicator, { backgroundColor }]}>
        <Icon size={22} color={isSelected ? colors.onAccent : colors.textSecondary} />
      </View>
      <Text
        variant={isSelected ? 'labelSmallStrong' : 'labelSmall'}
        isSecondary={!isSelected}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  indicator: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
