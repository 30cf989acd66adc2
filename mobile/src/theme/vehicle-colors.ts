import type { ColorScheme } from './colors';

export interface VehicleColors {
  /** Chart bars, lines and legend markers. */
  series: string;
  /** The body of the car illustration. */
  body: string;
}

const VEHICLE_PALETTE = [
  { light: '#138d82', dark: '#3fd6c8', body: '#7fd8d2' },
  { light: '#9a1a6e', dark: '#f58fcb', body: '#f7a8cd' },
  { light: '#a87b00', dark: '#f2c94c', body: '#ffdf80' },
  { light: '#3b46b8', dark: '#9aa5ff', body: '#aab4ff' },
  { light: '#d1572b', dark: '#ff9670', body: '#ffb199' },
  { light: '#4a6b12', dark: '#b4d65c', body: '#c2dd6b' },
  { light: '#2b8fd1', dark: '#7cc8f7', body: '#9cd3f7' },
  { light: '#5c4a3d', dark: '#d6c3ae', body: '#d6c3ae' },
] as const;

export const VEHICLE_COLOR_COUNT = VEHICLE_PALETTE.length;

/** Colours repeat after `VEHICLE_COLOR_COUNT` vehicles. */
export function getVehicleColors(colorIndex: number, colorScheme: ColorScheme): VehicleColors {
  const colors = VEHICLE_PALETTE[colorIndex % VEHICLE_COLOR_COUNT];
  if (colors === undefined) {
    throw new Error(`colorIndex must be a non-negative integer, received ${colorIndex}`);
  }
  return { series: colors[colorScheme], body: colors.body };
}
