import { PALETTES, listColorTokens } from '@siltline/theme';
import type { Palette } from '@siltline/theme';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

/** Each variable holds "R G B" channels, so that opacity modifiers such as `bg-card/80` work. */
function createColorVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    listColorTokens(palette).map(([name, hexColor]) => [
      `--color-${name}`,
      Buffer.from(hexColor.slice(1), 'hex').join(' '),
    ]),
  );
}

const colors = Object.fromEntries(
  listColorTokens(PALETTES.light).map(([name]) => [
    name,
    `rgb(var(--color-${name}) / <alpha-value>)`,
  ]),
);

export default {
  content: { relative: true, files: ['./index.html', './src/**/*.{ts,tsx}'] },
  theme: {
    extend: {
      colors,
      borderColor: { DEFAULT: 'rgb(var(--color-border))' },
      fontSize: {
        title: ['1.375rem', { lineHeight: '1.75rem', fontWeight: '700' }],
        heading: ['1.0625rem', { lineHeight: '1.5rem', fontWeight: '600' }],
        caption: ['0.8125rem', '1.125rem'],
      },
      spacing: { card: '1.125rem' },
      boxShadow: { soft: '0 1px 2px rgb(15 23 42 / 0.04), 0 2px 8px rgb(15 23 42 / 0.04)' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(PALETTES.light),
        '@media screen and (prefers-color-scheme: dark)': {
          ':root': createColorVariables(PALETTES.dark),
        },
      }),
    ),
  ],
} satisfies Config;
