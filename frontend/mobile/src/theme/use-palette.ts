import { PALETTES } from '@siltline/theme';
import type { ColorScheme, Palette } from '@siltline/theme';
import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

/** Saves every text and icon a subscription of its own to the color scheme. */
export const PaletteContext = createContext<Palette>(PALETTES.light);

export function useSystemColorScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** The color tokens, for styles and for props that take a color. */
export function usePalette(): Palette {
  return useContext(PaletteContext);
}
