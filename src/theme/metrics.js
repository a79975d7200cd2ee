export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { tile: 12, field: 16, card: 20, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const MAIN_BUTTON_HEIGHT = 56;
export const PRESSED_OPACITY = 0.6;
export const MOTION_DURATION_MS = 180;

/** Below these window sizes, divided by the font scale, layouts use their compact form. */
export const NARROW_WIDTH = 360;
export const SHORT_HEIGHT = 700;

/** The `windowSize` of a long list: how many viewports of rows stay mounted. */
export const LIST_VIEWPORT_COUNT = 5;
