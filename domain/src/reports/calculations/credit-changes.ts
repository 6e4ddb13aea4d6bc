import { dequal } from 'dequal';
import {
  NO_CREDIT,
  createDrainageNetwork,
  hasUnknownAmount,
  routeLoads,
  sumLoads,
} from '../../credits';
import type { KnownAmounts } from '../../credits';
import { mapPollutants } from '../../loads';
import type { LoadFactors, PollutantAmounts } from '../../loads';
import { CHANGE_CAUSE_LABELS } from '../catalog/annual';
import type { ChangeCause } from '../catalog/annual';
import { createAbsentState, createStages } from './change-stages';
import type { BmpState, BmpTransition } from './change-stages';
import type { StageFactors } from './stage-factors';

export interface CauseChanges {
  cause: ChangeCause;
  changes: { bmpId: string; changeLb: KnownAmounts }[];
  totalLb: KnownAmounts;
  /** How many more BMPs have an unknown credit. Negative for fewer. */
  unknownCountChange: number;
}

type Credits = ReadonlyMap<string, PollutantAmounts>;

export const CHANGE_CAUSES = Object.keys(CHANGE_CAUSE_LABELS) as ChangeCause[];

/** The credits of the counted ones of `states`, by id. `states` holds whole series. */
function calculateCountedCredits(states: BmpState[], factors: LoadFactors): Credits {
  const network = createDrainageNetwork(states, factors);
  const { creditsByBmpId } = routeLoads(network, (state) => state.isWorking);
  for (const { id, isCounted } of states) if (!isCounted) creditsByBmpId.delete(id);
  return creditsByBmpId;
}

function countUnknownCredits(credits: Credits): number {
  return [...credits.values()].filter(hasUnknownAmount).length;
}

/** A BMP changes when it enters or leaves the total, or its credit moves. Unknown counts as zero. */
function compareCredits(
  states: BmpState[],
  previousCredits: Credits,
  credits: Credits,
): Omit<CauseChanges, 'cause'> {
  const changes: CauseChanges['changes'] = [];
  for (const { id } of states) {
    const previousLb = previousCredits.get(id);
    const creditLb = credits.get(id);
    const changeLb = mapPollutants(
      ({ key }) => (creditLb?.[key] ?? 0n) - (previousLb?.[key] ?? 0n),
    );
    if (Boolean(creditLb) !== Boolean(previousLb) || !dequal(changeLb, NO_CREDIT)) {
      changes.push({ bmpId: id, changeLb });
    }
  }
  return {
    changes,
    totalLb: sumLoads(changes.map(({ changeLb }) => changeLb)).totalLb,
    unknownCountChange: countUnknownCredits(credits) - countUnknownCredits(previousCredits),
  };
}

/** Applies each cause in turn, and credits only the series that it concerns. */
export function findCreditChanges(
  transitions: BmpTransition[],
  factors: StageFactors,
): CauseChanges[] {
  const stages = createStages(factors);
  const bmps = transitions.map((transition) => {
    const state = transition.filed ?? createAbsentState(transition.current);
    return { transition, state, previousState: state };
  });
  let previousFactors = factors.filed;

  return CHANGE_CAUSES.map((cause) => {
    const stage = stages[cause];
    const changedSeriesIds = new Set<string>();
    for (const bmp of bmps) {
      const changedState = stage.applyChange(bmp.state, bmp.transition);
      if (changedState) changedSeriesIds.add(bmp.transition.seriesId);
      bmp.previousState = bmp.state;
      bmp.state = changedState ?? bmp.state;
    }
    const affectedBmps = bmps.filter(({ transition }) => changedSeriesIds.has(transition.seriesId));
    const previousStates = affectedBmps.map(({ previousState }) => previousState);
    const states = affectedBmps.map(({ state }) => state);
    const previousCredits = calculateCountedCredits(previousStates, previousFactors);
    const credits = calculateCountedCredits(states, stage.factors);
    previousFactors = stage.factors;
    return { cause, ...compareCredits(states, previousCredits, credits) };
  });
}
