import type { ColorScheme } from '../../theme/colors';
import { getVehicleColors } from '../../theme/vehicle-colors';
import type { AxisScale } from './axis-scale';

export interface ChartSeries {
  label: string;
  /** The vehicle's `colorIndex`, unique within a chart. */
  colorIndex: number;
  /** One value a month, in display units. Null is a gap. */
  values: readonly (number | null)[];
}

export interface PlotProps {
  series: readonly ChartSeries[];
  monthCount: number;
  scale: AxisScale;
  width: number;
  height: number;
}

/** Marker shapes alternate, so that neighbouring series differ in more than colour. */
export function getSeriesAppearance(
  colorIndex: number,
  colorScheme: ColorScheme,
): { color: string; hasSquareMarker: boolean } {
  return {
    color: getVehicleColors(colorIndex, colorScheme).series,
    hasSquareMarker: colorIndex % 2 === 1,
  };
}
