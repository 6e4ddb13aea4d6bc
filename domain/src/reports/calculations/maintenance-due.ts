import { NO_CREDIT, calculateGroupCreditAtRisk, hasUnknownAmount, sumLoads } from '../../credits';
import type { KnownAmounts } from '../../credits';
import { addCalendarDays } from '../../dates';
import type { CalendarDate } from '../../dates';
import type { LoadFactors } from '../../loads';
import type { ReportContext, ReportData, ReportRow } from '../types';
import { sortDescending, sumCounts } from './aggregate';
import { findDueBmps } from './due-bmps';
import type { DueBmp } from './due-bmps';
import {
  createCellWriter,
  describeUnknownLoads,
  getInventoryFlag,
  matchesFilters,
} from './inventory';
import type { BmpInventory } from './inventory';
import { createPartitionMapper, mergeInInventoryOrder } from './partitions';
import type { BmpValues, Partition } from './partitions';

interface PartitionRisks {
  rows: BmpValues<ReportRow>;
  /** The risks of BMPs in a series do not add up, so this is that of all flagged ones together. */
  riskLb: KnownAmounts;
  /** The flagged BMPs whose credit at risk is unknown. */
  unknownCount: number;
}

const addRiskCells = createCellWriter('creditAtRisk');

export function createDueRow(
  { bmp, schedule, riskLb = NO_CREDIT }: DueBmp,
  factors: LoadFactors,
  today: CalendarDate,
): ReportRow {
  const { state, daysUntilDue, reasons } = schedule;
  const row = {
    bmpId: bmp.id,
    bmpName: bmp.name,
    projectId: bmp.projectId,
    projectName: bmp.projectName,
    bmpTypeName: factors.bmpTypesById.get(bmp.bmpTypeId)?.name ?? null,
    status: getInventoryFlag(bmp, factors, today).status,
    reasons: reasons.join('; '),
    dueDate: daysUntilDue === null ? null : addCalendarDays(today, daysUntilDue),
    isOverdue: state === 'overdue',
  };
  return addRiskCells(row, riskLb);
}

function calculatePartitionRisks(
  partition: Partition,
  { parameters, settings: { dueSoonDays }, today }: ReportContext,
): PartitionRisks {
  const rows: BmpValues<ReportRow> = [];
  const flaggedIds = new Set<string>();
  let unknownCount = 0;

  for (const [index, dueBmp] of findDueBmps(partition, { today, dueSoonDays }).entries()) {
    if (!dueBmp || !matchesFilters(dueBmp.bmp, parameters)) continue;
    const row = createDueRow(dueBmp, partition.factors, today);
    rows[index] = row;

    if (row.status !== 'needs_maintenance') continue;
    if (dueBmp.riskLb && hasUnknownAmount(dueBmp.riskLb)) unknownCount += 1;
    flaggedIds.add(dueBmp.bmp.id);
  }
  const riskLb = calculateGroupCreditAtRisk(partition.network, today, flaggedIds);
  return { rows, riskLb, unknownCount };
}

const mapPartitions = createPartitionMapper(calculatePartitionRisks);

export function calculateMaintenanceDue(
  inventory: BmpInventory,
  { parameters, settings, today }: ReportContext,
): ReportData {
  const parts = mapPartitions(inventory, { parameters, settings, today });
  const rows = mergeInInventoryOrder(
    inventory,
    parts.map((part) => part.rows),
  );
  return {
    rows: sortDescending(rows, 'creditAtRiskSedimentLb'),
    totals: addRiskCells({}, sumLoads(parts.map((part) => part.riskLb)).totalLb),
    notes: describeUnknownLoads(sumCounts(parts, (part) => part.unknownCount)),
  };
}
