import { randomUUID } from 'node:crypto';
import type { Timestamp } from '@siltline/domain/dates';
import type { RecordWrite, WriteEnvironment } from '@siltline/domain/resources';
import type { AnyRecord, ResourceName, Settings } from '@siltline/domain/schemas';
import { splitIntoBatches } from './batches';
import type { RecordStore } from './record-store';
import { buildUpsertStatement } from './upsert-statement';
import type { SaveOptions } from './upsert-statement';

const UPSERT_BATCH_SIZE = 1000;
const MAX_PREPARED_RECORD_COUNT = 10;

/** Keeps the last write of each record, because one statement cannot update a row twice. */
function groupByResource(writes: Iterable<RecordWrite>): Map<ResourceName, Map<string, AnyRecord>> {
  const groups = new Map<ResourceName, Map<string, AnyRecord>>();
  for (const { resource, record } of writes) {
    groups.set(resource, (groups.get(resource) ?? new Map()).set(record.id, record));
  }
  return groups;
}

/** A transaction that holds its organization's clock row. */
export class WriteTransaction {
  constructor(
    /** Reads inside the transaction. */
    readonly store: RecordStore,
    /** Later than `updatedAt` of every record that the organization has committed. */
    readonly now: Timestamp,
  ) {}

  /** Inserts or replaces whole records with `updatedAt` set to `now`, and stores their history. */
  async saveRecords(
    writes: Iterable<RecordWrite>,
    userId: string | null,
    options: SaveOptions = {},
  ): Promise<void> {
    const saves = [...groupByResource(writes)].flatMap(([resource, recordsById]) =>
      Array.from(splitIntoBatches([...recordsById.values()], UPSERT_BATCH_SIZE), (batch) =>
        this.saveBatch(resource, batch, userId, options),
      ),
    );
    await Promise.all(saves);
  }

  private async saveBatch(
    resource: ResourceName,
    batch: AnyRecord[],
    userId: string | null,
    options: SaveOptions,
  ): Promise<void> {
    const { store, now } = this;
    const records = batch.map((record) => ({ ...record, updatedAt: now }));
    const savedCount = await store.client.executeStatement(
      buildUpsertStatement(store, { resource, records, userId, now, ...options }),
      // A cached plan would outlive the table size that it was made for during a bulk save.
      { isPrepared: records.length <= MAX_PREPARED_RECORD_COUNT },
    );
    if (savedCount !== records.length) {
      throw new Error(`An id in ${resource} is not in organization ${store.organizationId}`);
    }
  }
}

/** The environment of `evaluateMutation` for a write by `user` inside a transaction. */
export function createWriteEnvironment(
  { store, now }: WriteTransaction,
  { user, settings }: { user: WriteEnvironment['user']; settings: Pick<Settings, 'timeZone'> },
): WriteEnvironment {
  return { user, reader: store, now, timeZone: settings.timeZone, generateId: randomUUID };
}
