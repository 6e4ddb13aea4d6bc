import { createValidationError, parseInput } from '@siltline/domain/errors';
import { createOptionalTextSchema, idSchema, timestampSchema } from '@siltline/domain/schemas';
import { z } from 'zod';

const recordKeySchema = z.object({ updatedAt: timestampSchema, id: idSchema });

/**
 * A pass sends the records with `since < updatedAt <= until`, feed by feed. A record that changes
 * during a pass leaves that range, and the next pass sends it.
 */
const cursorSchema = z.object({
  epoch: idSchema,
  /** The client has everything up to this clock time. `null` until its first pass ends. */
  since: timestampSchema.nullable(),
  /** The position within an unfinished pass. */
  pass: z
    .object({ until: timestampSchema, feedName: z.string(), lastKey: recordKeySchema })
    .optional(),
});

export const cursorQuerySchema = z.object({ cursor: createOptionalTextSchema(1000) });

export type Cursor = z.output<typeof cursorSchema>;
export type RecordKey = z.output<typeof recordKeySchema>;

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function parseCursorQuery(query: unknown): Cursor | undefined {
  const text = parseInput(cursorQuerySchema, query).cursor;
  if (!text) return undefined;
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw createValidationError({ cursor: 'cursor must come from an earlier response.' });
  }
}
