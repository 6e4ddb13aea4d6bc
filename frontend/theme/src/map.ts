import { PALETTES } from './colors';
import type { Tone } from './colors';
import { getStatusAppearance } from './status';

/** Map symbols lie on tiles of any brightness, so their colors ignore the color scheme. */
export const MAP_COLORS = {
  outline: PALETTES.light.card,
  cluster: PALETTES.light.text,
  drawing: PALETTES.light.primary,
  invalidDrawing: PALETTES.light.tones.error.border,
  reference: PALETTES.light.secondaryText,
};

export interface LegendEntry {
  color: string;
  label: string;
}

/** The neutral border is too faint on a map, and the active border too close to the info border. */
const MAP_TONE_COLORS: Partial<Record<Tone, string>> = { neutral: '#64748B', active: '#A855F7' };

export function getMapStatusColor(status: string): string {
  const { tone } = getStatusAppearance(status);
  return MAP_TONE_COLORS[tone] ?? PALETTES.light.tones[tone].border;
}

/** One entry for each color, naming all of `statuses` that have it. */
export function listLegendEntries(statuses: readonly string[]): LegendEntry[] {
  return [...new Set(statuses.map(getMapStatusColor))].map((color) => ({
    color,
    label: statuses
      .filter((status) => getMapStatusColor(status) === color)
      .map((status) => getStatusAppearance(status).label)
      .join(', '),
  }));
}
