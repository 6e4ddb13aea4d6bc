import { dequal } from 'dequal';
import { selectConnectedBmps } from '../../bmps';
import { NO_CREDIT, createDrainageNetwork, routeLoads, sumLoads } from '../../credits';
import type { KnownAmounts, PollutantTotals } from '../../credits';
import { mapPollutants } from '../../loads';
import type { PollutantAmounts } from '../../loads';
import { CHANGE_CAUSE_LABELS } from '../catalog/annual';
import type { ChangeCause } from '../catalog/annual';
import type { Stage, StageBmp, Stages } from './change-stages';
import { getInventoryFactors } from './inventory';
import type { InventoryBmp } from './inventory';

export interface CreditChange {
  cause: ChangeCause;
  /** The filed record, or the current one of a BMP that was added since. */
  bmp: InventoryBmp;
  changeLb: KnownAmounts;
}

export interface CreditChanges {
  filed: PollutantTotals;
  current: PollutantTotals;
  changes: CreditChange[];
}

export const CHANGE_CAUSES = Object.keys(CHANGE_CAUSE_LABELS) as ChangeCause[];

/** The credits of the counted ones of `bmps`, by id. `bmps` holds whole series. */
function calculateStageCredits(stage: Stage, bmps = stage.bmps): Map<string, PollutantAmounts> {
  const network = createDrainageNetwork(bmps, getInventoryFactors(stage));
  const { creditsByBmpId } = routeLoads(network, (bmp) => bmp.isWorking);
  for (const bmp of bmps) if (!bmp.isCounted) creditsByBmpId.delete(bmp.id);
  return creditsByBmpId;
}

/** The BMPs whose credit can differ between two stages: the changed ones, and their series. */
function findAffectedIds(previous: Stage, stage: Stage): Set<string> {
  const previousFactors = new Map(
    [...previous.bmpTypes, ...previous.loadingRates].map((factor) => [factor.id, factor]),
  );
  const changedFactorIds = new Set<string | null>(
    [...stage.bmpTypes, ...stage.loadingRates]
      .filter((factor) => !dequal(factor, previousFactors.get(factor.id)))
      .map(({ id }) => id),
  );
  const hasChanged = (bmp: StageBmp, index: number): boolean =>
    bmp !== previous.bmps[index] ||
    changedFactorIds.has(bmp.bmpTypeId) ||
    changedFactorIds.has(bmp.landUse) ||
    bmp.additionalLandUses.some(({ landUse }) => changedFactorIds.has(landUse));
  const changedIds = stage.bmps.filter(hasChanged).map(({ id }) => id);
  if (changedIds.length === 0) return new Set();
  const affectedBmps = selectConnectedBmps([...previous.bmps, ...stage.bmps], changedIds);
  return new Set(affectedBmps.map(({ id }) => id));
}

/** A BMP changes when it enters or leaves the total, or its credit moves. Unknown counts as zero. */
export function findCreditChanges(stages: Stages): CreditChanges {
  const creditsByBmpId = calculateStageCredits(stages.filed);
  const filed = sumLoads(creditsByBmpId.values());
  const changes: CreditChange[] = [];
  let previousStage = stages.filed;
  for (const cause of CHANGE_CAUSES) {
    const stage = stages[cause];
    const affectedIds = findAffectedIds(previousStage, stage);
    const affectedBmps = stage.bmps.filter(({ id }) => affectedIds.has(id));
    const stageCredits = calculateStageCredits(stage, affectedBmps);
    for (const { id, source } of affectedBmps) {
      const previousLb = creditsByBmpId.get(id);
      const creditLb = stageCredits.get(id);
      const changeLb = mapPollutants(
        ({ key }) => (creditLb?.[key] ?? 0n) - (previousLb?.[key] ?? 0n),
      );
      if (Boolean(creditLb) !== Boolean(previousLb) || !dequal(changeLb, NO_CREDIT)) {
        changes.push({ cause, bmp: source, changeLb });
      }
      if (creditLb) creditsByBmpId.set(id, creditLb);
      else creditsByBmpId.delete(id);
    }
    previousStage = stage;
  }
  return { filed, current: sumLoads(creditsByBmpId.values()), changes };
}
