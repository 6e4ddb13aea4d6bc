import { randomUUID } from 'node:crypto';
import { createMemoryTokenStorage } from '@siltline/api-client';
import { createFaultyAdapter } from '../../../../dev/fake-api';
import { createFakeClock } from '../../../../dev/fake-devices/clock';
import { createFakeConnectivity } from '../../../../dev/fake-devices/connectivity';
import { createFakeFiles } from '../../../../dev/fake-devices/files';
import { createFakeLifecycle } from '../../../../dev/fake-devices/lifecycle';
import { createFakeStorage } from '../../../../dev/fake-devices/storage';
import { createSyncEngine } from '../../src/sync';

const NEVER_SETTLES = () => new Promise<never>(() => {});

function waitForChange(store) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => resolve(unsubscribe()));
  });
}

/** The real engine on fake devices. `adapter` reaches the fake API or a real server. */
export function createPhone(adapter, serverUrl = 'https://siltline.test', generateId = randomUUID) {
  const storage = createFakeStorage();
  const tokenStorage = createMemoryTokenStorage();
  const files = createFakeFiles();
  const connectivity = createFakeConnectivity();
  const lifecycle = createFakeLifecycle();
  const clock = createFakeClock();
  const requests: string[] = [];
  let selectFault: any = () => null;
  let appProcess = { isKilled: false };

  const httpAdapter = createFaultyAdapter(adapter, (requestLine) => {
    requests.push(requestLine);
    return connectivity.isOnline() ? selectFault(requestLine) : 'offline';
  });

  /** Once the process is killed, its calls to the device neither take effect nor return. */
  function createEngine() {
    const ownProcess = (appProcess = { isKilled: false });
    const bindFunction =
      (method) =>
      (...values) =>
        ownProcess.isKilled ? NEVER_SETTLES() : method(...values);
    const bindDevice = (device) =>
      new Proxy(device, { get: (target, name) => bindFunction(target[name]) });
    return createSyncEngine({
      httpAdapter: bindFunction(httpAdapter),
      storage: bindDevice(storage),
      tokenStorage: bindDevice(tokenStorage),
      files: bindDevice(files),
      connectivity,
      lifecycle,
      clock,
      generateId,
    });
  }

  const phone = {
    storage,
    tokenStorage,
    files,
    connectivity,
    lifecycle,
    clock,
    requests,
    engine: createEngine(),
    get account(): any {
      return phone.engine.store.getState().account;
    },
    getState: () => phone.account.store.getState(),
    getRecord: (resource, id) => phone.account.repository.getRecord(resource, id),
    getSyncState: (id) => phone.getState().syncStatesById.get(id) ?? 'synced',
    setFault(fault) {
      selectFault = typeof fault === 'function' ? fault : () => fault;
    },
    async signIn({ email, password, invitationCode, displayName }: any) {
      await phone.engine.signIn({ serverUrl, email, password, invitationCode, displayName });
      await phone.waitUntilIdle();
    },
    /** Kills the app without warning, and starts it again. */
    async restartApp() {
      appProcess.isKilled = true;
      storage.beforeWrite = undefined;
      phone.engine = createEngine();
      await phone.engine.start();
    },
    /** Resolves when the app is killed, which is after `writeCount` more storage writes. */
    killAfterWrites(writeCount) {
      return new Promise<'killed'>((resolve) => {
        storage.beforeWrite = () => {
          if (writeCount-- > 0) return;
          appProcess.isKilled = true;
          resolve('killed');
          return NEVER_SETTLES();
        };
      });
    },
    async waitUntilIdle() {
      const store = phone.account?.store;
      while (store?.getState().isSyncing) await waitForChange(store);
    },
    async advanceTime(durationMs) {
      clock.advanceTime(durationMs);
      await phone.waitUntilIdle();
    },
    async setOnline(isOnline) {
      connectivity.setOnline(isOnline);
      await new Promise(setImmediate);
      await phone.waitUntilIdle();
    },
    addPhoto(parentType, parentId, bytes = Uint8Array.of(0xff, 0xd8, 0xff, 1)) {
      return phone.account.addPhoto({
        parentType,
        parentId,
        sourceUri: files.addFile(bytes, 'image/jpeg'),
      });
    },
    saveAnswer: (inspectionId, key, answer, values = {}) =>
      phone.account.updateRecord('inspections', inspectionId, {
        responses: [{ key, answer, ...values }],
      }),
  };
  return phone;
}
