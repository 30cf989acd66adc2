import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { Divider } from '../ui/divider';
import { calculateAxisScale } from './axis-scale';
import { BarPlot } from './bar-plot';
import type { ChartSeries } from './chart-series';
import { LinePlot } from './line-plot';
import { MonthAxis } from './month-axis';
import type { MonthSelection } from './use-month-selection';
import { ValueAxis } from './value-axis';

export interface MonthlyChartProps {
  /** A single month is drawn as bars, because it has no line. */
  type: 'bar' | 'line';
  series: readonly ChartSeries[];
  selection: MonthSelection;
  formatValue: (value: number) => string;
  plotHeight?: number;
}

export function MonthlyChart({
  type,
  series,
  selection,
  formatValue,
  plotHeight = 120,
}: MonthlyChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);

  const { months, selectedMonth } = selection;
  const hasBars = type === 'bar' || months.length === 1;
  const Plot = hasBars ? BarPlot : LinePlot;
  const plottedValues = series.flatMap(({ values }) => values).filter((value) => value !== null);
  const scale = calculateAxisScale(hasBars ? [0, ...plottedValues] : plottedValues);

  function describeValues(monthIndex: number): string {
    const descriptions = series.map(({ label, values }) => {
      const value = values[monthIndex] ?? null;
      return `${label} ${value === null ? t('statistics.noData') : formatValue(value)}`;
    });
    return descriptions.join(', ');
  }

  return (
    <View style={styles.chart}>
      <ValueAxis ticks={scale.ticks} plotHeight={plotHeight} />
      <View style={styles.plot} onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}>
        {months.length > 1 && (
          <View style={styles.highlights}>
            {months.map((month) => (
              <View
                key={month}
                style={[
                  styles.highlight,
                  month === selectedMonth && { backgroundColor: colors.surfaceVariant },
                ]}
              />
            ))}
          </View>
        )}
        <View style={[styles.gridlines, { height: plotHeight }]}>
          {scale.ticks.map((tick) => (
            <Divider key={tick} />
          ))}
        </View>
        {plotWidth > 0 && (
          <Plot
            series={series}
            monthCount={months.length}
            scale={scale}
            width={plotWidth}
            height={plotHeight}
          />
        )}
        <MonthAxis
          {...selection}
          plotWidth={plotWidth}
          plotHeight={plotHeight}
          describeValues={describeValues}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm },
  plot: { flex: 1 },
  highlights: {
    position: 'absolute',
    top: -SPACING.sm,
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
  },
  highlight: { flex: 1, borderRadius: RADII.sm, opacity: 0.5 },
  gridlines: { position: 'absolute', width: '100%', justifyContent: 'space-between' },
});
