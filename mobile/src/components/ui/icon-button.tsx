import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MINIMUM_TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { DirectionalIcon } from './directional-icon';
import { Touchable } from './touchable';

const ICON_SIZE = 24;
const ICON_INSET = (MINIMUM_TOUCH_TARGET - ICON_SIZE) / 2;

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  isDirectional?: boolean;
  isDisabled?: boolean;
  /** A smaller, lighter icon, for an action that repeats on each row. */
  isSecondary?: boolean;
  /** Aligns the icon, instead of the touch target, with that edge of the parent. */
  edge?: 'start' | 'end';
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  isDirectional = false,
  isDisabled = false,
  isSecondary = false,
  edge,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const iconProps = isSecondary
    ? { size: 20, color: colors.textSecondary }
    : { size: ICON_SIZE, color: colors.textPrimary };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, edge && styles[edge]]}
    >
      {isDirectional ? <DirectionalIcon icon={Icon} {...iconProps} /> : <Icon {...iconProps} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MINIMUM_TOUCH_TARGET,
    height: MINIMUM_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  start: { marginStart: -ICON_INSET },
  end: { marginEnd: -ICON_INSET },
});
