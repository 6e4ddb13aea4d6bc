import type { z } from 'zod';
import type { FieldValues } from '../mutations';
import { templateSchema } from '../schemas';
import type { TemplateContent, TemplateVersion } from '../schemas';
import { getTemplateContent } from './content';
import type { BmpTypeNames } from './content';
import { createCopyName } from './edits';
import type { Confirmation } from './rows';

/** Unsaved work on a checklist. */
export interface TemplateDraft {
  /** The content that the author started from. It is blank for a new checklist. */
  base: TemplateContent;
  content: TemplateContent;
  /** The suggested version note. */
  note: string;
  /** What an import could not carry over. */
  warnings: string[];
}

const BLANK_CONTENT: TemplateContent = {
  name: '',
  sections: [],
  items: [],
  certificationStatement: '',
};

export const REPLACE_DRAFT_CONFIRMATION: Confirmation = {
  title: 'Discard your unsaved checklist?',
  message: 'You started a new checklist earlier and have not saved it.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

/** Each checklist has one stored draft, and there is one more for a new checklist. */
export function getDraftName(templateId = 'new'): string {
  return `template.${templateId}`;
}

export function getFormDraftName(templateId?: string): string {
  return `${getDraftName(templateId)}.form`;
}

export function createNewDraft(
  content = BLANK_CONTENT,
  note = '',
  warnings: string[] = [],
): TemplateDraft {
  return { base: BLANK_CONTENT, content: getTemplateContent(content), note, warnings };
}

export function createEditDraft(template: TemplateContent): TemplateDraft {
  const content = getTemplateContent(template);
  return { base: content, content, note: '', warnings: [] };
}

export function createCopyDraft(template: TemplateContent): TemplateDraft {
  return createNewDraft(
    { ...template, name: createCopyName(template.name) },
    `Copied from ${template.name}.`,
  );
}

/** Leaves out the BMP types that were deleted since `version`, which a save would refuse. */
export function createRestoreDraft(
  template: TemplateContent,
  version: TemplateVersion,
  bmpTypes: BmpTypeNames,
): TemplateDraft {
  const typeIds = new Set(bmpTypes.map(({ id }) => id));
  const sections = version.sections.map(({ bmpTypeIds, ...section }) => ({
    ...section,
    ...(bmpTypeIds && { bmpTypeIds: bmpTypeIds.filter((id) => typeIds.has(id)) }),
  }));
  return {
    ...createEditDraft(template),
    content: getTemplateContent({ ...version, sections }),
    note: `Restored version ${version.version}.`,
  };
}

export const saveFormSchema = templateSchema.pick({ name: true, versionNote: true });

export type SaveFormValues = z.output<typeof saveFormSchema>;

/**
 * Holds every versioned field, changed or not. The last write wins field by field, so a partial
 * edit could combine one author's sections with another's items.
 */
export function createSaveValues(
  { base, content }: TemplateDraft,
  formValues: SaveFormValues,
): { changes: FieldValues; baseValues: FieldValues } {
  return { changes: { ...content, ...formValues }, baseValues: base };
}
