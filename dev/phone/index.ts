/** The app on a phone's real devices, with the fake API in place of a server. */
import '@siltline/mobile/src/device/polyfills';
import { createMemoryTokenStorage } from '@siltline/api-client';
import type { AppDependencies } from '@siltline/mobile/src/dependencies';
import { createDeviceDependencies } from '@siltline/mobile/src/device';
import { File } from 'expo-file-system';
import { FAKE_PHOTO_BYTES } from '../fake-devices/camera';
import { createFakeStorage } from '../fake-devices/storage';
import { registerApp } from '../register-app';
import { FAKE_SERVER_URL, createSampleApi } from '../sample-api';

async function createDependencies(): Promise<AppDependencies> {
  const devices = createDeviceDependencies();
  // React Native cannot draw SVG, so every sample photo is the same small JPEG.
  const api = await createSampleApi(async () => FAKE_PHOTO_BYTES);
  return {
    ...devices,
    defaultServerUrl: FAKE_SERVER_URL,
    httpAdapter: api.adapter,
    // The fake API restarts with the app, so the phone's data must not outlive it.
    storage: createFakeStorage(),
    tokenStorage: createMemoryTokenStorage(),
    files: { ...devices.files, createFilePart: async ({ uri }) => new File(uri) },
  };
}

registerApp(createDependencies());
