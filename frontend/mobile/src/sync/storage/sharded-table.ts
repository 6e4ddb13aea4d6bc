import type { AnyRecord } from '@siltline/domain/schemas';

/** In characters of JSON. */
const TARGET_SHARD_LENGTH = 128 * 1024;

interface Shard {
  recordsById: Map<string, AnyRecord>;
  /** As of the last save. */
  jsonLength: number;
  isDirty: boolean;
}

export interface StoredShard {
  jsonLength: number;
  records: AnyRecord[];
}

/**
 * The cached records of one resource. New records fill one shard after another and stay in it, so
 * a first sync writes each shard about once, and a changed record rewrites a single shard.
 */
export interface ShardedTable {
  getRecord(id: string): AnyRecord | undefined;
  listRecords(): AnyRecord[];
  listTombstones(): AnyRecord[];
  putRecord(record: AnyRecord): void;
  removeRecord(id: string): void;
  loadShard(shardIndex: number, storedShard: StoredShard): void;
  markAllDirty(): void;
  /** `saveShard` receives a `StoredShard` as JSON. */
  saveDirtyShards(saveShard: (shardIndex: number, text: string) => Promise<void>): Promise<void>;
}

function createShard(): Shard {
  return { recordsById: new Map(), jsonLength: 0, isDirty: false };
}

export function createShardedTable(): ShardedTable {
  const shards: Shard[] = [];
  const shardsByRecordId = new Map<string, Shard>();
  const tombstonesById = new Map<string, AnyRecord>();
  /** Holds new records until they are saved. */
  const stagingShard = createShard();
  /** In the shard that was saved last. */
  let averageRecordLength: number | undefined;

  function getShard(shardIndex: number): Shard {
    while (shards.length <= shardIndex) shards.push(createShard());
    return shards[shardIndex]!;
  }

  function addToShard(shard: Shard, record: AnyRecord): void {
    shard.recordsById.set(record.id, record);
    shardsByRecordId.set(record.id, shard);
    if (record.deletedAt) tombstonesById.set(record.id, record);
    else tombstonesById.delete(record.id);
  }

  function removeRecord(id: string): void {
    const shard = shardsByRecordId.get(id);
    if (!shard) return;
    shard.recordsById.delete(id);
    shard.isDirty = true;
    shardsByRecordId.delete(id);
    tombstonesById.delete(id);
  }

  /** Lengths are estimated, because measuring each record costs as much as serializing the shard. */
  function fillShard(shard: Shard): void {
    for (const record of stagingShard.recordsById.values()) {
      if (shard.jsonLength >= TARGET_SHARD_LENGTH) return;
      stagingShard.recordsById.delete(record.id);
      addToShard(shard, record);
      shard.jsonLength += averageRecordLength ?? JSON.stringify(record).length;
    }
  }

  function serializeShard(shard: Shard): string {
    const records = [...shard.recordsById.values()];
    const recordsJson = JSON.stringify(records);
    shard.jsonLength = recordsJson.length;
    if (records.length > 0) averageRecordLength = recordsJson.length / records.length;
    return `{"jsonLength":${recordsJson.length},"records":${recordsJson}}`;
  }

  return {
    getRecord: (id) => shardsByRecordId.get(id)?.recordsById.get(id),
    listRecords: () =>
      [...shards, stagingShard].flatMap((shard) => [...shard.recordsById.values()]),
    listTombstones: () => [...tombstonesById.values()],
    removeRecord,

    putRecord(record) {
      const shard = shardsByRecordId.get(record.id) ?? stagingShard;
      addToShard(shard, record);
      shard.isDirty = true;
    },

    loadShard(shardIndex, { jsonLength, records }) {
      const shard = getShard(shardIndex);
      shard.jsonLength = jsonLength;
      for (const record of records) {
        // Format 1 allows a record in two shards if it changed after the checkpoint. The next pull
        // replaces whichever copy is kept.
        removeRecord(record.id);
        addToShard(shard, record);
      }
    },

    markAllDirty() {
      for (const shard of shards) shard.isDirty = true;
    },

    async saveDirtyShards(saveShard) {
      const hasStagedRecords = (): boolean => stagingShard.recordsById.size > 0;
      let previousWrite: Promise<void> | undefined;
      for (let shardIndex = 0; shardIndex < shards.length || hasStagedRecords(); shardIndex += 1) {
        const shard = getShard(shardIndex);
        const receivesRecords = hasStagedRecords() && shard.jsonLength < TARGET_SHARD_LENGTH / 2;
        if (!shard.isDirty && !receivesRecords) continue;
        if (receivesRecords) fillShard(shard);
        shard.isDirty = false;
        // A shard is serialized while the one before it is being written.
        const text = serializeShard(shard);
        await previousWrite;
        previousWrite = saveShard(shardIndex, text);
      }
      await previousWrite;
    },
  };
}
