import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useIsLargeText } from './use-is-large-text';

/** Lays out fields or buttons side by side at equal widths, and stacks them for large text. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!isLargeText && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
