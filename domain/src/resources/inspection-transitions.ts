import {
  buildQuestionGroups,
  findSubmissionErrors,
  listFailures,
  suggestResult,
} from '../checklists';
import { addCalendarDays } from '../dates';
import {
  createForbiddenError,
  createRuleError,
  createValidationError,
  parseInput,
} from '../errors';
import type { RecordReader } from '../repository';
import { inspectionSchema, reopeningSchema } from '../schemas';
import type { InspectedBmp, Inspection, InspectionValues, TemplateVersion } from '../schemas';
import type { RuleContext } from './definition';
import { checkPhotos, listPhotoIds } from './inspection-photos';

type Context = RuleContext<'inspections'>;

const FIELDS_FIXED_AT_START = ['projectId', 'templateId', 'templateVersion'] as const;
const FIELDS_FIXED_ON_SUBMIT = inspectionSchema
  .omit({ status: true, reopenReason: true })
  .keyof().options;

async function findTemplateVersion(
  { templateId, templateVersion }: InspectionValues,
  reader: RecordReader,
): Promise<TemplateVersion> {
  const versions = await reader.findByReference('template-versions', 'templateId', templateId);
  const versionNumber = templateVersion ?? Math.max(...versions.map(({ version }) => version));
  const match = versions.find(({ version }) => version === versionNumber);
  if (match) return match;
  throw createValidationError({
    templateId: 'This checklist version is not on the server yet. Sync, then try again.',
  });
}

export async function startInspection(
  inspection: Inspection,
  { reader, user, eventTime }: Context,
): Promise<Inspection> {
  const { id, version } = await findTemplateVersion(inspection, reader);
  return {
    ...inspection,
    templateVersion: version,
    templateVersionId: id,
    inspectorId: user.id,
    date: inspection.date ?? eventTime,
  };
}

export function checkDraftUpdate(inspection: InspectionValues, { hasChanged }: Context): void {
  const changedField = FIELDS_FIXED_AT_START.find(hasChanged);
  if (changedField) {
    throw createValidationError({
      [changedField]: 'An inspection keeps the project and checklist version it was started with.',
    });
  }
  if (!inspection.date) throw createValidationError({ date: 'Enter the date of the inspection.' });
}

export async function getInspectedBmps(
  inspection: Inspection,
  reader: RecordReader,
): Promise<InspectedBmp[]> {
  const knownBmpsById = new Map(inspection.inspectedBmps.map((bmp) => [bmp.id, bmp]));
  const inspectedBmps: InspectedBmp[] = [];
  for (const id of inspection.bmpIds) {
    const knownBmp = knownBmpsById.get(id);
    if (knownBmp) {
      inspectedBmps.push(knownBmp);
      continue;
    }
    const bmp = await reader.getRecord('bmps', id);
    if (bmp?.projectId !== inspection.projectId) {
      throw createValidationError({ bmpIds: 'Choose BMPs that belong to this project.' });
    }
    inspectedBmps.push({ id, name: bmp.name, bmpTypeId: bmp.bmpTypeId });
  }
  return inspectedBmps;
}

/** Refusing these would block the draft, because no screen shows the answers of a deleted BMP. */
export async function dropResponsesOfUnknownBmps(
  { responses, bmpIds }: Inspection,
  reader: RecordReader,
): Promise<Inspection['responses']> {
  const unknownIds = new Set<string>();
  for (const id of new Set(responses.map(({ bmpId }) => bmpId))) {
    if (id && !bmpIds.includes(id) && !(await reader.getRecord('bmps', id))) unknownIds.add(id);
  }
  if (unknownIds.size === 0) return responses;
  return responses.filter(({ bmpId }) => !bmpId || !unknownIds.has(bmpId));
}

export async function submitInspection(
  inspection: Inspection,
  { reader, user, now, eventTime }: Context,
): Promise<Inspection> {
  // One day of tolerance covers a phone with a wrong time zone.
  if (inspection.date.slice(0, 10) > addCalendarDays(now.slice(0, 10), 1)) {
    throw createValidationError({ date: 'The inspection date cannot be in the future.' });
  }
  const template = await findTemplateVersion(inspection, reader);
  const fieldErrors = findSubmissionErrors(template, inspection);
  if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
  await checkPhotos(inspection, listPhotoIds(inspection), reader);

  const submitted = {
    ...inspection,
    reopenReason: '',
    submittedAt: eventTime,
    submittedBy: user.id,
  };
  if (inspection.siteInaccessible) return { ...submitted, result: null };
  const groups = buildQuestionGroups(template, inspection);
  return {
    ...submitted,
    result: inspection.result ?? suggestResult(groups),
    failedItemKeys: [...new Set(listFailures(groups).map(({ item }) => item.key))],
  };
}

/** Reopening is the only change that a submitted inspection accepts. */
export async function reopenInspection(
  inspection: Inspection,
  { reader, user, eventTime, hasChanged }: Context,
): Promise<Inspection> {
  if (inspection.status === 'submitted' || FIELDS_FIXED_ON_SUBMIT.some(hasChanged)) {
    throw createRuleError(
      'inspection_submitted',
      'This inspection is submitted and cannot be changed. An administrator can reopen it.',
    );
  }
  if (user.role !== 'admin')
    throw createForbiddenError('Only an administrator can reopen an inspection.');
  parseInput(reopeningSchema, inspection);
  const { id, createdAt, createdBy, updatedAt, deletedAt, previousSubmissions, ...content } =
    inspection;
  const groups = buildQuestionGroups(await findTemplateVersion(inspection, reader), inspection);
  return {
    ...inspection,
    // A result that followed the answers also follows their correction. An override is kept.
    result: inspection.result === suggestResult(groups) ? null : inspection.result,
    failedItemKeys: [],
    submittedAt: null,
    submittedBy: null,
    certification: null,
    previousSubmissions: [
      ...previousSubmissions,
      { ...content, status: 'submitted', reopenedAt: eventTime, reopenedBy: user.id },
    ],
  };
}
