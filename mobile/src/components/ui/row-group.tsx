import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { Divider, type DividerInset } from './divider';

interface RowGroupProps {
  dividerInset?: DividerInset;
  children: ReactNode;
}

export function RowGroup({ dividerInset = 'text', children }: RowGroupProps): ReactElement {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, { backgroundColor: colors.surface }]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { borderRadius: RADII.lg, overflow: 'hidden' } });
