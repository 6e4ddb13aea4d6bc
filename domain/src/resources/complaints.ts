import { createValidationError } from '../errors';
import { complaintSchema, isComplaintClosed } from '../schemas';
import { truncateText } from '../text';
import type { ResourceDefinition } from './definition';
import { ALL_STAFF, allowRoles, getPhotoDeletions } from './shared-rules';

export const complaints: ResourceDefinition<'complaints'> = {
  label: 'complaint',
  schema: complaintSchema,
  roles: allowRoles(ALL_STAFF),
  references: { projectId: 'projects', reporterContactId: 'contacts' },
  statusField: 'status',
  getDisplayName: (complaint) => truncateText(complaint.description),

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
