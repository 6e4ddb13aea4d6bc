import type {
  DevicePosition,
  LocationProvider,
  PermissionState,
} from '@siltline/mobile/src/device/types';

export interface FakeLocation extends LocationProvider {
  /** A request grants an `undetermined` permission. */
  permission: PermissionState;
  /** `null` means that there is no fix. */
  position: DevicePosition | null;
}

export function createFakeLocation(): FakeLocation {
  async function getPosition(): Promise<DevicePosition | null> {
    return location.permission === 'granted' ? location.position : null;
  }

  const location: FakeLocation = {
    permission: 'granted',
    // The center of the sample town.
    position: { latitude: 38.55, longitude: -77.9, accuracyMeters: 5 },
    getPermission: async () => location.permission,
    async requestPermission() {
      if (location.permission === 'undetermined') location.permission = 'granted';
      return location.permission === 'granted';
    },
    getCurrentPosition: getPosition,
    getRecentPosition: getPosition,
  };
  return location;
}
