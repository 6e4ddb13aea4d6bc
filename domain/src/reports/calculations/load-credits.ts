import {
  addToTotals,
  calculateCredits,
  createTotals,
  hasUnknownAmount,
  isInService,
} from '../../credits';
import type { PollutantAmounts, PollutantTotals } from '../../credits';
import { isInRange } from '../ranges';
import type { ReportContext, ReportData, ReportRow } from '../types';
import { groupItems, sortDescending } from './aggregate';
import {
  createCellWriter,
  createInventoryModel,
  describeUnknownLoads,
  matchesFilters,
  roundCreditLb,
} from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';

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

export function calculateLoadCredits(
  inventory: BmpInventory,
  { parameters }: ReportContext,
): ReportData {
  const { endDate, groupBy } = parameters;
  const { seriesNetwork, calculateLoads } = createInventoryModel(inventory);
  const seriesCredits = calculateCredits(seriesNetwork, endDate);
  const namesById = new Map<string | null, string>(
    [...inventory.bmpTypes, ...inventory.watersheds].map(({ id, name }) => [id, name]),
  ).set(null, 'No watershed');
  const totals = createTotals();

  /** Also adds the credit to `totals`. */
  function countCredit(bmp: InventoryBmp): PollutantAmounts {
    const creditLb = seriesCredits.get(bmp.id) ?? calculateLoads(bmp);
    addToTotals(totals, creditLb);
    return creditLb;
  }

  function createBmpRow(bmp: InventoryBmp): ReportRow {
    const creditLb = countCredit(bmp);
    const row = {
      bmpId: bmp.id,
      bmpName: bmp.name,
      projectId: bmp.projectId,
      projectName: bmp.projectName,
      bmpTypeName: namesById.get(bmp.bmpTypeId) ?? null,
      watershedName: namesById.get(bmp.watershedId) ?? null,
      ownership: bmp.ownership,
      isNew: isInRange(bmp.installDate, parameters),
      isUnknown: hasUnknownAmount(creditLb),
    };
    return addCreditCells(row, creditLb);
  }

  function createGroupRows(bmps: InventoryBmp[], { idKey, nameKey }: GroupFields): ReportRow[] {
    const rows = [...groupItems(bmps, (bmp) => bmp[idKey])].map(([id, members]) => {
      const name = idKey === 'projectId' ? members[0].projectName : namesById.get(id);
      const groupTotals = createTotals();
      for (const bmp of members) addToTotals(groupTotals, countCredit(bmp));
      return { [idKey]: id, [nameKey]: name ?? null, ...summarizeCredits(groupTotals) };
    });
    return sortDescending(rows, 'creditSedimentLb');
  }

  const bmps = inventory.bmps.filter(
    (bmp) => isInService(bmp, endDate) && matchesFilters(bmp, parameters),
  );
  const groupFields = GROUP_FIELDS[groupBy];
  const rows = groupFields ? createGroupRows(bmps, groupFields) : bmps.map(createBmpRow);
  return {
    rows,
    totals: summarizeCredits(totals),
    notes: describeUnknownLoads(totals.unknownCount),
  };
}
