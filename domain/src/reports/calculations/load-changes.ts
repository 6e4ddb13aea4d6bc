import {
  addKnownAmounts,
  isInService,
  mergeTotals,
  subtractAmounts,
  sumCredits,
  sumLoads,
} from '../../credits';
import type { KnownAmounts } from '../../credits';
import { formatDate } from '../../dates';
import { mapPollutants, subtractRoundedLoads } from '../../loads';
import { CHANGE_CAUSE_LABELS } from '../catalog/annual';
import type { ReportContext, ReportData, ReportParameters, ReportRow } from '../types';
import { groupItems } from './aggregate';
import { createStageBuilder } from './change-stages';
import type { DatedInventory } from './change-stages';
import { CHANGE_CAUSES, findCreditChanges } from './credit-changes';
import type { CreditChange } from './credit-changes';
import {
  compareBmps,
  createCellWriter,
  describeUnknownLoads,
  getInventoryFactors,
  matchesFilters,
  roundCreditLb,
} from './inventory';
import type { BmpInventory } from './inventory';
import { createKeyLookup, createMemoLookup, createPartitionMapper } from './partitions';
import { subtractRecords } from './stage-differences';

const addChangeCells = createCellWriter('change');
const addBmpChangeCells = createCellWriter('change', roundCreditLb);
const addFiledCells = createCellWriter('filed');
const addCurrentCells = createCellWriter('current');

const getChangesMemo = createMemoLookup<CreditChange[]>();

/** A partition holds the BMPs that share a series in either inventory. */
function comparePartitions(
  filed: DatedInventory,
  inventory: BmpInventory,
  parameters: Omit<ReportParameters, 'groupBy'>,
): CreditChange[][] {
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

const sumPartitionCredits = createPartitionMapper(
  ({ network }, parameters: Omit<ReportParameters, 'groupBy'>) =>
    sumCredits(
      network,
      (bmp) => isInService(bmp, parameters.endDate),
      (bmp) => matchesFilters(bmp, parameters),
    ),
);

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

/** A deleted BMP is named as it was filed. */
function createBmpRows(
  changes: CreditChange[],
  filed: BmpInventory,
  current: BmpInventory,
): ReportRow[] {
  const deletedBmps = new Set(subtractRecords(filed.bmps, current.bmps));
  const changesByBmpId = groupItems(changes, ({ bmpId }) => bmpId);
  const changedBmps = [...current.bmps, ...deletedBmps].filter(({ id }) => changesByBmpId.has(id));
  const rows = changedBmps.sort(compareBmps).flatMap((bmp) =>
    (changesByBmpId.get(bmp.id) ?? []).map(({ cause, changeLb }) => {
      const row = {
        cause,
        causeLabel: CHANGE_CAUSE_LABELS[cause],
        bmpId: bmp.id,
        bmpName: bmp.name,
        projectId: bmp.projectId,
        projectName: bmp.projectName,
        isDeleted: deletedBmps.has(bmp),
      };
      return addBmpChangeCells(row, changeLb);
    }),
  );
  return CHANGE_CAUSES.flatMap((cause) => rows.filter((row) => row.cause === cause));
}

export function calculateLoadChanges(
  filed: DatedInventory,
  inventory: BmpInventory,
  context: ReportContext,
): ReportData {
  const { groupBy, ...parameters } = context.parameters;
  const changes = comparePartitions(filed, inventory, parameters).flat();
  const current = mergeTotals(sumPartitionCredits(inventory, parameters));
  // The arithmetic is exact, so this spares crediting the unchanged BMPs of the filed inventory.
  const totalChangeLb = sumLoads(changes.map(({ changeLb }) => changeLb)).totalLb;
  const filedLb = subtractAmounts(current.totalLb, totalChangeLb);

  const totals = addChangeCells({}, subtractRoundedTotals(current.totalLb, filedLb));
  addFiledCells(totals, filedLb);
  addCurrentCells(totals, current.totalLb);
  return {
    rows:
      groupBy === 'bmp'
        ? createBmpRows(changes, filed.inventory, inventory)
        : createCauseRows(changes, filedLb),
    totals,
    notes: [
      `The filed totals are the credits on ${formatDate(filed.date)}.`,
      ...describeUnknownLoads(current.unknownCount),
    ],
  };
}
