import type { OpenAPIObject } from '@nestjs/swagger';
import { RESOURCE_NAMES, getDefinition } from '@siltline/domain/resources';
import type { Operation } from '@siltline/domain/resources';
import type { ResourceName } from '@siltline/domain/schemas';
import { capitalizeText } from '@siltline/domain/text';
import { z } from 'zod';
import type { ColumnCatalog, RecordColumn } from '../database/record-tables';
import { toOpenApiSchema } from '../http/openapi-decorators';
import type { OpenApiSchema } from '../http/openapi-decorators';
import { listQuerySchema } from './list-query';
import { creationBodySchema, updateBodySchema } from './request-schemas';

type Paths = OpenAPIObject['paths'];
type PathOperation = Paths[string]['get'];

const SCHEMAS_BY_COLUMN_TYPE: Record<string, z.ZodType> = {
  uuid: z.guid(),
  'uuid[]': z.array(z.guid()),
  text: z.string(),
  'text[]': z.array(z.string()),
  boolean: z.boolean(),
  integer: z.int32(),
  'double precision': z.number(),
  numeric: z.string().meta({ example: '1250.00' }),
  date: z.string().meta({ format: 'date' }),
  'timestamp with time zone': z.string().meta({ format: 'date-time' }),
};

const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
  details: z.looseObject({}).optional(),
});

function describeJson(
  description: string,
  schema: z.ZodType,
): { description: string; content: Record<string, { schema: OpenApiSchema }> } {
  return { description, content: { 'application/json': { schema: toOpenApiSchema(schema) } } };
}

function createViewSchema(resource: ResourceName, columns: RecordColumn[]): z.ZodType {
  const shape: Record<string, z.ZodType> = {};
  for (const { field, type, isNullable } of columns) {
    const schema = SCHEMAS_BY_COLUMN_TYPE[type];
    shape[field] = (isNullable ? schema?.nullable() : schema) ?? z.unknown();
  }
  for (const field of getDefinition(resource).derivedFields ?? []) {
    shape[field] = z.unknown().describe('Derived on read');
  }
  return z.object(shape);
}

function buildResourcePaths(resource: ResourceName, columns: RecordColumn[]): Paths {
  const { label, schema, roles, references = {} } = getDefinition(resource);
  const viewSchema = createViewSchema(resource, columns);

  const describeOperation = (summary: string, result: z.ZodType): NonNullable<PathOperation> => ({
    tags: [resource],
    summary,
    responses: {
      '2XX': describeJson('Success', result),
      '4XX': describeJson('Refusal', errorSchema),
    },
  });

  function describeWrite(operation: Operation, bodySchema?: z.ZodType): PathOperation {
    if (roles[operation].length === 0) return undefined;
    const result = z.object({ record: viewSchema, conflictNotes: z.array(z.looseObject({})) });
    return {
      ...describeOperation(`${capitalizeText(operation)} one ${label}`, result),
      description: `Roles: ${roles[operation].join(', ')}.`,
      requestBody: bodySchema && describeJson('The mutation', bodySchema),
    };
  }

  const pageSchema = z.object({
    items: z.array(viewSchema),
    hasMore: z.boolean(),
    totalCount: z.int32().optional(),
    names: z.record(z.string(), z.string()).optional(),
  });
  const queryNames = Object.keys({ ...listQuerySchema.shape, ...references });
  return {
    [`/${resource}`]: {
      get: {
        ...describeOperation(`List ${resource}`, pageSchema),
        parameters: queryNames.map((name) => ({ name, in: 'query', schema: { type: 'string' } })),
      },
      post: describeWrite('create', creationBodySchema.extend({ changes: schema })),
    },
    [`/${resource}/{id}`]: {
      parameters: [{ name: 'id', in: 'path', required: true, schema: { type: 'string' } }],
      get: describeOperation(`Read one ${label}`, viewSchema),
      patch: describeWrite('update', updateBodySchema.extend({ changes: schema.partial() })),
      delete: describeWrite('delete'),
    },
  };
}

/** The OpenAPI paths of `RecordsController`, one pair for each resource. */
export function buildRecordPaths(catalog: ColumnCatalog): Paths {
  const paths = RESOURCE_NAMES.map((resource) => buildResourcePaths(resource, catalog[resource]));
  return Object.assign({}, ...paths);
}
