import { PALETTES } from '@siltline/theme';
import type { Palette } from '@siltline/theme';
import { usePalette } from './use-palette';

/** Builds styles once for each palette. React Native compares no style that keeps its identity. */
export function createStylesHook<Styles>(createStyles: (palette: Palette) => Styles): () => Styles {
  const lightStyles = createStyles(PALETTES.light);
  const darkStyles = createStyles(PALETTES.dark);
  return function useStyles() {
    return usePalette() === PALETTES.dark ? darkStyles : lightStyles;
  };
}
