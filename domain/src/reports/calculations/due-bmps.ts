import { calculateCreditsAtRisk } from '../../credits';
import type { CalendarDate } from '../../dates';
import { createDueEntry, findBmpSchedule, roundCreditAtRisk } from '../../due';
import type { DueEntry, DueSchedule } from '../../due';
import type { PollutantAmounts } from '../../loads';
import type { BmpInventory, InventoryBmp } from './inventory';
import { createPartitionMapper } from './partitions';
import type { BmpValues, Partition } from './partitions';

export interface DueOptions {
  today: CalendarDate;
  dueSoonDays: number;
}

export interface DueBmp {
  bmp: InventoryBmp;
  schedule: DueSchedule;
  /** `undefined` for a BMP that is not in service. */
  riskLb: PollutantAmounts | undefined;
}

export function findDueBmps(
  { bmps, network, factors }: Partition,
  { today, dueSoonDays }: DueOptions,
): BmpValues<DueBmp> {
  const risksByBmpId = calculateCreditsAtRisk(network, today);
  return bmps.map((bmp) => {
    const context = { factors, today, openWorkItemCount: bmp.openWorkItemCount };
    const schedule = findBmpSchedule(bmp, context, dueSoonDays);
    return schedule ? { bmp, schedule, riskLb: risksByBmpId.get(bmp.id) } : undefined;
  });
}

function createBmpEntry({ bmp, schedule, riskLb }: DueBmp): DueEntry {
  const { projectId: id, projectName: name, inspectorId: assignedInspectorId } = bmp;
  const entry = createDueEntry({ id, name, assignedInspectorId }, bmp, schedule);
  if (riskLb) entry.creditAtRiskLb = roundCreditAtRisk(riskLb);
  return entry;
}

const mapPartitions = createPartitionMapper((partition, options: DueOptions) =>
  findDueBmps(partition, options)
    .filter((dueBmp) => dueBmp !== undefined)
    .map(createBmpEntry),
);

/** The BMPs of the due list, unordered and with their credits at risk. */
export function findInventoryDueEntries(inventory: BmpInventory, options: DueOptions): DueEntry[] {
  return mapPartitions(inventory, options).flat();
}
