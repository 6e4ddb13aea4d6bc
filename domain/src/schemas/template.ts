import { z } from 'zod';
import { truncateText } from '../text';
import type { BaseRecord } from './base';
import {
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  createIntegerSchema,
  createNumberSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
} from './fields';

export const MAX_TEMPLATE_ITEM_COUNT = 500;
export const MAX_ITEM_TEXT_LENGTH = 1000;
const MAX_TEMPLATE_SECTION_COUNT = 100;

export const ANSWER_TYPES = ['pass_fail', 'number', 'choice', 'text'] as const;
export type AnswerType = (typeof ANSWER_TYPES)[number];

export const checklistKeySchema = createRequiredTextSchema(
  'Each item and section needs a key.',
  100,
);
const limitSchema = createNumberSchema(Number.isFinite, 'Enter a number, such as 3.2.');

export const checklistSectionSchema = z.object({
  key: checklistKeySchema,
  title: createRequiredTextSchema('Enter a section title.'),
  repeatsPerBmp: z.boolean().optional(),
  /** Limits a repeated section to BMPs of these types. Absent or empty means every type. */
  bmpTypeIds: z.array(idSchema).max(200, 'Choose at most 200 BMP types.').optional(),
});

export type ChecklistSection = z.output<typeof checklistSectionSchema>;

export const checklistItemSchema = z.object({
  key: checklistKeySchema,
  text: createRequiredTextSchema("Enter the item's text.", MAX_ITEM_TEXT_LENGTH),
  requiresPhotoOnFail: z.boolean().default(false),
  /** Items without a section come before the first section. */
  sectionKey: checklistKeySchema.optional(),
  guidance: createTextSchema(2000).optional(),
  regulationReference: createTextSchema(MAX_NAME_LENGTH).optional(),
  /** Defaults to `pass_fail`. */
  answerType: z.enum(ANSWER_TYPES, 'Choose an answer type.').optional(),
  /** Defaults to `true`. */
  allowsNotApplicable: z.boolean().optional(),
  unit: createTextSchema(30).optional(),
  /** A number passes when it is from `minimum` to `maximum`, both included. */
  minimum: limitSchema.optional(),
  maximum: limitSchema.optional(),
  options: z
    .array(
      z.object({
        label: createRequiredTextSchema("Enter the option's text."),
        fails: z.boolean().default(false),
      }),
    )
    .max(50, 'Add at most 50 options.')
    .optional(),
  critical: z.boolean().optional(),
  requiresNoteOnFail: z.boolean().optional(),
  correctiveAction: createTextSchema(2000).optional(),
  daysToFix: createIntegerSchema(0, 365).optional(),
  /** Shows this item only when an earlier item's answer or chosen option is `equals`. */
  condition: z
    .object({ itemKey: checklistKeySchema, equals: createRequiredTextSchema('Choose an answer.') })
    .optional(),
});

export type ChecklistItem = z.output<typeof checklistItemSchema>;

/** Names an item or a section in a message. */
export function quoteText(text: string): string {
  return `"${truncateText(text, 100)}"`;
}

interface EntryListOptions {
  /** Names an entry without a `nameField`, as in "Item 3". */
  noun: string;
  nameField: string;
  maxCount: number;
}

/** A list whose errors name their entry. A list past `maxCount` is refused without being read. */
function createEntryListSchema<Entry>(
  listSchema: z.ZodArray<z.ZodType<Entry>>,
  { noun, nameField, maxCount }: EntryListOptions,
): z.ZodType<Entry[]> {
  return z.preprocess((entries, context) => {
    if (!Array.isArray(entries)) return entries;
    if (entries.length > maxCount) {
      context.addIssue(`A checklist can have at most ${maxCount} ${noun.toLowerCase()}s.`);
      return entries;
    }
    entries.forEach((entry, index) => {
      const text: unknown = entry?.[nameField];
      const name =
        typeof text === 'string' && text.trim() ? quoteText(text) : `${noun} ${index + 1}`;
      for (const { path, message } of listSchema.element.safeParse(entry).error?.issues ?? []) {
        context.addIssue({
          code: 'custom',
          path: [index, ...path],
          message: `${name}: ${message}`,
        });
      }
    });
    return entries;
  }, listSchema.max(maxCount));
}

/** The fields that a version freezes. */
export const templateContentSchema = z.object({
  name: createRequiredTextSchema('Enter a checklist name.'),
  sections: createEntryListSchema(z.array(checklistSectionSchema, 'List the sections.'), {
    noun: 'Section',
    nameField: 'title',
    maxCount: MAX_TEMPLATE_SECTION_COUNT,
  }).default([]),
  items: createEntryListSchema(
    z.array(checklistItemSchema, 'Add at least one item.').min(1, 'Add at least one item.'),
    { noun: 'Item', nameField: 'text', maxCount: MAX_TEMPLATE_ITEM_COUNT },
  ),
  /** When not empty, the inspector must confirm it on submit. */
  certificationStatement: createOptionalTextSchema(MAX_TEXT_LENGTH),
});

export type TemplateContent = z.output<typeof templateContentSchema>;

export const templateSchema = templateContentSchema.extend({
  active: z.boolean().default(true),
  /** The author's note on the current version. */
  versionNote: createOptionalTextSchema(2000),
});

export interface Template extends BaseRecord, z.output<typeof templateSchema> {
  version: number;
}

export interface TemplateVersion extends BaseRecord, TemplateContent {
  templateId: string;
  version: number;
  note: string;
}
