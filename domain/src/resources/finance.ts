import Big from 'big.js';
import { createValidationError } from '../errors';
import { bondSchema, chargeTypeSchema, feeSchema, isBondHeld } from '../schemas';
import type { ChargeType } from '../schemas';
import { formatAmount } from '../text';
import type { ResourceDefinition } from './definition';
import { ADMINISTRATORS, OFFICE_STAFF, allowRoles, checkDueDate } from './shared-rules';

export const fees: ResourceDefinition<'fees'> = {
  label: 'fee',
  schema: feeSchema,
  roles: allowRoles(OFFICE_STAFF),
  references: { projectId: 'projects' },
  statusField: 'status',
  getDisplayName: (fee) => `${fee.type}, ${formatAmount(fee.amount)}`,

  applyRules(fee, { hasChanged, timeZone, getEventDate }) {
    if (hasChanged('dueDate')) checkDueDate(fee, timeZone);
    if (fee.status === 'paid') return { ...fee, paidDate: fee.paidDate ?? getEventDate() };
    if (fee.paidDate && hasChanged('paidDate')) {
      throw createValidationError({ paidDate: 'Set the status to Paid, or clear the paid date.' });
    }
    return { ...fee, paidDate: null };
  },
};

export const bonds: ResourceDefinition<'bonds'> = {
  label: 'bond',
  schema: bondSchema,
  roles: allowRoles(OFFICE_STAFF),
  references: { projectId: 'projects' },
  statusField: 'status',
  getDisplayName: (bond) => `${bond.type}, ${formatAmount(bond.amount)}`,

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

const chargeTypeDefinition = {
  schema: chargeTypeSchema,
  roles: allowRoles(ADMINISTRATORS),
  uniqueField: 'name',
  getDisplayName: (chargeType: ChargeType) => chargeType.name,
} as const;

export const feeTypes: ResourceDefinition<'fee-types'> = {
  ...chargeTypeDefinition,
  label: 'fee type',
};

export const bondTypes: ResourceDefinition<'bond-types'> = {
  ...chargeTypeDefinition,
  label: 'bond type',
};
