export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const RADII = {
  thumbnail: 8,
  option: 12,
  card: 16,
  sheet: 24,
  pill: 999,
};

export const DURATIONS_MS = { fast: 150, normal: 250 };

export const SCREEN_MARGIN = SPACING.xl;
export const MIN_TOUCH_SIZE = 44;
export const MAX_COLUMN_WIDTH = 560;
export const TAB_BAR_HEIGHT = 64;
export const TAB_BAR_MAX_WIDTH = 480;
