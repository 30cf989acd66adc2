import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme-provider';

/** A screen without a header, for a single message. */
export function CenteredScreen({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();

  return (
    <View
      style={[styles.screen, { backgroundColor: colors.background, paddingTop, paddingBottom }]}
    >
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.screen },
});
