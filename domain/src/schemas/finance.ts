import { z } from 'zod';
import type { BaseRecord } from './base';
import { BOND_STATUSES, FEE_STATUSES } from './choices';
import {
  allowBlank,
  amountSchema,
  createDateSchema,
  createRequiredTextSchema,
  optionalDateSchema,
} from './fields';
import { projectIdSchema } from './project';

export const feeSchema = z.object({
  projectId: projectIdSchema,
  type: createRequiredTextSchema('Choose a fee type.'),
  amount: amountSchema,
  dueDate: createDateSchema('Enter a due date.'),
  paidDate: optionalDateSchema,
  status: z.enum(FEE_STATUSES, 'Choose a status.').default('due'),
});

export interface Fee extends BaseRecord, z.output<typeof feeSchema> {}

export const bondSchema = z.object({
  projectId: projectIdSchema,
  type: createRequiredTextSchema('Choose a bond type.'),
  amount: amountSchema,
  postedDate: createDateSchema('Enter the date the bond was posted.'),
  releasedDate: optionalDateSchema,
  /** The total released so far while `status` is `partially_released`. */
  releasedAmount: allowBlank(amountSchema),
  status: z.enum(BOND_STATUSES, 'Choose a status.').default('held'),
});

export interface Bond extends BaseRecord, z.output<typeof bondSchema> {}

/** The schema of both `fee-types` and `bond-types`. */
export const chargeTypeSchema = z.object({
  name: createRequiredTextSchema('Enter a name.'),
  defaultAmount: allowBlank(amountSchema),
});

export interface ChargeType extends BaseRecord, z.output<typeof chargeTypeSchema> {}
