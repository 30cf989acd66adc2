import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { Divider, type DividerInset } from './divider';

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  dividerInset?: DividerInset;
  children: ReactNode;
}

/** Gives an item of a virtualized list the appearance of a row inside a `RowGroup`. */
export function RowGroupItem({
  isFirst,
  isLast,
  dividerInset = 'text',
  children,
}: RowGroupItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider inset={dividerInset} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden' },
  first: { borderTopStartRadius: RADII.lg, borderTopEndRadius: RADII.lg },
  last: { borderBottomStartRadius: RADII.lg, borderBottomEndRadius: RADII.lg },
});
