import { z } from 'zod';
import {
  MAX_ITEM_TEXT_LENGTH,
  MAX_TEMPLATE_ITEM_COUNT,
  allowBlank,
  checklistItemSchema,
  checklistKeySchema,
  checklistSectionSchema,
  quoteText,
  templateContentSchema,
} from '../schemas';
import type { AnswerType, TemplateContent } from '../schemas';
import { formatCount } from '../text';
import {
  appendItems,
  parsePastedLines,
  putItem,
  putSection,
  renameConditionAnswers,
} from './edits';
import type { KeyGenerator } from './edits';
import type { BLANK_OPTION, EditorForm } from './forms';
import { omitUnusedFields } from './item-fields';
import { findItemError } from './validation';

type FormSchema = z.ZodType<TemplateContent, Record<string, unknown>>;

type ItemValues = {
  answerType: AnswerType;
  options: (typeof BLANK_OPTION)[];
  condition: { itemKey: string | null };
};

const itemValuesSchema = z
  .custom<ItemValues>()
  .transform(({ condition, ...values }): unknown => ({
    ...omitUnusedFields(values),
    ...(condition.itemKey && { condition }),
    originalLabels: values.options.map((option) => option.originalLabel),
  }))
  .pipe(checklistItemSchema.extend({ originalLabels: z.array(z.string()) }));

function createItemSchema(content: TemplateContent): FormSchema {
  return itemValuesSchema.transform(({ originalLabels, ...item }, context) => {
    const newLabels = new Map(
      item.options?.map(({ label }, index) => [originalLabels[index], label]),
    );
    const editedContent = renameConditionAnswers(putItem(content, item), item.key, newLabels);
    const error = findItemError(item, editedContent);
    if (error) {
      context.addIssue({
        code: 'custom',
        path: error.field.split('.'),
        message: `This item ${error.predicate}.`,
      });
    }
    return editedContent;
  });
}

function createPasteSchema(content: TemplateContent, generateKey: KeyGenerator): FormSchema {
  const linesSchema = z
    .string()
    .transform(parsePastedLines)
    .superRefine((texts, context) => {
      const itemCount = content.items.length + texts.length;
      const longText = texts.find((text) => text.length > MAX_ITEM_TEXT_LENGTH);
      if (texts.length === 0) context.addIssue('Paste or type at least one line.');
      if (itemCount > MAX_TEMPLATE_ITEM_COUNT) {
        context.addIssue(
          `That makes ${formatCount(itemCount, 'item')}. A checklist can have at most ${MAX_TEMPLATE_ITEM_COUNT}.`,
        );
      }
      if (longText)
        context.addIssue(
          `${quoteText(longText)} is longer than ${formatCount(MAX_ITEM_TEXT_LENGTH, 'character')}.`,
        );
    });
  return z
    .object({ lines: linesSchema, sectionKey: allowBlank(checklistKeySchema) })
    .transform(({ lines, sectionKey }) => appendItems(content, lines, sectionKey, generateKey));
}

/** Validates the values of a form of `kind`. Its output is `content` with those values applied. */
export function createFormSchema(
  kind: EditorForm['kind'],
  content: TemplateContent,
  generateKey: KeyGenerator,
): FormSchema {
  switch (kind) {
    case 'details':
      return templateContentSchema
        .pick({ name: true, certificationStatement: true })
        .transform((details) => ({ ...content, ...details }));
    case 'section':
      return checklistSectionSchema.transform((section) =>
        putSection(
          content,
          section.repeatsPerBmp ? section : { key: section.key, title: section.title },
        ),
      );
    case 'item':
      return createItemSchema(content);
    case 'paste':
      return createPasteSchema(content, generateKey);
  }
}
