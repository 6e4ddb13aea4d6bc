import { dequal } from 'dequal';
import { selectConnectedBmps } from '../../bmps';
import type { RoutingInputs } from '../../credits';
import type { LoadFactorRecords } from './inventory';

export interface StageBmp extends RoutingInputs {
  isWorking: boolean;
  /** Whether the BMP is working and matches the report's filters. */
  isCounted: boolean;
}

export interface Stage extends LoadFactorRecords {
  bmps: readonly StageBmp[];
}

/** Those of `items` whose id is not in `otherItems`. */
export function subtractRecords<Item extends { id: string }>(
  items: readonly Item[],
  otherItems: readonly Item[],
): Item[] {
  const otherIds = new Set(otherItems.map(({ id }) => id));
  return items.filter(({ id }) => !otherIds.has(id));
}

/** The ids of the types and rates that `factors` has added or changed since `earlierFactors`. */
export function findChangedFactorIds(
  earlierFactors: LoadFactorRecords,
  factors: LoadFactorRecords,
): Set<string | null> {
  const earlierById = new Map(
    [...earlierFactors.bmpTypes, ...earlierFactors.loadingRates].map((factor) => [
      factor.id,
      factor,
    ]),
  );
  return new Set(
    [...factors.bmpTypes, ...factors.loadingRates]
      .filter((factor) => !dequal(factor, earlierById.get(factor.id)))
      .map(({ id }) => id),
  );
}

function usesAnyFactor(bmp: StageBmp, factorIds: ReadonlySet<string | null>): boolean {
  return (
    factorIds.has(bmp.bmpTypeId) ||
    factorIds.has(bmp.landUse) ||
    bmp.additionalLandUses.some(({ landUse }) => factorIds.has(landUse))
  );
}

/** The ids of the BMPs that were added, deleted or changed, and of those in a series with one. */
export function findChangedSeriesIds(
  earlierBmps: readonly StageBmp[],
  bmps: readonly StageBmp[],
  changedFactorIds: ReadonlySet<string | null>,
): Set<string> {
  const changedBmpsById = new Map(earlierBmps.map((bmp) => [bmp.id, bmp]));
  for (const bmp of bmps) {
    const isUnchanged =
      !usesAnyFactor(bmp, changedFactorIds) && dequal(bmp, changedBmpsById.get(bmp.id));
    if (isUnchanged) changedBmpsById.delete(bmp.id);
    else changedBmpsById.set(bmp.id, bmp);
  }
  if (changedBmpsById.size === 0) return new Set();
  const connectedBmps = selectConnectedBmps([...earlierBmps, ...bmps], changedBmpsById.keys());
  return new Set(connectedBmps.map(({ id }) => id));
}
