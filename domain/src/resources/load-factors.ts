import type { RecordReader } from '../repository';
import { bmpTypeSchema, loadingRateSchema, watershedSchema } from '../schemas';
import type { Bmp } from '../schemas';
import { normalizeText } from '../text';
import type { ResourceRules } from './definition';
import { createInUseError } from './shared-rules';

export const bmpTypes: ResourceRules<'bmp-types'> = {
  schema: bmpTypeSchema,
  uniqueField: 'name',

  async checkDeletion(bmpType, { reader }) {
    const templates = (await reader.listRecords('templates')).filter((template) =>
      template.sections.some((section) => section.bmpTypeIds?.includes(bmpType.id)),
    );
    if (templates.length === 0) return;
    throw createInUseError(
      bmpType.name,
      templates.map(({ id, name }) => ({ resource: 'templates', id, name })),
    );
  },
};

function isSameLandUse(first: string | null, second: string): boolean {
  return first !== null && normalizeText(first) === normalizeText(second);
}

async function findBmpsWithLandUse(landUse: string, reader: RecordReader): Promise<Bmp[]> {
  return (await reader.listRecords('bmps')).filter((bmp) =>
    [bmp, ...bmp.additionalLandUses].some((part) => isSameLandUse(part.landUse, landUse)),
  );
}

export const loadingRates: ResourceRules<'loading-rates'> = {
  schema: loadingRateSchema,
  uniqueField: 'landUse',

  async checkDeletion(rate, { reader }) {
    const bmps = await findBmpsWithLandUse(rate.landUse, reader);
    if (bmps.length === 0) return;
    throw createInUseError(
      rate.landUse,
      bmps.map(({ id, name }) => ({ resource: 'bmps', id, name })),
    );
  },

  async getSideEffects(rate, { previous, reader, now }) {
    if (!previous || previous.landUse === rate.landUse) return [];
    const renameLandUse = <Part extends { landUse: string | null }>(part: Part): Part =>
      isSameLandUse(part.landUse, previous.landUse) ? { ...part, landUse: rate.landUse } : part;
    return (await findBmpsWithLandUse(previous.landUse, reader)).map((bmp) => ({
      resource: 'bmps',
      record: {
        ...renameLandUse(bmp),
        additionalLandUses: bmp.additionalLandUses.map(renameLandUse),
        updatedAt: now,
      },
    }));
  },
};

export const watersheds: ResourceRules<'watersheds'> = {
  schema: watershedSchema,
  uniqueField: 'name',
};
