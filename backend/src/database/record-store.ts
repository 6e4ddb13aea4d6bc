import type { RecordReader } from '@siltline/domain/repository';
import type { FieldOf, RecordOf, ResourceName } from '@siltline/domain/schemas';
import { buildCaseInsensitiveMatch } from './letter-case';
import { buildSelectList, getColumnName, getTableName } from './record-tables';
import type { ColumnCatalog, RecordColumn } from './record-tables';
import { sql } from './sql';
import type { Sql } from './sql';
import { PREPARED } from './sql-client';
import type { SqlClient, StatementOptions } from './sql-client';

interface SelectOptions extends StatementOptions {
  columns?: RecordColumn[];
}

/**
 * Reads one organization's records, without deleted ones unless a method says otherwise.
 * A `condition` refers to the resource's table as `record`.
 */
export class RecordStore implements RecordReader {
  constructor(
    readonly client: SqlClient,
    readonly catalog: ColumnCatalog,
    readonly organizationId: string,
  ) {}

  /** `query` must filter by `organization_id` and `deleted_at` itself. */
  queryRows<Row>(query: Sql, options?: StatementOptions): Promise<Row[]> {
    return this.client.queryRows(query, options);
  }

  findColumn(resource: ResourceName, field: string): RecordColumn | undefined {
    return this.catalog[resource].find((column) => column.field === field);
  }

  findRecords<Name extends ResourceName>(
    resource: Name,
    condition: Sql,
    options?: StatementOptions,
  ): Promise<RecordOf<Name>[]> {
    return this.selectRows(resource, sql`record.deleted_at IS NULL AND (${condition})`, options);
  }

  listRecords<Name extends ResourceName>(resource: Name): Promise<RecordOf<Name>[]> {
    return this.findRecords(resource, sql`TRUE`, PREPARED);
  }

  listFields<Name extends ResourceName, Field extends FieldOf<Name>>(
    resource: Name,
    fields: readonly Field[],
    condition: Sql = sql`TRUE`,
  ): Promise<Pick<RecordOf<Name>, Field>[]> {
    const columns = this.catalog[resource].filter(({ field }) => fields.includes(field as Field));
    return this.selectRows(resource, sql`record.deleted_at IS NULL AND (${condition})`, {
      columns,
    });
  }

  async getRecordIncludingDeleted<Name extends ResourceName>(
    resource: Name,
    id: string,
  ): Promise<RecordOf<Name> | null> {
    const [record] = await this.selectRows<RecordOf<Name>>(
      resource,
      sql`record.id = ${id}::uuid`,
      PREPARED,
    );
    return record ?? null;
  }

  async getRecord<Name extends ResourceName>(
    resource: Name,
    id: string,
  ): Promise<RecordOf<Name> | null> {
    const record = await this.getRecordIncludingDeleted(resource, id);
    return record?.deletedAt ? null : record;
  }

  /** The result is in no particular order. */
  getRecordsByIds<Name extends ResourceName>(
    resource: Name,
    ids: readonly string[],
  ): Promise<RecordOf<Name>[]> {
    return this.findRecords(resource, sql`record.id = ANY(${ids}::uuid[])`);
  }

  findByReference<Name extends ResourceName>(
    resource: Name,
    field: FieldOf<Name>,
    id: string,
  ): Promise<RecordOf<Name>[]> {
    const column = getColumnName(field);
    const isList = this.findColumn(resource, field)?.type === 'uuid[]';
    return this.findRecords(
      resource,
      isList ? sql`${column} @> ARRAY[${id}::uuid]` : sql`${column} = ${id}::uuid`,
      PREPARED,
    );
  }

  findByText<Name extends ResourceName>(
    resource: Name,
    field: FieldOf<Name>,
    text: string,
  ): Promise<RecordOf<Name>[]> {
    return this.findRecords(resource, buildCaseInsensitiveMatch(getColumnName(field), text));
  }

  async isIdTaken(resource: ResourceName, id: string): Promise<boolean> {
    const query = sql`SELECT FROM ${getTableName(resource)} WHERE id = ${id}::uuid`;
    return (await this.client.queryRawRows(query, PREPARED)).length > 0;
  }

  async findLastEditorId(
    resource: ResourceName,
    id: string,
    field: string,
  ): Promise<string | null> {
    const [change] = await this.queryRows<{ changedBy: string | null }>(
      sql`SELECT changed_by AS "changedBy" FROM record_history
          WHERE organization_id = ${this.organizationId}::uuid
            AND record_id = ${id}::uuid AND resource = ${resource}
            AND (previous_values IS NULL OR previous_values -> ${field}::text IS NOT NULL)
          ORDER BY changed_at DESC LIMIT 1`,
    );
    return change?.changedBy ?? null;
  }

  private selectRows<Row>(
    resource: ResourceName,
    condition: Sql,
    { columns = this.catalog[resource], isPrepared }: SelectOptions = {},
  ): Promise<Row[]> {
    return this.queryRows(
      sql`SELECT ${buildSelectList(columns)} FROM ${getTableName(resource)} record
          WHERE record.organization_id = ${this.organizationId}::uuid AND ${condition}`,
      { isPrepared },
    );
  }
}
