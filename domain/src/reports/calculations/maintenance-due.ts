import {
  NO_CREDIT,
  calculateCreditsAtRisk,
  calculateGroupCreditAtRisk,
  hasUnknownAmount,
  sumLoads,
} from '../../credits';
import type { KnownAmounts } from '../../credits';
import { addCalendarDays } from '../../dates';
import { findBmpSchedule } from '../../due';
import { getMaintenanceFlag } from '../../maintenance';
import type { ReportContext, ReportData, ReportRow } from '../types';
import { sortDescending, sumCounts } from './aggregate';
import { createCellWriter, describeUnknownLoads, matchesFilters } from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';
import { createPartitionMapper, mergeInInventoryOrder } from './partitions';
import type { Partition } from './partitions';

interface DueBmps {
  rowsByBmp: Map<InventoryBmp, ReportRow>;
  flaggedIds: Set<string>;
  /** The flagged BMPs whose credit at risk is unknown. */
  unknownCount: number;
}

export const addRiskCells = createCellWriter('creditAtRisk');

export function findDueBmps(
  { bmps, network, factors }: Partition,
  { parameters, settings, today }: ReportContext,
  risksByBmpId = calculateCreditsAtRisk(network, today),
): DueBmps {
  const rowsByBmp = new Map<InventoryBmp, ReportRow>();
  const flaggedIds = new Set<string>();
  let unknownCount = 0;

  for (const bmp of bmps) {
    const context = { factors, today, openWorkItemCount: bmp.openWorkItemCount };
    const schedule = findBmpSchedule(bmp, context, settings.dueSoonDays);
    if (!schedule || !matchesFilters(bmp, parameters)) continue;
    const { state, daysUntilDue, reasons } = schedule;
    const riskLb = risksByBmpId.get(bmp.id) ?? NO_CREDIT;
    const row = {
      bmpId: bmp.id,
      bmpName: bmp.name,
      projectId: bmp.projectId,
      projectName: bmp.projectName,
      bmpTypeName: factors.bmpTypesById.get(bmp.bmpTypeId)?.name ?? null,
      status: getMaintenanceFlag(bmp, context).status,
      reasons: reasons.join('; '),
      dueDate: daysUntilDue === null ? null : addCalendarDays(today, daysUntilDue),
      isOverdue: state === 'overdue',
    };
    rowsByBmp.set(bmp, addRiskCells(row, riskLb));

    if (row.status !== 'needs_maintenance') continue;
    if (hasUnknownAmount(riskLb)) unknownCount += 1;
    flaggedIds.add(bmp.id);
  }
  return { rowsByBmp, flaggedIds, unknownCount };
}

/** The risks of BMPs in a series do not add up, so the flagged ones are calculated as a group. */
const mapPartitions = createPartitionMapper(
  (partition, context: ReportContext): DueBmps & { riskLb: KnownAmounts } => {
    const dueBmps = findDueBmps(partition, context);
    const riskLb = calculateGroupCreditAtRisk(partition.network, context.today, dueBmps.flaggedIds);
    return { ...dueBmps, riskLb };
  },
);

export function calculateMaintenanceDue(
  inventory: BmpInventory,
  { parameters, settings, today }: ReportContext,
): ReportData {
  const parts = mapPartitions(inventory, { parameters, settings, today });
  const rows = mergeInInventoryOrder(
    inventory,
    parts.map((part) => part.rowsByBmp),
  );
  return {
    rows: sortDescending(rows, 'creditAtRiskSedimentLb'),
    totals: addRiskCells({}, sumLoads(parts.map((part) => part.riskLb)).totalLb),
    notes: describeUnknownLoads(sumCounts(parts, (part) => part.unknownCount)),
  };
}
