import { z } from 'zod';
import { createValidationError } from '../errors';
import { templateContentSchema, templateSchema } from '../schemas';
import { findTemplateErrors, getTemplateContent } from '../templates';
import type { ResourceDefinition } from './definition';
import { ADMINISTRATORS, allowRoles, createBaseRecord } from './shared-rules';

const VERSIONED_FIELDS = templateContentSchema.keyof().options;

export const templates: ResourceDefinition<'templates'> = {
  label: 'checklist',
  schema: templateSchema,
  serverFields: { version: 0 },
  roles: allowRoles(ADMINISTRATORS),
  getDisplayName: (template) => template.name,

  applyRules(template, { previous, hasChanged, isSent }) {
    if (previous && !VERSIONED_FIELDS.some(hasChanged)) {
      return { ...template, versionNote: previous.versionNote };
    }
    const fieldErrors = findTemplateErrors(template);
    if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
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

export const templateVersions: ResourceDefinition<'template-versions'> = {
  label: 'checklist version',
  schema: z.object({}),
  roles: allowRoles([]),
  getDisplayName: ({ name, version }) => `${name}, version ${version}`,
};
