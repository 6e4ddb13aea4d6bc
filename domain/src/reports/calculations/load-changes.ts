import Big from 'big.js';
import { dequal } from 'dequal';
import { selectConnectedBmps } from '../../bmps';
import {
  NO_CREDIT,
  ZERO,
  addToTotals,
  createCreditModel,
  createTotals,
  mapPollutants,
  routeLoads,
  subtractAmounts,
} from '../../credits';
import type { ByPollutant } from '../../credits';
import { formatDate } from '../../dates';
import { POLLUTANTS } from '../../loads';
import { CHANGE_CAUSE_LABELS } from '../catalog/annual';
import type { ChangeCause } from '../catalog/annual';
import type { ReportContext, ReportData, ReportRow } from '../types';
import { buildChangeStages } from './change-stages';
import type { DatedInventory, Stage, StageBmp } from './change-stages';
import { createCellWriter, getInventoryFactors } from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';

type Amounts = ByPollutant<Big>;

interface CreditChange {
  bmp: StageBmp;
  changeLb: Amounts;
}

const addChangeCells = createCellWriter('change');
const addFiledCells = createCellWriter('filed');
const addCurrentCells = createCellWriter('current');

/** `bmps` holds whole series. A credit that is unknown or not counted adds nothing, so it is zero. */
function createCreditCalculator(stage: Stage, bmps = stage.bmps): (bmp?: StageBmp) => Amounts {
  const { seriesNetwork, calculateLoads } = createCreditModel(bmps, getInventoryFactors(stage));
  const { creditsByBmpId } = routeLoads(seriesNetwork, (bmp) => bmp.isWorking);
  return (bmp) => {
    if (!bmp?.isCounted) return NO_CREDIT;
    const creditLb = creditsByBmpId.get(bmp.id) ?? calculateLoads(bmp);
    return mapPollutants(({ key }) => creditLb[key] ?? ZERO);
  };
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

function* findCreditChanges(previous: Stage, stage: Stage): Generator<CreditChange> {
  const affectedIds = findAffectedIds(previous, stage);
  const isAffected = ({ id }: StageBmp): boolean => affectedIds.has(id);
  const calculatePreviousCredit = createCreditCalculator(
    previous,
    previous.bmps.filter(isAffected),
  );
  const calculateCredit = createCreditCalculator(stage, stage.bmps.filter(isAffected));
  for (const [index, bmp] of stage.bmps.entries()) {
    if (!isAffected(bmp)) continue;
    const previousBmp = previous.bmps[index];
    const changeLb = subtractAmounts(calculateCredit(bmp), calculatePreviousCredit(previousBmp));
    const hasEnteredOrLeft = bmp.isCounted !== Boolean(previousBmp?.isCounted);
    if (hasEnteredOrLeft || POLLUTANTS.some(({ key }) => !changeLb[key].eq(ZERO))) {
      yield { bmp, changeLb };
    }
  }
}

/** The difference of two totals as they are displayed, so that the displayed parts add up. */
function subtractRoundedTotals(totalLb: Amounts, earlierLb: Amounts): Amounts {
  const roundTotal = (amountLb: Big): Big => amountLb.round(1, Big.roundHalfUp);
  return mapPollutants(({ key }) => roundTotal(totalLb[key]).minus(roundTotal(earlierLb[key])));
}

function createBmpRow({ bmp, changeLb }: CreditChange, currentBmp?: InventoryBmp): ReportRow {
  const { id, name, projectId, projectName } = currentBmp ?? bmp.source;
  const row = { bmpId: id, bmpName: name, projectId, projectName, isDeleted: !currentBmp };
  return addChangeCells(row, changeLb);
}

export function calculateLoadChanges(
  filed: DatedInventory,
  inventory: BmpInventory,
  { parameters }: ReportContext,
): ReportData {
  const isByBmp = parameters.groupBy === 'bmp';
  const stages = buildChangeStages(filed, { inventory, date: parameters.endDate }, parameters);
  const currentBmps = new Map(inventory.bmps.map((bmp) => [bmp.id, bmp]));
  const calculateFiledCredit = createCreditCalculator(stages.filed);
  const runningTotals = createTotals();
  for (const bmp of stages.filed.bmps) addToTotals(runningTotals, calculateFiledCredit(bmp));
  const filedLb = { ...runningTotals.totalLb };

  const rows: ReportRow[] = [];
  let previousStage = stages.filed;
  for (const [cause, causeLabel] of Object.entries(CHANGE_CAUSE_LABELS)) {
    const stage = stages[cause as ChangeCause];
    const previousLb = { ...runningTotals.totalLb };
    const causeRow = { cause, causeLabel, bmpCount: 0 };
    for (const change of findCreditChanges(previousStage, stage)) {
      addToTotals(runningTotals, change.changeLb);
      causeRow.bmpCount += 1;
      if (!isByBmp) continue;
      rows.push({ cause, causeLabel, ...createBmpRow(change, currentBmps.get(change.bmp.id)) });
    }
    addChangeCells(causeRow, subtractRoundedTotals(runningTotals.totalLb, previousLb));
    if (!isByBmp) rows.push(causeRow);
    previousStage = stage;
  }

  const totals = addChangeCells({}, subtractRoundedTotals(runningTotals.totalLb, filedLb));
  addFiledCells(totals, filedLb);
  addCurrentCells(totals, runningTotals.totalLb);
  const note = `The filed totals are the credits on ${formatDate(filed.date)}.`;
  return { rows, totals, notes: [note] };
}
