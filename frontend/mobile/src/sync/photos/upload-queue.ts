import type { Timestamp } from '@siltline/domain/dates';
import type { ErrorBody } from '@siltline/domain/errors';
import type { FileStorage } from '../dependencies';
import type { RecordKey } from '../queue/queued-mutation';
import type { AccountStorage } from '../storage/account-storage';
import { ignoreFullStorage } from '../storage/device-storage';
import { UPLOAD_PREFIX } from '../storage/keys';

/** A photo or plan file that was added on this phone. */
export interface Upload {
  photoId: string;
  parent: RecordKey;
  name: string;
  /** Relative to the document directory. */
  localPath: string;
  contentType: string;
  savedAt: Timestamp;
  /** Attempts that failed while the server was reachable. */
  failureCount: number;
  /** Set when the file needs attention. */
  error: ErrorBody | null;
  uploadedAt: Timestamp | null;
}

export interface UploadQueue {
  getUpload(photoId: string): Upload | undefined;
  /** Oldest first. */
  listUploads(): Upload[];
  addUpload(upload: Upload): Promise<void>;
  /** Does nothing when the upload has been removed. */
  updateUpload(photoId: string, values: Partial<Upload>): Promise<void>;
  /** Also deletes the file, unless a copy of the photo uses it. */
  removeUpload(photoId: string): Promise<void>;
  /** Frees the space of the files that the server already has. */
  removeFinishedUploads(): Promise<void>;
}

export async function loadUploadQueue(
  storage: AccountStorage,
  files: FileStorage,
): Promise<UploadQueue> {
  const storedUploads = [...(await storage.readValues<Upload>(UPLOAD_PREFIX)).values()];
  storedUploads.sort((first, second) => Date.parse(first.savedAt) - Date.parse(second.savedAt));
  const uploadsById = new Map(storedUploads.map((upload) => [upload.photoId, upload]));

  async function removeUpload(photoId: string): Promise<void> {
    const upload = uploadsById.get(photoId);
    if (!upload) return;
    await storage.removeValue(UPLOAD_PREFIX + photoId);
    uploadsById.delete(photoId);
    const isShared = [...uploadsById.values()].some(
      (other) => other.localPath === upload.localPath,
    );
    if (!isShared) await files.deleteDocument(upload.localPath);
  }

  return {
    getUpload: (photoId) => uploadsById.get(photoId),
    listUploads: () => [...uploadsById.values()],
    async addUpload(upload) {
      await storage.writeValue(UPLOAD_PREFIX + upload.photoId, upload);
      uploadsById.set(upload.photoId, upload);
    },
    async updateUpload(photoId, values) {
      const previousUpload = uploadsById.get(photoId);
      if (!previousUpload) return;
      const upload = { ...previousUpload, ...values };
      // On a full disk the write calls `removeFinishedUploads`, which must leave this file.
      uploadsById.set(photoId, { ...upload, uploadedAt: null });
      await storage.writeValue(UPLOAD_PREFIX + photoId, upload).catch(ignoreFullStorage);
      uploadsById.set(photoId, upload);
    },
    removeUpload,
    async removeFinishedUploads() {
      for (const { photoId, uploadedAt } of uploadsById.values()) {
        if (uploadedAt) await removeUpload(photoId);
      }
    },
  };
}
