import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import type { TouchableProps } from './touchable';

const SHADOW_OFFSETS = {
  button: [{ translateX: 2 }, { translateY: 3 }],
  card: [{ translateX: 3 }, { translateY: 4 }],
};

interface OutlinedPressableProps extends TouchableProps {
  elevation: keyof typeof SHADOW_OFFSETS;
  backgroundColor: string;
}

/** The one element of a screen to press next. Pressing moves it onto its solid shadow. */
export function OutlinedPressable({
  elevation,
  backgroundColor,
  style,
  ...pressableProps
}: OutlinedPressableProps): ReactElement {
  const { colors } = useTheme();
  const transform = SHADOW_OFFSETS[elevation];
  return (
    <View>
      <View style={[styles.shadow, { backgroundColor: colors.outlineShadow, transform }]} />
      <Pressable
        role="button"
        {...pressableProps}
        style={({ pressed }) => [
          styles.surface,
          { backgroundColor, borderColor: colors.outline },
          style,
          pressed && { transform },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { position: 'absolute', inset: 0, borderRadius: RADII.lg },
  surface: { borderWidth: 2, borderRadius: RADII.lg },
});
