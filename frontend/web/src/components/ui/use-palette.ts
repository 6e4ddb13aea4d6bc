import { PALETTES } from '@siltline/theme';
import type { Palette } from '@siltline/theme';
import { useSyncExternalStore } from 'react';

const DARK_SCHEME_QUERY = '(prefers-color-scheme: dark)';

function subscribeToColorScheme(listener: () => void): () => void {
  const mediaQuery = matchMedia(DARK_SCHEME_QUERY);
  mediaQuery.addEventListener('change', listener);
  return () => mediaQuery.removeEventListener('change', listener);
}

/** The current scheme's colors, for charts and maps that cannot use Tailwind classes. */
export function usePalette(): Palette {
  const isDark = useSyncExternalStore(
    subscribeToColorScheme,
    () => matchMedia(DARK_SCHEME_QUERY).matches,
  );
  return PALETTES[isDark ? 'dark' : 'light'];
}
