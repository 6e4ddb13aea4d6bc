import { calculateCredits, hasUnknownAmount, sumAmounts } from '../../credits';
import type { PollutantAmounts } from '../../credits';
import { isInRange } from '../ranges';
import type { ReportContext, ReportData, ReportRow } from '../types';
import { groupItems, sortDescending } from './aggregate';
import {
  createCellGetter,
  createInventoryNetwork,
  describeUnknownLoads,
  matchesFilters,
  roundCreditLb,
} from './inventory';
import type { BmpInventory } from './inventory';

interface CreditedBmp {
  row: ReportRow;
  creditLb: PollutantAmounts;
}

const GROUP_FIELDS: Record<string, { idKey: string; nameKey: string }> = {
  watershed: { idKey: 'watershedId', nameKey: 'watershedName' },
  type: { idKey: 'bmpTypeId', nameKey: 'bmpTypeName' },
  project: { idKey: 'projectId', nameKey: 'projectName' },
};

export const getCreditCells = createCellGetter('credit', roundCreditLb);

function listCreditedBmps(inventory: BmpInventory, { parameters }: ReportContext): CreditedBmp[] {
  const credits = calculateCredits(createInventoryNetwork(inventory), parameters.endDate);
  const namesById = new Map<string | null, string>(
    [...inventory.bmpTypes, ...inventory.watersheds].map(({ id, name }) => [id, name]),
  );
  const creditedBmps: CreditedBmp[] = [];
  for (const bmp of inventory.bmps) {
    const creditLb = credits.get(bmp.id);
    if (!creditLb || !matchesFilters(bmp, parameters)) continue;
    const row = {
      bmpId: bmp.id,
      bmpName: bmp.name,
      projectId: bmp.projectId,
      projectName: bmp.projectName,
      bmpTypeId: bmp.bmpTypeId,
      bmpTypeName: namesById.get(bmp.bmpTypeId) ?? null,
      watershedId: bmp.watershedId,
      watershedName: namesById.get(bmp.watershedId) ?? 'No watershed',
      ownership: bmp.ownership,
      isNew: isInRange(bmp.installDate, parameters),
      isUnknown: hasUnknownAmount(creditLb),
      ...getCreditCells(creditLb),
    };
    creditedBmps.push({ row, creditLb });
  }
  return creditedBmps;
}

function summarizeCredits(bmps: CreditedBmp[]): ReportRow {
  const { totalLb, unknownCount } = sumAmounts(bmps.map(({ creditLb }) => creditLb));
  return { inServiceCount: bmps.length, unknownCount, ...getCreditCells(totalLb) };
}

function listRows(bmps: CreditedBmp[], groupBy: string): ReportRow[] {
  const groupFields = GROUP_FIELDS[groupBy];
  if (!groupFields) return bmps.map(({ row }) => row);
  const { idKey, nameKey } = groupFields;
  const rows = [...groupItems(bmps, ({ row }) => row[idKey] ?? null)].map(([id, group]) => ({
    [idKey]: id,
    [nameKey]: group[0].row[nameKey] ?? null,
    ...summarizeCredits(group),
  }));
  return sortDescending(rows, 'creditSedimentLb');
}

export function calculateLoadCredits(inventory: BmpInventory, context: ReportContext): ReportData {
  const bmps = listCreditedBmps(inventory, context);
  const totals = summarizeCredits(bmps);
  return {
    rows: listRows(bmps, context.parameters.groupBy),
    totals,
    notes: describeUnknownLoads(Number(totals.unknownCount)),
  };
}
