import { DUE_KINDS, DUE_ORDERS, DUE_STATES } from '@siltline/domain/due';
import { createIntegerSchema, idSchema } from '@siltline/domain/schemas';
import { z } from 'zod';

export const dueRequestSchema = z
  .strictObject({
    order: z.enum(DUE_ORDERS, 'Choose urgency, credit_at_risk or distance.').default('urgency'),
    inspectorId: idSchema.optional(),
    kind: z.enum(DUE_KINDS, 'Choose site or bmp.').optional(),
    state: z.enum(DUE_STATES, 'Choose overdue, due_soon or needs_repair.').optional(),
    /** The project that distances are measured from. */
    originProjectId: idSchema.optional(),
    offset: createIntegerSchema(0, 10_000_000).default(0),
    limit: createIntegerSchema(1, 1000).default(100),
  })
  .refine(({ order, originProjectId }) => order !== 'distance' || originProjectId, {
    path: ['originProjectId'],
    message: 'Choose a project to measure distances from.',
  });

export type DueRequest = z.output<typeof dueRequestSchema>;
