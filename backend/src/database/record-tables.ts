import { RESOURCE_NAMES } from '@siltline/domain/resources';
import type { ResourceName } from '@siltline/domain/schemas';
import { formatTimestampSql, join, queryRows, raw, sql } from './sql';
import type { Sql, SqlClient } from './sql';

export interface RecordColumn {
  field: string;
  /** The quoted column name. */
  name: Sql;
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

/** Reads the columns from PostgreSQL, so that schema.prisma is their only declaration. */
export async function loadColumnCatalog(client: SqlClient): Promise<ColumnCatalog> {
  const rows = await queryRows<{
    resource: string;
    name: string;
    type: string;
    isNullable: boolean;
  }>(
    client,
    sql`SELECT resource, attname AS name, atttypid::regtype AS type, NOT attnotnull AS "isNullable"
        FROM unnest(${RESOURCE_NAMES}::text[]) resource
        JOIN pg_attribute ON attrelid = replace(resource, '-', '_')::regclass
        WHERE attnum > 0 AND NOT attisdropped AND attname <> 'organization_id'
        ORDER BY attnum`,
  );
  const catalog: Record<string, RecordColumn[]> = {};
  for (const { resource, name, type, isNullable } of rows) {
    const field = name.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
    (catalog[resource] ??= []).push({ field, name: raw(`"${name}"`), type, isNullable });
  }
  return catalog as ColumnCatalog;
}

/** The value of `column` in the table aliased as `record`, in the form that the API uses. */
export function buildFieldValue({ name, type }: RecordColumn): Sql {
  const value = sql`record.${name}`;
  if (type === 'timestamp with time zone') return formatTimestampSql(value);
  return type === 'numeric' ? sql`${value}::text` : value;
}

export function buildSelectList(columns: RecordColumn[]): Sql {
  return join(columns.map((column) => sql`${buildFieldValue(column)} AS "${raw(column.field)}"`));
}
