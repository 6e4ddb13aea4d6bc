import { createValidationError } from '../errors';
import { sumAdditionalAcres } from '../loads';
import type { RecordReader } from '../repository';
import { bmpSchema } from '../schemas';
import type { Bmp } from '../schemas';
import type { ResourceRules, RuleContext } from './definition';
import { applyLastInspection } from './last-inspection';

function checkLandUseAcres(bmp: Bmp): void {
  if (sumAdditionalAcres(bmp).gt(bmp.drainageAcres ?? 0)) {
    throw createValidationError({
      additionalLandUses: 'The additional land uses add up to more than the drainage area.',
    });
  }
}

async function checkDrainageCycle(bmp: Bmp, reader: RecordReader): Promise<void> {
  const namesById = new Map([[bmp.id, bmp.name]]);
  let downstreamId = bmp.downstreamBmpId;
  while (downstreamId && !namesById.has(downstreamId)) {
    const downstreamBmp = await reader.getRecord('bmps', downstreamId);
    if (!downstreamBmp) return;
    namesById.set(downstreamId, downstreamBmp.name);
    downstreamId = downstreamBmp.downstreamBmpId;
  }
  if (!downstreamId) return;
  const path = [...namesById.values(), namesById.get(downstreamId)].join(' → ');
  throw createValidationError({ downstreamBmpId: `These BMPs would drain in a circle: ${path}.` });
}

/** Keeps `status` and `removedDate` consistent, following whichever of the two was changed. */
function reconcileRemoval(
  bmp: Bmp,
  { previous, hasChanged, getEventDate }: RuleContext<'bmps'>,
): Bmp {
  if (bmp.status === 'removed') {
    // A BMP that is entered as already removed has no known removal date.
    const isRemovedNow = previous !== null && hasChanged('status');
    return isRemovedNow ? { ...bmp, removedDate: bmp.removedDate ?? getEventDate() } : bmp;
  }
  if (previous?.status === 'removed') return { ...bmp, removedDate: null };
  return bmp.removedDate && bmp.removedDate <= getEventDate() ? { ...bmp, status: 'removed' } : bmp;
}

export const bmps: ResourceRules<'bmps'> = {
  schema: bmpSchema,
  serverFields: { lastInspectedAt: null, lastInspectedDate: null },
  references: {
    projectId: 'projects',
    bmpTypeId: 'bmp-types',
    downstreamBmpId: 'bmps',
    watershedId: 'watersheds',
    responsibleContactId: 'contacts',
  },
  uniqueField: 'externalId',
  statusField: 'status',

  async applyRules(input, context) {
    const { reader, hasChanged, timeZone } = context;
    checkLandUseAcres(input);
    if (hasChanged('downstreamBmpId')) await checkDrainageCycle(input, reader);
    const bmp = reconcileRemoval(input, context);
    if (!hasChanged('importedLastInspectionDate')) return bmp;
    return applyLastInspection(
      bmp,
      await reader.findByReference('inspections', 'bmpIds', bmp.id),
      timeZone,
    );
  },
};
