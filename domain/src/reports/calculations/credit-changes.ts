import { dequal } from 'dequal';
import { NO_CREDIT, createDrainageNetwork, routeLoads } from '../../credits';
import type { KnownAmounts } from '../../credits';
import { mapPollutants } from '../../loads';
import type { PollutantAmounts } from '../../loads';
import { CHANGE_CAUSE_LABELS } from '../catalog/annual';
import type { ChangeCause } from '../catalog/annual';
import type { Stages } from './change-stages';
import { getInventoryFactors } from './inventory';
import { findChangedFactorIds, findChangedSeriesIds } from './stage-differences';
import type { Stage } from './stage-differences';

export interface CreditChange {
  cause: ChangeCause;
  bmpId: string;
  changeLb: KnownAmounts;
}

export const CHANGE_CAUSES = Object.keys(CHANGE_CAUSE_LABELS) as ChangeCause[];

/** The credits of the counted ones of `bmps`, by id. `bmps` holds whole series. */
function calculateStageCredits(stage: Stage, bmps = stage.bmps): Map<string, PollutantAmounts> {
  const network = createDrainageNetwork(bmps, getInventoryFactors(stage));
  const { creditsByBmpId } = routeLoads(network, (bmp) => bmp.isWorking);
  for (const bmp of bmps) if (!bmp.isCounted) creditsByBmpId.delete(bmp.id);
  return creditsByBmpId;
}

/** A BMP changes when it enters or leaves the total, or its credit moves. Unknown counts as zero. */
export function findCreditChanges(stages: Stages): CreditChange[] {
  const creditsByBmpId = calculateStageCredits(stages.filed);
  const changes: CreditChange[] = [];
  let previousStage = stages.filed;
  for (const cause of CHANGE_CAUSES) {
    const stage = stages[cause];
    const changedFactorIds = findChangedFactorIds(previousStage, stage);
    const affectedIds = findChangedSeriesIds(previousStage.bmps, stage.bmps, changedFactorIds);
    const affectedBmps = stage.bmps.filter(({ id }) => affectedIds.has(id));
    const stageCredits = calculateStageCredits(stage, affectedBmps);
    for (const { id } of affectedBmps) {
      const previousLb = creditsByBmpId.get(id);
      const creditLb = stageCredits.get(id);
      const changeLb = mapPollutants(
        ({ key }) => (creditLb?.[key] ?? 0n) - (previousLb?.[key] ?? 0n),
      );
      if (Boolean(creditLb) !== Boolean(previousLb) || !dequal(changeLb, NO_CREDIT)) {
        changes.push({ cause, bmpId: id, changeLb });
      }
      if (creditLb) creditsByBmpId.set(id, creditLb);
      else creditsByBmpId.delete(id);
    }
    previousStage = stage;
  }
  return changes;
}
