import { ILLUSTRATION_COLORS } from './illustration-colors';

const { stroke, green, yellow } = ILLUSTRATION_COLORS;

/** The shadow, the drop and the bolt, in a 100 × 100 view box. */
export const LOGO_PATHS = [
  { d: 'M53 10C66 28 84 43 84 63a31 31 0 0 1-62 0C22 43 40 28 53 10Z', fill: stroke },
  { d: 'M49 5C62 23 80 38 80 58a31 31 0 0 1-62 0C18 38 36 23 49 5Z', fill: green },
  { d: 'M54 33 35 61h13l-4 19 20-29H51Z', fill: yellow },
];
