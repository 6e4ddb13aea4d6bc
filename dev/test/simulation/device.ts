import { createPhone } from '../../../frontend/mobile/test/sync/phone';
import { createFaultyAdapter } from '../../fake-api';
import { flushPromises } from './network';

const NETWORK_FAULTS = ['timeout', 'lost_response', 'duplicate', 'server_error', 'captive_portal'];

/** One phone with its connection, and the state of the faults that it has at present. */
export function createDevice(simulation, role, index) {
  const { backend, random, network, ledger, counts, addDefect } = simulation;
  const expiredHeaders = new Set();
  let isSigningIn = false;

  const faultyAdapter = createFaultyAdapter(
    ledger.observeAdapter(backend.adapter),
    (_requestLine, { headers }) => {
      if (expiredHeaders.has(headers.Authorization)) return 'unauthorized';
      if (!random.getBoolean(device.faultProbability)) return null;
      counts.networkFaults += 1;
      return random.pickItem(NETWORK_FAULTS);
    },
  );
  const adapter = network.connectPhone(faultyAdapter);
  const phone = createPhone(addDefect(adapter), backend.serverUrl, random.generateId);
  const { setTokens } = phone.tokenStorage;
  phone.tokenStorage.setTokens = (tokens) =>
    tokens && phone.storage.capacity === 0
      ? Promise.reject(new Error('The disk is full'))
      : setTokens(tokens);

  const device = {
    index,
    phone,
    faultProbability: 0,
    isKilled: false,
    /** Resolves when the running app is killed. */
    killed: new Promise(() => {}),

    setClockOffset: (offsetMs) =>
      phone.clock.setNow(new Date(backend.getNow().getTime() + offsetMs)),
    async expireAccessToken() {
      expiredHeaders.add(`Bearer ${(await phone.tokenStorage.getTokens())?.accessToken}`);
    },
    async restartApp() {
      await flushPromises();
      isSigningIn = false;
      device.isKilled = false;
      device.killed = new Promise(() => {});
      await phone.restartApp();
    },
    /** Starts the app when it was killed, and begins to sign in when it is signed out. */
    async openApp() {
      if (device.isKilled) await device.restartApp();
      if (phone.account || isSigningIn) return;
      isSigningIn = true;
      const { email, password } = backend.logins[role];
      const signIn = phone.engine.signIn({ serverUrl: backend.serverUrl, email, password });
      void Promise.allSettled([signIn]).then(() => (isSigningIn = false));
    },
  };
  device.setClockOffset(0);
  return device;
}
