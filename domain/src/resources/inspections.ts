import { createForbiddenError, createRuleError } from '../errors';
import { getResponseKey, inspectionSchema, wasEverSubmitted } from '../schemas';
import type { ChecklistResponse, Inspection } from '../schemas';
import { formatCount, formatEnumValue, truncateText } from '../text';
import type { ResourceRules, WriteEnvironment } from './definition';
import { checkPhotos, listPhotoIds } from './inspection-photos';
import {
  checkDraftUpdate,
  dropResponsesOfUnknownBmps,
  getInspectedBmps,
  reopenInspection,
  startInspection,
  submitInspection,
} from './inspection-transitions';
import { getLastInspectionWrites } from './last-inspection';
import { canEditInspection } from './roles';
import { getPhotoDeletions } from './shared-rules';

export function checkInspectionOwner(inspection: Inspection, user: WriteEnvironment['user']): void {
  if (!canEditInspection(inspection, user)) {
    throw createForbiddenError(
      'Only its inspector or an administrator can change this inspection.',
    );
  }
}

function describeResponse({ answer, value, note, photoIds }: ChecklistResponse): string {
  const parts = [
    answer && formatEnumValue(answer),
    String(value ?? ''),
    note,
    photoIds.length > 0 && formatCount(photoIds.length, 'photo'),
  ];
  return truncateText(parts.filter(Boolean).join(', '), 200) || 'No answer';
}

export const inspections: ResourceRules<'inspections'> = {
  schema: inspectionSchema,
  serverFields: {
    templateVersionId: '',
    inspectorId: '',
    inspectedBmps: [],
    failedItemKeys: [],
    submittedAt: null,
    submittedBy: null,
    previousSubmissions: [],
  },
  references: { projectId: 'projects', templateId: 'templates', bmpIds: 'bmps' },
  listMergeRules: {
    responses: { getKey: getResponseKey, removesOmittedEntries: false },
    overviewPhotoIds: { getKey: String, removesOmittedEntries: true },
  },
  statusField: 'status',

  async describeValue(field, value, inspection, reader) {
    if (field !== 'responses') return null;
    const response = value as ChecklistResponse;
    const template = await reader.getRecord('template-versions', inspection.templateVersionId);
    const item = template?.items.find(({ key }) => key === response.key);
    return `"${describeResponse(response)}" for "${truncateText(item?.text ?? response.key)}"`;
  },

  checkAccess(_inspection, { previous, user }) {
    if (previous) checkInspectionOwner(previous, user);
  },

  async applyRules(input, context) {
    const { previous, reader } = context;
    if (previous?.status === 'submitted') return reopenInspection(input, context);
    if (previous) checkDraftUpdate(input, context);

    const draft = previous ? input : await startInspection(input, context);
    const inspection = {
      ...draft,
      inspectedBmps: await getInspectedBmps(draft, reader),
      responses: await dropResponsesOfUnknownBmps(draft, reader),
    };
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
