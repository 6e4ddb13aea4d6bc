import type { Timestamp } from '@siltline/domain/dates';
import { RESOURCE_NAMES } from '@siltline/domain/resources';
import type { AnyRecord, RecordOf, ResourceName } from '@siltline/domain/schemas';
import type { AccountStorage } from './account-storage';
import { CHECKPOINT_KEY, SHARD_PREFIX } from './keys';
import { createShardedTable } from './sharded-table';
import type { ShardedTable, StoredShard } from './sharded-table';
import { createValueInterner } from './value-interner';

export interface Checkpoint {
  cursor: string | null;
  /** `null` until one pull has reached the last page. */
  lastSyncedAt: Timestamp | null;
}

/** The server's records, as last seen. */
export interface RecordCache {
  /** Also returns a record that was evicted since the app started. */
  getRecord<Name extends ResourceName>(resource: Name, id: string): RecordOf<Name> | null;
  /** Includes tombstones, until they are evicted. */
  listStoredRecords<Name extends ResourceName>(resource: Name): RecordOf<Name>[];
  /** Ignores a record that is older than the cached one. */
  putRecord(resource: ResourceName, record: AnyRecord): void;
  /** Like `putRecord`, but a record that is not stored already stays in memory only. */
  putTransientRecord(resource: ResourceName, record: AnyRecord): void;
  /** Removes a record from disk. It stays readable until the app ends. */
  evictRecord(resource: ResourceName, record: AnyRecord): void;
  evictTombstones(isNeeded: (tombstone: AnyRecord) => boolean): void;
  /** Parses one shard before its first use. Returns `false` when none was left. */
  parseNextShard(): boolean;
  /** Whether a shard could not be parsed, so that everything must be pulled again. */
  isCorrupt(): boolean;
  getCheckpoint(): Checkpoint;
  updateCheckpoint(values: Partial<Checkpoint>): void;
  /** Writes the changed shards, and then the checkpoint. */
  flush(): Promise<void>;
  /** Empties the cache in memory at once, and on disk with the next `flush`. */
  clear(): void;
}

interface Table {
  stored: ShardedTable;
  transient: Map<string, AnyRecord>;
  /** Shards are parsed on first use, so the first screen does not wait for thousands of inspections. */
  unparsedShards: { shardIndex: number; text: string }[];
}

interface CacheContent {
  tables: Record<ResourceName, Table>;
  checkpoint: Checkpoint;
}

function createEmptyContent(): CacheContent {
  const entries = RESOURCE_NAMES.map((resource) => [
    resource,
    { stored: createShardedTable(), transient: new Map(), unparsedShards: [] },
  ]);
  return { tables: Object.fromEntries(entries), checkpoint: { cursor: null, lastSyncedAt: null } };
}

async function readContent(storage: AccountStorage): Promise<CacheContent> {
  const checkpoint = await storage.readValue<Checkpoint>(CHECKPOINT_KEY);
  if (!checkpoint) return createEmptyContent();
  const { tables } = createEmptyContent();
  for (const [key, text] of await storage.readTexts(SHARD_PREFIX)) {
    const [resource, shardIndex] = key.slice(SHARD_PREFIX.length).split('/');
    tables[resource as ResourceName].unparsedShards.push({ shardIndex: Number(shardIndex), text });
  }
  return { tables, checkpoint };
}

export async function loadRecordCache(storage: AccountStorage): Promise<RecordCache> {
  // An unreadable cache is pulled again.
  let { tables, checkpoint } = await readContent(storage).catch(createEmptyContent);
  /** `null` when the shards on disk do not belong to `tables`. */
  let savedGeneration = checkpoint.cursor === null ? null : storage.getCacheGeneration();
  let isCorrupt = false;
  const internValues = createValueInterner();

  function parseShard({ stored, unparsedShards }: Table): void {
    const { shardIndex, text } = unparsedShards.shift()!;
    try {
      const shard: StoredShard = JSON.parse(text);
      shard.records.forEach(internValues);
      stored.loadShard(shardIndex, shard);
    } catch {
      isCorrupt = true;
    }
  }

  function getTable(resource: ResourceName): Table {
    const table = tables[resource];
    while (table.unparsedShards.length > 0) parseShard(table);
    return table;
  }

  function getRecord<Name extends ResourceName>(resource: Name, id: string): RecordOf<Name> | null {
    const { stored, transient } = getTable(resource);
    return (stored.getRecord(id) ?? transient.get(id) ?? null) as RecordOf<Name> | null;
  }

  function selectNewerRecord(resource: ResourceName, record: AnyRecord): AnyRecord {
    const cachedRecord = getRecord(resource, record.id);
    return cachedRecord && cachedRecord.updatedAt >= record.updatedAt ? cachedRecord : record;
  }

  function evictRecord(resource: ResourceName, record: AnyRecord): void {
    getTable(resource).stored.removeRecord(record.id);
    getTable(resource).transient.set(record.id, record);
  }

  function putRecord(resource: ResourceName, incomingRecord: AnyRecord): void {
    const { stored, transient } = getTable(resource);
    const record = selectNewerRecord(resource, incomingRecord);
    if (stored.getRecord(record.id) === record) return;
    internValues(record);
    stored.putRecord(record);
    transient.delete(record.id);
  }

  return {
    getRecord,
    putRecord,
    evictRecord,
    listStoredRecords: <Name extends ResourceName>(resource: Name) =>
      getTable(resource).stored.listRecords() as RecordOf<Name>[],

    putTransientRecord(resource, record) {
      const { stored, transient } = getTable(resource);
      if (stored.getRecord(record.id)) putRecord(resource, record);
      else transient.set(record.id, selectNewerRecord(resource, record));
    },

    evictTombstones(isNeeded) {
      for (const resource of RESOURCE_NAMES) {
        for (const tombstone of tables[resource].stored.listTombstones()) {
          if (!isNeeded(tombstone)) evictRecord(resource, tombstone);
        }
      }
    },

    parseNextShard() {
      const table = Object.values(tables).find(({ unparsedShards }) => unparsedShards.length > 0);
      if (table) parseShard(table);
      return table !== undefined;
    },

    isCorrupt: () => isCorrupt,
    getCheckpoint: () => checkpoint,
    updateCheckpoint(values) {
      checkpoint = { ...checkpoint, ...values };
    },

    async flush() {
      if (isCorrupt || !storage.canWriteCache()) return;
      const generation = storage.getCacheGeneration();
      if (generation !== savedGeneration) {
        await storage.removeValue(CHECKPOINT_KEY);
        await storage.removeValues(SHARD_PREFIX);
        for (const resource of RESOURCE_NAMES) getTable(resource).stored.markAllDirty();
        savedGeneration = generation;
      }
      for (const resource of RESOURCE_NAMES) {
        await tables[resource].stored.saveDirtyShards((shardIndex, text) =>
          storage.writeCacheText(`${SHARD_PREFIX}${resource}/${shardIndex}`, text),
        );
      }
      if (generation === storage.getCacheGeneration()) {
        await storage.writeCacheValue(CHECKPOINT_KEY, checkpoint);
      }
    },

    clear() {
      ({ tables, checkpoint } = createEmptyContent());
      savedGeneration = null;
      isCorrupt = false;
    },
  };
}
