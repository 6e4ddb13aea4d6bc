import { hasErrorStatus } from '@siltline/api-client';
import type { ErrorBody } from '@siltline/domain/errors';
import type { AccountContext } from '../account-context';
import { publishState } from '../local-records';
import { findPendingCreation } from '../queue/ordering';
import { isRefusal } from '../replication/refusal';
import type { Upload } from './upload-queue';

const RETRY_DELAYS_MS = [2000, 8000, 30_000];
/** On a weak connection a few files in a thousand use up their retries by chance. */
const FAILED_UPLOAD_DELAY_MS = 15 * 60_000;

/** A stalled upload holds up the whole sync, but a plan file can have 100 MB. */
const PHOTO_TIMEOUT_MS = 5 * 60_000;
const PLAN_FILE_TIMEOUT_MS = 30 * 60_000;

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
  const failureTimesMs = new Map<string, number>();

  function isReady({ photoId, uploadedAt, error }: Upload): boolean {
    if (error && error.code !== RETRIES_EXHAUSTED_ERROR.code) return false;
    if (uploadedAt || findPendingCreation(queue, photoId)) return false;
    return repository.getRecord('photo-records', photoId)?.deletedAt === null;
  }

  function getRemainingDelayMs({ photoId, failureCount, error }: Upload): number {
    const delayMs = error ? FAILED_UPLOAD_DELAY_MS : (RETRY_DELAYS_MS[failureCount - 1] ?? 0);
    const elapsedMs = clock.getNow().getTime() - (failureTimesMs.get(photoId) ?? -Infinity);
    // A negative time means that the clock was set back.
    return elapsedMs < 0 ? 0 : Math.max(delayMs - elapsedMs, 0);
  }

  /** Throws when the server is unreachable, so that the attempt does not count. */
  async function attemptUpload(upload: Upload): Promise<Partial<Upload>> {
    const { photoId, localPath, contentType, failureCount, parent } = upload;
    const timeoutMs = parent.resource === 'submittals' ? PLAN_FILE_TIMEOUT_MS : PHOTO_TIMEOUT_MS;
    try {
      const file = {
        uri: files.getDocumentUri(localPath),
        name: localPath.replace(/^.*\//, ''),
        type: contentType,
      };
      await api.uploadPhoto(photoId, await files.createFilePart(file), { timeoutMs });
      return { uploadedAt: clock.getNow().toISOString(), error: null };
    } catch (error) {
      if (isRefusal(error) && !hasErrorStatus(error, 404)) return { error: error.body };
      await api.checkHealth();
      failureTimesMs.set(photoId, clock.getNow().getTime());
      return failureCount < RETRY_DELAYS_MS.length
        ? { failureCount: failureCount + 1 }
        : { error: RETRIES_EXHAUSTED_ERROR };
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
