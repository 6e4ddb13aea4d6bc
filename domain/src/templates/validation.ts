import { getFieldErrors } from '../errors';
import type { FieldErrors } from '../errors';
import { quoteText, templateContentSchema } from '../schemas';
import type { ChecklistItem, TemplateContent } from '../schemas';
import { formatCount, normalizeText } from '../text';
import { isAnswerInScope, listConditionAnswers } from './conditions';
import { findItem, findSection, getOrderedItems, getTemplateContent } from './content';
import { createItemRow, createSectionRow } from './rows';
import type { OutlineRow } from './rows';
import { describeConditionAnswer } from './wording';

/** An edit sends the content twice, as changes and as base values, in a request of at most 2 MB. */
const MAX_CONTENT_LENGTH = 800_000;

export interface ItemError {
  field: string;
  /** Completes a sentence whose subject is the item. */
  predicate: string;
}

function findAnswerError(item: ChecklistItem): ItemError | null {
  if ((item.minimum ?? -Infinity) > (item.maximum ?? Infinity)) {
    return { field: 'minimum', predicate: 'has a lower limit above its upper limit' };
  }
  if (item.answerType !== 'choice') return null;
  const labels = (item.options ?? []).map(({ label }) => normalizeText(label));
  if (labels.length < 2) return { field: 'options', predicate: 'needs at least two options' };
  const duplicateIndex = labels.findIndex((label, index) => labels.indexOf(label) !== index);
  if (duplicateIndex === -1) return null;
  return { field: `options.${duplicateIndex}.label`, predicate: 'has the same option twice' };
}

function findConditionError(
  item: ChecklistItem,
  content: TemplateContent,
  orderedItems: ChecklistItem[],
): ItemError | null {
  const { condition } = item;
  if (!condition) return null;
  const field = 'condition.itemKey';
  const source = findItem(content, condition.itemKey);
  if (!source) return { field, predicate: 'depends on an item that was removed' };

  const dependency = `depends on ${quoteText(source.text)}`;
  if (orderedItems.indexOf(source) >= orderedItems.findIndex(({ key }) => key === item.key)) {
    return { field, predicate: `${dependency}, which does not come before it` };
  }
  if (source.answerType === 'text')
    return { field, predicate: `${dependency}, whose answer is free text` };
  if (!isAnswerInScope(content, source, item.sectionKey)) {
    return { field, predicate: `${dependency}, which repeats for each BMP in another section` };
  }
  if (listConditionAnswers(source).some(({ value }) => value === condition.equals)) return null;
  const answer = quoteText(describeConditionAnswer(condition.equals));
  return {
    field: 'condition.equals',
    predicate: `${dependency}, which cannot be answered ${answer}`,
  };
}

export function findItemError(
  item: ChecklistItem,
  content: TemplateContent,
  orderedItems = getOrderedItems(content),
): ItemError | null {
  if (item.sectionKey !== undefined && !findSection(content, item.sectionKey)) {
    return { field: 'sectionKey', predicate: 'is in a section that was removed' };
  }
  return findAnswerError(item) ?? findConditionError(item, content, orderedItems);
}

/** Checks the rules that span several fields. An item's field is `items.<index>`. */
export function findTemplateErrors(content: TemplateContent): FieldErrors {
  const orderedItems = getOrderedItems(content);
  const fieldErrors: FieldErrors = {};
  if (JSON.stringify(getTemplateContent(content)).length > MAX_CONTENT_LENGTH) {
    fieldErrors.items = `A checklist can hold at most ${formatCount(MAX_CONTENT_LENGTH, 'character')}. Shorten it or split it in two.`;
  }
  content.sections.forEach((section, index) => {
    if (findSection(content, section.key) === section) return;
    fieldErrors[`sections.${index}`] =
      `${quoteText(section.title)} has the same key as an earlier section.`;
  });
  content.items.forEach((item, index) => {
    const predicate =
      findItem(content, item.key) === item
        ? findItemError(item, content, orderedItems)?.predicate
        : 'has the same key as an earlier item';
    if (predicate) fieldErrors[`items.${index}`] = `${quoteText(item.text)} ${predicate}.`;
  });
  return fieldErrors;
}

const outlineSchema = templateContentSchema.omit({ name: true });

export interface OutlineError {
  field: string;
  message: string;
  /** Absent for an error of the whole checklist. */
  row?: OutlineRow;
}

/** Everything for which the server would refuse `content`, except the name, which saving asks for. */
export function listOutlineErrors(content: TemplateContent): OutlineError[] {
  const { error } = outlineSchema.safeParse(content);
  const fieldErrors = { ...(error && getFieldErrors(error)), ...findTemplateErrors(content) };
  const rowsByList: Record<string, OutlineRow[]> = {
    items: content.items.map(createItemRow),
    sections: content.sections.map(createSectionRow),
  };
  return Object.entries(fieldErrors).map(([field, message]) => {
    const [listName = '', index] = field.split('.');
    return { field, message, row: rowsByList[listName]?.[Number(index)] };
  });
}
