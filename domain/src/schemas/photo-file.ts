export const MAX_UPLOAD_BYTES = 100 * 1024 * 1024;

export const PHOTO_URL_PREFIX = '/photos/';

/** The URL is known before the upload, so a submittal saved offline can already list it. */
export function getPhotoUrl(photoId: string): string {
  return PHOTO_URL_PREFIX + photoId;
}
