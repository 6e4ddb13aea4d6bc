import {
  ZERO,
  addToTotals,
  createLoadCalculator,
  createTotals,
  hasUnknownAmount,
  isInService,
} from '../../credits';
import type { PollutantAmounts } from '../../credits';
import { POLLUTANTS, formatLoad, roundLoadLb } from '../../loads';
import { getMaintenanceState } from '../../maintenance';
import { formatList } from '../../text';
import type { DateRange, ReportContext, ReportData, ReportRow } from '../types';
import {
  createCellWriter,
  describeUnknownLoads,
  getInventoryFactors,
  matchesFilters,
} from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';

const addLoadCells = createCellWriter('load');
const addPlannedCells = createCellWriter('planned');

function isListed({ status, installDate, removedDate }: InventoryBmp, range: DateRange): boolean {
  if (removedDate !== null && removedDate < range.startDate) return false;
  return status === 'planned' || installDate === null || installDate <= range.endDate;
}

function describePlannedLoads(totalLb: PollutantAmounts): string {
  const parts = POLLUTANTS.map(
    ({ key }) => `${formatLoad(roundLoadLb(totalLb[key]))} lb/yr of ${key}`,
  );
  return `Planned BMPs are not in the totals. They would remove ${formatList(parts)}.`;
}

export function calculateBmpLoads(
  inventory: BmpInventory,
  { parameters, today }: ReportContext,
): ReportData {
  const factors = getInventoryFactors(inventory);
  const calculateLoads = createLoadCalculator(factors);
  const rows: ReportRow[] = [];
  const inService = createTotals();
  const planned = createTotals();
  let totalAcres = ZERO;
  let hasSeries = false;

  for (const bmp of inventory.bmps) {
    if (!matchesFilters(bmp, parameters) || !isListed(bmp, parameters)) continue;
    const { openWorkItemCount } = bmp;
    const loadLb = calculateLoads(bmp);
    const row = {
      bmpId: bmp.id,
      bmpName: bmp.name,
      projectId: bmp.projectId,
      projectName: bmp.projectName,
      bmpTypeName: factors.bmpTypesById.get(bmp.bmpTypeId)?.name ?? null,
      status: getMaintenanceState(bmp, { factors, today, openWorkItemCount }).status,
      drainageAcres: bmp.drainageAcres,
      landUse: bmp.landUse,
      isInService: isInService(bmp, parameters.endDate),
      isPlanned: bmp.status === 'planned',
      isUnknown: hasUnknownAmount(loadLb),
    };
    rows.push(addLoadCells(row, loadLb));
    if (row.isPlanned) addToTotals(planned, loadLb);
    if (!row.isInService) continue;
    addToTotals(inService, loadLb);
    totalAcres = totalAcres.plus(bmp.drainageAcres ?? ZERO);
    hasSeries ||= bmp.downstreamBmpId !== null;
  }

  const notes = describeUnknownLoads(inService.unknownCount);
  if (planned.itemCount > planned.unknownCount) notes.push(describePlannedLoads(planned.totalLb));
  if (hasSeries) {
    notes.push(
      'Some BMPs drain into others, so their loads overlap. Load credits counts each pound once.',
    );
  }
  const totals = { drainageAcres: totalAcres.toNumber() };
  addLoadCells(totals, inService.totalLb);
  addPlannedCells(totals, planned.totalLb);
  return { rows, totals, notes };
}
