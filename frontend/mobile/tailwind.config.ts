import path from 'node:path';
import { PALETTES, listColorTokens } from '@siltline/theme';
import type { Palette } from '@siltline/theme';
// @ts-expect-error The type declaration of nativewind/preset is empty.
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

function createColorVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    listColorTokens(palette).map(([name, hexColor]) => [`--color-${name}`, hexColor]),
  );
}

const colors = Object.fromEntries(
  listColorTokens(PALETTES.light).map(([name]) => [name, `var(--color-${name})`]),
);

export default {
  // Absolute, because other Expo projects that render this app re-export this file.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [nativewindPreset],
  theme: { extend: { colors } },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
