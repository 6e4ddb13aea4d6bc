import type { Timestamp } from '@siltline/domain/dates';
import { getPhotoUrl } from '@siltline/domain/schemas';
import type { PhotoParentType } from '@siltline/domain/schemas';
import type { AccountContext } from '../account-context';
import { enqueueMutation, prepareCreation } from '../queue/save-record';
import { getParentKey } from '../unsynced-work';

export interface NewPhoto {
  parentType: PhotoParentType;
  /** The parent may be saved later, with this id. */
  parentId: string;
  /** The file is moved away from here. */
  sourceUri: string;
  /** Defaults to JPEG. */
  contentType?: string;
  /** The original name of an attached file. */
  fileName?: string;
  takenAt?: Timestamp | null;
  lat?: number | null;
  lng?: number | null;
}

/** The OS selects the app that opens a file by its extension. Only a camera photo has no name. */
function getStoredFileName(photoId: string, originalName = ''): string {
  return photoId + (/\.[a-z\d]{1,8}$/i.exec(originalName || '.jpg')?.[0] ?? '');
}

/** The record is queued last, so a queued photo always has its file. The caller holds the mutex. */
export async function savePhoto(
  context: AccountContext,
  photoId: string,
  { sourceUri, contentType = 'image/jpeg', ...values }: NewPhoto,
): Promise<void> {
  const { uploads, dependencies } = context;
  const creation = await prepareCreation(
    context,
    { resource: 'photo-records', id: photoId },
    values,
  );
  const localPath = `photos/${getStoredFileName(photoId, values.fileName)}`;
  await uploads.addUpload({
    photoId,
    parent: getParentKey(values),
    name: creation.name,
    localPath,
    contentType,
    savedAt: creation.clientTimestamp,
    failureCount: 0,
    error: null,
    uploadedAt: null,
  });
  try {
    await dependencies.files.moveToDocuments(sourceUri, localPath);
    await enqueueMutation(context, creation);
  } catch (error) {
    await uploads.removeUpload(photoId);
    throw error;
  }
}

/** The URI of a file that was added on this phone and is still on it. */
export function findLocalPhotoFile(
  { uploads, dependencies }: AccountContext,
  photoId: string,
): string | null {
  const upload = uploads.getUpload(photoId);
  return upload ? dependencies.files.getDocumentUri(upload.localPath) : null;
}

/** An uploaded file is never replaced, so a downloaded copy stays valid. */
export async function downloadPhotoFile(
  { api, repository, dependencies: { files } }: AccountContext,
  photoId: string,
): Promise<string> {
  const fileName = getStoredFileName(
    photoId,
    repository.getRecord('photo-records', photoId)?.fileName,
  );
  const cachedUri = await files.findCacheFile(fileName);
  if (cachedUri) return cachedUri;
  const { bytes } = await api.downloadPhoto(getPhotoUrl(photoId));
  return files.writeCacheFile(fileName, bytes);
}
