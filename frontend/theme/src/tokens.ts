import type { Palette } from './colors';

/** The color names of both apps' Tailwind classes, as in `bg-card` and `text-warning-text`. */
export function listColorTokens(palette: Palette): [name: string, hexColor: string][] {
  const toneTokens = Object.entries(palette.tones).flatMap(([tone, colors]) =>
    Object.entries(colors).map(([part, hexColor]): [string, string] => [
      `${tone}-${part}`,
      hexColor,
    ]),
  );
  return [
    ['primary', palette.primary],
    ['primary-pressed', palette.primaryPressed],
    ['primary-tint', palette.primaryTint],
    ['on-primary', palette.onPrimary],
    ['page', palette.page],
    ['card', palette.card],
    ['input', palette.input],
    ['border', palette.border],
    ['foreground', palette.text],
    ['secondary', palette.secondaryText],
    ['danger', palette.danger],
    ...toneTokens,
  ];
}
