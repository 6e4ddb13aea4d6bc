import { createValidationError } from '../errors';
import { isWorkItemOpen, workItemSchema } from '../schemas';
import type { WorkItem } from '../schemas';
import type { ResourceRules, RuleContext } from './definition';
import { checkDueDate, getPhotoDeletions } from './shared-rules';

async function checkSameProject(
  { projectId, bmpId, inspectionId }: WorkItem,
  { reader }: RuleContext<'work-items'>,
): Promise<void> {
  if (bmpId && (await reader.getRecord('bmps', bmpId))?.projectId !== projectId) {
    throw createValidationError({ bmpId: 'Choose a BMP that belongs to this project.' });
  }
  // The phone does not hold every older inspection, so an absent one is not an error here.
  const inspection = inspectionId ? await reader.getRecord('inspections', inspectionId) : null;
  if (inspection && inspection.projectId !== projectId) {
    throw createValidationError({ inspectionId: 'Choose an inspection of this project.' });
  }
}

export const workItems: ResourceRules<'work-items'> = {
  schema: workItemSchema,
  serverFields: { closedAt: null },
  references: {
    projectId: 'projects',
    inspectionId: 'inspections',
    bmpId: 'bmps',
    assigneeContactId: 'contacts',
  },
  statusField: 'status',

  async applyRules(workItem, context) {
    const { reader, hasChanged, timeZone, eventTime } = context;
    if (hasChanged('dueDate')) checkDueDate(workItem, timeZone);
    if (hasChanged('projectId') || hasChanged('bmpId') || hasChanged('inspectionId')) {
      await checkSameProject(workItem, context);
    }
    if (workItem.status === 'verified' && hasChanged('status')) {
      const photos = await reader.findByReference('photo-records', 'parentId', workItem.id);
      if (photos.length === 0) {
        throw createValidationError({
          status: 'Attach a closing photo before marking this work item verified.',
        });
      }
    }
    return {
      ...workItem,
      closedAt: isWorkItemOpen(workItem) ? null : (workItem.closedAt ?? eventTime),
    };
  },

  getSideEffects: getPhotoDeletions,
};
