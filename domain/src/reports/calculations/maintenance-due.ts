import {
  NO_CREDIT,
  calculateCreditsAtRisk,
  calculateGroupCreditAtRisk,
  hasUnknownAmount,
} from '../../credits';
import { addCalendarDays } from '../../dates';
import { countDaysUntilDue, describeDaysUntilDue, getMaintenanceState } from '../../maintenance';
import type { ReportContext, ReportData, ReportRow } from '../types';
import { sortDescending } from './aggregate';
import {
  createCellGetter,
  createInventoryNetwork,
  describeUnknownLoads,
  getInventoryFactors,
  matchesFilters,
} from './inventory';
import type { BmpInventory } from './inventory';

const getRiskCells = createCellGetter('creditAtRisk');

export function calculateMaintenanceDue(
  inventory: BmpInventory,
  { parameters, settings, today }: ReportContext,
  network = createInventoryNetwork(inventory),
): ReportData {
  const factors = getInventoryFactors(inventory);
  const risksByBmpId = calculateCreditsAtRisk(network, today);
  const rows: ReportRow[] = [];

  for (const bmp of inventory.bmps) {
    if (!matchesFilters(bmp, parameters)) continue;
    const { openWorkItemCount } = bmp;
    const state = getMaintenanceState(bmp, { factors, today, openWorkItemCount });
    const reasons = [...state.maintenanceReasons];
    const daysUntilDue = countDaysUntilDue(bmp, factors, today);
    if (daysUntilDue !== null && daysUntilDue >= 0 && daysUntilDue <= settings.dueSoonDays) {
      reasons.push(describeDaysUntilDue(daysUntilDue));
    }
    if (reasons.length === 0 || state.status === 'removed') continue;
    const riskLb = risksByBmpId.get(bmp.id) ?? NO_CREDIT;
    rows.push({
      bmpId: bmp.id,
      bmpName: bmp.name,
      projectId: bmp.projectId,
      projectName: bmp.projectName,
      bmpTypeName: factors.bmpTypesById.get(bmp.bmpTypeId)?.name ?? null,
      status: state.status,
      reasons: reasons.join('; '),
      dueDate: daysUntilDue === null ? null : addCalendarDays(today, daysUntilDue),
      isOverdue: daysUntilDue !== null && daysUntilDue < 0,
      isUnknown: hasUnknownAmount(riskLb),
      ...getRiskCells(riskLb),
    });
  }

  const flaggedRows = rows.filter((row) => row.status === 'needs_maintenance');
  const flaggedIds = new Set(flaggedRows.map((row) => String(row.bmpId)));
  return {
    rows: sortDescending(rows, 'creditAtRiskSedimentLb'),
    totals: getRiskCells(calculateGroupCreditAtRisk(network, today, flaggedIds)),
    notes: describeUnknownLoads(flaggedRows.filter((row) => row.isUnknown).length),
  };
}
