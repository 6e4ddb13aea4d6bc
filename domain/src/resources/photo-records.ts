import { createForbiddenError, createRuleError, createValidationError } from '../errors';
import type { RecordReader } from '../repository';
import { PHOTO_PARENT_RESOURCES, photoRecordSchema, wasEverSubmitted } from '../schemas';
import type { Inspection, PhotoRecord } from '../schemas';
import type { ResourceRules, WriteEnvironment } from './definition';
import { listPhotoIds } from './inspection-photos';
import { checkInspectionOwner } from './inspections';
import { OFFICE_STAFF } from './roles';

async function findParentInspection(
  photo: PhotoRecord,
  reader: RecordReader,
): Promise<Inspection | null> {
  return photo.parentType === 'inspection' ? reader.getRecord('inspections', photo.parentId) : null;
}

/** Whoever may write a record may write its photos. Also guards the upload of the file. */
export async function checkPhotoAccess(
  photo: PhotoRecord,
  { user, reader }: Pick<WriteEnvironment, 'user' | 'reader'>,
): Promise<void> {
  if (photo.parentType === 'plan' && !OFFICE_STAFF.includes(user.role)) {
    throw createForbiddenError('Only office staff can change plan files.');
  }
  const inspection = await findParentInspection(photo, reader);
  if (inspection) checkInspectionOwner(inspection, user);
}

/** A photo is evidence from its inspection's submission on, also after that is reopened. */
async function checkNotEvidence(photo: PhotoRecord, reader: RecordReader): Promise<void> {
  const inspection = await findParentInspection(photo, reader);
  if (!inspection || !wasEverSubmitted(inspection)) return;
  const wasSubmitted = inspection.previousSubmissions.some(
    (submission) =>
      photo.updatedAt <= submission.reopenedAt || listPhotoIds(submission).includes(photo.id),
  );
  if (inspection.status === 'submitted' || wasSubmitted) {
    throw createRuleError(
      'inspection_submitted',
      'The photos of a submitted inspection cannot be changed.',
    );
  }
}

/** The parent may not exist yet, because a photo is saved before the record that requires it. */
async function checkParent(
  { parentType, parentId }: PhotoRecord,
  reader: RecordReader,
): Promise<void> {
  if (await reader.getRecord(PHOTO_PARENT_RESOURCES[parentType], parentId)) return;
  for (const resource of Object.values(PHOTO_PARENT_RESOURCES)) {
    if (await reader.isIdTaken(resource, parentId)) {
      throw createValidationError({
        parentId: 'The record for this photo does not exist, or it was deleted.',
      });
    }
  }
}

export const photoRecords: ResourceRules<'photo-records'> = {
  schema: photoRecordSchema,
  serverFields: { url: null, contentType: null },

  checkAccess: (photo, context) => checkPhotoAccess(context.previous ?? photo, context),

  async applyRules(photo, { previous, reader, hasChanged, eventTime }) {
    if (!previous) await checkParent(photo, reader);
    else if (hasChanged('parentType') || hasChanged('parentId')) {
      throw createValidationError({ parentId: 'A photo cannot be moved to another record.' });
    }
    await checkNotEvidence(previous ?? photo, reader);
    return { ...photo, takenAt: photo.takenAt ?? eventTime };
  },

  async checkDeletion(photo, { reader }) {
    await checkNotEvidence(photo, reader);
    const workItem = await reader.getRecord('work-items', photo.parentId);
    if (workItem?.status !== 'verified') return;
    const photos = await reader.findByReference('photo-records', 'parentId', photo.parentId);
    if (photos.length === 1) {
      throw createRuleError(
        'closing_photo_required',
        'A verified work item must keep a closing photo.',
      );
    }
  },
};
