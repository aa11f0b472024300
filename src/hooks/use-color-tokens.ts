import { createContext, use } from 'react';

import { COLOR_TOKENS, type ColorScheme, type ColorTokens } from '@/constants/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');
export const ElevatedColorsContext = createContext<ColorTokens | null>(null);

/** The scheme in effect here, after the member's preference and any `DarkAppearance`. */
export function useResolvedColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColorTokens(): ColorTokens {
  const scheme = useResolvedColorScheme();
  return use(ElevatedColorsContext) ?? COLOR_TOKENS[scheme];
}
