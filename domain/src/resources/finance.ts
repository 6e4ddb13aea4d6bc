import Big from 'big.js';
import { createValidationError } from '../errors';
import { bondSchema, chargeTypeSchema, feeSchema, isBondHeld } from '../schemas';
import type { ResourceRules } from './definition';
import { checkDueDate } from './shared-rules';

export const fees: ResourceRules<'fees'> = {
  schema: feeSchema,
  references: { projectId: 'projects' },
  statusField: 'status',

  applyRules(fee, { hasChanged, timeZone, getEventDate }) {
    if (hasChanged('dueDate')) checkDueDate(fee, timeZone);
    if (fee.status === 'paid') return { ...fee, paidDate: fee.paidDate ?? getEventDate() };
    if (fee.paidDate && hasChanged('paidDate')) {
      throw createValidationError({ paidDate: 'Set the status to Paid, or clear the paid date.' });
    }
    return { ...fee, paidDate: null };
  },
};

export const bonds: ResourceRules<'bonds'> = {
  schema: bondSchema,
  references: { projectId: 'projects' },
  statusField: 'status',

  async applyRules(bond, { reader, hasChanged, getEventDate }) {
    if (bond.releasedAmount && new Big(bond.releasedAmount).gt(bond.amount)) {
      throw createValidationError({
        releasedAmount: 'The released amount cannot be more than the bond.',
      });
    }
    if (
      isBondHeld(bond) &&
      (await reader.getRecord('projects', bond.projectId))?.status === 'closed'
    ) {
      throw createValidationError({
        status: 'This project is closed. Reopen it before holding a bond on it.',
      });
    }
    if (bond.status === 'held') {
      if (bond.releasedDate && hasChanged('releasedDate')) {
        throw createValidationError({
          releasedDate: 'Change the status from Held, or clear the released date.',
        });
      }
      return { ...bond, releasedDate: null, releasedAmount: null };
    }
    if (bond.releasedDate && hasChanged('releasedDate') && bond.releasedDate < bond.postedDate) {
      throw createValidationError({
        releasedDate: 'The released date cannot be before the posted date.',
      });
    }
    const keepsDate = !hasChanged('status') || hasChanged('releasedDate');
    return { ...bond, releasedDate: (keepsDate ? bond.releasedDate : null) ?? getEventDate() };
  },
};

export const feeTypes: ResourceRules<'fee-types'> = {
  schema: chargeTypeSchema,
  uniqueField: 'name',
};

export const bondTypes: ResourceRules<'bond-types'> = {
  schema: chargeTypeSchema,
  uniqueField: 'name',
};
