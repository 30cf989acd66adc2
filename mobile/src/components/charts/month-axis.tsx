import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../../i18n/localization-provider';
import { SPACING } from '../../theme/metrics';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import type { MonthSelection } from './use-month-selection';
import { MAXIMUM_AXIS_FONT_SCALE } from './value-axis';

/** The average width of a character in the `labelSmall` variant. */
const LABEL_CHARACTER_WIDTH = 7;

interface MonthAxisProps extends MonthSelection {
  plotWidth: number;
  plotHeight: number;
  /** Returns the values of a month as text for a screen reader. */
  describeValues: (monthIndex: number) => string;
}

/** A button for each month that covers its column of the plot. Numbers replace names that do not fit. */
export function MonthAxis({
  months,
  selectedMonth,
  onSelectMonth,
  plotWidth,
  plotHeight,
  describeValues,
}: MonthAxisProps): ReactElement {
  const { formatMonth, formatNumber } = useFormatter();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAXIMUM_AXIS_FONT_SCALE);
  const maximumLength = plotWidth / months.length / (LABEL_CHARACTER_WIDTH * fontScale);
  const usesNumbers =
    plotWidth > 0 && months.some((month) => formatMonth(month, 'short').length > maximumLength);

  return (
    <View style={styles.axis}>
      {months.map((month, monthIndex) => (
        <Touchable
          key={month}
          aria-label={`${formatMonth(month, 'long')}, ${describeValues(monthIndex)}`}
          aria-selected={month === selectedMonth}
          onPress={() => onSelectMonth(month)}
          style={[styles.month, { paddingTop: plotHeight + SPACING.sm }]}
        >
          <Text
            variant={month === selectedMonth ? 'labelSmallStrong' : 'labelSmall'}
            isSecondary={month !== selectedMonth}
            numberOfLines={1}
            maxFontSizeMultiplier={MAXIMUM_AXIS_FONT_SCALE}
          >
            {usesNumbers ? formatNumber(Number(month.slice(-2))) : formatMonth(month, 'short')}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row' },
  month: { flex: 1, alignItems: 'center', paddingBottom: SPACING.xs },
});
