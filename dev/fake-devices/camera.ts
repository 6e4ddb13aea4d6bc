import type { Camera, PickedFile } from '@siltline/mobile/src/device/types';
import type { FakeFiles } from './files';

const JPEG_BASE64 =
  '/9j/2wBDAA0JCgsKCA0LCgsODg0PEyAVExISEyccHhcgLikxMC4pLSwzOko+MzZGNywtQFdBRkxOUlNSMj5aYVpQYE' +
  'pRUk//2wBDAQ4ODhMREyYVFSZPNS01T09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09P' +
  'T09PT0//wAARCAAwAEADASIAAhEBAxEB/8QAFgABAQEAAAAAAAAAAAAAAAAAAAYD/8QAFBABAAAAAAAAAAAAAAAAAA' +
  'AAAP/EABcBAQEBAQAAAAAAAAAAAAAAAAAEBQL/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCoAWpA' +
  'AAAAAEiAxHQAAAAADMAagAAAAAD/2Q==';

/** A 64 by 48 pixel JPEG of sky, grass and soil. */
export const FAKE_PHOTO_BYTES = Uint8Array.from(atob(JPEG_BASE64), (character) =>
  character.charCodeAt(0),
);

export interface FakeCamera extends Camera {
  isPermissionGranted: boolean;
  photoBytes: Uint8Array;
  /** The next `takePhoto` never settles, as when Android kills the app, and `recoverPhoto` has its photo. */
  interruptNextCapture(): void;
}

export function createFakeCamera(files: FakeFiles): FakeCamera {
  let isNextCaptureInterrupted = false;
  let pendingPhoto: PickedFile | null = null;

  function createPhoto(): PickedFile {
    const contentType = 'image/jpeg';
    return {
      uri: files.addFile(camera.photoBytes, contentType),
      fileName: '',
      contentType,
      byteCount: camera.photoBytes.length,
    };
  }

  const camera: FakeCamera = {
    isPermissionGranted: true,
    photoBytes: FAKE_PHOTO_BYTES,
    interruptNextCapture() {
      isNextCaptureInterrupted = true;
    },
    requestPermission: async () => camera.isPermissionGranted,
    async takePhoto() {
      if (!isNextCaptureInterrupted) return createPhoto();
      isNextCaptureInterrupted = false;
      pendingPhoto = createPhoto();
      return new Promise(() => undefined);
    },
    async recoverPhoto() {
      const photo = pendingPhoto;
      pendingPhoto = null;
      return photo;
    },
    pickPhotos: async () => [createPhoto()],
  };
  return camera;
}
