import { addKnownAmounts, mergeTotals, sumLoads } from '../../credits';
import type { KnownAmounts } from '../../credits';
import { formatDate } from '../../dates';
import { mapPollutants, subtractRoundedLoads } from '../../loads';
import { CHANGE_CAUSE_LABELS } from '../catalog/annual';
import type { ReportContext, ReportData, ReportParameters, ReportRow } from '../types';
import { groupItems } from './aggregate';
import { createStageBuilder } from './change-stages';
import type { DatedInventory } from './change-stages';
import { CHANGE_CAUSES, findCreditChanges } from './credit-changes';
import type { CreditChange, CreditChanges } from './credit-changes';
import {
  compareBmps,
  createCellWriter,
  describeUnknownLoads,
  getInventoryFactors,
  roundCreditLb,
} from './inventory';
import type { BmpInventory } from './inventory';
import { createKeyLookup, createMemoLookup } from './partitions';

const addChangeCells = createCellWriter('change');
const addBmpChangeCells = createCellWriter('change', roundCreditLb);
const addFiledCells = createCellWriter('filed');
const addCurrentCells = createCellWriter('current');

const getChangesMemo = createMemoLookup<CreditChanges>();

/** A partition holds the BMPs that share a series in either inventory. */
function comparePartitions(
  filed: DatedInventory,
  inventory: BmpInventory,
  parameters: Omit<ReportParameters, 'groupBy'>,
): CreditChanges[] {
  const buildStages = createStageBuilder(
    filed,
    { inventory, date: parameters.endDate },
    parameters,
  );
  const getKey = createKeyLookup(filed.inventory.bmps.concat(inventory.bmps));
  const filedGroups = groupItems(filed.inventory.bmps, getKey);
  const currentGroups = groupItems(inventory.bmps, getKey);
  const dependencies = [filed.inventory, filed.date, JSON.stringify(parameters)];
  return Array.from(new Set([...filedGroups.keys(), ...currentGroups.keys()]), (key) => {
    const filedBmps = filedGroups.get(key) ?? [];
    const currentBmps = currentGroups.get(key) ?? [];
    const memo = getChangesMemo(getInventoryFactors(inventory), key);
    return memo(
      () => findCreditChanges(buildStages(filedBmps, currentBmps)),
      [...filedBmps, ...dependencies, ...currentBmps],
    );
  });
}

function subtractRoundedTotals(totalLb: KnownAmounts, earlierLb: KnownAmounts): KnownAmounts {
  return mapPollutants(({ key }) => subtractRoundedLoads(totalLb[key], earlierLb[key]));
}

function createCauseRows(changes: CreditChange[], filedLb: KnownAmounts): ReportRow[] {
  const changesByCause = groupItems(changes, ({ cause }) => cause);
  let totalLb = filedLb;
  return CHANGE_CAUSES.map((cause) => {
    const previousLb = totalLb;
    const sum = sumLoads((changesByCause.get(cause) ?? []).map(({ changeLb }) => changeLb));
    totalLb = addKnownAmounts(previousLb, sum.totalLb);
    const row = { cause, causeLabel: CHANGE_CAUSE_LABELS[cause], bmpCount: sum.itemCount };
    return addChangeCells(row, subtractRoundedTotals(totalLb, previousLb));
  });
}

function createBmpRows(changes: CreditChange[], inventory: BmpInventory): ReportRow[] {
  const currentBmps = new Map(inventory.bmps.map((bmp) => [bmp.id, bmp]));
  const sortedChanges = [...changes].sort(
    (first, second) =>
      CHANGE_CAUSES.indexOf(first.cause) - CHANGE_CAUSES.indexOf(second.cause) ||
      compareBmps(first.bmp, second.bmp),
  );
  return sortedChanges.map(({ cause, bmp, changeLb }) => {
    const { name, projectId, projectName } = currentBmps.get(bmp.id) ?? bmp;
    const row = {
      cause,
      causeLabel: CHANGE_CAUSE_LABELS[cause],
      bmpId: bmp.id,
      bmpName: name,
      projectId,
      projectName,
      isDeleted: !currentBmps.has(bmp.id),
    };
    return addBmpChangeCells(row, changeLb);
  });
}

export function calculateLoadChanges(
  filed: DatedInventory,
  inventory: BmpInventory,
  context: ReportContext,
): ReportData {
  const { groupBy, ...parameters } = context.parameters;
  const parts = comparePartitions(filed, inventory, parameters);
  const filedLb = mergeTotals(parts.map((part) => part.filed)).totalLb;
  const current = mergeTotals(parts.map((part) => part.current));
  const changes = parts.flatMap((part) => part.changes);

  const totals = addChangeCells({}, subtractRoundedTotals(current.totalLb, filedLb));
  addFiledCells(totals, filedLb);
  addCurrentCells(totals, current.totalLb);
  return {
    rows: groupBy === 'bmp' ? createBmpRows(changes, inventory) : createCauseRows(changes, filedLb),
    totals,
    notes: [
      `The filed totals are the credits on ${formatDate(filed.date)}.`,
      ...describeUnknownLoads(current.unknownCount),
    ],
  };
}
