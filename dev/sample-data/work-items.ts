import type { Question } from '@siltline/domain/checklists';
import { isWorkItemOpen } from '@siltline/domain/schemas';
import type { WorkItem, WorkItemStatus } from '@siltline/domain/schemas';
import { FINDINGS_BY_ITEM_KEY } from './findings';
import { attachPhoto } from './photos';
import type { DayOffset, RecordWriter } from './timeline';
import { getRecordByName } from './town';
import type { Site, Town } from './town';

function listOpenWorkItems({ repository }: Town, site: Site): WorkItem[] {
  return repository.findRecords('work-items', 'projectId', site.projectId).filter(isWorkItemOpen);
}

export async function finishOpenWorkItems(
  town: Town,
  site: Site,
  writer: RecordWriter,
): Promise<void> {
  for (const { id } of listOpenWorkItems(town, site))
    await writer.updateRecord('work-items', id, { status: 'done' });
}

function scheduleRepair(
  town: Town,
  site: Site,
  { id, itemKey }: WorkItem,
  startDay: DayOffset,
  endDay: DayOffset,
): void {
  const subject = FINDINGS_BY_ITEM_KEY[itemKey ?? '']?.photoSubject;
  const steps: [DayOffset, WorkItemStatus][] = [
    [startDay, 'in_progress'],
    [endDay, subject ? 'verified' : 'done'],
  ];
  for (const [day, status] of steps) {
    town.scheduleEvent(day, site.inspector, async (writer) => {
      if (!listOpenWorkItems(town, site).some((workItem) => workItem.id === id)) return;
      if (subject && status === 'verified') {
        await attachPhoto(town, site, writer, { parentType: 'work_item', parentId: id, subject });
      }
      await writer.updateRecord('work-items', id, { status });
    });
  }
}

/** Raises a work item for a failed question, unless one is still open for it. */
export async function raiseWorkItem(
  town: Town,
  site: Site,
  writer: RecordWriter,
  {
    inspectionId,
    day,
    question: { item, bmp },
  }: { inspectionId: string; day: DayOffset; question: Question },
): Promise<void> {
  const { key: itemKey, correctiveAction, daysToFix = 7 } = item;
  const bmpId = bmp?.id ?? null;
  const isRaised = listOpenWorkItems(town, site).some(
    (workItem) => workItem.itemKey === itemKey && workItem.bmpId === bmpId,
  );
  if (!correctiveAction || isRaised) return;

  const assigneeName =
    day < site.startDays.post_construction ? site.contractorName : site.ownerName;
  const workItem = await writer.createRecord('work-items', {
    projectId: site.projectId,
    inspectionId,
    itemKey,
    bmpId,
    description: correctiveAction,
    dueDate: town.getDate(day + daysToFix),
    assigneeContactId: getRecordByName(town, 'contacts', assigneeName).id,
  });
  const delayDays = site.random.drawBoolean(0.35)
    ? site.random.drawNumber(5, 14 + daysToFix * 6)
    : 0;
  const repairDays = site.random.drawNumber(1, daysToFix) + delayDays;
  scheduleRepair(town, site, workItem, day + Math.ceil(repairDays * 0.7), day + repairDays);
}
