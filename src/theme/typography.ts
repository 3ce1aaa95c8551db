import type { TextStyle } from 'react-native';

// One family per weight, because Android otherwise substitutes a synthetic bold.
const DISPLAY = 'Manrope-Bold';
const REGULAR = 'Inter-Regular';
const MEDIUM = 'Inter-Medium';
const SEMIBOLD = 'Inter-SemiBold';

export const TYPOGRAPHY = {
  hero: {
    fontFamily: DISPLAY,
    fontSize: 36,
    lineHeight: 42,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: DISPLAY,
    fontSize: 30,
    lineHeight: 38,
    letterSpacing: -0.6,
  },
  heading: {
    fontFamily: DISPLAY,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  button: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: SEMIBOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: MEDIUM, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
