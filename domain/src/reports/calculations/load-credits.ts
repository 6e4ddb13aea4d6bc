import {
  addToTotals,
  createTotals,
  hasUnknownAmount,
  isInService,
  mergeTotals,
  sumLoads,
  visitCredits,
} from '../../credits';
import type { PollutantTotals } from '../../credits';
import type { PollutantAmounts } from '../../loads';
import { isInRange } from '../ranges';
import type { ReportContext, ReportData, ReportParameters, ReportRow } from '../types';
import { groupItems, sortDescending } from './aggregate';
import { createCellWriter, describeUnknownLoads, matchesFilters, roundCreditLb } from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';
import { createPartitionMapper, mergeInInventoryOrder } from './partitions';
import type { BmpValues, Partition } from './partitions';

interface CreditOptions extends Omit<ReportParameters, 'groupBy'> {
  watershedNamesById: Record<string, string>;
}

interface BmpCredit {
  bmp: InventoryBmp;
  row: ReportRow;
  creditLb: PollutantAmounts;
}

interface GroupFields {
  idKey: 'watershedId' | 'bmpTypeId' | 'projectId';
  nameKey: string;
}

const GROUP_FIELDS: Record<string, GroupFields> = {
  watershed: { idKey: 'watershedId', nameKey: 'watershedName' },
  type: { idKey: 'bmpTypeId', nameKey: 'bmpTypeName' },
  project: { idKey: 'projectId', nameKey: 'projectName' },
};

const addCreditCells = createCellWriter('credit', roundCreditLb);

export function summarizeCredits({ totalLb, itemCount, unknownCount }: PollutantTotals): ReportRow {
  return addCreditCells({ inServiceCount: itemCount, unknownCount }, totalLb);
}

function calculatePartitionCredits(
  { network, factors }: Partition,
  options: CreditOptions,
): { credits: BmpValues<BmpCredit>; totals: PollutantTotals } {
  const credits: BmpValues<BmpCredit> = [];
  const totals = createTotals();
  const isWorking = (bmp: InventoryBmp): boolean => isInService(bmp, options.endDate);
  visitCredits(network, isWorking, ({ bmp, index }, creditLb) => {
    if (!matchesFilters(bmp, options)) return;
    const row = {
      bmpId: bmp.id,
      bmpName: bmp.name,
      projectId: bmp.projectId,
      projectName: bmp.projectName,
      bmpTypeName: factors.bmpTypesById.get(bmp.bmpTypeId)?.name ?? null,
      watershedName: options.watershedNamesById[bmp.watershedId ?? ''] ?? 'No watershed',
      ownership: bmp.ownership,
      isNew: isInRange(bmp.installDate, options),
      isUnknown: hasUnknownAmount(creditLb),
    };
    credits[index] = { bmp, creditLb, row: addCreditCells(row, creditLb) };
    addToTotals(totals, creditLb);
  });
  return { credits, totals };
}

const mapPartitions = createPartitionMapper(calculatePartitionCredits);

function createGroupRows(credits: BmpCredit[], { idKey, nameKey }: GroupFields): ReportRow[] {
  const rows = [...groupItems(credits, ({ bmp }) => bmp[idKey])].map(([id, members]) => ({
    [idKey]: id,
    [nameKey]: members[0].row[nameKey] ?? null,
    ...summarizeCredits(sumLoads(members.map(({ creditLb }) => creditLb))),
  }));
  return sortDescending(rows, 'creditSedimentLb');
}

export function calculateLoadCredits(inventory: BmpInventory, context: ReportContext): ReportData {
  const { groupBy, ...parameters } = context.parameters;
  const watershedNamesById = Object.fromEntries(
    inventory.watersheds.map(({ id, name }) => [id, name]),
  );
  const parts = mapPartitions(inventory, { ...parameters, watershedNamesById });
  const credits = mergeInInventoryOrder(
    inventory,
    parts.map((part) => part.credits),
  );
  const totals = mergeTotals(parts.map((part) => part.totals));
  const groupFields = GROUP_FIELDS[groupBy];
  return {
    rows: groupFields ? createGroupRows(credits, groupFields) : credits.map(({ row }) => row),
    totals: summarizeCredits(totals),
    notes: describeUnknownLoads(totals.unknownCount),
  };
}
