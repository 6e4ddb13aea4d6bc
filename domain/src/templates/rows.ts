/** The editor's outline, in which a section and an item are both a row. */
import { quoteText } from '../schemas';
import type { ChecklistItem, ChecklistSection, TemplateContent } from '../schemas';
import { formatCount } from '../text';
import { listSectionItems } from './content';
import {
  duplicateItem,
  duplicateSection,
  moveItem,
  moveSection,
  removeItem,
  removeSection,
} from './edits';
import type { KeyGenerator } from './edits';

/** `key` is unique among rows, also when a section and an item have the same key. */
export type OutlineRow = { key: string; title: string } & (
  { kind: 'section'; section: ChecklistSection } | { kind: 'item'; item: ChecklistItem }
);

export function createItemRow(item: ChecklistItem): OutlineRow {
  return { kind: 'item', key: `item:${item.key}`, title: item.text, item };
}

export function createSectionRow(section: ChecklistSection): OutlineRow {
  return { kind: 'section', key: `section:${section.key}`, title: section.title, section };
}

export function listOutlineRows(content: TemplateContent): OutlineRow[] {
  return [
    ...listSectionItems(content, undefined).map(createItemRow),
    ...content.sections.flatMap((section) => [
      createSectionRow(section),
      ...listSectionItems(content, section.key).map(createItemRow),
    ]),
  ];
}

/** A section's position among the sections, or an item's among all rows. */
export function getRowPosition(
  content: TemplateContent,
  row: OutlineRow,
): { index: number; count: number } {
  const rows =
    row.kind === 'section' ? content.sections.map(createSectionRow) : listOutlineRows(content);
  return { index: rows.findIndex(({ key }) => key === row.key), count: rows.length };
}

/** `index` counts as in `getRowPosition`. An item joins the section whose row is above it. */
export function moveRow(content: TemplateContent, row: OutlineRow, index: number): TemplateContent {
  if (row.kind === 'section') return moveSection(content, row.section, index);
  const precedingRows = listOutlineRows(content)
    .filter(({ key }) => key !== row.key)
    .slice(0, index)
    .reverse();
  const sectionRow = precedingRows.find((precedingRow) => precedingRow.kind === 'section');
  return moveItem(content, row.item, {
    sectionKey: sectionRow?.section.key,
    index: sectionRow ? precedingRows.indexOf(sectionRow) : index,
  });
}

/** Returns `content` itself when the row cannot move by `offset`. */
export function shiftRow(
  content: TemplateContent,
  row: OutlineRow,
  offset: number,
): TemplateContent {
  const { index, count } = getRowPosition(content, row);
  const newIndex = index + offset;
  return newIndex < 0 || newIndex >= count ? content : moveRow(content, row, newIndex);
}

export function duplicateRow(
  content: TemplateContent,
  row: OutlineRow,
  generateKey: KeyGenerator,
): TemplateContent {
  return row.kind === 'section'
    ? duplicateSection(content, row.section, generateKey)
    : duplicateItem(content, row.item, generateKey);
}

export function removeRow(content: TemplateContent, row: OutlineRow): TemplateContent {
  return row.kind === 'section'
    ? removeSection(content, row.section.key)
    : removeItem(content, row.item.key);
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

/** The question to ask when removing `row` also removes other rows. */
export function getRemovalConfirmation(
  content: TemplateContent,
  row: OutlineRow,
): Confirmation | null {
  const itemCount = row.kind === 'section' ? listSectionItems(content, row.section.key).length : 0;
  if (itemCount === 0) return null;
  return {
    title: `Remove ${quoteText(row.title)}?`,
    message: `This also removes its ${formatCount(itemCount, 'item')}. Earlier inspections do not change.`,
    confirmLabel: 'Remove',
    isDestructive: true,
  };
}
