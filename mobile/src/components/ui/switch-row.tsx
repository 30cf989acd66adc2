import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { RowContainer } from './row-container';
import { Text } from './text';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large touch target. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  const { colors, layoutDirection } = useTheme();
  const checkedOffset = layoutDirection === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbOffset = value ? checkedOffset : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: MOTION_DURATION_MS }) }],
  }));

  return (
    <RowContainer
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
    >
      <View style={styles.labels}>
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="bodySmall" isSecondary>
            {description}
          </Text>
        )}
      </View>
      <View
        style={[styles.track, { backgroundColor: value ? colors.accent.text : colors.inputBorder }]}
      >
        <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbStyle]} />
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: RADII.full },
  thumb: { width: 22, height: 22, borderRadius: RADII.full },
});
