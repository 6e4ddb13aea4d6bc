import { createValidationError } from '@siltline/domain/errors';
import {
  allowBlank,
  createIdSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  createTextSchema,
  timestampSchema,
} from '@siltline/domain/schemas';
import { z } from 'zod';
import { getColumnName, getTableName } from '../database/record-tables';
import { empty, join, raw, sql } from '../database/sql';
import type { Sql } from '../database/sql';
import { NAME_FIELDS, TARGETS_BY_FIELD } from './display-names';
import { buildSearchCondition } from './text-search';
import { findViewField } from './views';
import type { ReadContext } from './views';

const MAX_PAGE_SIZE = 1000;

/** Every other key is a field filter. */
export const listQuerySchema = z.looseObject({
  updatedSince: allowBlank(timestampSchema),
  afterId: allowBlank(createIdSchema('afterId must be a UUID.')),
  limit: createIntegerSchema(1, MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
  offset: createIntegerSchema(0, 100_000_000).default(0),
  search: createOptionalTextSchema(),
  sort: createOptionalTextSchema(),
});

export type ParsedListQuery = z.output<typeof listQuerySchema>;

/** The column types that a list can filter by, each with the schema of one filter value. */
const FILTER_VALUE_SCHEMAS: Record<string, z.ZodType> = {
  uuid: z.guid(),
  'uuid[]': z.guid(),
  text: createTextSchema(1000),
  boolean: z.enum(['true', 'false']),
  integer: z.string().regex(/^\d{1,9}$/),
};

function buildFilter(context: ReadContext, field: string, filterValue: unknown): Sql {
  // `projectId` also selects by a contact's `projectIds`.
  const viewField =
    findViewField(context, field) ?? findViewField(context, field.replace(/Id$/, 'Ids'));
  const valueSchema = viewField && FILTER_VALUE_SCHEMAS[viewField.type];
  if (!valueSchema) {
    throw createValidationError({ [field]: `${context.resource} has no filter "${field}".` });
  }
  const alternatives = String(filterValue).split(',');
  const values = alternatives.filter((value) => value !== 'null');
  if (!values.every((value) => valueSchema.safeParse(value).success)) {
    throw createValidationError({ [field]: `The value of the filter "${field}" is not valid.` });
  }

  const { expression, type } = viewField;
  if (type === 'uuid[]') return sql`${expression} && ${values}::uuid[]`;
  const match = sql`${expression} = ANY(${values}::${raw(type)}[])`;
  return alternatives.includes('null') ? sql`(${match} OR ${expression} IS NULL)` : match;
}

function buildPositionCondition({ updatedSince, afterId }: ParsedListQuery): Sql {
  if (!updatedSince && afterId) {
    throw createValidationError({ afterId: 'afterId requires updatedSince.' });
  }
  if (!updatedSince) return sql`record.deleted_at IS NULL`;
  return afterId
    ? sql`(record.updated_at, record.id) > (${updatedSince}::timestamptz, ${afterId}::uuid)`
    : sql`record.updated_at > ${updatedSince}::timestamptz`;
}

function buildCondition(context: ReadContext, query: ParsedListQuery): Sql {
  const { organizationId } = context.store;
  const { updatedSince, afterId, limit, offset, search, sort, ...filters } = query;
  const conditions = [
    sql`record.organization_id = ${organizationId}::uuid`,
    buildPositionCondition(query),
    ...Object.entries(filters)
      .filter(([, value]) => value !== '' && value !== undefined)
      .map(([field, value]) => buildFilter(context, field, value)),
  ];
  if (search) conditions.push(buildSearchCondition(organizationId, context.resource, search));
  return join(conditions, ' AND ');
}

/** Text sorts in any letter case, a reference by its target's name, and empty values last. */
function buildOrder(context: ReadContext, sort: string): { targetJoin: Sql; order: Sql } {
  const field = sort.replace(/^-/, '');
  const direction = raw(sort.startsWith('-') ? 'DESC' : 'ASC');
  const viewField = findViewField(context, field);
  if (!viewField || viewField.type === 'jsonb') {
    throw createValidationError({ sort: `${context.resource} cannot be sorted by "${field}".` });
  }

  const { expression, type, isNullable } = viewField;
  const target = type === 'uuid' ? TARGETS_BY_FIELD.get(field) : undefined;
  const nameField = target && NAME_FIELDS[target]?.[0];
  // NULLS LAST on a column without nulls would keep PostgreSQL from reading its index backward.
  const suffix = sql`${direction} ${isNullable ? sql`NULLS LAST` : empty}, record.id ${direction}`;
  if (target && nameField) {
    // With an inner join to sorted targets, PostgreSQL reads only the records of the first few.
    const targetJoin = sql`${isNullable ? sql`LEFT` : empty} JOIN (
      SELECT id, lower(${getColumnName(nameField, 'target')}) AS sort_key
      FROM ${getTableName(target)} target
      WHERE organization_id = ${context.store.organizationId}::uuid
      ${isNullable ? empty : sql`ORDER BY sort_key ${direction}`}) target ON target.id = ${expression}`;
    return { targetJoin, order: sql`target.sort_key ${suffix}` };
  }
  const sortKey = type === 'text' ? sql`lower(${expression})` : expression;
  return { targetJoin: empty, order: sql`${sortKey} ${suffix}` };
}

/** Selects the id of every matching record in order, ignoring `limit` and `offset`. */
export function buildIdQuery(context: ReadContext, query: ParsedListQuery): Sql {
  const { targetJoin, order } = buildOrder(context, query.sort || 'updatedAt');
  return sql`SELECT record.id FROM ${getTableName(context.resource)} record ${targetJoin}
             WHERE ${buildCondition(context, query)} ORDER BY ${order}`;
}

export function buildCountQuery(context: ReadContext, query: ParsedListQuery): Sql {
  return sql`SELECT count(*) FROM ${getTableName(context.resource)} record
             WHERE ${buildCondition(context, query)}`;
}
