import { ZERO, hasUnknownAmount, isInService, mapPollutants, sumAmounts } from '../../credits';
import type { PollutantAmounts } from '../../credits';
import { POLLUTANTS, calculateLoadLb, formatLoad, roundLoadLb } from '../../loads';
import { getMaintenanceState } from '../../maintenance';
import { formatList } from '../../text';
import type { DateRange, ReportContext, ReportData, ReportRow } from '../types';
import {
  createCellGetter,
  describeUnknownLoads,
  getInventoryFactors,
  matchesFilters,
} from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';

const getLoadCells = createCellGetter('load');
const getPlannedCells = createCellGetter('planned');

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
  const rows: ReportRow[] = [];
  const inServiceLoads: PollutantAmounts[] = [];
  const plannedLoads: PollutantAmounts[] = [];
  let totalAcres = ZERO;
  let hasSeries = false;

  for (const bmp of inventory.bmps) {
    if (!matchesFilters(bmp, parameters) || !isListed(bmp, parameters)) continue;
    const { openWorkItemCount } = bmp;
    const loadLb = mapPollutants((pollutant) => calculateLoadLb(bmp, pollutant, factors));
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
      ...getLoadCells(loadLb),
    };
    rows.push(row);
    if (row.isPlanned) plannedLoads.push(loadLb);
    if (!row.isInService) continue;
    inServiceLoads.push(loadLb);
    totalAcres = totalAcres.plus(bmp.drainageAcres ?? ZERO);
    hasSeries ||= bmp.downstreamBmpId !== null;
  }

  const inService = sumAmounts(inServiceLoads);
  const planned = sumAmounts(plannedLoads);
  const notes = describeUnknownLoads(inService.unknownCount);
  if (plannedLoads.length > planned.unknownCount) notes.push(describePlannedLoads(planned.totalLb));
  if (hasSeries) {
    notes.push(
      'Some BMPs drain into others, so their loads overlap. Load credits counts each pound once.',
    );
  }
  const totals = {
    drainageAcres: totalAcres.toNumber(),
    ...getLoadCells(inService.totalLb),
    ...getPlannedCells(planned.totalLb),
  };
  return { rows, totals, notes };
}
