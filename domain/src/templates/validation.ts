import type { FieldErrors } from '../errors';
import type { ChecklistItem, TemplateContent } from '../schemas';
import { getOrderedItems } from './content';

function findItemError(
  item: ChecklistItem,
  content: TemplateContent,
  orderedItems: ChecklistItem[],
): string | null {
  const name = `"${item.text}"`;
  if (content.items.find(({ key }) => key === item.key) !== item) {
    return `${name} has the same key as an earlier item.`;
  }
  if (!orderedItems.includes(item)) return `${name} is in a section that was removed.`;
  if (item.answerType === 'choice' && (item.options?.length ?? 0) < 2) {
    return `${name} needs at least two options.`;
  }
  if ((item.minimum ?? -Infinity) > (item.maximum ?? Infinity)) {
    return `${name} has a lower limit above its upper limit.`;
  }
  if (!item.condition) return null;
  const sourceIndex = orderedItems.findIndex(({ key }) => key === item.condition?.itemKey);
  if (sourceIndex === -1) return `${name} depends on an item that was removed.`;
  if (sourceIndex >= orderedItems.indexOf(item))
    return `${name} depends on an item that does not come before it.`;
  return null;
}

/** Checks the rules that span several items. An item's field is `items.<index>`. */
export function findTemplateErrors(content: TemplateContent): FieldErrors {
  const orderedItems = getOrderedItems(content);
  const fieldErrors: FieldErrors = {};
  content.sections.forEach((section, index) => {
    if (content.sections.findIndex(({ key }) => key === section.key) !== index) {
      fieldErrors[`sections.${index}`] =
        `"${section.title}" has the same key as an earlier section.`;
    }
  });
  content.items.forEach((item, index) => {
    const message = findItemError(item, content, orderedItems);
    if (message) fieldErrors[`items.${index}`] = message;
  });
  return fieldErrors;
}
