import { createForbiddenError, createValidationError } from '../errors';
import { calculateAreaAcres } from '../geometry';
import type { RecordReader } from '../repository';
import { commentSchema, isBondHeld, isWorkItemOpen, projectSchema } from '../schemas';
import type { RecordLink } from '../schemas';
import { capitalizeText, formatCount } from '../text';
import type { ResourceRules } from './definition';
import { getMetadata } from './metadata';

const OFFICE_ONLY_FIELDS = projectSchema.omit({ boundary: true, location: true }).keyof().options;

async function checkClosable(projectId: string, reader: RecordReader): Promise<void> {
  const heldBonds = (await reader.findByReference('bonds', 'projectId', projectId)).filter(
    isBondHeld,
  );
  const openWorkItems = (await reader.findByReference('work-items', 'projectId', projectId)).filter(
    isWorkItemOpen,
  );
  const steps = [
    heldBonds.length > 0 && `release ${formatCount(heldBonds.length, 'held bond')}`,
    openWorkItems.length > 0 && `finish ${formatCount(openWorkItems.length, 'open work item')}`,
  ].filter(Boolean);
  if (steps.length === 0) return;

  const records = [
    ...heldBonds.map((bond): RecordLink => ({
      resource: 'bonds',
      id: bond.id,
      name: getMetadata('bonds').getDisplayName(bond),
    })),
    ...openWorkItems.map((workItem): RecordLink => ({
      resource: 'work-items',
      id: workItem.id,
      name: getMetadata('work-items').getDisplayName(workItem),
    })),
  ];
  const message = `${capitalizeText(steps.join(' and '))} before closing this project.`;
  throw createValidationError({ status: message }, { records });
}

export const projects: ResourceRules<'projects'> = {
  schema: projectSchema,
  serverFields: { boundaryAcres: null, statusHistory: [], lastInspectedDate: null },
  references: { ownerContactId: 'contacts', assignedInspectorId: 'users' },
  uniqueField: 'permitNo',
  statusField: 'status',
  getProjectId: (project) => project.id,

  checkAccess(_project, { user, hasChanged }) {
    if (user.role === 'inspector' && OFFICE_ONLY_FIELDS.some(hasChanged)) {
      throw createForbiddenError("An inspector can change only a project's boundary.");
    }
  },

  async applyRules(project, { previous, reader, hasChanged, getEventDate }) {
    const boundaryAcres =
      project.boundary && Number(calculateAreaAcres(project.boundary).toFixed(6));
    if (!hasChanged('status')) return { ...project, boundaryAcres };

    if (project.status === 'closed') await checkClosable(project.id, reader);
    const date = getEventDate();
    const isApproval = previous !== null && project.status === 'approved';
    return {
      ...project,
      boundaryAcres,
      approvedDate: project.approvedDate ?? (isApproval ? date : null),
      statusHistory: [...project.statusHistory, { status: project.status, date }],
    };
  },
};

export const comments: ResourceRules<'comments'> = {
  schema: commentSchema,
  serverFields: { authorId: '' },
  references: { projectId: 'projects' },

  checkAccess(_comment, { previous, user }) {
    if (previous && previous.authorId !== user.id && user.role !== 'admin') {
      throw createForbiddenError('Only its author or an administrator can change a comment.');
    }
  },

  applyRules: (comment, { previous, user }) =>
    previous ? comment : { ...comment, authorId: user.id },
};
