import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';

export interface RowContainerProps extends AccessibilityProps {
  onPress?: () => void;
  isDisabled?: boolean;
  /** A button at the end of the row, which a screen reader reaches separately. */
  action?: ReactNode;
}

/** The padding, press feedback and accessibility grouping that all rows share. */
export function RowContainer({
  onPress,
  isDisabled = false,
  action,
  children,
  ...accessibilityProps
}: RowContainerProps & { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const row = onPress ? (
    <Pressable
      role="button"
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.surfaceVariant },
        isDisabled && styles.disabled,
      ]}
    >
      {children}
    </Pressable>
  ) : (
    <View accessible {...accessibilityProps} style={styles.row}>
      {children}
    </View>
  );

  if (!action) return row;
  return (
    <View style={styles.rowWithAction}>
      <View style={styles.rowBesideAction}>{row}</View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  disabled: { opacity: 0.45 },
  rowWithAction: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.lg },
  rowBesideAction: { flex: 1 },
  action: { maxWidth: '42%' },
});
