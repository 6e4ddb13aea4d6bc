import {
  buildVisitGroups,
  findSubmission,
  listSubmissionWorkItems,
} from '@siltline/domain/checklists';
import type { QuestionGroup, RecordContext } from '@siltline/domain/checklists';
import { createNotFoundError } from '@siltline/domain/errors';
import type {
  Inspection,
  PhotoRecord,
  PreviousSubmission,
  Project,
  TemplateVersion,
  WorkItem,
} from '@siltline/domain/schemas';
import type { RecordStore } from '../database/record-store';
import { loadDisplayNames } from '../records/display-names';
import { requireRecord } from '../records/require-record';

/** Everything that one PDF shows, except the photo files. */
export interface PrintedInspection extends RecordContext {
  content: Inspection | PreviousSubmission;
  /** The submissions that came before `content`. */
  earlierSubmissions: PreviousSubmission[];
  project: Project;
  template: TemplateVersion;
  groups: QuestionGroup[];
  photos: PhotoRecord[];
  workItems: WorkItem[];
  /** The names of the records that `workItems` refer to. */
  namesById: Record<string, string>;
}

export async function loadPrintedInspection(
  store: RecordStore,
  options: { id: string; submissionNumber?: number; timeZone: string },
): Promise<PrintedInspection> {
  const { id, submissionNumber, timeZone } = options;
  const inspection = await requireRecord(store, 'inspections', id);
  const content = findSubmission(inspection, submissionNumber);
  if (!content) throw createNotFoundError('submission');

  const template = await requireRecord(store, 'template-versions', content.templateVersionId);
  const workItems = await store.findByReference('work-items', 'inspectionId', inspection.id);
  return {
    timeZone,
    users: await store.listFields('users', ['id', 'displayName']),
    content,
    earlierSubmissions: inspection.previousSubmissions.slice(0, (submissionNumber ?? Infinity) - 1),
    project: await requireRecord(store, 'projects', content.projectId),
    template,
    groups: buildVisitGroups(template, content),
    photos: await store.findByReference('photo-records', 'parentId', inspection.id),
    workItems: listSubmissionWorkItems(content, workItems),
    namesById: await loadDisplayNames(store, workItems),
  };
}
