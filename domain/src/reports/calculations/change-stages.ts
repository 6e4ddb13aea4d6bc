/** The states that lead a BMP from a filed inventory to the current one, one cause at a time. */
import { dequal } from 'dequal';
import { createSeriesIdLookup } from '../../bmps';
import { isInService } from '../../credits';
import type { RoutingInputs } from '../../credits';
import type { CalendarDate } from '../../dates';
import type { LoadFactors } from '../../loads';
import type { ChangeCause } from '../catalog/annual';
import type { ReportFilters } from '../types';
import { matchesFilters } from './inventory';
import type { InventoryBmp } from './inventory';
import type { RateIdLookup, StageFactors } from './stage-factors';

export interface BmpState extends RoutingInputs {
  isWorking: boolean;
  /** Whether the BMP is working and matches the report's filters. */
  isCounted: boolean;
}

export interface BmpTransition {
  /** Shared by the BMPs that are connected in either inventory. */
  seriesId: string;
  /** `null` for a BMP that was created after the filing. */
  filed: BmpState | null;
  current: BmpState;
}

export interface Stage {
  factors: LoadFactors;
  /** Returns the BMP's state after this stage, or `null` when the stage does not concern it. */
  applyChange: (state: BmpState, transition: BmpTransition) => BmpState | null;
}

export function createBmpState(
  bmp: InventoryBmp,
  date: CalendarDate,
  getRateId: RateIdLookup,
  filters: ReportFilters,
): BmpState {
  const isWorking = isInService(bmp, date);
  return {
    id: bmp.id,
    isWorking,
    isCounted: isWorking && matchesFilters(bmp, filters),
    bmpTypeId: bmp.bmpTypeId,
    downstreamBmpId: bmp.downstreamBmpId,
    drainageAcres: bmp.drainageAcres,
    landUse: bmp.landUse && getRateId(bmp.landUse),
    additionalLandUses: bmp.additionalLandUses.map(({ landUse, acres }) => ({
      landUse: getRateId(landUse),
      acres,
    })),
  };
}

/** The state of a BMP in an inventory that lacks it. */
export function createAbsentState(state: BmpState): BmpState {
  return { ...state, isWorking: false, isCounted: false, downstreamBmpId: null };
}

export function pairStates(filedStates: BmpState[], currentStates: BmpState[]): BmpTransition[] {
  const getSeriesId = createSeriesIdLookup([...filedStates, ...currentStates]);
  const unpairedStatesById = new Map(filedStates.map((state) => [state.id, state]));
  const transitions = currentStates.map((current): BmpTransition => {
    const filed = unpairedStatesById.get(current.id) ?? null;
    unpairedStatesById.delete(current.id);
    return { seriesId: getSeriesId(current.id), filed, current };
  });
  for (const filed of unpairedStatesById.values()) {
    transitions.push({ seriesId: getSeriesId(filed.id), filed, current: createAbsentState(filed) });
  }
  return transitions;
}

function removeBmp(state: BmpState, { current }: BmpTransition): BmpState | null {
  const { isWorking, isCounted } = current;
  const isRemoved = (state.isWorking && !isWorking) || (state.isCounted && !isCounted);
  return isRemoved ? { ...state, isWorking, isCounted } : null;
}

function addBmp(state: BmpState, { filed, current }: BmpTransition): BmpState | null {
  const isAdded =
    !filed || state.isWorking !== current.isWorking || state.isCounted !== current.isCounted;
  return isAdded ? current : null;
}

function resizeBmp(state: BmpState, { current }: BmpTransition): BmpState | null {
  const { drainageAcres, landUse, additionalLandUses } = current;
  const isResized =
    state.drainageAcres !== drainageAcres ||
    state.landUse !== landUse ||
    !dequal(state.additionalLandUses, additionalLandUses);
  return isResized ? { ...state, drainageAcres, landUse, additionalLandUses } : null;
}

function rerouteBmp(state: BmpState, { current }: BmpTransition): BmpState | null {
  const { downstreamBmpId } = current;
  return state.downstreamBmpId === downstreamBmpId ? null : { ...state, downstreamBmpId };
}

export function createStages(factors: StageFactors): Record<ChangeCause, Stage> {
  const { changedIds } = factors;
  const hasChangedRate = ({ landUse }: Pick<BmpState, 'landUse'>): boolean =>
    changedIds.has(landUse);
  return {
    removed: { factors: factors.filed, applyChange: removeBmp },
    added: { factors: factors.filed, applyChange: addBmp },
    resized: { factors: factors.filed, applyChange: resizeBmp },
    rerouted: { factors: factors.filed, applyChange: rerouteBmp },
    rates_changed: {
      factors: factors.withCurrentRates,
      applyChange: (state) =>
        hasChangedRate(state) || state.additionalLandUses.some(hasChangedRate) ? state : null,
    },
    efficiencies_changed: {
      factors: factors.current,
      applyChange: ({ bmpTypeId }, { current }) =>
        bmpTypeId !== current.bmpTypeId || changedIds.has(bmpTypeId) ? current : null,
    },
  };
}
