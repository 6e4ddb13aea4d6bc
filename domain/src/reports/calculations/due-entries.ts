import { calculateCreditsAtRisk } from '../../credits';
import type { CalendarDate } from '../../dates';
import { addCreditsAtRisk, createDueEntry, findBmpSchedule } from '../../due';
import type { DueEntry } from '../../due';
import type { BmpInventory } from './inventory';
import { createPartitionMapper } from './partitions';
import type { Partition } from './partitions';

interface DueOptions {
  today: CalendarDate;
  dueSoonDays: number;
}

function findPartitionEntries(
  { bmps, network, factors }: Partition,
  { today, dueSoonDays }: DueOptions,
): DueEntry[] {
  const entries: DueEntry[] = [];
  for (const bmp of bmps) {
    const context = { factors, today, openWorkItemCount: bmp.openWorkItemCount };
    const schedule = findBmpSchedule(bmp, context, dueSoonDays);
    if (!schedule) continue;
    const project = {
      id: bmp.projectId,
      name: bmp.projectName,
      assignedInspectorId: bmp.inspectorId,
    };
    entries.push(createDueEntry(project, bmp, schedule));
  }
  return addCreditsAtRisk(entries, calculateCreditsAtRisk(network, today));
}

const mapPartitions = createPartitionMapper(findPartitionEntries);

/** The BMPs of the due list, unordered and with their credits at risk. */
export function findInventoryDueEntries(inventory: BmpInventory, options: DueOptions): DueEntry[] {
  return mapPartitions(inventory, options).flat();
}
