import assert from 'node:assert/strict';
import { ACTIONS, resolveAttentionItem } from './actions';
import { createDevice } from './device';
import { listDeviceEvents } from './events';
import { keepItem } from './keep-work';
import { createLedger } from './ledger';
import { createNetwork } from './network';
import { connectOffice, createSite } from './office';
import {
  FULLY_CACHED_RESOURCES,
  checkAttentionItem,
  checkPhoneEqualsServer,
  checkSyncStatus,
  checkUnkeptItem,
} from './phone-invariants';
import { createRandom } from './random';
import {
  checkCopiedTexts,
  checkPhotoFiles,
  checkSaves,
  listRequiredPhotos,
} from './save-invariants';
import { ActionAborted, createUser } from './user';

/** Two users have two phones each, so that edits to one draft collide too. */
const PHONE_ROLES = ['admin', 'admin', 'reviewer', 'inspector', 'inspector'];
const RESOURCES = [...FULLY_CACHED_RESOURCES, 'inspections', 'photo-records', 'activity-entries'];
const STEP_COUNT = 50;
const MAX_MESSAGE_COUNT = 5000;
const MAX_FINAL_ROUND_COUNT = 30;
const HOUR_MS = 3_600_000;

export const ZERO_COUNTS = {
  saves: 0,
  photos: 0,
  conflictNotes: 0,
  keptItems: 0,
  discards: 0,
  networkFaults: 0,
  kills: 0,
  fullDisks: 0,
  restores: 0,
};

async function runUserAction(simulation, device) {
  const { random } = simulation;
  const user = createUser(simulation, device);
  const resolvesItem = user.listAttentionItems().length > 0 && random.getBoolean();
  try {
    await (resolvesItem ? resolveAttentionItem : random.pickItem(ACTIONS))(user, random);
  } catch (error) {
    if (!(error instanceof ActionAborted)) throw error;
  }
}

async function runSteps(simulation, devices) {
  const { random, network, ledger } = simulation;
  const events = listDeviceEvents(simulation);
  for (const device of devices) device.faultProbability = 0.2;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const device = random.pickItem(devices);
    await device.openApp();
    if (random.getBoolean(0.4)) await random.pickItem(events)(device, simulation);
    if (device.phone.account) await runUserAction(simulation, device);
    checkSyncStatus(ledger, device);
    device.phone.clock.advanceTime(random.pickItem([100, 100, 2000, 60_000]));
    await network.deliverMessages(random.getIndex(8));
  }
}

async function syncAllPhones({ network }, devices) {
  for (const { phone } of devices) phone.clock.advanceTime(HOUR_MS);
  await network.deliverMessages(MAX_MESSAGE_COUNT);
}

function isUnsynced({ phone }) {
  const { unsyncedItems, errorMessage } = phone.getState();
  return unsyncedItems.length > 0 || errorMessage !== null;
}

/** Keeping one item can settle others, so a user discards only when none can be kept. */
async function keepOrDiscardItems(simulation, user) {
  const items = user.listAttentionItems();
  for (const item of items) if (await keepItem(simulation, user, item)) return;
  for (const item of items) {
    checkUnkeptItem(simulation.ledger, item);
    await user.discardItem(item);
  }
}

/** Ends every fault. Users then retry what needs attention once, and keep or discard what still does. */
async function settlePhones(simulation, devices) {
  for (const device of devices) {
    device.faultProbability = 0;
    Object.assign(device.phone.storage, { capacity: Infinity, beforeWrite: undefined });
    if (!device.phone.connectivity.isOnline()) device.phone.connectivity.setOnline(true);
  }
  await simulation.network.deliverMessages(MAX_MESSAGE_COUNT);
  for (const device of devices) await device.openApp();
  await syncAllPhones(simulation, devices);

  for (let roundIndex = 0; ; roundIndex += 1) {
    const unsyncedDevices = devices.filter(isUnsynced);
    if (unsyncedDevices.length === 0) return syncAllPhones(simulation, devices);
    for (const device of unsyncedDevices) {
      checkSyncStatus(simulation.ledger, device);
      if (roundIndex === MAX_FINAL_ROUND_COUNT) {
        const items = JSON.stringify(device.phone.getState().unsyncedItems);
        assert.fail(`The queue of phone ${device.index} does not drain: ${items}`);
      }
      const user = createUser(simulation, device);
      const items = user.listAttentionItems();
      for (const item of items) checkAttentionItem(simulation, item);
      if (roundIndex === 0) for (const item of items) await user.retryItem(item);
      else await keepOrDiscardItems(simulation, user);
    }
    await syncAllPhones(simulation, unsyncedDevices);
    // A second sync brings each phone what the others sent after its first.
    await syncAllPhones(simulation, unsyncedDevices);
  }
}

async function checkOutcome({ ledger, counts }, devices, office) {
  const serverRecords = {};
  for (const resource of RESOURCES) serverRecords[resource] = await office.listRecords(resource);
  assert(ledger.serverErrors.length === 0, `The server failed on ${ledger.serverErrors}`);
  checkSaves(ledger, serverRecords);
  checkCopiedTexts(ledger);
  await checkPhotoFiles(ledger, office);
  for (const device of devices) {
    checkSyncStatus(ledger, device);
    checkPhoneEqualsServer(device, serverRecords, { includesHistory: false });
    // After a restart without a connection, the phone shows exactly what is on its disk.
    device.phone.connectivity.setOnline(false);
    await device.restartApp();
    checkPhoneEqualsServer(device, serverRecords, { includesHistory: true });
  }
  counts.photos = listRequiredPhotos(ledger).length;
  counts.conflictNotes = serverRecords['activity-entries'].filter(
    ({ kind }) => kind === 'conflict',
  ).length;
}

/**
 * Runs five phones against `backend`, throws on a broken invariant, and returns what happened.
 *
 * @param addDefect Wraps each phone's adapter with a deliberate defect, to show that the invariants notice.
 */
export async function runSeed(seed, backend, addDefect = (adapter) => adapter) {
  const random = createRandom(seed);
  const ledger = createLedger();
  const simulation = {
    backend,
    addDefect,
    random,
    ledger,
    network: createNetwork(random),
    counts: { ...ZERO_COUNTS },
    hasRestores: Boolean(backend.createBackup) && seed % 3 === 0,
  };
  const adapter = ledger.observeAdapter(backend.adapter);
  const office = await connectOffice({ ...backend, adapter }, random.generateId);
  await createSite(office);
  const devices = PHONE_ROLES.map((role, index) => createDevice(simulation, role, index));
  for (const device of devices) await device.openApp();
  await simulation.network.deliverMessages(MAX_MESSAGE_COUNT);

  await runSteps(simulation, devices);
  await settlePhones(simulation, devices);
  await checkOutcome(simulation, devices, office);
  return simulation.counts;
}
