import {
  NO_CREDIT,
  addToTotals,
  calculateCreditsAtRisk,
  calculateGroupCreditAtRisk,
  createTotals,
  hasUnknownAmount,
  isInService,
} from '../../credits';
import { addCalendarDays } from '../../dates';
import { findBmpSchedule } from '../../due';
import { getMaintenanceState } from '../../maintenance';
import type { ReportContext, ReportData, ReportRow } from '../types';
import { sortDescending } from './aggregate';
import {
  createCellWriter,
  createInventoryModel,
  describeUnknownLoads,
  getInventoryFactors,
  matchesFilters,
} from './inventory';
import type { BmpInventory } from './inventory';

const addRiskCells = createCellWriter('creditAtRisk');

export function calculateMaintenanceDue(
  inventory: BmpInventory,
  { parameters, settings, today }: ReportContext,
  { seriesNetwork, calculateLoads } = createInventoryModel(inventory),
): ReportData {
  const factors = getInventoryFactors(inventory);
  const seriesRisks = calculateCreditsAtRisk(seriesNetwork, today);
  const rows: ReportRow[] = [];
  const flaggedRisk = createTotals();
  const flaggedSeriesIds = new Set<string>();
  let unknownCount = 0;

  for (const bmp of inventory.bmps) {
    const context = { factors, today, openWorkItemCount: bmp.openWorkItemCount };
    const schedule = findBmpSchedule(bmp, context, settings.dueSoonDays);
    if (!schedule || !matchesFilters(bmp, parameters)) continue;
    const { state, daysUntilDue, reasons } = schedule;
    const riskLb =
      seriesRisks.get(bmp.id) ?? (isInService(bmp, today) ? calculateLoads(bmp) : NO_CREDIT);
    const row = {
      bmpId: bmp.id,
      bmpName: bmp.name,
      projectId: bmp.projectId,
      projectName: bmp.projectName,
      bmpTypeName: factors.bmpTypesById.get(bmp.bmpTypeId)?.name ?? null,
      status: getMaintenanceState(bmp, context).status,
      reasons: reasons.join('; '),
      dueDate: daysUntilDue === null ? null : addCalendarDays(today, daysUntilDue),
      isOverdue: state === 'overdue',
    };
    rows.push(addRiskCells(row, riskLb));

    if (row.status !== 'needs_maintenance') continue;
    if (hasUnknownAmount(riskLb)) unknownCount += 1;
    // The risks of BMPs in a series do not add up, so those are calculated as a group.
    if (seriesRisks.has(bmp.id)) flaggedSeriesIds.add(bmp.id);
    else addToTotals(flaggedRisk, riskLb);
  }

  addToTotals(flaggedRisk, calculateGroupCreditAtRisk(seriesNetwork, today, flaggedSeriesIds));
  return {
    rows: sortDescending(rows, 'creditAtRiskSedimentLb'),
    totals: addRiskCells({}, flaggedRisk.totalLb),
    notes: describeUnknownLoads(unknownCount),
  };
}
