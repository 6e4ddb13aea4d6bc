/** The inventories that lead from a filed state to the current one, one cause at a time. */
import { dequal } from 'dequal';
import { isInService } from '../../credits';
import type { CalendarDate } from '../../dates';
import type { LoadingRate } from '../../schemas';
import { normalizeText } from '../../text';
import type { ChangeCause } from '../catalog/annual';
import type { ReportFilters } from '../types';
import { matchesFilters } from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';
import { memoizeByReference } from './memoize';
import { findChangedFactorIds, findChangedSeriesIds, subtractRecords } from './stage-differences';
import type { Stage, StageBmp } from './stage-differences';

export interface DatedInventory {
  inventory: BmpInventory;
  date: CalendarDate;
}

export type Stages = Record<'filed' | ChangeCause, Stage>;
type RateIdLookup = (landUse: string) => string;

const DELETED_BMP_FIELDS = { isWorking: false, isCounted: false, downstreamBmpId: null };

const listLandUses = memoizeByReference(({ bmps }: BmpInventory) => {
  const parts = [...bmps, ...bmps.flatMap((bmp) => bmp.additionalLandUses)];
  return [...new Set(parts.map(({ landUse }) => landUse ?? ''))];
});

/** Stages name a land use by the id of its rate, so that a rename is not seen as a change. */
function createRateIdLookup(rates: readonly LoadingRate[]): RateIdLookup {
  const rateIds = new Map(rates.map((rate) => [normalizeText(rate.landUse), rate.id]));
  return (landUse) => rateIds.get(normalizeText(landUse)) ?? landUse;
}

function createStageRates(rates: readonly LoadingRate[]): LoadingRate[] {
  return rates.map((rate) => ({ ...rate, landUse: rate.id }));
}

function createStageBmps(
  bmps: readonly InventoryBmp[],
  date: CalendarDate,
  getRateId: RateIdLookup,
  filters: ReportFilters,
): StageBmp[] {
  return bmps.map((bmp) => ({
    id: bmp.id,
    isWorking: isInService(bmp, date),
    isCounted: isInService(bmp, date) && matchesFilters(bmp, filters),
    bmpTypeId: bmp.bmpTypeId,
    downstreamBmpId: bmp.downstreamBmpId,
    drainageAcres: bmp.drainageAcres,
    landUse: bmp.landUse && getRateId(bmp.landUse),
    additionalLandUses: bmp.additionalLandUses.map(({ landUse, acres }) => ({
      landUse: getRateId(landUse),
      acres,
    })),
  }));
}

function applyBmpChanges(
  filed: StageBmp[],
  current: StageBmp[],
): Record<'removed' | 'added' | 'resized' | 'rerouted' | 'retyped', StageBmp[]> {
  const currentBmps = new Map(current.map((bmp) => [bmp.id, bmp]));

  function updateBmps(
    bmps: StageBmp[],
    update: (bmp: StageBmp, latest: StageBmp) => StageBmp,
  ): StageBmp[] {
    return bmps.map((bmp) =>
      update(bmp, currentBmps.get(bmp.id) ?? { ...bmp, ...DELETED_BMP_FIELDS }),
    );
  }

  function copyFields(bmps: StageBmp[], fields: (keyof StageBmp)[]): StageBmp[] {
    return updateBmps(bmps, (bmp, latest) =>
      fields.every((field) => dequal(bmp[field], latest[field]))
        ? bmp
        : { ...bmp, ...Object.fromEntries(fields.map((field) => [field, latest[field]])) },
    );
  }

  const removed = updateBmps(filed, (bmp, { isWorking, isCounted }) =>
    (bmp.isWorking && !isWorking) || (bmp.isCounted && !isCounted)
      ? { ...bmp, isWorking, isCounted }
      : bmp,
  );
  const added = updateBmps([...removed, ...subtractRecords(current, filed)], (bmp, latest) =>
    bmp.isWorking === latest.isWorking && bmp.isCounted === latest.isCounted ? bmp : latest,
  );
  const resized = copyFields(added, ['drainageAcres', 'landUse', 'additionalLandUses']);
  const rerouted = copyFields(resized, ['downstreamBmpId']);
  return { removed, added, resized, rerouted, retyped: copyFields(rerouted, ['bmpTypeId']) };
}

/** Returns a function that builds the stages of the changed series in a part of both inventories. */
export function createStageBuilder(
  { inventory: filed, date: filedDate }: DatedInventory,
  { inventory: current, date }: DatedInventory,
  filters: ReportFilters,
): (filedBmps: readonly InventoryBmp[], currentBmps: readonly InventoryBmp[]) => Stages {
  const newRates = subtractRecords(current.loadingRates, filed.loadingRates);
  const getFiledRateId = createRateIdLookup([...newRates, ...filed.loadingRates]);
  const getRateId = createRateIdLookup(current.loadingRates);
  const usedRateIds = new Set(listLandUses(filed).map(getFiledRateId));
  const unusedRates = newRates.filter(({ id }) => !usedRateIds.has(id));

  const filedFactors = {
    bmpTypes: filed.bmpTypes,
    loadingRates: createStageRates(filed.loadingRates),
  };
  // Rates and types that no filed BMP uses arrive with the new BMPs that need them.
  const extendedFactors = {
    bmpTypes: [...filed.bmpTypes, ...subtractRecords(current.bmpTypes, filed.bmpTypes)],
    loadingRates: createStageRates([...filed.loadingRates, ...unusedRates]),
  };
  const loadingRates = createStageRates(current.loadingRates);
  const changedFactorIds = findChangedFactorIds(filed, current);

  return (filedBmps, currentBmps) => {
    const firstBmps = createStageBmps(filedBmps, filedDate, getFiledRateId, filters);
    const lastBmps = createStageBmps(currentBmps, date, getRateId, filters);
    const changedIds = findChangedSeriesIds(firstBmps, lastBmps, changedFactorIds);
    const isChanged = ({ id }: StageBmp): boolean => changedIds.has(id);
    const bmps = firstBmps.filter(isChanged);
    const steps = applyBmpChanges(bmps, lastBmps.filter(isChanged));
    return {
      filed: { ...filedFactors, bmps },
      removed: { ...filedFactors, bmps: steps.removed },
      added: { ...extendedFactors, bmps: steps.added },
      resized: { ...extendedFactors, bmps: steps.resized },
      rerouted: { ...extendedFactors, bmps: steps.rerouted },
      rates_changed: { ...extendedFactors, loadingRates, bmps: steps.rerouted },
      efficiencies_changed: { bmpTypes: current.bmpTypes, loadingRates, bmps: steps.retyped },
    };
  };
}
