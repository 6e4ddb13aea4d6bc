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
  Settings,
  TemplateVersion,
  WorkItem,
} from '@siltline/domain/schemas';
import type { RecordStore } from '../database/record-store';
import { loadDisplayNames } from '../records/display-names';
import { requireRecord } from '../records/require-record';
import { rewindRecords } from './rewind-records';

/** Everything that one PDF shows, except the photo files. Names are those at submission. */
export interface PrintedInspection extends RecordContext {
  content: Inspection | PreviousSubmission;
  /** The submissions that came before `content`. */
  earlierSubmissions: PreviousSubmission[];
  organizationName: string;
  project: Project;
  currentProject: Project;
  template: TemplateVersion;
  groups: QuestionGroup[];
  photos: PhotoRecord[];
  workItems: WorkItem[];
  /** The names of the records that `workItems` refer to. */
  namesById: Record<string, string>;
}

export async function loadPrintedInspection(
  store: RecordStore,
  options: { id: string; submissionNumber?: number; settings: Settings },
): Promise<PrintedInspection> {
  const { id, submissionNumber, settings } = options;
  const inspection = await requireRecord(store, 'inspections', id);
  const content = findSubmission(inspection, submissionNumber);
  if (!content) throw createNotFoundError('submission');

  const template = await requireRecord(store, 'template-versions', content.templateVersionId);
  const workItems = await store.findByReference('work-items', 'inspectionId', inspection.id);
  const currentProject = await requireRecord(store, 'projects', content.projectId);
  const currentUsers = await store.listFields('users', ['id', 'displayName']);
  const { submittedAt } = content;
  const [project] = await rewindRecords(store, 'projects', [currentProject], submittedAt);
  const [agency] = await rewindRecords(store, 'settings', [settings], submittedAt);
  return {
    timeZone: settings.timeZone,
    organizationName: agency!.organizationName,
    users: await rewindRecords(store, 'users', currentUsers, submittedAt),
    content,
    earlierSubmissions: inspection.previousSubmissions.slice(0, (submissionNumber ?? Infinity) - 1),
    project: project!,
    currentProject,
    template,
    groups: buildVisitGroups(template, content),
    photos: await store.findByReference('photo-records', 'parentId', inspection.id),
    workItems: listSubmissionWorkItems(content, workItems),
    namesById: await loadDisplayNames(store, workItems),
  };
}
