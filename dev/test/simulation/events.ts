/** What happens to a phone, or to the server, between its user's actions. */
import { expandWeights } from './random';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

function toggleConnection({ phone }) {
  phone.connectivity.setOnline(!phone.connectivity.isOnline());
}

function changeSignalQuality(device, { random }) {
  device.faultProbability = random.pickItem([0, 0.2, 0.5]);
  device.phone.connectivity.setOnline(true);
}

function killBetweenWrites(device, { random, counts }) {
  const killed = device.phone.killAfterWrites(random.getIndex(10));
  // An earlier kill may have just happened, and then no further write comes.
  device.killed = Promise.race([device.killed, killed]);
  killed.then(() => {
    device.isKilled = true;
    counts.kills += 1;
  });
}

/** The phone may be waiting for a response. */
function killApp(device, { counts }) {
  counts.kills += 1;
  return device.restartApp();
}

/** A clock that is wrong by months expires the uploaded files that a restore needs again. */
function setWrongClock(device, { random, hasRestores }) {
  const offsetMs = random.pickItem([0, HOUR_MS, (hasRestores ? 14 : 400) * DAY_MS]);
  device.setClockOffset(random.getBoolean() ? offsetMs : -offsetMs);
}

function toggleFullDisk({ phone: { storage } }, { random, counts }) {
  const usedLength = [...storage.values.values()].join('').length;
  const wasFull = storage.capacity !== Infinity;
  storage.capacity = wasFull ? Infinity : usedLength * random.pickItem([0, 0.3, 1, 1.1]);
  if (!wasFull) counts.fullDisks += 1;
}

function backUpOrRestore(_device, simulation) {
  const { backend, ledger, random, counts, backup } = simulation;
  if (backup && random.getBoolean(0.6)) {
    backup.restoreServer();
    ledger.serverVersions = [...backup.serverVersions];
    for (const write of ledger.writes) write.precedesRestore = true;
    counts.restores += 1;
  } else {
    const serverVersions = [...ledger.serverVersions];
    simulation.backup = { restoreServer: backend.createBackup(), serverVersions };
  }
}

/** A full disk drops the journal that a restore needs, so one seed has only one of the two. */
export function listDeviceEvents({ hasRestores }) {
  return expandWeights([
    [toggleConnection, 4],
    [changeSignalQuality, 3],
    [killBetweenWrites, 6],
    [killApp, 1],
    [setWrongClock, 2],
    [hasRestores ? backUpOrRestore : toggleFullDisk, 4],
    [(device) => device.expireAccessToken(), 2],
    [({ phone }) => void phone.engine.signOut(), 1],
  ]);
}
