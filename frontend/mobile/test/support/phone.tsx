import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { createFaultyAdapter } from '@siltline/dev/fake-api';
import type { FaultSelector } from '@siltline/dev/fake-api';
import { createFakeDevices } from '@siltline/dev/fake-devices';
import type { FakeDevices } from '@siltline/dev/fake-devices';
import type { Role } from '@siltline/domain/schemas';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createSyncEngine } from '../../src/sync';
import type { Office, Organization } from './office';

/** Longer than the delay between a save and the sync that it starts. */
const ACTION_DURATION_MS = 1000;

let activeDevices: FakeDevices | undefined;
const pendingRequests = new Set<Promise<unknown>>();

/** The fake devices resolve in microtasks, so the app is idle once no request is pending. */
async function waitUntilIdle() {
  do {
    await act(async () => {
      await Promise.allSettled(pendingRequests);
      await waitForNextTask();
    });
  } while (pendingRequests.size > 0);
}

/** Runs a user action, then waits for the saves, renders and sync that follow from it. */
export async function runAction(action: () => unknown) {
  await act(async () => void action());
  await waitUntilIdle();
  await act(async () => {
    activeDevices?.clock.advanceTime(ACTION_DURATION_MS);
    jest.advanceTimersByTime(ACTION_DURATION_MS);
  });
  await waitUntilIdle();
}

/** A phone with the app freshly installed and not yet launched. */
export function createPhone({ serverUrl, adapter }: Organization) {
  let selectFault: FaultSelector = () => null;
  const sendRequest = createFaultyAdapter(adapter, (...request) => selectFault(...request));
  const devices = createFakeDevices({
    serverUrl,
    adapter(config) {
      const request = sendRequest(config).finally(() => pendingRequests.delete(request));
      pendingRequests.add(request);
      return request;
    },
  });

  async function launchApp() {
    activeDevices = devices;
    render(<App dependencies={devices} />);
    await runAction(() => undefined);
  }

  return Object.assign(devices, {
    launchApp,
    async restartApp() {
      screen.unmount();
      await launchApp();
    },
    setOnline: (isOnline: boolean) => runAction(() => devices.connectivity.setOnline(isOnline)),
    /** Returning to the foreground pushes and pulls. */
    syncNow: () => runAction(devices.lifecycle.enterForeground),
    advanceTime: (durationMs: number) => runAction(() => devices.clock.advanceTime(durationMs)),
    setFault(selector: FaultSelector) {
      selectFault = selector;
    },
  });
}

export type Phone = ReturnType<typeof createPhone>;

/** Launches the app on the Projects tab, signed in as the `role` of `office` and fully synced. */
export async function startPhone(office: Office, role: Role = 'admin') {
  const phone = createPhone(office);
  const { email, password } = office.logins[role];
  const engine = createSyncEngine(phone);
  await engine.signIn({ serverUrl: office.serverUrl, email, password });
  await engine.stop();
  await phone.launchApp();
  return phone;
}
