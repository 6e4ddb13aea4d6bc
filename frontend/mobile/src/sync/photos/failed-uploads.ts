/** Retry and discard for a failed upload. The caller holds the account's mutex. */
import { DomainError } from '@siltline/domain/errors';
import type { AccountContext } from '../account-context';
import { publishState } from '../local-records';
import { saveDeletion } from '../queue/save-record';

/** `recordId` is the id of a photo, or of the record that it belongs to. */
export async function retryUploads(context: AccountContext, recordId: string): Promise<void> {
  for (const { photoId, parent, error } of context.uploads.listUploads()) {
    if (error && (photoId === recordId || parent.id === recordId)) {
      await context.uploads.updateUpload(photoId, { failureCount: 0, error: null });
    }
  }
  publishState(context);
}

/** Deletes the file. The photo's record stays, without a file, while its parent lists or needs it. */
export async function discardUpload(context: AccountContext, photoId: string): Promise<void> {
  const upload = context.uploads.getUpload(photoId);
  if (!upload?.error) return;
  const parent = context.repository.getRecord(upload.parent.resource, upload.parent.id);
  if (!JSON.stringify(parent).includes(photoId)) {
    await saveDeletion(context, { resource: 'photo-records', id: photoId }).catch(
      (error: unknown) => {
        if (!(error instanceof DomainError)) throw error;
      },
    );
  }
  await context.uploads.removeUpload(photoId);
  publishState(context);
}
