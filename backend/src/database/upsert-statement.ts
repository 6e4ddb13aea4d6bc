import type { Timestamp } from '@siltline/domain/dates';
import type { AnyRecord, ResourceName } from '@siltline/domain/schemas';
import type { RecordStore } from './record-store';
import { getTableName } from './record-tables';
import type { RecordColumn } from './record-tables';
import { empty, raw, sql } from './sql';
import type { Sql } from './sql';

export interface SaveOptions {
  /** Skips the search for stored records, so the statement fails if an id exists. */
  areAllNew?: boolean;
}

interface Upsert extends SaveOptions {
  resource: ResourceName;
  records: AnyRecord[];
  userId: string | null;
  now: Timestamp;
}

/** A JSON object with the value in `record` of each field that differs in `incoming`. */
function buildPreviousValues(columns: RecordColumn[]): Sql {
  const entries = columns.map(
    ({ field, name, valueSql }) =>
      `CASE WHEN record.${name} IS DISTINCT FROM incoming."${field}"
       THEN jsonb_build_object('${field}', ${valueSql}) ELSE '{}' END`,
  );
  return raw(entries.join(' || '));
}

/**
 * One statement that saves `records` and their history. The history's subquery sees the table as
 * it was before the statement. A record whose id belongs to another organization is not saved.
 */
export function buildUpsertStatement(
  { catalog, organizationId }: RecordStore,
  { resource, records, userId, now, areAllNew }: Upsert,
): Sql {
  const table = getTableName(resource);
  const columns = catalog[resource];
  const previousValues = sql`(
    SELECT ${buildPreviousValues(columns)} FROM ${table} record WHERE record.id = incoming.id)`;
  const conflictClause = sql`
    ON CONFLICT (id) DO UPDATE SET ${raw(columns.map(({ name }) => `${name} = excluded.${name}`).join())}
    WHERE record.organization_id = excluded.organization_id`;
  return sql`
    WITH incoming AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(records)}::json)
      AS fields(${raw(columns.map(({ field, type }) => `"${field}" ${type}`).join())})
    ), history AS (
      INSERT INTO record_history
        (organization_id, resource, record_id, changed_at, changed_by, previous_values)
      SELECT ${organizationId}::uuid, ${resource}, incoming.id, ${now}::timestamptz, ${userId}::uuid,
        ${areAllNew ? sql`NULL` : previousValues}
      FROM incoming
    )
    INSERT INTO ${table} AS record (organization_id, ${raw(columns.map(({ name }) => name).join())})
    SELECT ${organizationId}::uuid, incoming.* FROM incoming
    ${areAllNew ? empty : conflictClause}`;
}
