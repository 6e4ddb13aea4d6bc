import { hasErrorStatus } from '@siltline/api-client';
import type { ErrorBody } from '@siltline/domain/errors';
import type { AccountContext } from '../account-context';
import { publishState } from '../local-records';
import { findPendingCreation } from '../queue/ordering';
import { isRefusal } from '../replication/refusal';
import type { Upload } from './upload-queue';

const RETRY_DELAYS_MS = [2000, 8000, 30_000];
const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

const RETRIES_EXHAUSTED_ERROR: ErrorBody = {
  code: 'upload_failed',
  message: 'This file could not be uploaded after several tries. It is still on this phone.',
};

export interface Uploader {
  /** Uploads the files that are due, and checks `shouldStop` after each. Returns how many it tried. */
  uploadFiles(shouldStop: () => boolean): Promise<number>;
  /** The time until the next automatic retry, or `Infinity` when there is none. */
  getRetryDelayMs(): number;
}

export function createUploader(context: AccountContext): Uploader {
  const { api, uploads, queue, repository, dependencies, runExclusive } = context;
  const { clock, files } = dependencies;
  const retryTimesMs = new Map<string, number>();

  function isReady({ photoId, uploadedAt, error }: Upload): boolean {
    if (uploadedAt || error || findPendingCreation(queue, photoId)) return false;
    return repository.getRecord('photo-records', photoId)?.deletedAt === null;
  }

  function getRemainingDelayMs({ photoId }: Upload): number {
    const delayMs = (retryTimesMs.get(photoId) ?? 0) - clock.getNow().getTime();
    // A longer delay means that the clock was set back.
    return delayMs > MAX_RETRY_DELAY_MS ? 0 : Math.max(delayMs, 0);
  }

  /** Throws when the server is unreachable, so that the attempt does not count. */
  async function attemptUpload(upload: Upload): Promise<Partial<Upload>> {
    const { photoId, localPath, contentType, failureCount } = upload;
    try {
      const file = {
        uri: files.getDocumentUri(localPath),
        name: localPath.replace(/^.*\//, ''),
        type: contentType,
      };
      await api.uploadPhoto(photoId, await files.createFilePart(file));
      return { uploadedAt: clock.getNow().toISOString() };
    } catch (error) {
      if (isRefusal(error) && !hasErrorStatus(error, 404)) return { error: error.body };
      await api.checkHealth();
      const delayMs = RETRY_DELAYS_MS[failureCount];
      if (delayMs === undefined) return { error: RETRIES_EXHAUSTED_ERROR };
      retryTimesMs.set(photoId, clock.getNow().getTime() + delayMs);
      return { failureCount: failureCount + 1 };
    }
  }

  return {
    async uploadFiles(shouldStop) {
      let attemptCount = 0;
      for (const upload of uploads.listUploads()) {
        if (!isReady(upload) || getRemainingDelayMs(upload) > 0) continue;
        const outcome = await attemptUpload(upload);
        await runExclusive(() => uploads.updateUpload(upload.photoId, outcome));
        publishState(context);
        attemptCount += 1;
        if (shouldStop()) break;
      }
      return attemptCount;
    },
    getRetryDelayMs: () =>
      Math.min(...uploads.listUploads().filter(isReady).map(getRemainingDelayMs)),
  };
}
