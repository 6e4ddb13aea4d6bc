/** Reads from memory what the server's report queries read from PostgreSQL. */
import { getLocalDate } from '@siltline/domain/dates';
import type { Timestamp } from '@siltline/domain/dates';
import { countOpenWorkItemsByBmpId } from '@siltline/domain/maintenance';
import { summarizeBmps } from '@siltline/domain/reports';
import type { BmpInventory, DashboardInputs, InventoryBmp } from '@siltline/domain/reports';
import type { MemoryRepository } from '@siltline/domain/repository';
import { isComplaintClosed, isCompletedInspection, isWorkItemOpen } from '@siltline/domain/schemas';
import type { Settings } from '@siltline/domain/schemas';

export function readBmpInventory(repository: MemoryRepository): BmpInventory {
  const openWorkItemCounts = countOpenWorkItemsByBmpId(repository.listRecords('work-items'));
  const bmps = repository.listRecords('bmps').map((bmp): InventoryBmp => {
    const project = repository.getRecord('projects', bmp.projectId);
    return {
      ...bmp,
      projectName: project?.name ?? '',
      inspectorId: project?.assignedInspectorId ?? null,
      openWorkItemCount: openWorkItemCounts.get(bmp.id) ?? 0,
      hasLocation: bmp.location !== null,
    };
  });
  bmps.sort(
    (first, second) =>
      first.projectName.localeCompare(second.projectName) || first.name.localeCompare(second.name),
  );
  return {
    bmps,
    bmpTypes: repository.listRecords('bmp-types'),
    loadingRates: repository.listRecords('loading-rates'),
    watersheds: repository.listRecords('watersheds'),
  };
}

export function readDashboardInputs(
  repository: MemoryRepository,
  settings: Settings,
  now: Timestamp,
): DashboardInputs {
  const { timeZone } = settings;
  const complaints = repository.listRecords('complaints');
  return {
    bmps: summarizeBmps(readBmpInventory(repository), settings, getLocalDate(now, timeZone)),
    sites: repository.listRecords('projects'),
    openWorkItems: repository.listRecords('work-items').filter(isWorkItemOpen),
    openComplaintCount: complaints.filter((complaint) => !isComplaintClosed(complaint)).length,
    inspectionCounts: repository
      .listRecords('inspections')
      .filter(isCompletedInspection)
      .map(({ date, result }) => ({
        month: getLocalDate(date, timeZone).slice(0, 7),
        result,
        count: 1,
      })),
  };
}
