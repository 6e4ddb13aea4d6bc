import type { Timestamp } from '@siltline/domain/dates';
import type { AnyRecord, ResourceName } from '@siltline/domain/schemas';
import type { RecordStore } from './record-store';
import { buildFieldValue, getTableName } from './record-tables';
import type { RecordColumn } from './record-tables';
import { join, raw, sql } from './sql';
import type { Sql } from './sql';

interface Upsert {
  resource: ResourceName;
  records: AnyRecord[];
  userId: string | null;
  now: Timestamp;
}

/** A JSON object with the value in `record` of each field that differs in `incoming`. */
function buildPreviousValues(columns: RecordColumn[]): Sql {
  const entries = columns.map(
    (column) =>
      sql`CASE WHEN record.${column.name} IS DISTINCT FROM incoming."${raw(column.field)}"
          THEN jsonb_build_object('${raw(column.field)}', ${buildFieldValue(column)}) ELSE '{}' END`,
  );
  return join(entries, ' || ');
}

/**
 * One statement that saves `records` and their history. The history's subquery sees the table as
 * it was before the statement. A record whose id belongs to another organization is not saved.
 */
export function buildUpsertStatement(
  { catalog, organizationId }: RecordStore,
  { resource, records, userId, now }: Upsert,
): Sql {
  const table = getTableName(resource);
  const columns = catalog[resource];
  return sql`
    WITH incoming AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(records)}::json)
      AS fields(${join(columns.map(({ field, type }) => raw(`"${field}" ${type}`)))})
    ), history AS (
      INSERT INTO record_history
        (organization_id, resource, record_id, changed_at, changed_by, previous_values)
      SELECT ${organizationId}::uuid, ${resource}, incoming.id, ${now}::timestamptz, ${userId}::uuid,
        (SELECT ${buildPreviousValues(columns)} FROM ${table} record WHERE record.id = incoming.id)
      FROM incoming
    )
    INSERT INTO ${table} AS record (organization_id, ${join(columns.map(({ name }) => name))})
    SELECT ${organizationId}::uuid, incoming.* FROM incoming
    ON CONFLICT (id) DO UPDATE SET ${join(columns.map(({ name }) => sql`${name} = excluded.${name}`))}
    WHERE record.organization_id = excluded.organization_id`;
}
