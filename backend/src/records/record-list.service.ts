import { Injectable } from '@nestjs/common';
import type { ListResponse } from '@siltline/domain/api';
import { parseInput } from '@siltline/domain/errors';
import type { RecordOf, ResourceName, ViewOf } from '@siltline/domain/schemas';
import type { Actor } from '../auth/actor';
import { Database } from '../database/database';
import { DEFAULT_BATCH_SIZE, readBatches } from '../database/read-batches';
import { buildSelectList, getTableName } from '../database/record-tables';
import type { RecordColumn } from '../database/record-tables';
import { sql } from '../database/sql';
import type { Sql } from '../database/sql';
import { loadDisplayNames } from './display-names';
import { buildCountQuery, buildIdQuery, listQuerySchema } from './list-query';
import type { ParsedListQuery } from './list-query';
import { createViews } from './views';
import type { ReadContext } from './views';

/** Reads the records in the order of `idArray`, a `uuid[]` expression. */
function selectRecords<Name extends ResourceName>(
  { store, resource }: ReadContext<Name>,
  idArray: Sql,
  columns: RecordColumn[] = store.catalog[resource],
): Promise<RecordOf<Name>[]> {
  return store.queryRows(
    sql`SELECT ${buildSelectList(columns)}
        FROM unnest(${idArray}) WITH ORDINALITY AS page(id, index)
        JOIN ${getTableName(resource)} record USING (id) ORDER BY page.index`,
  );
}

async function readPage<Name extends ResourceName>(
  context: ReadContext<Name>,
  query: ParsedListQuery,
): Promise<ListResponse<Name>> {
  const { limit, offset } = query;
  // Sorting ids alone lets PostgreSQL skip the wide columns of rows outside the page.
  const idArray = sql`ARRAY(${buildIdQuery(context, query)} LIMIT ${limit + 1} OFFSET ${offset})`;
  const records = await selectRecords(context, idArray);
  const items = await createViews(context, records.slice(0, limit));
  return { items, hasMore: records.length > limit };
}

async function countRecords(context: ReadContext, query: ParsedListQuery): Promise<number> {
  const [row] = await context.store.queryRows<{ count: number }>(buildCountQuery(context, query));
  return row?.count ?? 0;
}

/** `rawQuery` is the unvalidated query string of `GET /:resource`. */
@Injectable()
export class RecordListService {
  constructor(private readonly database: Database) {}

  async listRecords<Name extends ResourceName>(
    { organizationId, today }: Actor,
    resource: Name,
    rawQuery: unknown,
  ): Promise<ListResponse<Name>> {
    const query = parseInput(listQuerySchema, rawQuery);
    const context = { store: this.database.getRecordStore(organizationId), resource, today };
    if (!query.sort) return readPage(context, query);

    const [page, totalCount] = await Promise.all([
      readPage(context, query),
      countRecords(context, query),
    ]);
    return { ...page, totalCount, names: await loadDisplayNames(context.store, page.items) };
  }

  /**
   * Yields `columns` of every match, ignoring `limit` and `offset`. It holds no connection between
   * batches.
   */
  streamRecords<Name extends ResourceName>(
    { organizationId, today }: Actor,
    resource: Name,
    rawQuery: unknown,
    columns: RecordColumn[],
  ): AsyncGenerator<ViewOf<Name>[]> {
    const query = parseInput(listQuerySchema, rawQuery);
    const store = this.database.getRecordStore(organizationId);
    const context = { store, resource, today };
    return readBatches(
      store.client,
      buildIdQuery(context, query),
      DEFAULT_BATCH_SIZE,
      async (ids) =>
        createViews(context, await selectRecords(context, sql`${ids}::uuid[]`, columns)),
    );
  }
}
