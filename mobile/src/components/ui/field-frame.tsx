import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Colors } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(error ? `${label}, ${error}` : null);
  return (
    <View style={styles.frame}>
      <Text variant="labelMedium" isSecondary>
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="labelMedium" color={colors.error.text}>
          {error}
        </Text>
      ) : null}
      {hint && error === undefined ? (
        <Text variant="bodySmall" isSecondary>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function getFieldBoxStyle(
  colors: Colors,
  { isFocused, hasError }: { isFocused: boolean; hasError: boolean },
): ViewStyle {
  const borderWidth = isFocused || hasError ? 2 : 1;
  const validBorderColor = isFocused ? colors.outline : colors.inputBorder;
  return {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 15 - borderWidth,
    paddingVertical: 2 - borderWidth,
    borderWidth,
    borderRadius: RADII.md,
    borderColor: hasError ? colors.error.fill : validBorderColor,
    backgroundColor: colors.surface,
  };
}

const styles = StyleSheet.create({ frame: { gap: SPACING.xs } });
