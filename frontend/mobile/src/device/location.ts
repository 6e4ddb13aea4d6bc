import * as Location from 'expo-location';
import type { DevicePosition, LocationProvider } from './types';

const FIX_TIMEOUT_MS = 20_000;
const MAX_RECENT_FIX_AGE_MS = 60_000;

// Android's accuracy dialog would open on top of the camera, which requests a fix as it starts.
const FIX_OPTIONS = { accuracy: Location.Accuracy.Highest, mayShowUserSettingsDialog: false };

/** expo-location rejects when permission is missing or location is off, and has no timeout. */
async function waitForPosition(
  request: Promise<Location.LocationObject | null>,
): Promise<DevicePosition | null> {
  const timeout = new Promise<null>((resolve) => setTimeout(() => resolve(null), FIX_TIMEOUT_MS));
  const fix = await Promise.race([request.catch(() => null), timeout]);
  if (!fix) return null;
  const { latitude, longitude, accuracy } = fix.coords;
  return { latitude, longitude, accuracyMeters: accuracy };
}

export const location: LocationProvider = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  getCurrentPosition: () => waitForPosition(Location.getCurrentPositionAsync(FIX_OPTIONS)),
  getRecentPosition: () =>
    waitForPosition(Location.getLastKnownPositionAsync({ maxAge: MAX_RECENT_FIX_AGE_MS })),
};
