import { createValidationError } from '../errors';
import type { RecordReader } from '../repository';
import { getResponseKey } from '../schemas';
import type { Inspection, InspectionValues } from '../schemas';

export function listPhotoIds(inspection: InspectionValues): string[] {
  return [
    ...inspection.overviewPhotoIds,
    ...inspection.responses.flatMap((response) => response.photoIds),
  ];
}

/** Checks that each of `photoIds` names a photo record of `inspection`. */
export async function checkPhotos(
  inspection: Inspection,
  photoIds: string[],
  reader: RecordReader,
): Promise<void> {
  if (photoIds.length === 0) return;
  const photos = await reader.findByReference('photo-records', 'parentId', inspection.id);
  const unknownId = photoIds.find(
    (photoId) =>
      !photos.some(({ id, parentType }) => id === photoId && parentType === 'inspection'),
  );
  if (!unknownId) return;
  const response = inspection.responses.find((candidate) => candidate.photoIds.includes(unknownId));
  throw createValidationError({
    [response ? `responses.${getResponseKey(response)}` : 'overviewPhotoIds']:
      'A photo was deleted or belongs to another record. Remove it and attach it again.',
  });
}
