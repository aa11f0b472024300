export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F2F2F7',
  surfacePressed: '#E5E5EA',
  separator: '#D1D1D6',
  text: '#000000',
  textSecondary: '#66666C',
  accent: '#D41C22',
  accentSoft: '#FDECEC',
  accentFill: '#E5252A',
  accentFillPressed: '#C21B20',
  onAccent: '#FFFFFF',
  /** The member's own message bubble and a selected chip. */
  inverse: '#1C1C1E',
  onInverse: '#FFFFFF',
  warning: '#A35405',
  warningSoft: '#FFF3E4',
  success: '#1A7A42',
  switchOn: '#34C759',
  snackbar: '#2C2C2E',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  blue: '#0A6FE0',
  indigo: '#5856D6',
};

export type ColorTokens = typeof LIGHT_COLORS;
export type ColorName = keyof ColorTokens;

const DARK_COLORS: ColorTokens = {
  background: '#000000',
  surface: '#1C1C1E',
  surfacePressed: '#3A3A3C',
  separator: '#38383A',
  text: '#FFFFFF',
  textSecondary: '#A5A5AC',
  accent: '#FF5A5D',
  accentSoft: '#2E1011',
  accentFill: '#E5252A',
  accentFillPressed: '#C21B20',
  onAccent: '#FFFFFF',
  inverse: '#F2F2F7',
  onInverse: '#000000',
  warning: '#FF9230',
  warningSoft: '#2A1806',
  success: '#30D158',
  switchOn: '#30D158',
  snackbar: '#3A3A3C',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  blue: '#409CFF',
  indigo: '#9593FF',
};

export const COLOR_TOKENS: Record<ColorScheme, ColorTokens> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** Tokens inside a sheet. A black sheet would have no edge against a black screen. */
export const ELEVATED_COLOR_TOKENS: Record<ColorScheme, ColorTokens> = {
  light: LIGHT_COLORS,
  dark: {
    ...DARK_COLORS,
    background: '#1C1C1E',
    surface: '#2C2C2E',
    surfacePressed: '#48484A',
    separator: '#48484A',
  },
};

/** Colors over video and photos, the same in both schemes. */
export const MEDIA_COLORS = {
  background: '#000000',
  foreground: '#FFFFFF',
  glass: 'rgba(20, 20, 22, 0.6)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  /** Under text that can lie over any part of a frame. */
  textScrim: 'rgba(0, 0, 0, 0.75)',
  track: 'rgba(255, 255, 255, 0.35)',
  transparent: 'rgba(0, 0, 0, 0)',
} as const;
