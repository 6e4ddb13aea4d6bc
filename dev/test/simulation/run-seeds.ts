import { ZERO_COUNTS, runSeed } from './run-seed';

/** Runs the seeds in turn, and returns their summed counts and the message of each failure. */
export async function runSeeds(seeds, createBackend, { addDefect, onFailure }: any = {}) {
  const counts = { ...ZERO_COUNTS };
  const failures: string[] = [];
  for (const seed of seeds) {
    try {
      const seedCounts = await runSeed(seed, await createBackend(), addDefect);
      for (const name of Object.keys(counts)) counts[name] += seedCounts[name];
    } catch (error) {
      failures.push(
        `Seed ${seed}: ${error.code === 'ERR_ASSERTION' ? error.message : error.stack}`,
      );
      onFailure?.(failures.at(-1));
    }
  }
  return { counts, failures };
}

export function listSeeds(count, firstSeed = 1) {
  return Array.from({ length: count }, (_, index) => firstSeed + index);
}

/** Returns `null` when 30 seeds pass. */
export async function findFirstFailure(createBackend, { addDefect, firstSeed }: any) {
  for (const seed of listSeeds(30, firstSeed)) {
    const { failures } = await runSeeds([seed], createBackend, { addDefect });
    if (failures.length > 0) return failures[0];
  }
  return null;
}
