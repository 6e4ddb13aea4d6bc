import { dequal } from 'dequal';
import { describeOptions } from '../checklists';
import { checklistItemSchema } from '../schemas';
import type { ChecklistItem, ChecklistSection, TemplateContent } from '../schemas';
import { findSection, listSectionItems } from './content';
import type { BmpTypeNames } from './content';
import { TEMPLATE_FIELDS } from './form-fields';
import { ITEM_DEFAULTS, omitUnusedFields } from './item-fields';
import { findMovedKeys } from './moved-keys';
import { createItemRow, createSectionRow, listOutlineRows } from './rows';
import type { OutlineRow } from './rows';
import { ANSWER_TYPE_LABELS, describeCondition, describeRepetition } from './wording';

const CHANGE_KINDS = ['added', 'removed', 'changed', 'moved'] as const;

/** An empty `before` or `after` means that the field had or has no value. */
export interface FieldChange {
  label: string;
  before: string;
  after: string;
}

export interface TemplateChange {
  key: string;
  kind: (typeof CHANGE_KINDS)[number];
  subject: string;
  fields: FieldChange[];
}

const ITEM_FIELDS = checklistItemSchema.omit({ key: true }).keyof().options;
type ItemField = (typeof ITEM_FIELDS)[number];

function compareTexts(label: string, before: string, after: string): FieldChange[] {
  return before === after ? [] : [{ label, before, after }];
}

function compareRepetition(
  before: ChecklistSection,
  after: ChecklistSection,
  bmpTypes: BmpTypeNames,
): FieldChange[] {
  const getTypeIds = (section: ChecklistSection): Set<string> | null =>
    section.repeatsPerBmp ? new Set(section.bmpTypeIds) : null;
  if (dequal(getTypeIds(before), getTypeIds(after))) return [];
  return [
    {
      label: 'Asked',
      before: describeRepetition(before, bmpTypes),
      after: describeRepetition(after, bmpTypes),
    },
  ];
}

function describeItemField(
  field: ItemField,
  item: ChecklistItem,
  content: TemplateContent,
): string {
  switch (field) {
    case 'sectionKey':
      return findSection(content, item.sectionKey)?.title ?? '';
    case 'answerType':
      return ANSWER_TYPE_LABELS[item.answerType ?? 'pass_fail'];
    case 'options':
      return describeOptions(item);
    case 'condition':
      return item.condition ? describeCondition(item, content) : '';
  }
  const value = item[field] ?? ITEM_DEFAULTS[field] ?? '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return String(value);
}

function* generateChanges(
  before: TemplateContent,
  after: TemplateContent,
  bmpTypes: BmpTypeNames,
): Generator<TemplateChange> {
  const previousRows = new Map(listOutlineRows(before).map((row) => [row.key, row]));
  const rows = new Map(listOutlineRows(after).map((row) => [row.key, row]));
  const moves = findMoves(before, after);

  function compareFields(previousRow: OutlineRow, row: OutlineRow): FieldChange[] {
    if (previousRow.kind === 'section' && row.kind === 'section') {
      return [
        ...compareTexts(TEMPLATE_FIELDS.title.label, previousRow.title, row.title),
        ...compareRepetition(previousRow.section, row.section, bmpTypes),
      ];
    }
    if (previousRow.kind !== 'item' || row.kind !== 'item') return [];
    const previousValues = omitUnusedFields(previousRow.item);
    const values = omitUnusedFields(row.item);
    return ITEM_FIELDS.filter((field) => !dequal(previousValues[field], values[field])).map(
      (field) => ({
        label: TEMPLATE_FIELDS[field].label,
        before: describeItemField(field, previousRow.item, before),
        after: describeItemField(field, row.item, after),
      }),
    );
  }

  function compareRow(row: OutlineRow): TemplateChange[] {
    const previousRow = previousRows.get(row.key);
    if (!previousRow) return [createRowChange('added', row)];
    const fields = compareFields(previousRow, row);
    const move = moves.get(row.key);
    if (fields.length === 0 && !move) return [];
    return [
      createRowChange(fields.length > 0 ? 'changed' : 'moved', row, [...fields, ...(move ?? [])]),
    ];
  }

  yield* compareDetails(before, after);
  for (const row of rows.values()) yield* compareRow(row);
  for (const row of previousRows.values()) {
    if (!rows.has(row.key)) yield createRowChange('removed', row);
  }
}

/** Lists the differences in words, in the order of `after`, with removals last. */
export function compareTemplates(
  before: TemplateContent,
  after: TemplateContent,
  bmpTypes: BmpTypeNames,
): TemplateChange[] {
  return [...generateChanges(before, after, bmpTypes)];
}

function createRowChange(
  kind: TemplateChange['kind'],
  row: OutlineRow,
  fields: FieldChange[] = [],
): TemplateChange {
  return {
    key: row.key,
    kind,
    subject: row.kind === 'section' ? `Section: ${row.title}` : row.title,
    fields,
  };
}

function compareDetails(before: TemplateContent, after: TemplateContent): TemplateChange[] {
  const fields = (['name', 'certificationStatement'] as const).flatMap((field) =>
    compareTexts(TEMPLATE_FIELDS[field].label, before[field], after[field]),
  );
  return fields.length > 0
    ? [{ key: 'details', kind: 'changed', subject: 'Checklist', fields }]
    : [];
}

/** The rows that moved among their siblings, by key. Rows that only shifted are left out. */
function findMoves(before: TemplateContent, after: TemplateContent): Map<string, FieldChange[]> {
  const moves = new Map<string, FieldChange[]>();
  function compareOrder(listSiblings: (content: TemplateContent) => OutlineRow[]): void {
    const previousKeys = listSiblings(before).map(({ key }) => key);
    const keys = listSiblings(after).map(({ key }) => key);
    for (const key of findMovedKeys(previousKeys, keys)) {
      moves.set(
        key,
        compareTexts(
          'Position',
          String(previousKeys.indexOf(key) + 1),
          String(keys.indexOf(key) + 1),
        ),
      );
    }
  }
  compareOrder((content) => content.sections.map(createSectionRow));
  for (const section of [undefined, ...after.sections]) {
    compareOrder((content) => listSectionItems(content, section?.key).map(createItemRow));
  }
  return moves;
}

/** Ignores what no inspector can see, such as a field that is set to its default. */
export function hasSameContent(first: TemplateContent, second: TemplateContent): boolean {
  return generateChanges(first, second, []).next().done === true;
}

/** For example "2 added, 1 moved". */
export function summarizeChanges(changes: readonly TemplateChange[]): string {
  const parts = CHANGE_KINDS.flatMap((kind) => {
    const count = changes.filter((change) => change.kind === kind).length;
    return count > 0 ? `${count} ${kind}` : [];
  });
  return parts.join(', ') || 'No changes';
}
