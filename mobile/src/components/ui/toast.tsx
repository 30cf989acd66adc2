import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { MINIMUM_TOUCH_TARGET, MOTION_DURATION_MS, RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import type { LabeledAction } from './labeled-action';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ToastContent {
  message: string;
  /** Adds an Undo button. A rejection shows "Couldn't undo" and offers it again. */
  onUndo?: () => unknown;
  action?: LabeledAction;
}

export function Toast({ message, onUndo, action }: ToastContent): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
    >
      <Text color={colors.onInverseSurface} style={styles.message}>
        {message}
      </Text>
      <View style={styles.buttons}>
        {action && <ToastButton {...action} />}
        {onUndo && <ToastButton label={t('common.undo')} onPress={onUndo} />}
      </View>
    </Animated.View>
  );
}

function ToastButton({ label, onPress }: LabeledAction): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <Text variant="bodyLargeStrong" color={colors.inverseAccent}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.lg,
  },
  message: { flexGrow: 1, paddingHorizontal: 10, paddingVertical: 13 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  button: { minHeight: MINIMUM_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 10 },
});
