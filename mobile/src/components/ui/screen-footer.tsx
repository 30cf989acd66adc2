import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { ToastAnchor } from './toast-anchor';

/** Pins a screen's main action above the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  return (
    <ToastAnchor>
      <View style={[styles.footer, { backgroundColor: colors.background, paddingBottom }]}>
        {children}
      </View>
    </ToastAnchor>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
});
