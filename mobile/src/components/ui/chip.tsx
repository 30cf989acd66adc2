import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MINIMUM_TOUCH_TARGET, RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsCompactScreen } from './use-is-compact-screen';
import { useIsLargeText } from './use-is-large-text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** `radio` for one choice of several. */
  role?: 'button' | 'radio';
  icon?: LucideIcon;
  /** A chevron for a chip that opens a sheet, a cross for one that clears a filter. */
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  role = 'button',
  icon: Icon,
  trailingIcon: TrailingIcon,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompactScreen();
  const isLargeText = useIsLargeText();
  const color = isSelected ? colors.onInverseSurface : colors.textPrimary;
  const backgroundColor = isSelected ? colors.inverseSurface : colors.surface;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' ? isSelected : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isCompact && styles.compact, { backgroundColor }, style]}
    >
      {Icon && <Icon size={18} color={color} style={styles.icon} />}
      <Text variant="labelLarge" color={color} numberOfLines={isLargeText ? 2 : 1}>
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon size={16} color={color} style={styles.icon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MINIMUM_TOUCH_TARGET,
    minWidth: MINIMUM_TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
  },
  compact: { gap: SPACING.xs, paddingHorizontal: 10 },
  icon: { flexShrink: 0 },
});
