import { createValidationError } from '../errors';
import { complaintSchema, isComplaintClosed } from '../schemas';
import type { ResourceRules } from './definition';
import { getPhotoDeletions } from './shared-rules';

export const complaints: ResourceRules<'complaints'> = {
  schema: complaintSchema,
  references: { projectId: 'projects', reporterContactId: 'contacts' },
  statusField: 'status',

  applyRules(complaint, { getEventDate }) {
    if (!isComplaintClosed(complaint)) return { ...complaint, resolvedDate: null };
    if (complaint.resolvedDate && complaint.resolvedDate < complaint.receivedDate) {
      throw createValidationError({
        resolvedDate: 'The resolved date cannot be before the received date.',
      });
    }
    return { ...complaint, resolvedDate: complaint.resolvedDate ?? getEventDate() };
  },

  getSideEffects: getPhotoDeletions,
};
