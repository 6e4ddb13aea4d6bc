import type { z } from 'zod';

/** Maps a field path, such as `name` or `items.2.text`, to a message for users. */
export type FieldErrors = Record<string, string>;

/** The JSON body of every API error. */
export interface ErrorBody {
  code: string;
  message: string;
  fieldErrors?: FieldErrors;
  details?: Record<string, unknown>;
}

/** A refusal with a message for users. It is identical on the phone and on the server. */
export class DomainError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'DomainError';
    this.status = status;
    this.body = body;
  }
}

export function createValidationError(
  fieldErrors: FieldErrors,
  details?: ErrorBody['details'],
): DomainError {
  const message = [...new Set(Object.values(fieldErrors))].slice(0, 5).join(' ');
  return new DomainError(422, { code: 'validation_failed', message, fieldErrors, details });
}

/** A broken rule that belongs to no single field. */
export function createRuleError(code: string, message: string): DomainError {
  return new DomainError(422, { code, message });
}

export function createForbiddenError(message: string): DomainError {
  return new DomainError(403, { code: 'forbidden', message });
}

export function createNotFoundError(recordLabel: string): DomainError {
  const message = `This ${recordLabel} does not exist, or it was deleted.`;
  return new DomainError(404, { code: 'not_found', message });
}

const MAX_FIELD_ERROR_COUNT = 500;

/** Keeps the first message of each field. */
export function getFieldErrors(error: z.ZodError, parentPath: string[] = []): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues.slice(0, MAX_FIELD_ERROR_COUNT)) {
    fieldErrors[[...parentPath, ...issue.path].join('.') || 'body'] ??= issue.message;
  }
  return fieldErrors;
}

/** Parses `input`, or throws a 422 `DomainError`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw createValidationError(getFieldErrors(result.error));
}
