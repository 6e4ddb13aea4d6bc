import { applyDecorators } from '@nestjs/common';
import { ApiBody, ApiQuery } from '@nestjs/swagger';
import type { ApiResponseSchemaHost } from '@nestjs/swagger';
import { z } from 'zod';

export type OpenApiSchema = ApiResponseSchemaHost['schema'];

export function toOpenApiSchema(schema: z.ZodType): OpenApiSchema {
  const options = { target: 'openapi-3.0', io: 'input', unrepresentable: 'any' } as const;
  return z.toJSONSchema(schema, options) as OpenApiSchema;
}

/** Documents a JSON request body. The handler still validates it with `parseInput`. */
export function ApiZodBody(schema: z.ZodType): MethodDecorator {
  return ApiBody({ schema: toOpenApiSchema(schema) });
}

/** Documents each field of an object schema as a query parameter. */
export function ApiZodQuery(querySchema: z.ZodType): MethodDecorator {
  const { properties = {}, required = [] } = toOpenApiSchema(querySchema);
  return applyDecorators(
    ...Object.entries(properties).map(([name, schema]) =>
      ApiQuery({ name, schema, required: required.includes(name) }),
    ),
  );
}
