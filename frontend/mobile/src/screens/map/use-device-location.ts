import type { Position } from '@siltline/domain/geometry';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { showToast } from '../../components';
import { useDependencies } from '../../dependencies';

export interface LocationFix {
  position: Position;
  accuracyMeters: number | null;
}

export interface DeviceLocation {
  isDenied: boolean;
  isLocating: boolean;
  /** The result of the last successful `requestFix`. */
  fix: LocationFix | null;
  /** Prompts for permission if necessary. Resolves to `null` when there is no fix. */
  requestFix: () => Promise<LocationFix | null>;
}

/** Reads the GPS only when `requestFix` is called. */
export function useDeviceLocation(): DeviceLocation {
  const { location } = useDependencies();
  const [isDenied, setIsDenied] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const [fix, setFix] = useState<LocationFix | null>(null);

  // The user may change the permission on another screen or in the system settings.
  useFocusEffect(
    useCallback(() => {
      const readPermission = async (): Promise<void> =>
        setIsDenied((await location.getPermission()) === 'denied');
      void readPermission();
      const subscription = AppState.addEventListener('change', readPermission);
      return () => subscription.remove();
    }, [location]),
  );

  async function requestFix(): Promise<LocationFix | null> {
    const isGranted = await location.requestPermission();
    setIsDenied(!isGranted);
    if (!isGranted) return null;

    setIsLocating(true);
    const devicePosition = await location.getCurrentPosition();
    setIsLocating(false);
    if (!devicePosition) {
      showToast(
        'Your location could not be found. Check that location is on, and try again.',
        'error',
      );
      return null;
    }
    const { longitude, latitude, accuracyMeters } = devicePosition;
    const newFix: LocationFix = { position: [longitude, latitude], accuracyMeters };
    setFix(newFix);
    return newFix;
  }

  return { isDenied, isLocating, fix, requestFix };
}
