/** The edit operations. Each returns new content, and none changes the key of an item or section. */
import { MAX_ITEM_TEXT_LENGTH, MAX_NAME_LENGTH } from '../schemas';
import type { ChecklistItem, ChecklistSection, TemplateContent } from '../schemas';
import { getOrderedItems, listSectionItems } from './content';

export type KeyGenerator = () => string;

export interface ItemPosition {
  sectionKey: string | undefined;
  /** Among the section's other items. */
  index: number;
}

/** Removes `entry` from `entries` if it is there, and inserts it at `index`. */
export function insertEntry<Entry extends { key: string }>(
  entries: readonly Entry[],
  entry: Entry,
  index: number,
): Entry[] {
  const otherEntries = entries.filter(({ key }) => key !== entry.key);
  return [...otherEntries.slice(0, index), entry, ...otherEntries.slice(index)];
}

export function createCopyName(name: string, maxLength = MAX_NAME_LENGTH): string {
  const copyName = `${name} (copy)`;
  return copyName.length > maxLength ? name : copyName;
}

export function moveItem(
  content: TemplateContent,
  item: ChecklistItem,
  { sectionKey, index }: ItemPosition,
): TemplateContent {
  const { sectionKey: _previousSectionKey, ...fields } = item;
  const movedItem = sectionKey === undefined ? fields : { ...fields, sectionKey };
  const items = [
    ...content.items.filter((other) => other.sectionKey !== sectionKey && other.key !== item.key),
    ...insertEntry(listSectionItems(content, sectionKey), movedItem, index),
  ];
  return { ...content, items: getOrderedItems({ ...content, items }) };
}

/** Replaces the item with the same key. A new item, or one that changed section, goes last in its section. */
export function putItem(content: TemplateContent, item: ChecklistItem): TemplateContent {
  const { sectionKey } = item;
  const index = listSectionItems(content, sectionKey).findIndex(({ key }) => key === item.key);
  return moveItem(content, item, { sectionKey, index: index === -1 ? Infinity : index });
}

/** Points the conditions on `itemKey` at its renamed options. `newLabels` is keyed by the old label. */
export function renameConditionAnswers(
  content: TemplateContent,
  itemKey: string,
  newLabels: ReadonlyMap<string | undefined, string>,
): TemplateContent {
  const items = content.items.map((item) => {
    const equals = item.condition?.itemKey === itemKey && newLabels.get(item.condition.equals);
    return equals ? { ...item, condition: { itemKey, equals } } : item;
  });
  return { ...content, items };
}

export function duplicateItem(
  content: TemplateContent,
  item: ChecklistItem,
  generateKey: KeyGenerator,
): TemplateContent {
  const { sectionKey } = item;
  const index = listSectionItems(content, sectionKey).findIndex(({ key }) => key === item.key) + 1;
  const copy = {
    ...item,
    key: generateKey(),
    text: createCopyName(item.text, MAX_ITEM_TEXT_LENGTH),
  };
  return moveItem(content, copy, { sectionKey, index });
}

/** Conditions on the item stay, so that validation asks what should become of their items. */
export function removeItem(content: TemplateContent, itemKey: string): TemplateContent {
  return { ...content, items: content.items.filter(({ key }) => key !== itemKey) };
}

// "3." and "3.1)" are numbering. A bare "3.1" counts only before a tab, unlike "0.5 inch of rain".
const LIST_MARKER_PATTERN = /^([-*–•◦▪☐□]|\[ ?\]|\(?(\d+(\.\d+)*|[a-z])[.)]|\d+(\.\d+)*(?=\t))\s+/;

/** One item text for each line that is not blank, without its bullet or number. */
export function parsePastedLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(LIST_MARKER_PATTERN, '').replace(/\s+/g, ' '))
    .filter(Boolean);
}

export function appendItems(
  content: TemplateContent,
  texts: readonly string[],
  sectionKey: string | null,
  generateKey: KeyGenerator,
): TemplateContent {
  const newItems = texts.map((text) => ({
    key: generateKey(),
    text,
    requiresPhotoOnFail: false,
    ...(sectionKey && { sectionKey }),
  }));
  return {
    ...content,
    items: getOrderedItems({ ...content, items: [...content.items, ...newItems] }),
  };
}

export function moveSection(
  content: TemplateContent,
  section: ChecklistSection,
  index: number,
): TemplateContent {
  const sections = insertEntry(content.sections, section, index);
  return { ...content, sections, items: getOrderedItems({ ...content, sections }) };
}

/** Replaces the section with the same key, or adds `section` last. */
export function putSection(content: TemplateContent, section: ChecklistSection): TemplateContent {
  const index = content.sections.findIndex(({ key }) => key === section.key);
  return moveSection(content, section, index === -1 ? Infinity : index);
}

/** Copies the items too. A condition within the section then refers to the copied item. */
export function duplicateSection(
  content: TemplateContent,
  section: ChecklistSection,
  generateKey: KeyGenerator,
): TemplateContent {
  const copy = { ...section, key: generateKey(), title: createCopyName(section.title) };
  const pairs = listSectionItems(content, section.key).map((item) => ({
    item,
    key: generateKey(),
  }));
  const copiedKeys = new Map(pairs.map(({ item, key }) => [item.key, key]));
  const copiedItems = pairs.map(({ item: { condition, ...item }, key }) => ({
    ...item,
    key,
    sectionKey: copy.key,
    ...(condition && {
      condition: { ...condition, itemKey: copiedKeys.get(condition.itemKey) ?? condition.itemKey },
    }),
  }));
  const index = content.sections.findIndex(({ key }) => key === section.key) + 1;
  return moveSection({ ...content, items: [...content.items, ...copiedItems] }, copy, index);
}

/** Removes the section's items too. */
export function removeSection(content: TemplateContent, sectionKey: string): TemplateContent {
  return {
    ...content,
    sections: content.sections.filter(({ key }) => key !== sectionKey),
    items: content.items.filter((item) => item.sectionKey !== sectionKey),
  };
}
