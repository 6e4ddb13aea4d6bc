/** The inventories that lead from a filed state to the current one, one cause at a time. */
import { dequal } from 'dequal';
import { isInService } from '../../credits';
import type { RoutingInputs } from '../../credits';
import type { CalendarDate } from '../../dates';
import type { LoadingRate } from '../../schemas';
import { normalizeText } from '../../text';
import type { ChangeCause } from '../catalog/annual';
import type { ReportFilters } from '../types';
import { matchesFilters } from './inventory';
import type { BmpInventory, InventoryBmp, LoadFactorRecords } from './inventory';

export interface DatedInventory {
  inventory: BmpInventory;
  date: CalendarDate;
}

export interface StageBmp extends RoutingInputs {
  /** The filed record, or the current one of a BMP that was added since. */
  source: InventoryBmp;
  isWorking: boolean;
  /** Whether the BMP is working and matches the report's filters. */
  isCounted: boolean;
}

/** From one stage to the next a BMP keeps its index, and stays the same object unless it changes. */
export interface Stage extends LoadFactorRecords {
  bmps: readonly StageBmp[];
}

/** Replaces land use names with the ids of `rates`, so that a rename is not seen as a change. */
function createStage(
  { inventory, date }: DatedInventory,
  rates: readonly LoadingRate[],
  filters: ReportFilters,
): Stage {
  const rateIds = new Map(rates.map((rate) => [normalizeText(rate.landUse), rate.id]));
  const getRateId = (landUse: string): string => rateIds.get(normalizeText(landUse)) ?? landUse;
  return {
    bmpTypes: inventory.bmpTypes,
    loadingRates: inventory.loadingRates.map((rate) => ({ ...rate, landUse: rate.id })),
    bmps: inventory.bmps.map((bmp) => ({
      id: bmp.id,
      source: bmp,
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
    })),
  };
}

function listNewRecords<Item extends { id: string }>(
  items: readonly Item[],
  earlierItems: readonly Item[],
): Item[] {
  const earlierIds = new Set(earlierItems.map(({ id }) => id));
  return items.filter(({ id }) => !earlierIds.has(id));
}

/** Rates and types that no filed BMP uses arrive with the new BMPs that need them. */
function addNewRecords(stage: Stage, current: Stage): Stage {
  const isUnused = ({ id }: LoadingRate): boolean =>
    !stage.bmps.some((bmp) => [bmp, ...bmp.additionalLandUses].some((part) => part.landUse === id));
  const newRates = listNewRecords(current.loadingRates, stage.loadingRates).filter(isUnused);
  return {
    ...stage,
    bmps: [...stage.bmps, ...listNewRecords(current.bmps, stage.bmps)],
    bmpTypes: [...stage.bmpTypes, ...listNewRecords(current.bmpTypes, stage.bmpTypes)],
    loadingRates: [...stage.loadingRates, ...newRates],
  };
}

export function buildChangeStages(
  filedInventory: DatedInventory,
  currentInventory: DatedInventory,
  filters: ReportFilters,
): Record<'filed' | ChangeCause, Stage> {
  const filedRates = filedInventory.inventory.loadingRates;
  const currentRates = currentInventory.inventory.loadingRates;
  const knownRates = [...listNewRecords(currentRates, filedRates), ...filedRates];
  const filed = createStage(filedInventory, knownRates, filters);
  const current = createStage(currentInventory, currentRates, filters);
  const currentBmps = new Map(current.bmps.map((bmp) => [bmp.id, bmp]));

  function updateBmps(stage: Stage, update: (bmp: StageBmp, latest: StageBmp) => StageBmp): Stage {
    const getLatest = (bmp: StageBmp): StageBmp =>
      currentBmps.get(bmp.id) ?? { ...bmp, isWorking: false, isCounted: false };
    return { ...stage, bmps: stage.bmps.map((bmp) => update(bmp, getLatest(bmp))) };
  }

  function copyFields(stage: Stage, fields: (keyof StageBmp)[]): Stage {
    return updateBmps(stage, (bmp, latest) =>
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
  const added = updateBmps(addNewRecords(removed, current), (bmp, latest) =>
    bmp.isWorking === latest.isWorking && bmp.isCounted === latest.isCounted ? bmp : latest,
  );
  const resized = copyFields(added, ['drainageAcres', 'landUse', 'additionalLandUses']);
  const rerouted = copyFields(resized, ['downstreamBmpId']);
  const withRates = { ...rerouted, loadingRates: current.loadingRates };
  const withTypes = { ...copyFields(withRates, ['bmpTypeId']), bmpTypes: current.bmpTypes };
  return {
    filed,
    removed,
    added,
    resized,
    rerouted,
    rates_changed: withRates,
    efficiencies_changed: withTypes,
  };
}
