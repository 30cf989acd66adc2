import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '../../theme/metrics';

export const SCREEN_CONTENT_STYLE: ViewStyle = {
  gap: SPACING.lg,
  paddingHorizontal: SPACING.screen,
  paddingTop: SPACING.xs,
  paddingBottom: SPACING.xl,
};

export interface ScreenBodyProps {
  /** Pass false for a virtualized list, which brings its own scrolling and padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ScreenBody({
  isScrollable = true,
  bottomInset = 0,
  children,
}: ScreenBodyProps & { bottomInset?: number }): ReactElement {
  if (!isScrollable)
    return <View style={[styles.body, { paddingBottom: bottomInset }]}>{children}</View>;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[SCREEN_CONTENT_STYLE, { paddingBottom: SPACING.xl + bottomInset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
