export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
  background: '#0C0B0A',
  surface: '#181614',
  surfaceRaised: '#26221E',
  border: '#2B2723',
  /** The outline of an unselected control, at 3:1 or more on each surface. */
  outline: '#7D756A',
  text: '#F3EEE6',
  textSecondary: '#B0A89C',
  accent: '#E9B24A',
  onAccent: '#1E1503',
  accentText: '#E9B24A',
  accentSurface: '#30260F',
  error: '#FF9187',
  errorSurface: '#351815',
  success: '#7BD39A',
  shadow: 'rgba(0, 0, 0, 0.5)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  media: '#000000',
  mediaScrim: 'rgba(12, 11, 10, 0.72)',
  onMedia: '#FFFFFF',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#F7F2E9',
  surface: '#FFFFFF',
  surfaceRaised: '#EFE8DA',
  border: '#E6DECE',
  outline: '#8A8174',
  text: '#1E1A15',
  textSecondary: '#655D52',
  accent: '#E5A93C',
  accentText: '#80530A',
  accentSurface: '#FBEDCF',
  error: '#B3261E',
  errorSurface: '#FCE8E5',
  success: '#1B6E3F',
  shadow: 'rgba(60, 42, 12, 0.16)',
  scrim: 'rgba(30, 26, 21, 0.45)',
};

export const COLORS: Record<ColorScheme, Colors> = {
  dark: DARK_COLORS,
  light: LIGHT_COLORS,
};

export const LOGO_COLORS = {
  light: '#FFD67A',
  middle: '#EDA832',
  dark: '#C9741A',
  triangle: '#2A1A03',
  highlight: '#FFF3D1',
};
