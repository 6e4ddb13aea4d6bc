/** The rates and efficiencies that lead from a filed state to the current one. */
import { dequal } from 'dequal';
import { createLoadFactors } from '../../loads';
import type { LoadFactors } from '../../loads';
import { memoizeByKey, memoizeByReference } from '../../memoize';
import type { BmpType, LoadingRate } from '../../schemas';
import { normalizeText } from '../../text';
import { subtractRecords } from './aggregate';
import type { BmpInventory } from './inventory';

export type RateIdLookup = (landUse: string) => string;

/** These name a land use by the id of its rate, so that a rename is not seen as a change. */
export interface StageFactors {
  getFiledRateId: RateIdLookup;
  getCurrentRateId: RateIdLookup;
  /** Also has the newer rates and types that no filed BMP uses, for the new BMPs that need them. */
  filed: LoadFactors;
  withCurrentRates: LoadFactors;
  current: LoadFactors;
  /** The ids of the types and rates that were added or changed. */
  changedIds: ReadonlySet<string | null>;
}

const listLandUses = memoizeByReference(({ bmps }: BmpInventory) => {
  const landUses = new Set<string>();
  for (const { landUse, additionalLandUses } of bmps) {
    if (landUse) landUses.add(landUse);
    for (const part of additionalLandUses) landUses.add(part.landUse);
  }
  return [...landUses];
});

function createRateIdLookup(rates: readonly LoadingRate[]): RateIdLookup {
  const rateIds = new Map(rates.map((rate) => [normalizeText(rate.landUse), rate.id]));
  return memoizeByKey((landUse) => rateIds.get(normalizeText(landUse)) ?? landUse);
}

function createFactors(bmpTypes: readonly BmpType[], rates: readonly LoadingRate[]): LoadFactors {
  return createLoadFactors(
    bmpTypes,
    rates.map((rate) => ({ ...rate, landUse: rate.id })),
  );
}

function findChangedIds(earlierRecords: { id: string }[], records: { id: string }[]): Set<string> {
  const earlierById = new Map(earlierRecords.map((record) => [record.id, record]));
  const changedRecords = records.filter((record) => !dequal(record, earlierById.get(record.id)));
  return new Set(changedRecords.map(({ id }) => id));
}

export function createStageFactors(filed: BmpInventory, current: BmpInventory): StageFactors {
  const newRates = subtractRecords(current.loadingRates, filed.loadingRates);
  const getFiledRateId = createRateIdLookup([...newRates, ...filed.loadingRates]);
  const usedRateIds = new Set(listLandUses(filed).map(getFiledRateId));
  const rates = [...filed.loadingRates, ...newRates.filter(({ id }) => !usedRateIds.has(id))];
  const bmpTypes = [...filed.bmpTypes, ...subtractRecords(current.bmpTypes, filed.bmpTypes)];
  return {
    getFiledRateId,
    getCurrentRateId: createRateIdLookup(current.loadingRates),
    filed: createFactors(bmpTypes, rates),
    withCurrentRates: createFactors(bmpTypes, current.loadingRates),
    current: createFactors(current.bmpTypes, current.loadingRates),
    changedIds: findChangedIds(
      [...bmpTypes, ...rates],
      [...current.bmpTypes, ...current.loadingRates],
    ),
  };
}
