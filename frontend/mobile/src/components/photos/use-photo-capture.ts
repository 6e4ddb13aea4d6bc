import { MAX_UPLOAD_BYTES } from '@siltline/domain/schemas';
import type { PhotoParentType, PhotoRecord } from '@siltline/domain/schemas';
import { useState } from 'react';
import { useDependencies } from '../../dependencies';
import type { DevicePosition, PickedFile } from '../../device/types';
import { useAccount } from '../../sync';
import { showErrorToast, showToast } from '../ToastHost';
import { useRecoverableCamera } from './use-recoverable-camera';

export interface PhotoCaptureOptions {
  parentType: PhotoParentType;
  /** The parent need not be saved yet. */
  parentId: string;
  /** Required when a screen has several cameras, so that a recovered photo reaches the right one. */
  captureKey?: string;
  /** Called as a capture starts. `capture` resolves once its photos are added, and never rejects. */
  onStart?: (capture: Promise<void>) => void;
  /** Called for each photo in turn, after its file and record are on disk. */
  onAdd?: (photo: PhotoRecord) => Promise<unknown> | void;
}

export interface PhotoCapture {
  takePhoto: () => Promise<void>;
  pickPhotos: () => Promise<void>;
  pickFiles: () => Promise<void>;
  isBusy: boolean;
  /** Show a `CameraDeniedNotice` while it is true. */
  isCameraDenied: boolean;
}

export function usePhotoCapture({
  parentType,
  parentId,
  captureKey = parentId,
  onStart,
  onAdd,
}: PhotoCaptureOptions): PhotoCapture {
  const { camera, documentPicker, location } = useDependencies();
  const account = useAccount();
  const [isBusy, setIsBusy] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const openCamera = useRecoverableCamera(captureKey, (getPhoto) =>
    runTask(async () => attachCameraPhoto(await getPhoto())),
  );

  async function runTask(task: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    const capture = task().catch(showErrorToast);
    onStart?.(capture);
    await capture;
    setIsBusy(false);
  }

  async function attachFiles(files: PickedFile[], position?: DevicePosition | null): Promise<void> {
    for (const { uri, fileName, contentType, byteCount } of files) {
      if (byteCount > MAX_UPLOAD_BYTES) {
        showToast(`${fileName} is over the limit of ${MAX_UPLOAD_BYTES / 2 ** 20} MB.`, 'error');
        continue;
      }
      const photo = await account.addPhoto({
        parentType,
        parentId,
        sourceUri: uri,
        fileName,
        contentType,
        lat: position?.latitude,
        lng: position?.longitude,
      });
      await onAdd?.(photo);
    }
  }

  async function attachCameraPhoto(file: PickedFile | null): Promise<void> {
    if (file) await attachFiles([file], await location.getRecentPosition());
  }

  async function takePhoto(): Promise<void> {
    const isGranted = await camera.requestPermission();
    setIsCameraDenied(!isGranted);
    if (!isGranted) return;
    if ((await location.getPermission()) === 'undetermined') await location.requestPermission();
    // The GPS gets its fix while the camera is open, so saving the photo never waits for it.
    void location.getCurrentPosition();
    await attachCameraPhoto(await openCamera());
  }

  return {
    takePhoto: () => runTask(takePhoto),
    pickPhotos: () => runTask(async () => attachFiles(await camera.pickPhotos())),
    pickFiles: () => runTask(async () => attachFiles(await documentPicker.pickFiles())),
    isBusy,
    isCameraDenied,
  };
}
