import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { OutlinedPressable } from './outlined-pressable';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsCompactScreen } from './use-is-compact-screen';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `primary` button. */
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const labelVariant = useIsCompactScreen() ? 'titleSmall' : 'titleMedium';
  const displayedVariant = isDisabled ? 'secondary' : variant;
  const { backgroundColor, color } = {
    primary: { backgroundColor: colors.accent.fill, color: colors.onAccent },
    secondary: { backgroundColor: colors.surfaceVariant, color: colors.textPrimary },
    destructive: { backgroundColor: colors.error.fill, color: colors.onError },
  }[displayedVariant];

  const pressableProps = {
    'aria-label': label,
    'aria-busy': isBusy,
    disabled: isDisabled || isBusy,
    onPress: () => onPress(),
  };
  const content = (
    <>
      {isBusy ? <ActivityIndicator color={color} /> : Icon && <Icon size={20} color={color} />}
      <Text variant={labelVariant} color={color} isCentered>
        {label}
      </Text>
    </>
  );

  if (displayedVariant === 'primary') {
    return (
      <OutlinedPressable
        {...pressableProps}
        elevation="button"
        backgroundColor={backgroundColor}
        style={styles.button}
      >
        {content}
      </OutlinedPressable>
    );
  }
  return (
    <Touchable {...pressableProps} style={[styles.button, { backgroundColor }]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.lg,
  },
});
