import Big from 'big.js';
import { dequal } from 'dequal';
import {
  NO_CREDIT,
  ZERO,
  createDrainageNetwork,
  mapPollutants,
  routeLoads,
  subtractAmounts,
  sumAmounts,
} from '../../credits';
import type { ByPollutant } from '../../credits';
import { formatDate } from '../../dates';
import { POLLUTANTS } from '../../loads';
import { CHANGE_CAUSE_LABELS } from '../catalog/annual';
import type { ChangeCause } from '../catalog/annual';
import type { ReportContext, ReportData, ReportRow } from '../types';
import { buildChangeStages } from './change-stages';
import type { DatedInventory, Stage, StageBmp } from './change-stages';
import { createCellGetter, getInventoryFactors } from './inventory';
import type { BmpInventory } from './inventory';

type CreditsByBmpId = Map<string, ByPollutant<Big>>;

interface CreditChange {
  bmp: StageBmp;
  changeLb: ByPollutant<Big>;
}

const getChangeCells = createCellGetter('change');
const getFiledCells = createCellGetter('filed');
const getCurrentCells = createCellGetter('current');

/** An unknown credit adds nothing to a total, so it is zero here. */
function calculateCountedCredits(stage: Stage, bmps: readonly StageBmp[]): CreditsByBmpId {
  const network = createDrainageNetwork(bmps, getInventoryFactors(stage));
  const { creditsByBmpId } = routeLoads(network, (bmp) => bmp.isWorking);
  return new Map(
    bmps
      .filter((bmp) => bmp.isCounted)
      .map(({ id }) => [id, mapPollutants(({ key }) => creditsByBmpId.get(id)?.[key] ?? ZERO)]),
  );
}

/** The BMPs whose credit can differ between two stages: changed ones, and all that are in a series. */
function listAffectedBmps(previous: Stage, stage: Stage): StageBmp[] {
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
  if (!stage.bmps.some(hasChanged)) return [];

  const downstreamIds = new Set(
    [...previous.bmps, ...stage.bmps].map((bmp) => bmp.downstreamBmpId),
  );
  return stage.bmps.filter(
    (bmp, index) => bmp.downstreamBmpId || downstreamIds.has(bmp.id) || hasChanged(bmp, index),
  );
}

/** Updates `credits` from those of `previous` to those of `stage`, and returns what changed. */
function applyStage(credits: CreditsByBmpId, previous: Stage, stage: Stage): CreditChange[] {
  const affectedBmps = listAffectedBmps(previous, stage);
  const newCredits = calculateCountedCredits(stage, affectedBmps);
  const changes: CreditChange[] = [];
  for (const bmp of affectedBmps) {
    const creditLb = newCredits.get(bmp.id);
    const changeLb = subtractAmounts(creditLb ?? NO_CREDIT, credits.get(bmp.id) ?? NO_CREDIT);
    const hasEnteredOrLeft = credits.has(bmp.id) !== bmp.isCounted;
    if (hasEnteredOrLeft || POLLUTANTS.some(({ key }) => !changeLb[key].eq(ZERO))) {
      changes.push({ bmp, changeLb });
    }
    if (creditLb) credits.set(bmp.id, creditLb);
    else credits.delete(bmp.id);
  }
  return changes;
}

/** The difference of two totals as they are displayed, so that the displayed parts add up. */
function subtractRoundedTotals(totalLb: ByPollutant<Big>, earlierLb: ByPollutant<Big>): ReportRow {
  const roundTotal = (amountLb: Big): Big => amountLb.round(1, Big.roundHalfUp);
  return getChangeCells(
    mapPollutants(({ key }) => roundTotal(totalLb[key]).minus(roundTotal(earlierLb[key]))),
  );
}

export function calculateLoadChanges(
  filed: DatedInventory,
  inventory: BmpInventory,
  { parameters }: ReportContext,
): ReportData {
  const stages = buildChangeStages(filed, { inventory, date: parameters.endDate }, parameters);
  const currentBmps = new Map(inventory.bmps.map((bmp) => [bmp.id, bmp]));
  const credits = calculateCountedCredits(stages.filed, stages.filed.bmps);
  const filedLb = sumAmounts(credits.values()).totalLb;

  function createBmpRow({ bmp, changeLb }: CreditChange): ReportRow {
    const { id, name, projectId, projectName } = currentBmps.get(bmp.id) ?? bmp;
    const isDeleted = !currentBmps.has(id);
    return {
      bmpId: id,
      bmpName: name,
      projectId,
      projectName,
      isDeleted,
      ...getChangeCells(changeLb),
    };
  }

  const rows: ReportRow[] = [];
  let previous = { stage: stages.filed, totalLb: filedLb };
  for (const [cause, causeLabel] of Object.entries(CHANGE_CAUSE_LABELS)) {
    const stage = stages[cause as ChangeCause];
    const changes = applyStage(credits, previous.stage, stage);
    const { totalLb } = sumAmounts([previous.totalLb, ...changes.map(({ changeLb }) => changeLb)]);
    if (parameters.groupBy === 'bmp') {
      for (const change of changes) rows.push({ cause, causeLabel, ...createBmpRow(change) });
    } else {
      const cells = subtractRoundedTotals(totalLb, previous.totalLb);
      rows.push({ cause, causeLabel, bmpCount: changes.length, ...cells });
    }
    previous = { stage, totalLb };
  }

  const totals = {
    ...getFiledCells(filedLb),
    ...getCurrentCells(previous.totalLb),
    ...subtractRoundedTotals(previous.totalLb, filedLb),
  };
  return {
    rows,
    totals,
    notes: [`The filed totals are the credits on ${formatDate(filed.date)}.`],
  };
}
