import { PALETTES } from '@siltline/theme';
import type { ColorScheme, Palette } from '@siltline/theme';
import { useColorScheme } from 'react-native';

export function useSystemColorScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** The color tokens, for props that take a color instead of a class name. */
export function usePalette(): Palette {
  return PALETTES[useSystemColorScheme()];
}
