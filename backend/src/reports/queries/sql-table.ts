import { getRowCondition, listCountFigures, parseSort } from '@siltline/domain/reports';
import type { ReportPage, ReportRow, ReportView, RowSelection } from '@siltline/domain/reports';
import type { RecordStore } from '../../database/record-store';
import { empty, join, raw, sql } from '../../database/sql';
import type { Sql } from '../../database/sql';

/** A report that PostgreSQL counts, sorts and pages, because it can have too many rows to load. */
export interface SqlTable {
  /** Its column names are the keys of the report's rows. */
  query: Sql;
  /** The default order. It ends with a unique column, so that pages never overlap. */
  order: Sql;
  /** Aggregates over `query`, for the totals that are not counts. */
  aggregates?: Record<string, Sql>;
}

/** `rowBatches` can be read once, before the transaction ends. */
export interface BatchedPage extends Omit<ReportPage, 'rows'> {
  rowBatches: AsyncIterable<ReportRow[]> | Iterable<ReportRow[]>;
}

export const ROW_BATCH_SIZE = 2000;

/** `key` comes from the report catalog, never from a request. */
function quoteKey(key: string): Sql {
  return raw(`"${key}"`);
}

function buildRowCondition(condition: ReportRow = {}): Sql {
  const terms = Object.entries(condition).map(([key, value]) => sql`${quoteKey(key)} = ${value}`);
  return join([sql`TRUE`, ...terms], ' AND ');
}

function buildSortTerm(view: ReportView, sort: string | undefined): Sql {
  const { key, isDescending } = parseSort(sort ?? '');
  const column = view.columns.find((candidate) => candidate.key === key);
  if (!column) return empty;
  const cast = column.kind === 'amount' ? sql`::numeric` : empty;
  return sql`${quoteKey(column.key)}${cast} ${isDescending ? sql`DESC` : sql`ASC`} NULLS LAST,`;
}

async function* readRowBatches({ client }: RecordStore, query: Sql): AsyncGenerator<ReportRow[]> {
  // Without this setting, a cursor is planned for its first tenth of the rows.
  await client.executeStatement(sql`SET LOCAL cursor_tuple_fraction = 1`);
  await client.executeStatement(sql`DECLARE report_cursor NO SCROLL CURSOR FOR ${query}`);
  const fetchBatch = (): Promise<ReportRow[]> =>
    client.queryRawRows(raw(`FETCH ${ROW_BATCH_SIZE} FROM report_cursor`));
  let batch = await fetchBatch();
  while (batch.length > 0) {
    // PostgreSQL prepares the next batch while the caller encodes this one.
    const nextBatch = batch.length === ROW_BATCH_SIZE ? fetchBatch() : [];
    try {
      yield batch;
    } finally {
      batch = await nextBatch;
    }
  }
}

export async function selectSqlPage(
  store: RecordStore,
  view: ReportView,
  { query, order, aggregates }: SqlTable,
  { subset, sort, limit, offset = 0 }: RowSelection,
): Promise<BatchedPage> {
  const condition = buildRowCondition(getRowCondition(view, subset));
  const expressions = { ...aggregates };
  expressions.rowCount = sql`count(*) FILTER (WHERE ${condition})`;
  for (const { key, where } of listCountFigures(view)) {
    expressions[key] = sql`count(*) FILTER (WHERE ${buildRowCondition(where)})`;
  }
  const selectList = Object.entries(expressions).map(
    ([key, expression]) => sql`${expression} AS ${quoteKey(key)}`,
  );
  // OFFSET 0 makes PostgreSQL evaluate a column once, not in each aggregate that uses it.
  const [{ rowCount, ...totals } = {}] = await store.queryRows<ReportRow>(
    sql`SELECT ${join(selectList)} FROM (${query} OFFSET 0) report_row`,
  );
  const pageQuery = sql`SELECT * FROM (${query}) report_row WHERE ${condition}
    ORDER BY ${buildSortTerm(view, sort)} ${order} LIMIT ${limit ?? null} OFFSET ${offset}`;
  return { totals, rowCount: Number(rowCount), rowBatches: readRowBatches(store, pageQuery) };
}
