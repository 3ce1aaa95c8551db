import type { ColorName } from '../../theme/colors';

export const BUTTON_TONES = {
  primary: { fill: 'accent', content: 'onAccent' },
  tinted: { fill: 'accentSurface', content: 'accentText' },
  neutral: { fill: 'surfaceRaised', content: 'text' },
  surface: { fill: 'surface', content: 'text' },
  destructive: { fill: 'errorSurface', content: 'error' },
  disabled: { fill: 'surfaceRaised', content: 'textSecondary' },
  plain: { fill: null, content: 'textSecondary' },
  link: { fill: null, content: 'accentText' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export type ButtonTone = keyof typeof BUTTON_TONES;
