import { buildQuestionGroups, findSubmissionErrors, suggestResult } from '../checklists';
import { addCalendarDays } from '../dates';
import { createForbiddenError, createRuleError, createValidationError } from '../errors';
import type { RecordReader } from '../repository';
import { getResponseKey, inspectionSchema, wasEverSubmitted } from '../schemas';
import type { InspectedBmp, Inspection, InspectionValues, TemplateVersion } from '../schemas';
import { formatEnumValue } from '../text';
import type { ResourceDefinition, RuleContext } from './definition';
import { getLastInspectionWrites } from './last-inspection';
import { ALL_STAFF, allowRoles, getPhotoDeletions } from './shared-rules';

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

async function startInspection(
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

function checkDraftUpdate(inspection: InspectionValues, { hasChanged }: Context): void {
  const changedField = FIELDS_FIXED_AT_START.find(hasChanged);
  if (changedField) {
    throw createValidationError({
      [changedField]: 'An inspection keeps the project and checklist version it was started with.',
    });
  }
  if (!inspection.date) throw createValidationError({ date: 'Enter the date of the inspection.' });
}

async function getInspectedBmps(
  inspection: Inspection,
  reader: RecordReader,
): Promise<InspectedBmp[]> {
  const inspectedBmps: InspectedBmp[] = [];
  for (const id of inspection.bmpIds) {
    const knownBmp = inspection.inspectedBmps.find((bmp) => bmp.id === id);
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

export function listPhotoIds(inspection: InspectionValues): string[] {
  return [
    ...inspection.overviewPhotoIds,
    ...inspection.responses.flatMap((response) => response.photoIds),
  ];
}

async function checkPhotos(
  inspection: Inspection,
  photoIds: string[],
  reader: RecordReader,
): Promise<void> {
  if (photoIds.length === 0) return;
  const photos = await reader.findByReference('photo-records', 'parentId', inspection.id);
  const unknownId = photoIds.find((photoId) => !photos.some(({ id }) => id === photoId));
  if (!unknownId) return;
  const response = inspection.responses.find((candidate) => candidate.photoIds.includes(unknownId));
  throw createValidationError({
    [response ? `responses.${getResponseKey(response)}` : 'overviewPhotoIds']:
      'A photo was deleted or belongs to another record. Remove it and attach it again.',
  });
}

async function submitInspection(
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

  const result = inspection.siteInaccessible
    ? null
    : (inspection.result ?? suggestResult(buildQuestionGroups(template, inspection)));
  return { ...inspection, result, submittedAt: eventTime, submittedBy: user.id };
}

/** Reopening is the only change that a submitted inspection accepts. */
function reopenInspection(
  inspection: Inspection,
  { user, eventTime, hasChanged }: Context,
): Inspection {
  if (inspection.status === 'submitted' || FIELDS_FIXED_ON_SUBMIT.some(hasChanged)) {
    throw createRuleError(
      'inspection_submitted',
      'This inspection is submitted and cannot be changed. An administrator can reopen it.',
    );
  }
  if (user.role !== 'admin')
    throw createForbiddenError('Only an administrator can reopen an inspection.');
  if (!inspection.reopenReason) {
    throw createValidationError({ reopenReason: 'Give the reason for reopening this inspection.' });
  }
  const { id, createdAt, createdBy, updatedAt, deletedAt, previousSubmissions, ...content } =
    inspection;
  return {
    ...inspection,
    submittedAt: null,
    submittedBy: null,
    certification: null,
    previousSubmissions: [
      ...previousSubmissions,
      { ...content, status: 'submitted', reopenedAt: eventTime, reopenedBy: user.id },
    ],
  };
}

export const inspections: ResourceDefinition<'inspections'> = {
  label: 'inspection',
  schema: inspectionSchema,
  serverFields: {
    templateVersionId: '',
    inspectorId: '',
    inspectedBmps: [],
    submittedAt: null,
    submittedBy: null,
    previousSubmissions: [],
  },
  roles: allowRoles(ALL_STAFF),
  references: { projectId: 'projects', templateId: 'templates', bmpIds: 'bmps' },
  listMergeRules: {
    responses: { getKey: getResponseKey, removesOmittedEntries: false },
    overviewPhotoIds: { getKey: String, removesOmittedEntries: true },
  },
  statusField: 'status',
  getDisplayName: (inspection) => `${formatEnumValue(inspection.visitType)} inspection`,

  checkAccess(_inspection, { previous, user }) {
    if (previous) checkInspectionOwner(previous, user);
  },

  async applyRules(input, context) {
    const { previous, reader } = context;
    if (previous?.status === 'submitted') return reopenInspection(input, context);
    if (previous) checkDraftUpdate(input, context);

    const draft = previous ? input : await startInspection(input, context);
    const inspection = { ...draft, inspectedBmps: await getInspectedBmps(draft, reader) };
    if (inspection.status === 'submitted') return submitInspection(inspection, context);

    const knownPhotoIds = new Set(previous ? listPhotoIds(previous) : []);
    await checkPhotos(
      inspection,
      listPhotoIds(inspection).filter((id) => !knownPhotoIds.has(id)),
      reader,
    );
    return inspection;
  },

  checkDeletion(inspection) {
    if (wasEverSubmitted(inspection)) {
      throw createRuleError(
        'inspection_submitted',
        'An inspection that has been submitted cannot be deleted.',
      );
    }
  },

  getSideEffects(inspection, context) {
    const hasStatusChanged = inspection.status !== (context.previous?.status ?? 'draft');
    return hasStatusChanged
      ? getLastInspectionWrites(inspection, context)
      : getPhotoDeletions(inspection, context);
  },
};

export function canEditInspection(
  inspection: Pick<Inspection, 'inspectorId'>,
  user: Context['user'],
): boolean {
  return inspection.inspectorId === user.id || user.role === 'admin';
}

export function checkInspectionOwner(inspection: Inspection, user: Context['user']): void {
  if (!canEditInspection(inspection, user)) {
    throw createForbiddenError(
      'Only its inspector or an administrator can change this inspection.',
    );
  }
}
