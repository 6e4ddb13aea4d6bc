import { getRowCondition, listCountFigures, parseSort } from '@siltline/domain/reports';
import type {
  ReportColumn,
  ReportPage,
  ReportRow,
  ReportView,
  RowSelection,
} from '@siltline/domain/reports';
import { empty, join, raw, sql } from '../../database/sql';
import type { Sql } from '../../database/sql';
import type { ReportTransaction } from '../report-transaction';
import { readPageBatches } from './cursor';

/** A report that PostgreSQL counts, sorts and pages, because it can have too many rows to load. */
export interface SqlTable {
  /** Its column names are the keys of the report's rows. */
  query: Sql;
  /** The default order. It ends with a unique column, so that pages never overlap. */
  order: Sql;
  /** Replaces `order` when no column is sorted. It names the tables of `query`, to use an index. */
  indexOrder?: Sql;
  /** Aggregates over `query`, for the totals that are not counts. */
  aggregates?: Record<string, Sql>;
}

/** `rowBatches` can be read once, before the transaction ends. */
export interface BatchedPage extends Omit<ReportPage, 'rows'> {
  rowBatches: AsyncIterable<ReportRow[]> | Iterable<ReportRow[]>;
}

/** `key` comes from the report catalog, never from a request. */
function quoteKey(key: string): Sql {
  return raw(`"${key}"`);
}

function buildRowCondition(condition: ReportRow = {}): Sql {
  const terms = Object.entries(condition).map(([key, value]) => sql`${quoteKey(key)} = ${value}`);
  return join([sql`TRUE`, ...terms], ' AND ');
}

function buildColumnValue({ key, kind }: ReportColumn): Sql {
  return kind === 'amount' ? sql`${quoteKey(key)}::numeric` : quoteKey(key);
}

/** The first term of an ORDER BY list, with its comma. */
export function buildSortTerm(
  view: ReportView,
  sort: string | undefined,
  buildValue = buildColumnValue,
): Sql {
  const { key, isDescending } = parseSort(sort ?? '');
  const column = view.columns.find((candidate) => candidate.key === key);
  if (!column) return empty;
  return sql`${buildValue(column)} ${isDescending ? sql`DESC` : sql`ASC`} NULLS LAST,`;
}

export async function selectSqlPage(
  { store, readInParallel }: ReportTransaction,
  view: ReportView,
  { query, order, indexOrder, aggregates }: SqlTable,
  { subset, sort, ...page }: RowSelection,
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
  const totalsQuery = sql`SELECT ${join(selectList)} FROM (${query} OFFSET 0) report_row`;
  const orderedQuery =
    indexOrder && !sort
      ? sql`SELECT * FROM (${query} ORDER BY ${indexOrder}) report_row WHERE ${condition}`
      : sql`SELECT * FROM (${query}) report_row WHERE ${condition}
            ORDER BY ${buildSortTerm(view, sort)} ${order}`;
  const [[{ rowCount, ...totals } = {}], rowBatches] = await Promise.all([
    readInParallel((parallelStore) => parallelStore.queryRows<ReportRow>(totalsQuery)),
    readPageBatches<ReportRow>(store, orderedQuery, page),
  ]);
  return { totals, rowCount: Number(rowCount), rowBatches };
}
