/** Artwork keeps these colours in both colour schemes. */
export const ILLUSTRATION_COLORS = {
  stroke: '#171714',
  white: '#fffdf7',
  green: '#69d89d',
  yellow: '#ffd34f',
  orange: '#ffc08f',
  blue: '#9cc9f5',
  purple: '#c3b0ff',
} as const;
