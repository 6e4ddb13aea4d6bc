import { Prisma } from '../generated/prisma/client';

export type Sql = Prisma.Sql;
export const { sql, raw, join, empty } = Prisma;

/** A Prisma client, or one of its transactions. */
export type SqlClient = Prisma.TransactionClient;

/** Formats a `timestamptz` expression as ISO 8601 UTC with milliseconds. */
export function formatTimestampSql(expression: Sql): Sql {
  return sql`to_char((${expression}) AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Reads rows through PostgreSQL's JSON, so a date arrives as `YYYY-MM-DD` and never as a `Date`. */
export async function queryRows<Row>(client: SqlClient, query: Sql): Promise<Row[]> {
  const [{ json }] = await client.$queryRaw<[{ json: string }]>(
    sql`WITH result_row AS (${query})
        SELECT coalesce(json_agg(result_row), '[]')::text AS json FROM result_row`,
  );
  return JSON.parse(json) as Row[];
}
