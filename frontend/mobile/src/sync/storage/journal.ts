import { addCalendarDays } from '@siltline/domain/dates';
import type { Timestamp } from '@siltline/domain/dates';
import type { QueuedMutation } from '../queue/queued-mutation';
import type { AccountStorage } from './account-storage';
import { JOURNAL_PREFIX } from './keys';

/** How long sent mutations and uploaded files stay on the phone. */
export const RETENTION_DAYS = 30;

export interface JournalEntry {
  mutation: QueuedMutation;
  /** The `updatedAt` of the record in the server's response. */
  serverTimestamp: Timestamp;
}

/** The mutations that the server accepted, kept in case it is restored from an older backup. */
export interface Journal {
  appendEntries(entries: JournalEntry[]): Promise<void>;
  /** Oldest first. */
  readEntries(): Promise<JournalEntry[]>;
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

export function createJournal(storage: AccountStorage): Journal {
  let keys: string[] | undefined;

  return {
    async appendEntries(entries) {
      const date = entries
        .map((entry) => entry.serverTimestamp.slice(0, 10))
        .sort()
        .at(-1);
      if (!date) return;
      keys ??= sortKeys(await storage.listKeys(JOURNAL_PREFIX));
      const lastKey = keys.at(-1);
      const key = `${JOURNAL_PREFIX}${lastKey ? parseKey(lastKey).batchNumber + 1 : 1}/${date}`;
      await storage.writeCacheValue(key, entries);
      keys.push(key);

      const oldestDate = addCalendarDays(date, -RETENTION_DAYS);
      while (keys[0] && parseKey(keys[0]).date < oldestDate) {
        await storage.removeValue(keys[0]);
        keys.shift();
      }
    },

    async readEntries() {
      const batches = await storage.readValues<JournalEntry[]>(JOURNAL_PREFIX);
      const entries = sortKeys(batches.keys()).flatMap((key) => batches.get(key) ?? []);
      // A replayed mutation is listed twice. It keeps its first position and its last timestamp.
      return [...new Map(entries.map((entry) => [entry.mutation.mutationId, entry])).values()];
    },
  };
}
