/** `npm run simulate -- [--fake COUNT] [--server COUNT] [--first-seed SEED]` */
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { Worker, isMainThread, parentPort, workerData } from 'node:worker_threads';
import { startTestServer } from '../../testing/server';
import { createFakeBackend, createServerBackend } from './backends';
import { ZERO_COUNTS } from './run-seed';
import { listSeeds, runSeeds } from './run-seeds';

const WORKER_COUNT = 2;
/** Large enough that a seed's objects die before they are promoted. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 192 };
const RUN_OPTIONS = { onFailure: console.error };

function runOnFakeApi(seeds) {
  const runs = Array.from({ length: WORKER_COUNT }, async (_, workerIndex) => {
    const workerSeeds = seeds.filter((seed) => seed % WORKER_COUNT === workerIndex);
    const worker = new Worker(__filename, {
      workerData: workerSeeds,
      resourceLimits: RESOURCE_LIMITS,
    });
    const earlyExit = once(worker, 'exit').then(() => {
      throw new Error(
        `Worker ${workerIndex} ended without a result: one of its seeds never settled`,
      );
    });
    const [result] = await Promise.race([once(worker, 'message'), earlyExit]);
    return result;
  });
  return Promise.all(runs);
}

async function runOnServer(seeds) {
  const server = await startTestServer();
  return [
    await runSeeds(seeds, () => createServerBackend(server), RUN_OPTIONS).finally(server.stop),
  ];
}

async function runAndReport(backendName, seeds, runOnBackend) {
  if (seeds.length === 0) return;
  console.log(`Running ${seeds.length} seeds on ${backendName}`);
  const results = await runOnBackend(seeds);
  const failures = results.flatMap((result) => result.failures);
  const totals = Object.keys(ZERO_COUNTS).map(
    (name) => `${name} ${results.reduce((total, { counts }) => total + counts[name], 0)}`,
  );
  console.log(`${seeds.length - failures.length} passed, ${failures.length} failed`);
  console.log(totals.join(', '));
  if (failures.length > 0) process.exitCode = 1;
}

async function runCommand() {
  const { values } = parseArgs({
    options: {
      fake: { type: 'string', default: '10000' },
      server: { type: 'string', default: '200' },
      'first-seed': { type: 'string', default: '1' },
    },
  });
  const getSeeds = (count) => listSeeds(Number(count), Number(values['first-seed']));
  await runAndReport('the fake API', getSeeds(values.fake), runOnFakeApi);
  await runAndReport('the server', getSeeds(values.server), runOnServer);
}

if (isMainThread) void runCommand();
else
  void runSeeds(workerData, createFakeBackend, RUN_OPTIONS).then((result) =>
    parentPort.postMessage(result),
  );
