import { z } from 'zod';
import { createValidationError } from '../errors';
import type { RecordReader } from '../repository';
import { quoteText, templateContentSchema, templateSchema } from '../schemas';
import type { TemplateContent } from '../schemas';
import { findTemplateErrors, getTemplateContent } from '../templates';
import type { ResourceRules } from './definition';
import { createBaseRecord } from './shared-rules';

const VERSIONED_FIELDS = templateContentSchema.keyof().options;

async function checkBmpTypes({ sections }: TemplateContent, reader: RecordReader): Promise<void> {
  for (const [index, { title, bmpTypeIds = [] }] of sections.entries()) {
    for (const id of bmpTypeIds) {
      if (await reader.getRecord('bmp-types', id)) continue;
      throw createValidationError({
        [`sections.${index}.bmpTypeIds`]: `${quoteText(title)}: One of its BMP types does not exist, or it was deleted. Choose its types again.`,
      });
    }
  }
}

export const templates: ResourceRules<'templates'> = {
  schema: templateSchema,
  serverFields: { version: 0 },
  // An inspection from an offline phone would have prevented the deletion, had it arrived first.
  undeleteValues: { active: false },

  async applyRules(template, { reader, previous, hasChanged, isSent }) {
    if (previous && !VERSIONED_FIELDS.some(hasChanged)) {
      return { ...template, versionNote: previous.versionNote };
    }
    const fieldErrors = findTemplateErrors(template);
    if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
    await checkBmpTypes(template, reader);
    const versionNote = isSent('versionNote') ? template.versionNote : '';
    return { ...template, version: template.version + 1, versionNote };
  },

  getSideEffects(template, context) {
    if (template.version === context.previous?.version) return [];
    const record = {
      ...createBaseRecord(context),
      ...getTemplateContent(template),
      templateId: template.id,
      version: template.version,
      note: template.versionNote,
    };
    return [{ resource: 'template-versions', record }];
  },
};

export const templateVersions: ResourceRules<'template-versions'> = {
  schema: z.object({}),
};
