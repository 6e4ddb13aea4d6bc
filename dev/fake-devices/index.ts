import { createMemoryTokenStorage } from '@siltline/api-client';
import type { AppDependencies } from '@siltline/mobile/src/dependencies';
import type { AxiosAdapter } from 'axios';
import { v4 as generateUuid } from 'uuid';
import { createFaultyAdapter } from '../fake-api';
import { createFakeCamera } from './camera';
import type { FakeCamera } from './camera';
import { createFakeClock } from './clock';
import type { FakeClock } from './clock';
import { createFakeConnectivity } from './connectivity';
import type { FakeConnectivity } from './connectivity';
import { createFakeDocumentPicker } from './document-picker';
import type { FakeDocumentPicker } from './document-picker';
import { createFakeFiles } from './files';
import type { FakeFiles } from './files';
import { createFakeLifecycle } from './lifecycle';
import type { FakeLifecycle } from './lifecycle';
import { createFakeLinks } from './links';
import type { FakeLinks } from './links';
import { createFakeLocation } from './location';
import type { FakeLocation } from './location';
import { createFakeMapView } from './map-view';
import { createFakeSharing } from './sharing';
import type { FakeSharing } from './sharing';
import { createFakeStorage } from './storage';
import type { FakeStorage } from './storage';

export interface FakeDevices extends AppDependencies {
  storage: FakeStorage;
  files: FakeFiles;
  connectivity: FakeConnectivity;
  lifecycle: FakeLifecycle;
  clock: FakeClock;
  camera: FakeCamera;
  documentPicker: FakeDocumentPicker;
  location: FakeLocation;
  sharing: FakeSharing;
  links: FakeLinks;
}

interface FakeDeviceOptions {
  serverUrl: string;
  adapter: AxiosAdapter;
  files?: FakeFiles;
}

/** A whole fake phone. Its requests fail while its `connectivity` is offline. */
export function createFakeDevices({
  serverUrl,
  adapter,
  files = createFakeFiles(),
}: FakeDeviceOptions): FakeDevices {
  const connectivity = createFakeConnectivity();
  return {
    defaultServerUrl: serverUrl,
    httpAdapter: createFaultyAdapter(adapter, () => (connectivity.isOnline() ? null : 'offline')),
    storage: createFakeStorage(),
    tokenStorage: createMemoryTokenStorage(),
    files,
    connectivity,
    lifecycle: createFakeLifecycle(),
    clock: createFakeClock(),
    generateId: () => generateUuid(),
    decimalSeparator: '.',
    camera: createFakeCamera(files),
    documentPicker: createFakeDocumentPicker(files),
    location: createFakeLocation(),
    sharing: createFakeSharing(files),
    links: createFakeLinks(),
    MapView: createFakeMapView(),
  };
}
