import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/localization-provider';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { formatFigure } from '../figures/format-figure';
import { Text } from '../ui/text';
import { getSeriesAppearance } from './chart-series';
import type { MonthlyChartProps } from './monthly-chart';

type ChartLegendProps = Pick<MonthlyChartProps, 'series' | 'selection' | 'formatValue'>;

/** Names each series and shows its value in the selected month. */
export function ChartLegend({ series, selection, formatValue }: ChartLegendProps): ReactElement {
  const { colorScheme } = useTheme();
  const { capitalizeText, formatMonth } = useFormatter();
  const monthIndex = selection.months.indexOf(selection.selectedMonth);

  return (
    <View style={styles.legend}>
      <Text variant="labelSmall" isSecondary>
        {capitalizeText(formatMonth(selection.selectedMonth, 'withYear'))}
      </Text>
      {series.map(({ label, colorIndex, values }) => {
        const { color, hasSquareMarker } = getSeriesAppearance(colorIndex, colorScheme);
        return (
          <View key={colorIndex} accessible style={styles.item}>
            <View style={styles.name}>
              <View
                style={[
                  styles.marker,
                  hasSquareMarker && styles.squareMarker,
                  { backgroundColor: color },
                ]}
              />
              <Text variant="bodySmall">{label}</Text>
            </View>
            <Text variant="labelLarge" isNumeric>
              {formatFigure(values[monthIndex] ?? null, formatValue)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACING.xs },
  item: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  name: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  marker: { width: 10, height: 10, borderRadius: RADII.full },
  squareMarker: { borderRadius: 2 },
});
