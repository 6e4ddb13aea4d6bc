/** The phone app in a browser, on fake devices. docs/phone-app.md lists the query parameters. */
import type { Credentials } from '@siltline/api-client';
import type { AppDependencies } from '@siltline/mobile/src/dependencies';
import { systemClock } from '@siltline/mobile/src/device/clock';
import { createSyncEngine } from '@siltline/mobile/src/sync';
import { getAdapter } from 'axios';
import type { AxiosAdapter } from 'axios';
import { createFakeApi } from '../fake-api';
import { createFakeDevices } from '../fake-devices';
import { createFakeFiles } from '../fake-devices/files';
import { loadTileUriResolver } from '../fake-devices/map-tile-uris';
import { createFakeMapView } from '../fake-devices/map-view';
import { registerApp } from '../register-app';
import { FAKE_SERVER_URL, createSampleApi } from '../sample-api';
import { SAMPLE_TIME_ZONE } from '../sample-data';
import { TEST_LOGINS } from '../sample-data/test-logins';
import { renderJpeg } from './render-jpeg';

interface Connection {
  serverUrl: string;
  adapter: AxiosAdapter;
  /** Without them the preview opens on the sign-in screen. */
  credentials?: Credentials;
}

async function createConnection(query: URLSearchParams): Promise<Connection> {
  const login = Object.values(TEST_LOGINS).find(({ role }) => role === query.get('role'));
  if (query.has('server')) {
    return { serverUrl: `${location.origin}/api`, adapter: getAdapter('xhr'), credentials: login };
  }

  const api = query.has('empty') ? createFakeApi() : await createSampleApi(renderJpeg);
  Object.assign(window, { api });
  const invitationCode = query.has('empty')
    ? api.createOrganization({ name: 'Town of Alder Falls', timeZone: SAMPLE_TIME_ZONE })
        .invitationCode
    : undefined;
  return {
    serverUrl: FAKE_SERVER_URL,
    adapter: api.adapter,
    credentials: login && { ...login, invitationCode },
  };
}

async function createDependencies(): Promise<AppDependencies> {
  const { serverUrl, adapter, credentials } = await createConnection(
    new URLSearchParams(location.search),
  );
  const files = createFakeFiles(({ bytes, type }) =>
    URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type })),
  );
  const devices = {
    ...createFakeDevices({ serverUrl, adapter, files }),
    clock: systemClock,
    MapView: createFakeMapView(await loadTileUriResolver()),
  };
  Object.assign(window, { devices });
  if (credentials) {
    const engine = createSyncEngine(devices);
    await engine.signIn({ ...credentials, serverUrl });
    await engine.stop();
  }
  return devices;
}

registerApp(createDependencies());
