import { RESOURCE_NAMES } from '@siltline/domain/resources';
import type { ResourceName } from '@siltline/domain/schemas';
import { formatTimestampSql, raw, sql } from './sql';
import type { Sql } from './sql';
import type { SqlClient } from './sql-client';

export interface RecordColumn {
  field: string;
  /** The quoted column name. */
  name: string;
  /** SQL for the value in the form that the API uses, over the table aliased as `record`. */
  valueSql: string;
  /** PostgreSQL's name for the type, such as `uuid[]`. */
  type: string;
  isNullable: boolean;
}

/** Each resource's columns except `organization_id`, which is not a record field. */
export type ColumnCatalog = Record<ResourceName, RecordColumn[]>;

export function getTableName(resource: ResourceName): Sql {
  return raw(resource.replaceAll('-', '_'));
}

/** The column of `field` in the table aliased as `alias`. Neither argument may be user input. */
export function getColumnName(field: string, alias = 'record'): Sql {
  return raw(`${alias}."${field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}"`);
}

function buildValueSql(column: string, type: string): string {
  if (type === 'timestamp with time zone') return formatTimestampSql(raw(column)).text;
  return type === 'numeric' ? `${column}::text` : column;
}

/** Reads the columns from PostgreSQL, so that schema.prisma is their only declaration. */
export async function loadColumnCatalog(client: SqlClient): Promise<ColumnCatalog> {
  const rows = await client.queryRows<{
    resource: string;
    name: string;
    type: string;
    isNullable: boolean;
  }>(
    sql`SELECT resource, attname AS name, atttypid::regtype AS type, NOT attnotnull AS "isNullable"
        FROM unnest(${RESOURCE_NAMES}::text[]) resource
        JOIN pg_attribute ON attrelid = replace(resource, '-', '_')::regclass
        WHERE attnum > 0 AND NOT attisdropped AND attgenerated = '' AND attname <> 'organization_id'
        ORDER BY attnum`,
  );
  const catalog: Record<string, RecordColumn[]> = {};
  for (const { resource, name, type, isNullable } of rows) {
    const field = name.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
    const valueSql = buildValueSql(`record."${name}"`, type);
    (catalog[resource] ??= []).push({ field, name: `"${name}"`, valueSql, type, isNullable });
  }
  return catalog as ColumnCatalog;
}

export function buildSelectList(columns: RecordColumn[]): Sql {
  return raw(columns.map(({ field, valueSql }) => `${valueSql} AS "${field}"`).join());
}
