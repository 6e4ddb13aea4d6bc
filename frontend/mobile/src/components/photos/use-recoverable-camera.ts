import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../../dependencies';
import type { PickedFile } from '../../device/types';
import { useRecoveryParam } from '../../navigation/route-recovery';

/**
 * Returns a function that opens the camera. Android may kill the app while the camera is open.
 *
 * @param captureKey Identifies the caller among those on its screen.
 * @param onRecover Receives the photo after the next start has reopened the screen.
 */
export function useRecoverableCamera(
  captureKey: string,
  onRecover: (getPhoto: () => Promise<PickedFile | null>) => void,
): () => Promise<PickedFile | null> {
  const { camera } = useDependencies();
  const [interruptedKey, storeCaptureKey] = useRecoveryParam<string>('interruptedCaptureKey');
  const wasInterrupted = interruptedKey === captureKey;
  const recoverPhoto = useEffectEvent(() => {
    void storeCaptureKey(null);
    onRecover(camera.recoverPhoto);
  });

  useEffect(() => {
    if (wasInterrupted) recoverPhoto();
  }, [wasInterrupted]);

  return async () => {
    await storeCaptureKey(captureKey);
    try {
      return await camera.takePhoto();
    } finally {
      await storeCaptureKey(null);
    }
  };
}
