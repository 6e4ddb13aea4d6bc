import {
  addKnownAmounts,
  createDrainageNetwork,
  isInService,
  mergeTotals,
  sumCredits,
  sumLoads,
} from '../../credits';
import type { KnownAmounts, PollutantTotals } from '../../credits';
import { formatDate } from '../../dates';
import type { CalendarDate } from '../../dates';
import { mapPollutants, subtractRoundedLoads } from '../../loads';
import { createMemo, memoizeByReference } from '../../memoize';
import { CHANGE_CAUSE_LABELS } from '../catalog/annual';
import { REPORT_FILTERS } from '../types';
import type { ReportContext, ReportData, ReportParameters, ReportRow } from '../types';
import { groupItems, subtractRecords, sumCounts } from './aggregate';
import { createBmpState, pairStates } from './change-stages';
import { CHANGE_CAUSES, findCreditChanges } from './credit-changes';
import type { CauseChanges } from './credit-changes';
import {
  compareBmps,
  createCellWriter,
  describeUnknownLoads,
  getInventoryFactors,
  matchesFilters,
  roundCreditLb,
} from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';
import { createKeyLookup, createMemoLookup } from './partitions';
import { createStageFactors } from './stage-factors';

interface DatedInventory {
  inventory: BmpInventory;
  date: CalendarDate;
}

type ChangeParameters = Omit<ReportParameters, 'groupBy'>;

/** Holds the BMPs that share a series in either inventory. */
interface SharedPartition {
  key: string;
  filedBmps: InventoryBmp[];
  currentBmps: InventoryBmp[];
}

const addChangeCells = createCellWriter('change');
const addBmpChangeCells = createCellWriter('change', roundCreditLb);
const addFiledCells = createCellWriter('filed');
const addCurrentCells = createCellWriter('current');

const getSharedPartitions = memoizeByReference((filedBmps: readonly InventoryBmp[]) =>
  memoizeByReference((currentBmps: readonly InventoryBmp[]): SharedPartition[] => {
    const getKey = createKeyLookup(filedBmps.concat(currentBmps));
    const filedGroups = groupItems(filedBmps, getKey);
    const currentGroups = groupItems(currentBmps, getKey);
    return Array.from(new Set([...filedGroups.keys(), ...currentGroups.keys()]), (key) => ({
      key,
      filedBmps: filedGroups.get(key) ?? [],
      currentBmps: currentGroups.get(key) ?? [],
    }));
  }),
);

const getChangesMemo = createMemoLookup<CauseChanges[]>();
const getFiledTotalsMemo = memoizeByReference(() => createMemo<PollutantTotals>());

function comparePartitions(
  filed: DatedInventory,
  inventory: BmpInventory,
  parameters: ChangeParameters,
): CauseChanges[] {
  const factors = createStageFactors(filed.inventory, inventory);
  const { getFiledRateId, getCurrentRateId } = factors;

  function compareBmpStates({ filedBmps, currentBmps }: SharedPartition): CauseChanges[] {
    const transitions = pairStates(
      filedBmps.map((bmp) => createBmpState(bmp, filed.date, getFiledRateId, parameters)),
      currentBmps.map((bmp) =>
        createBmpState(bmp, parameters.endDate, getCurrentRateId, parameters),
      ),
    );
    return findCreditChanges(transitions, factors);
  }

  const dependencies: unknown[] = [filed.inventory, filed.date, JSON.stringify(parameters)];
  return getSharedPartitions(filed.inventory.bmps)(inventory.bmps).flatMap((partition) =>
    getChangesMemo(getInventoryFactors(inventory), partition.key)(
      () => compareBmpStates(partition),
      dependencies.concat(partition.filedBmps.length, partition.filedBmps, partition.currentBmps),
    ),
  );
}

function sumFiledCredits(
  filed: DatedInventory,
  inventory: BmpInventory,
  parameters: ChangeParameters,
): PollutantTotals {
  const factors = getInventoryFactors(filed.inventory);
  const partitions = getSharedPartitions(filed.inventory.bmps)(inventory.bmps);
  const sumPartition = ({ filedBmps }: SharedPartition): PollutantTotals =>
    sumCredits(
      createDrainageNetwork(filedBmps, factors),
      (bmp) => isInService(bmp, filed.date),
      (bmp) => matchesFilters(bmp, parameters),
    );
  return getFiledTotalsMemo(filed.inventory)(
    () => mergeTotals(partitions.map(sumPartition)),
    [filed.date, ...REPORT_FILTERS.map((filter) => parameters[filter])],
  );
}

function subtractRoundedTotals(totalLb: KnownAmounts, earlierLb: KnownAmounts): KnownAmounts {
  return mapPollutants(({ key }) => subtractRoundedLoads(totalLb[key], earlierLb[key]));
}

function sumChanges(parts: CauseChanges[]): KnownAmounts {
  return sumLoads(parts.map((part) => part.totalLb)).totalLb;
}

function createCauseRows(parts: CauseChanges[], filedLb: KnownAmounts): ReportRow[] {
  let totalLb = filedLb;
  return CHANGE_CAUSES.map((cause) => {
    const causeParts = parts.filter((part) => part.cause === cause);
    const previousLb = totalLb;
    totalLb = addKnownAmounts(previousLb, sumChanges(causeParts));
    const bmpCount = sumCounts(causeParts, (part) => part.changes.length);
    const row = { cause, causeLabel: CHANGE_CAUSE_LABELS[cause], bmpCount };
    return addChangeCells(row, subtractRoundedTotals(totalLb, previousLb));
  });
}

/** A deleted BMP is named as it was filed. */
function createBmpRows(
  parts: CauseChanges[],
  filed: BmpInventory,
  current: BmpInventory,
): ReportRow[] {
  const deletedBmps = new Set(subtractRecords(filed.bmps, current.bmps));
  const bmps = [...current.bmps, ...deletedBmps].sort(compareBmps);
  const rows: ReportRow[] = [];
  for (const cause of CHANGE_CAUSES) {
    const changes = parts.filter((part) => part.cause === cause).flatMap((part) => part.changes);
    const changesByBmpId = new Map(changes.map(({ bmpId, changeLb }) => [bmpId, changeLb]));
    for (const bmp of changes.length > 0 ? bmps : []) {
      const changeLb = changesByBmpId.get(bmp.id);
      if (!changeLb) continue;
      const row = {
        cause,
        causeLabel: CHANGE_CAUSE_LABELS[cause],
        bmpId: bmp.id,
        bmpName: bmp.name,
        projectId: bmp.projectId,
        projectName: bmp.projectName,
        isDeleted: deletedBmps.has(bmp),
      };
      rows.push(addBmpChangeCells(row, changeLb));
    }
  }
  return rows;
}

export function calculateLoadChanges(
  filed: DatedInventory,
  inventory: BmpInventory,
  context: ReportContext,
): ReportData {
  const { groupBy, ...parameters } = context.parameters;
  const parts = comparePartitions(filed, inventory, parameters);
  const { totalLb: filedLb, unknownCount } = sumFiledCredits(filed, inventory, parameters);
  // The arithmetic is exact, so this spares crediting the unchanged BMPs again.
  const currentLb = addKnownAmounts(filedLb, sumChanges(parts));

  const totals = addChangeCells({}, subtractRoundedTotals(currentLb, filedLb));
  addFiledCells(totals, filedLb);
  addCurrentCells(totals, currentLb);
  return {
    rows:
      groupBy === 'bmp'
        ? createBmpRows(parts, filed.inventory, inventory)
        : createCauseRows(parts, filedLb),
    totals,
    notes: [
      `The filed totals are the credits on ${formatDate(filed.date)}.`,
      ...(groupBy === 'bmp' ? ['Each row is rounded, so the rows may not add up as shown.'] : []),
      ...describeUnknownLoads(unknownCount + sumCounts(parts, (part) => part.unknownCountChange)),
    ],
  };
}
