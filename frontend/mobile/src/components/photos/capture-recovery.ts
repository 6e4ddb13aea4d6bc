/** Android may kill the app while the camera is open. These parts bring the user back afterwards. */
import { StackActions, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../../dependencies';
import type { PickedFile } from '../../device/types';
import { useAppNavigation } from '../../navigation/param-list';
import { useAccount } from '../../sync';
import { showErrorToast } from '../ToastHost';

const DRAFT_NAME = 'open-camera';

interface InterruptedScreen {
  routeName: string;
  params: { interruptedCaptureKey: string };
}

/** Reopens the screen on which the camera was open when the app last ended, if there was one. */
export function useInterruptedScreenRecovery(): void {
  const account = useAccount();
  const navigation = useAppNavigation();
  useEffect(() => {
    const screen = account.getDraft<InterruptedScreen>(DRAFT_NAME);
    if (!screen) return;
    account
      .deleteDraft(DRAFT_NAME)
      .then(() => navigation.dispatch(StackActions.push(screen.routeName, screen.params)))
      .catch(showErrorToast);
  }, [account, navigation]);
}

interface RecoverableCameraOptions {
  /** Identifies the caller among those on its screen. */
  captureKey: string;
  getRecoveryParams?: () => object;
  /** Receives the photo that was being taken when the app was killed. */
  onRecover: (getPhoto: () => Promise<PickedFile | null>) => void;
}

/** Returns a function that saves the current screen to disk and then opens the camera. */
export function useRecoverableCamera({
  captureKey,
  getRecoveryParams,
  onRecover,
}: RecoverableCameraOptions): () => Promise<PickedFile | null> {
  const { camera } = useDependencies();
  const account = useAccount();
  const route = useRoute();
  const params = route.params as Partial<InterruptedScreen['params']> | undefined;
  const wasInterrupted = params?.interruptedCaptureKey === captureKey;
  const recoverPhoto = useEffectEvent(() => onRecover(camera.recoverPhoto));

  useEffect(() => {
    if (wasInterrupted) recoverPhoto();
  }, [wasInterrupted]);

  return async () => {
    await account.saveDraft(DRAFT_NAME, {
      routeName: route.name,
      params: { ...params, ...getRecoveryParams?.(), interruptedCaptureKey: captureKey },
    } satisfies InterruptedScreen);
    try {
      return await camera.takePhoto();
    } finally {
      await account.deleteDraft(DRAFT_NAME);
    }
  };
}
