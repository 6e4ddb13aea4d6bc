import type { LoadFactors } from '../loads';
import { formatCount, normalizeText } from '../text';

export const BMP_FIELD_HINTS = {
  drainageAcres: 'All the land that drains here, including the areas of BMPs upstream.',
  mainLandUse: 'Covers the acres that the other land uses leave.',
  downstreamBmpId: 'The next BMP in a series, so that no pound is credited twice.',
  externalId: 'Its number in your inventory or GIS.',
  noLandUses: 'There are no land uses yet. An administrator adds them under Loading rates.',
  noBmpTypes: 'There are no types yet. An administrator adds them under BMP types.',
};

/** The land uses that have rates, and `currentLandUse` even when it has none. */
export function listLandUseOptions(
  factors: LoadFactors,
  currentLandUse: string | null,
): { value: string; label: string }[] {
  const optionsByKey = new Map(
    [...factors.ratesByLandUse].map(([key, { landUse }]) => [
      key,
      { value: landUse, label: landUse },
    ]),
  );
  if (currentLandUse) {
    const key = normalizeText(currentLandUse);
    optionsByKey.set(key, {
      value: currentLandUse,
      label: optionsByKey.get(key)?.label ?? `${currentLandUse} (no rates)`,
    });
  }
  return [...optionsByKey.values()].sort((first, second) =>
    first.label.localeCompare(second.label),
  );
}

export function describeDefaultInterval(factors: LoadFactors, bmpTypeId: string): string {
  const intervalDays = factors.bmpTypesById.get(bmpTypeId)?.defaultMaintenanceIntervalDays;
  return intervalDays
    ? `Leave empty to use the type's ${formatCount(intervalDays, 'day')}.`
    : 'The days between inspections. Without an interval, none comes due.';
}
