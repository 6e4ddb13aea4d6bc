import { calculateCredits, hasUnknownAmount, mergeTotals, sumLoads } from '../../credits';
import type { PollutantTotals } from '../../credits';
import type { PollutantAmounts } from '../../loads';
import { isInRange } from '../ranges';
import type { ReportContext, ReportData, ReportParameters, ReportRow } from '../types';
import { groupItems, sortDescending } from './aggregate';
import { createCellWriter, describeUnknownLoads, matchesFilters, roundCreditLb } from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';
import { createPartitionMapper, mergeInInventoryOrder } from './partitions';
import type { Partition } from './partitions';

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
  { bmps, network, factors }: Partition,
  options: CreditOptions,
): { creditsByBmp: Map<InventoryBmp, BmpCredit>; totals: PollutantTotals } {
  const creditsByBmpId = calculateCredits(network, options.endDate);
  const creditsByBmp = new Map<InventoryBmp, BmpCredit>();
  for (const bmp of bmps) {
    const creditLb = creditsByBmpId.get(bmp.id);
    if (!creditLb || !matchesFilters(bmp, options)) continue;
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
    creditsByBmp.set(bmp, { bmp, creditLb, row: addCreditCells(row, creditLb) });
  }
  const totals = sumLoads(Array.from(creditsByBmp.values(), ({ creditLb }) => creditLb));
  return { creditsByBmp, totals };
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
    parts.map((part) => part.creditsByBmp),
  );
  const totals = mergeTotals(parts.map((part) => part.totals));
  const groupFields = GROUP_FIELDS[groupBy];
  return {
    rows: groupFields ? createGroupRows(credits, groupFields) : credits.map(({ row }) => row),
    totals: summarizeCredits(totals),
    notes: describeUnknownLoads(totals.unknownCount),
  };
}
