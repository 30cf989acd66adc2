export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;
export const RADII = { sm: 8, md: 12, lg: 16, sheet: 24, full: 999 } as const;
export const MINIMUM_TOUCH_TARGET = 48;
export const MOTION_DURATION_MS = 200;
/** Screens narrower than this use smaller figures and artwork. */
export const COMPACT_SCREEN_WIDTH = 375;
