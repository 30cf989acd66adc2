import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { useTheme } from '../../theme/theme-provider';
import { getSeriesAppearance, type PlotProps } from './chart-series';
import { DATA_ONLY_CHART_PROPS, PlotLayer } from './plot-layer';

/** The share of a month's width that its bars may fill. */
const GROUP_WIDTH_RATIO = 0.78;
const SINGLE_BAR_WIDTH_RATIO = 0.56;
const MAXIMUM_BAR_WIDTH = 64;
const GAP_TO_BAR_RATIO = 0.16;
/** Keeps the bar of a zero value visible. */
const MINIMUM_BAR_HEIGHT = 2;
const MAXIMUM_BAR_RADIUS = 6;

/** One bar a month for each series, interleaved into groups. */
export function BarPlot({ series, monthCount, scale, width, height }: PlotProps): ReactElement {
  const { colorScheme, layoutDirection } = useTheme();
  const monthWidth = width / monthCount;
  const groupWidthInBars = series.length + (series.length - 1) * GAP_TO_BAR_RATIO;
  const barWidth = Math.min(
    (monthWidth * GROUP_WIDTH_RATIO) / groupWidthInBars,
    monthWidth * SINGLE_BAR_WIDTH_RATIO,
    MAXIMUM_BAR_WIDTH,
  );
  const groupSpacing = monthWidth - barWidth * groupWidthInBars;
  const barRadius = Math.min(barWidth / 3, MAXIMUM_BAR_RADIUS);

  const groups = Array.from({ length: monthCount }, (_, monthIndex) =>
    series.map(({ colorIndex, values }, seriesIndex): barDataItem => ({
      value: values[monthIndex] ?? 0,
      frontColor: getSeriesAppearance(colorIndex, colorScheme).color,
      spacing: seriesIndex === series.length - 1 ? groupSpacing : barWidth * GAP_TO_BAR_RATIO,
    })),
  );

  // The library applies initialSpacing as two nested paddings, so a transform sets the offset.
  return (
    <PlotLayer isMirrored={layoutDirection === 'rtl'}>
      <View style={{ transform: [{ translateX: groupSpacing / 2 }] }}>
        <BarChart
          {...DATA_ONLY_CHART_PROPS}
          data={groups.flat()}
          maxValue={scale.maximum}
          width={width}
          height={height}
          initialSpacing={0}
          endSpacing={0}
          barWidth={barWidth}
          minHeight={MINIMUM_BAR_HEIGHT}
          barBorderTopLeftRadius={barRadius}
          barBorderTopRightRadius={barRadius}
          disablePress
        />
      </View>
    </PlotLayer>
  );
}
