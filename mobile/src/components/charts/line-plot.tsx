import type { ReactElement } from 'react';
import { I18nManager } from 'react-native';
import { LineChart, type DataSet } from 'react-native-gifted-charts';

import { useTheme } from '../../theme/theme-provider';
import { getSeriesAppearance, type PlotProps } from './chart-series';
import { DATA_ONLY_CHART_PROPS, PlotLayer } from './plot-layer';

const MARKER_SIZE = 8;
const LINE_THICKNESS = 2.5;

/** One line for each series, with a marker at the centre of each month that has a value. */
export function LinePlot({ series, monthCount, scale, width, height }: PlotProps): ReactElement {
  const { colorScheme, layoutDirection } = useTheme();
  const monthWidth = width / monthCount;
  // The library clips at its baseline, so the plot extends one marker below the lowest tick.
  const baseline = scale.minimum - ((scale.maximum - scale.minimum) * MARKER_SIZE) / height;

  const dataSet = series.map(({ colorIndex, values }): DataSet => {
    const { color, hasSquareMarker } = getSeriesAppearance(colorIndex, colorScheme);
    return {
      data: values.map((value) => (value === null ? {} : { value: value - baseline })),
      color,
      dataPointsColor: color,
      dataPointsShape: hasSquareMarker ? 'rectangular' : 'circular',
    };
  });

  // When I18nManager.isRTL, the library mirrors the lines itself, about the centre of its content.
  // The negative endSpacing makes that content exactly `width` wide.
  return (
    <PlotLayer isMirrored={layoutDirection === 'rtl' && !I18nManager.isRTL}>
      <LineChart
        {...DATA_ONLY_CHART_PROPS}
        dataSet={dataSet}
        interpolateMissingValues={false}
        maxValue={scale.maximum - baseline}
        width={width}
        height={height + MARKER_SIZE}
        initialSpacing={monthWidth / 2}
        spacing={monthWidth}
        endSpacing={-monthWidth / 2}
        thickness={LINE_THICKNESS}
        dataPointsWidth={MARKER_SIZE}
        dataPointsHeight={MARKER_SIZE}
        dataPointsRadius={(MARKER_SIZE + 1) / 2}
      />
    </PlotLayer>
  );
}
