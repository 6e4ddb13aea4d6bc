import { hasErrorCode } from '@siltline/api-client';
import { countDaysBetween } from '@siltline/domain/dates';
import type { AccountContext } from '../account-context';
import { refreshRecords } from '../local-records';
import { RETENTION_DAYS } from '../storage/journal';
import type { Upload } from './upload-queue';

/** Resolves to `false` when the server has no such photo. */
async function fetchPhotoRecord(context: AccountContext, id: string): Promise<boolean> {
  const { api, cache } = context;
  try {
    cache.putTransientRecord('photo-records', await api.getRecord('photo-records', id));
    refreshRecords(context, [{ resource: 'photo-records', id }]);
    return true;
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    // Throws `cursor_expired` when a restore is the cause, and the file is needed again.
    await api.getChanges(cache.getCheckpoint().cursor);
    return false;
  }
}

async function isFileNeeded(
  context: AccountContext,
  { photoId, parent, uploadedAt }: Upload,
): Promise<boolean> {
  const { cache, queue, store } = context;
  if (queue.listAffectingMutations(photoId).length > 0) return true;
  const photo = cache.getRecord('photo-records', photoId);
  if (photo?.deletedAt) {
    // Unsent work on a deleted parent can be saved as a new record, with this photo.
    const isDeletedWithParent =
      cache.getRecord(parent.resource, parent.id)?.deletedAt === photo.deletedAt;
    return isDeletedWithParent && store.getState().syncStatesById.has(parent.id);
  }
  if (!uploadedAt) return photo !== null || fetchPhotoRecord(context, photoId);
  if (countDaysBetween(uploadedAt.slice(0, 10), store.getState().today) > RETENTION_DAYS)
    return false;
  return photo?.url !== null || fetchPhotoRecord(context, photoId);
}

/**
 * Runs after a pull. Deletes the files that are past retention, or whose photo was deleted or never
 * saved, and fetches the photo records that a pull leaves out because they are history.
 */
export async function reconcileUploads(context: AccountContext): Promise<void> {
  const { uploads, runExclusive } = context;
  // The mutex excludes a photo whose record is still being saved.
  for (const upload of await runExclusive(uploads.listUploads)) {
    if (await isFileNeeded(context, upload)) continue;
    await runExclusive(() => uploads.removeUpload(upload.photoId));
  }
}
