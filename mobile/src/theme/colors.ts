import type { Accent } from '@tankwatt/contract';

export type ColorScheme = 'light' | 'dark';

interface ColorRole {
  fill: string;
  text: string;
  container: string;
}

export type ColorRoleName =
  'accent' | 'neutral' | 'warning' | 'error' | 'fuel' | 'charge' | 'service';

export interface Colors extends Record<ColorRoleName, ColorRole> {
  background: string;
  surface: string;
  surfaceVariant: string;
  divider: string;
  textPrimary: string;
  textSecondary: string;
  outline: string;
  outlineShadow: string;
  inputBorder: string;
  /** Text on `accent.fill` and `warning.fill`. */
  onAccent: string;
  /** Text on `error.fill`. */
  onError: string;
  /** A selected chip and the toast. */
  inverseSurface: string;
  onInverseSurface: string;
  /** An action on `inverseSurface`. */
  inverseAccent: string;
  scrim: string;
}

function defineRole(fill: string, text: string, container: string): ColorRole {
  return { fill, text, container };
}

const BASE_COLORS: Record<ColorScheme, Omit<Colors, 'accent' | 'inverseAccent'>> = {
  light: {
    background: '#f8f2e7',
    surface: '#fffdf7',
    surfaceVariant: '#ede4d3',
    divider: '#e6dccb',
    textPrimary: '#171714',
    textSecondary: '#68645c',
    outline: '#1f201d',
    outlineShadow: '#171714',
    inputBorder: '#8f8674',
    onAccent: '#171714',
    onError: '#fffdf7',
    inverseSurface: '#171714',
    onInverseSurface: '#f8f2e7',
    scrim: '#171714',
    neutral: defineRole('#8f8674', '#171714', '#ede4d3'),
    warning: defineRole('#ffd34f', '#6b4c00', '#fff1bd'),
    error: defineRole('#c62f2f', '#c62f2f', '#fff1ef'),
    fuel: defineRole('#cf6f1a', '#8f4a0c', '#ffe6cf'),
    charge: defineRole('#1f56a2', '#235f9e', '#dfecfa'),
    service: defineRole('#9063cf', '#5b3fa8', '#e9e3fa'),
  },
  dark: {
    background: '#1b1a16',
    surface: '#27251f',
    surfaceVariant: '#36332b',
    divider: '#3a372e',
    textPrimary: '#f6f0e3',
    textSecondary: '#b9b1a1',
    outline: '#f0e8d8',
    outlineShadow: '#79705d',
    inputBorder: '#8f8674',
    onAccent: '#171714',
    onError: '#171714',
    inverseSurface: '#f6f0e3',
    onInverseSurface: '#1b1a16',
    scrim: '#000000',
    neutral: defineRole('#8f8674', '#f6f0e3', '#36332b'),
    warning: defineRole('#ffd34f', '#ffdc7d', '#40350f'),
    error: defineRole('#ff7a70', '#ff9d94', '#402522'),
    fuel: defineRole('#f0a256', '#ffbe85', '#452c16'),
    charge: defineRole('#5489e6', '#a5cdf7', '#1d3350'),
    service: defineRole('#bb8bff', '#cbbcff', '#352a55'),
  },
};

export const ACCENT_ROLES: Record<ColorScheme, Record<Accent, ColorRole>> = {
  light: {
    green: defineRole('#69d89d', '#1b6f47', '#e2f5ea'),
    teal: defineRole('#6fd6d6', '#14666b', '#dcf3f2'),
    blue: defineRole('#8fc2f5', '#215a96', '#e1edfb'),
    purple: defineRole('#c3b0ff', '#5b3fa8', '#ece6fc'),
    pink: defineRole('#f7a8cd', '#96296a', '#fce4f0'),
    orange: defineRole('#ffb380', '#8f4a0c', '#ffe9d6'),
    lime: defineRole('#c2dd6b', '#52600f', '#eef4d3'),
  },
  dark: {
    green: defineRole('#69d89d', '#7fe0ad', '#1f3a2d'),
    teal: defineRole('#6fd6d6', '#86dcd6', '#173b3a'),
    blue: defineRole('#8fc2f5', '#a5cdf7', '#1d3350'),
    purple: defineRole('#c3b0ff', '#cbbcff', '#302a44'),
    pink: defineRole('#f7a8cd', '#ffb0d8', '#472038'),
    orange: defineRole('#ffb380', '#ffbe85', '#452c16'),
    lime: defineRole('#c2dd6b', '#d2de91', '#33381a'),
  },
};

export function createColors(colorScheme: ColorScheme, accent: Accent): Colors {
  const inverseScheme = colorScheme === 'light' ? 'dark' : 'light';
  return {
    ...BASE_COLORS[colorScheme],
    accent: ACCENT_ROLES[colorScheme][accent],
    inverseAccent: ACCENT_ROLES[inverseScheme][accent].text,
  };
}
