import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MINIMUM_TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { Text } from './text';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Names the object when `label` alone is ambiguous: "Restore Leaf". */
  accessibilityLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  isDestructive = false,
  isDisabled = false,
}: TextButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text
        variant="labelLarge"
        color={isDestructive ? colors.error.text : colors.accent.text}
        isCentered
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MINIMUM_TOUCH_TARGET,
    minWidth: MINIMUM_TOUCH_TARGET,
    justifyContent: 'center',
  },
});
