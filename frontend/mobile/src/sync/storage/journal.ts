import { addCalendarDays } from '@siltline/domain/dates';
import type { CalendarDate } from '@siltline/domain/dates';
import type { QueuedMutation } from '../queue/queued-mutation';
import type { AccountStorage } from './account-storage';
import { JOURNAL_PREFIX } from './keys';

/** How long sent mutations and uploaded files stay on the phone. */
export const RETENTION_DAYS = 30;

/** The mutations that the server accepted, kept in case it is restored from an older backup. */
export interface Journal {
  /** @param date From the server's clock, so that a wrong phone clock expires nothing. */
  appendMutations(mutations: QueuedMutation[], date: CalendarDate): Promise<void>;
  /** Oldest first. */
  readMutations(): Promise<QueuedMutation[]>;
  removeMutations(mutationIds: Set<string>): Promise<void>;
}

function parseKey(key: string): { batchNumber: number; date: string } {
  const [batchNumber, date = ''] = key.slice(JOURNAL_PREFIX.length).split('/');
  return { batchNumber: Number(batchNumber), date };
}

function sortKeys(keys: Iterable<string>): string[] {
  return [...keys].sort(
    (first, second) => parseKey(first).batchNumber - parseKey(second).batchNumber,
  );
}

/** Removes a damaged batch, which would otherwise stop every later sync. */
async function readBatches(storage: AccountStorage): Promise<Map<string, QueuedMutation[]>> {
  const batches = new Map<string, QueuedMutation[]>();
  for (const [key, text] of await storage.readTexts(JOURNAL_PREFIX)) {
    try {
      batches.set(key, JSON.parse(text));
    } catch {
      await storage.removeValue(key);
    }
  }
  return batches;
}

export function createJournal(storage: AccountStorage): Journal {
  let keys: string[] | undefined;

  return {
    async appendMutations(mutations, date) {
      keys ??= sortKeys(await storage.listKeys(JOURNAL_PREFIX));
      const lastKey = keys.at(-1);
      const key = `${JOURNAL_PREFIX}${lastKey ? parseKey(lastKey).batchNumber + 1 : 1}/${date}`;
      await storage.writeCacheValue(key, mutations);
      keys.push(key);

      const oldestDate = addCalendarDays(date, -RETENTION_DAYS);
      while (keys[0] && parseKey(keys[0]).date < oldestDate) {
        await storage.removeValue(keys[0]);
        keys.shift();
      }
    },

    async readMutations() {
      const batches = await readBatches(storage);
      const mutations = sortKeys(batches.keys()).flatMap((key) => batches.get(key) ?? []);
      // A mutation that was replayed after a kill is listed twice. It keeps its first position.
      return [...new Map(mutations.map((mutation) => [mutation.mutationId, mutation])).values()];
    },

    async removeMutations(mutationIds) {
      for (const [key, batch] of await readBatches(storage)) {
        const keptMutations = batch.filter(({ mutationId }) => !mutationIds.has(mutationId));
        if (keptMutations.length < batch.length) await storage.writeCacheValue(key, keptMutations);
      }
    },
  };
}
