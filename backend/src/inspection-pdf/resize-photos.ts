import type { PhotoRecord } from '@siltline/domain/schemas';
import { Semaphore } from 'async-mutex';
import { resizeImage } from '../photos/resize-image';

/** The JPEG to print for each photo id, or `null` when its file is missing or cannot be decoded. */
export type ResizedPhotos = ReadonlyMap<string, Promise<Buffer | null>>;

/** Sharp when printed or enlarged on screen, and small enough to email dozens. */
const MAX_SIZE_PIXELS = 1000;
/** Leaves one of Node's four pool threads to other requests. */
const MAX_CONCURRENT_RESIZE_COUNT = 3;

/** Starts resizing `photos` in order, so that it overlaps with drawing the pages. */
export function resizePhotos(
  photos: PhotoRecord[],
  getFilePath: (photoId: string) => string,
): ResizedPhotos {
  const semaphore = new Semaphore(MAX_CONCURRENT_RESIZE_COUNT);
  const resizePhoto = (id: string): Promise<Buffer | null> =>
    semaphore.runExclusive(() => resizeImage(getFilePath(id), MAX_SIZE_PIXELS)).catch(() => null);
  const images = photos.filter(({ contentType }) => contentType?.startsWith('image/'));
  return new Map(images.map(({ id }) => [id, resizePhoto(id)]));
}
