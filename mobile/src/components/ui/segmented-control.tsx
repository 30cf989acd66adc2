import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Chip } from './chip';
import { useIsCompactScreen } from './use-is-compact-screen';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon; isDisabled?: boolean }[];
  /** Defaults to the number of options. */
  columnCount?: number;
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Chips of equal width for one choice of a few. They wrap when a label needs more width. */
export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  columnCount = options.length,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  // Three labels fit a compact screen in more languages when each takes only the width it needs.
  const hasEqualWidths = !useIsCompactScreen() || columnCount < 3;
  const minWidth = hasEqualWidths ? (`${Math.floor(99 / columnCount)}%` as const) : undefined;
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.row}>
      {options.map((option) => (
        <View key={option.value} style={[styles.cell, { minWidth }]}>
          <Chip
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            isDisabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.chip}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { flexGrow: 1, flexShrink: 1, padding: SPACING.xs },
  chip: { paddingHorizontal: 6 },
});
