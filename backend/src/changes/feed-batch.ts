import type { ResourceName } from '@siltline/domain/schemas';
import type { RecordStore } from '../database/record-store';
import { buildSelectList, getTableName } from '../database/record-tables';
import { empty, formatTimestampSql, sql } from '../database/sql';
import type { Sql } from '../database/sql';
import type { RecordKey } from './cursor';
import type { Feed } from './feeds';

const MAX_BATCH_RECORD_COUNT = 1000;
const MAX_BATCH_BYTES = 5 * 1024 * 1024;

/** The key is that of the last record. The JSON fields hold objects separated by commas. */
export interface FeedBatch extends RecordKey {
  recordsJson: string;
  photosJson: string | null;
  hasMore: boolean;
}

function buildRecordJson({ catalog }: RecordStore, resource: ResourceName): Sql {
  return sql`(SELECT to_json(fields)::text FROM (SELECT ${buildSelectList(catalog[resource])}) fields)`;
}

/** The next records of `feed` after `lastKey`, at least one, or `null` when none are left. */
export async function readFeedBatch(
  store: RecordStore,
  { resource, condition, includesPhotos }: Feed,
  lastKey: RecordKey | undefined,
): Promise<FeedBatch | null> {
  const isInOrganization = sql`record.organization_id = ${store.organizationId}::uuid`;
  const keyCondition = lastKey
    ? sql`AND (record.updated_at, record.id) > (${lastKey.updatedAt}::timestamptz, ${lastKey.id}::uuid)`
    : empty;
  const photosJson = includesPhotos
    ? sql`(SELECT string_agg(${buildRecordJson(store, 'photo-records')}, ',') FROM photo_records record
           WHERE ${isInOrganization} AND record.parent_id = batch.id AND record.deleted_at IS NULL)`
    : sql`NULL::text`;

  const [batch] = await store.client.queryRawRows<FeedBatch>(sql`
    WITH candidates AS MATERIALIZED (
      SELECT id, updated_at, ${buildRecordJson(store, resource)} AS json
      FROM (SELECT * FROM ${getTableName(resource)} record
            WHERE ${isInOrganization} AND ${condition} ${keyCondition}
            ORDER BY updated_at, id LIMIT ${MAX_BATCH_RECORD_COUNT}) record
    ), last_record AS (
      SELECT id, updated_at FROM (
        SELECT id, updated_at, sum(size) OVER (ORDER BY updated_at, id) - size AS byte_offset
        FROM (SELECT id, updated_at, octet_length(json) AS size FROM candidates OFFSET 0) sizes
      ) offsets
      WHERE byte_offset < ${MAX_BATCH_BYTES} ORDER BY byte_offset DESC LIMIT 1
    )
    SELECT last_record.id, ${formatTimestampSql(sql`last_record.updated_at`)} AS "updatedAt", content.*
    FROM last_record, LATERAL (
      SELECT string_agg(json, ',') AS "recordsJson", string_agg(${photosJson}, ',') AS "photosJson",
        count(*) = ${MAX_BATCH_RECORD_COUNT} OR count(*) < (SELECT count(*) FROM candidates) AS "hasMore"
      FROM candidates batch
      WHERE (batch.updated_at, batch.id) <= (last_record.updated_at, last_record.id)
    ) content`);
  return batch ?? null;
}
