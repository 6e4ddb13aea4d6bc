import { Prisma } from '../generated/prisma/client';

export type Sql = Prisma.Sql;
export const { sql, raw, join, empty } = Prisma;

/** Formats a `timestamptz` expression as ISO 8601 UTC with milliseconds. */
export function formatTimestampSql(expression: Sql): Sql {
  return sql`to_char((${expression}) AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
