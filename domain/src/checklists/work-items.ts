import { addCalendarDays } from '../dates';
import type { CalendarDate } from '../dates';
import { isWorkItemOpen } from '../schemas';
import type { BaseRecord, Inspection, Project, WorkItem } from '../schemas';
import type { Question, QuestionGroup } from './layout';
import { doSubjectsOverlap } from './subject';
import { listFailures } from './submission';
import { describeValue } from './wording';

export const DEFAULT_DAYS_TO_FIX = 7;

/** The work item that is open for `question`, or else one that is done and awaits verification. */
export function findUnverifiedWorkItem(
  { item, bmp }: Question,
  subjectBmpIds: readonly string[],
  projectWorkItems: readonly WorkItem[],
): WorkItem | null {
  const matches = projectWorkItems
    .filter(({ itemKey }) => itemKey === item.key)
    .filter(({ bmpId }) =>
      bmp ? bmpId === bmp.id : doSubjectsOverlap(subjectBmpIds, bmpId ? [bmpId] : []),
    );
  return matches.find(isWorkItemOpen) ?? matches.find(({ status }) => status === 'done') ?? null;
}

/** The failed questions that no open work item covers. They flag no BMP. */
export function listUntrackedFailures(
  groups: QuestionGroup[],
  subjectBmpIds: readonly string[],
  projectWorkItems: readonly WorkItem[],
): Question[] {
  const openWorkItems = projectWorkItems.filter(isWorkItemOpen);
  return listFailures(groups).filter(
    (question) => !findUnverifiedWorkItem(question, subjectBmpIds, openWorkItems),
  );
}

interface WorkItemContext {
  inspection: Pick<Inspection, 'id' | 'projectId' | 'bmpIds'>;
  project: Pick<Project, 'ownerContactId'> | null;
  today: CalendarDate;
}

/** The values that the work item form starts with for a failed `question`. */
export function buildWorkItemValues(
  question: Question,
  { inspection, project, today }: WorkItemContext,
): Omit<WorkItem, keyof BaseRecord | 'status' | 'closedAt'> {
  const { item, bmp, response } = question;
  const observation = [describeValue(question), response?.note].filter(Boolean).join('. ');
  const action = item.correctiveAction || `Correct the failed item: ${item.text}`;
  const onlyBmpId = inspection.bmpIds.length === 1 ? inspection.bmpIds[0] : null;
  return {
    projectId: inspection.projectId,
    inspectionId: inspection.id,
    itemKey: item.key,
    bmpId: bmp?.id ?? onlyBmpId ?? null,
    description: observation ? `${action}\nFound: ${observation}` : action,
    dueDate: addCalendarDays(today, item.daysToFix ?? DEFAULT_DAYS_TO_FIX),
    assigneeContactId: project?.ownerContactId ?? null,
  };
}
