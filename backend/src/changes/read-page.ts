import type { RecordStore } from '../database/record-store';
import { getTableName } from '../database/record-tables';
import { join, sql } from '../database/sql';
import { ChangesPage } from './changes-page';
import { readClock } from './clock';
import type { Cursor } from './cursor';
import { readFeedBatch } from './feed-batch';
import { listFeeds } from './feeds';
import type { Feed, Pass } from './feeds';

/** Finds in one query the feeds whose table has changed, which is usually one or two. */
async function listChangedFeeds(store: RecordStore, pass: Pass): Promise<Feed[]> {
  const feeds = listFeeds(pass);
  if (!pass.since) return feeds;
  const queries = feeds.map(
    ({ name, resource }) =>
      sql`SELECT ${name}::text AS name FROM ${getTableName(resource)}
          WHERE organization_id = ${pass.organizationId}::uuid
          HAVING max(updated_at) > ${pass.since}::timestamptz`,
  );
  const rows = await store.queryRows<{ name: string }>(join(queries, ' UNION ALL '));
  return feeds.filter((feed) => rows.some((row) => row.name === feed.name));
}

export interface PageResult {
  page: ChangesPage;
  nextCursor: Cursor;
}

export async function readPage(
  store: RecordStore,
  userId: string,
  cursor?: Cursor,
): Promise<PageResult> {
  const { epoch, time } = await readClock(store, cursor);
  const since = cursor?.since ?? null;
  const until = cursor?.pass?.until ?? time;
  const { organizationId } = store;
  const feeds = await listChangedFeeds(store, { organizationId, userId, since, until });
  const resumedIndex = feeds.findIndex((feed) => feed.name === cursor?.pass?.feedName);

  const page = new ChangesPage();
  for (const feed of feeds.slice(Math.max(resumedIndex, 0))) {
    let lastKey = feed === feeds[resumedIndex] ? cursor?.pass?.lastKey : undefined;
    let batch = await readFeedBatch(store, feed, lastKey);
    while (batch) {
      page.addRecords(feed.resource, batch.recordsJson);
      if (batch.photosJson) page.addRecords('photo-records', batch.photosJson);
      lastKey = { updatedAt: batch.updatedAt, id: batch.id };
      if (page.isFull) {
        return {
          page,
          nextCursor: { epoch, since, pass: { until, feedName: feed.name, lastKey } },
        };
      }
      batch = batch.hasMore ? await readFeedBatch(store, feed, lastKey) : null;
    }
  }
  return { page, nextCursor: { epoch, since: until } };
}
