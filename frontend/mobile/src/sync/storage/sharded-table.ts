import type { AnyRecord } from '@siltline/domain/schemas';

/**
 * Lengths are characters of JSON. A character takes up to three bytes, and Android cannot read a
 * value of more than 2 MB.
 */
const TARGET_SHARD_LENGTH = 128 * 1024;
const MAX_SHARD_LENGTH = 512 * 1024;

interface Shard {
  recordsById: Map<string, AnyRecord>;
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
  putRecord(record: AnyRecord): void;
  removeRecord(id: string): void;
  loadShard(shardIndex: number, storedShard: StoredShard): void;
  markAllDirty(): void;
  saveDirtyShards(
    saveShard: (shardIndex: number, shard: StoredShard) => Promise<void>,
  ): Promise<void>;
}

export function createShardedTable(): ShardedTable {
  const shards: Shard[] = [];
  const shardsByRecordId = new Map<string, Shard>();
  let openShard: Shard | undefined;

  function getShard(shardIndex: number): Shard {
    while (shards.length <= shardIndex) {
      shards.push({ recordsById: new Map(), jsonLength: 0, isDirty: false });
    }
    return shards[shardIndex]!;
  }

  function findOpenShard(jsonLength: number): Shard {
    const hasCapacity = (shard: Shard, maxLength: number): boolean =>
      shard.recordsById.size === 0 || shard.jsonLength + jsonLength <= maxLength;
    if (!openShard || !hasCapacity(openShard, TARGET_SHARD_LENGTH)) {
      openShard =
        shards.find((shard) => hasCapacity(shard, TARGET_SHARD_LENGTH / 2)) ??
        getShard(shards.length);
    }
    return openShard;
  }

  function removeFromShard(shard: Shard, id: string): void {
    shard.jsonLength -= JSON.stringify(shard.recordsById.get(id)).length;
    shard.recordsById.delete(id);
    shard.isDirty = true;
  }

  return {
    getRecord: (id) => shardsByRecordId.get(id)?.recordsById.get(id),
    listRecords: () => shards.flatMap((shard) => [...shard.recordsById.values()]),

    putRecord(record) {
      const jsonLength = JSON.stringify(record).length;
      let shard = shardsByRecordId.get(record.id);
      if (shard) removeFromShard(shard, record.id);
      if (!shard || shard.jsonLength + jsonLength > MAX_SHARD_LENGTH)
        shard = findOpenShard(jsonLength);
      shard.recordsById.set(record.id, record);
      shard.jsonLength += jsonLength;
      shard.isDirty = true;
      shardsByRecordId.set(record.id, shard);
    },

    removeRecord(id) {
      const shard = shardsByRecordId.get(id);
      if (shard) removeFromShard(shard, id);
      shardsByRecordId.delete(id);
    },

    loadShard(shardIndex, { jsonLength, records }) {
      const shard = getShard(shardIndex);
      shard.jsonLength = jsonLength;
      for (const record of records) {
        // A record is in two shards when the app was killed while it moved. The checkpoint was not
        // written then, so the next pull replaces whichever copy is kept.
        const otherShard = shardsByRecordId.get(record.id);
        if (otherShard) removeFromShard(otherShard, record.id);
        shard.recordsById.set(record.id, record);
        shardsByRecordId.set(record.id, shard);
      }
    },

    markAllDirty() {
      for (const shard of shards) shard.isDirty = true;
    },

    async saveDirtyShards(saveShard) {
      for (const [shardIndex, shard] of shards.entries()) {
        if (!shard.isDirty) continue;
        shard.isDirty = false;
        await saveShard(shardIndex, {
          jsonLength: shard.jsonLength,
          records: [...shard.recordsById.values()],
        });
      }
    },
  };
}
