/** The file in which agencies exchange a checklist. */
import { z } from 'zod';
import { createRuleError, createValidationError, parseInput } from '../errors';
import { quoteText, templateContentSchema } from '../schemas';
import type { ChecklistSection, TemplateContent } from '../schemas';
import { formatList, normalizeText } from '../text';
import { getBmpTypeName, getTemplateContent } from './content';
import type { BmpTypeNames } from './content';
import { createNewDraft } from './drafts';
import type { TemplateDraft } from './drafts';
import { findTemplateErrors } from './validation';

const FORMAT = 'siltline-checklist';
const FORMAT_VERSION = 1;

export const MAX_TEMPLATE_FILE_BYTES = 5 * 1024 * 1024;

const headerSchema = z.looseObject({ format: z.literal(FORMAT), formatVersion: z.int().min(1) });

const typeNamesSchema = z.object({
  sections: z
    .array(
      z.object({
        bmpTypeNames: z
          .array(z.string('Give each BMP type by name.'), 'List the BMP types by name.')
          .default([]),
      }),
    )
    .default([]),
});

/** Ids mean nothing to another agency, so BMP types are written by name. */
export function createTemplateFile(
  content: TemplateContent,
  bmpTypes: BmpTypeNames,
): { fileName: string; content: string } {
  const sections = content.sections.map(({ bmpTypeIds, ...section }) => ({
    ...section,
    bmpTypeNames: bmpTypeIds?.map((id) => getBmpTypeName(id, bmpTypes)),
  }));
  const file = {
    format: FORMAT,
    formatVersion: FORMAT_VERSION,
    ...getTemplateContent(content),
    sections,
  };
  const words = content.name.slice(0, 80).toLowerCase().split(/\W+/).filter(Boolean);
  return {
    fileName: `${[...words, 'checklist'].join('-')}.json`,
    content: JSON.stringify(file, null, 2),
  };
}

function parseHeader(text: string): z.output<typeof headerSchema> {
  try {
    return headerSchema.parse(JSON.parse(text.trim()));
  } catch {
    throw createRuleError(
      'invalid_file',
      'This is not a checklist file. Choose one that was exported from Siltline.',
    );
  }
}

function matchBmpTypes(
  section: ChecklistSection,
  names: string[],
  bmpTypes: BmpTypeNames,
): { section: ChecklistSection; warning?: string } {
  if (names.length === 0) return { section };
  const idsByName = new Map(bmpTypes.map(({ id, name }) => [normalizeText(name), id]));
  const bmpTypeIds = [
    ...new Set(names.flatMap((name) => idsByName.get(normalizeText(name)) ?? [])),
  ];
  const unmatchedNames = names.filter((name) => !idsByName.has(normalizeText(name)));
  const outcome = bmpTypeIds.length > 0 ? 'only for the types that matched' : 'for every BMP';
  const warning = `${quoteText(section.title)} names BMP types that you do not have: ${formatList(unmatchedNames)}. It now repeats ${outcome}.`;
  return { section: { ...section, bmpTypeIds }, ...(unmatchedNames.length > 0 && { warning }) };
}

/** @throws DomainError when `text` is not a valid checklist file. */
export function parseTemplateFile(text: string, bmpTypes: BmpTypeNames): TemplateDraft {
  const file = parseHeader(text);
  if (file.formatVersion > FORMAT_VERSION) {
    throw createRuleError(
      'invalid_file',
      'This file is from a newer Siltline. Update Siltline to import it.',
    );
  }
  const content = parseInput(templateContentSchema, file);
  const fieldErrors = findTemplateErrors(content);
  if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);

  const fileSections = parseInput(typeNamesSchema, file).sections;
  const matches = content.sections.map((section, index) =>
    matchBmpTypes(section, fileSections[index]?.bmpTypeNames ?? [], bmpTypes),
  );
  return createNewDraft(
    { ...content, sections: matches.map(({ section }) => section) },
    'Imported from a file.',
    matches.flatMap(({ warning }) => warning ?? []),
  );
}
