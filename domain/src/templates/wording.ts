import { describeLimits } from '../checklists';
import { ANSWERS, quoteText } from '../schemas';
import type { AnswerType, ChecklistItem, ChecklistSection } from '../schemas';
import { formatCount, formatEnumValue, formatList, joinDetails } from '../text';
import { findItem, findSection, getBmpTypeName, listSectionItems } from './content';
import type { BmpTypeNames, TemplateOutline } from './content';
import type { OutlineRow } from './rows';

export const ANSWER_TYPE_LABELS: Record<AnswerType, string> = {
  pass_fail: 'Pass / Fail',
  number: 'Number',
  choice: 'Choice',
  text: 'Text',
};

export function describeConditionAnswer(equals: string): string {
  return ANSWERS.some((answer) => answer === equals) ? formatEnumValue(equals) : equals;
}

export function describeCondition({ condition }: ChecklistItem, outline: TemplateOutline): string {
  if (!condition) return 'Always';
  const source = findItem(outline, condition.itemKey);
  return `If ${source ? quoteText(source.text) : 'a removed item'} is ${describeConditionAnswer(condition.equals)}`;
}

export function describeRepetition(
  { repeatsPerBmp, bmpTypeIds = [] }: ChecklistSection,
  bmpTypes: BmpTypeNames,
): string {
  if (!repeatsPerBmp) return 'Once';
  const names = bmpTypeIds.map((id) => getBmpTypeName(id, bmpTypes));
  return names.length === 0
    ? 'For each BMP'
    : `For each BMP (${formatList(names.sort(), Infinity)})`;
}

/** For example "38 items in 7 sections". */
export function describeSize({ items, sections }: TemplateOutline): string {
  const itemCount = formatCount(items.length, 'item');
  return sections.length === 0
    ? itemCount
    : `${itemCount} in ${formatCount(sections.length, 'section')}`;
}

/** A row's settings in one line. */
export function describeRow(
  row: OutlineRow,
  outline: TemplateOutline,
  bmpTypes: BmpTypeNames,
): string {
  if (row.kind === 'section') {
    return joinDetails(
      formatCount(listSectionItems(outline, row.section.key).length, 'item'),
      row.section.repeatsPerBmp && describeRepetition(row.section, bmpTypes),
    );
  }
  const { item } = row;
  return joinDetails(
    item.critical && 'Critical',
    item.answerType === 'choice'
      ? `Choice of ${item.options?.length ?? 0}`
      : ANSWER_TYPE_LABELS[item.answerType ?? 'pass_fail'],
    item.condition && describeCondition(item, outline),
    describeLimits(item),
    item.allowsNotApplicable === false && 'No N/A',
    item.requiresPhotoOnFail && 'Photo on Fail',
    item.requiresNoteOnFail && 'Note on Fail',
  );
}

/** For example "Item 2 of 5 in Perimeter". */
export function describeRowPosition(row: OutlineRow, outline: TemplateOutline): string {
  const { sections } = outline;
  if (row.kind === 'section')
    return `Section ${sections.indexOf(row.section) + 1} of ${sections.length}`;
  const item = findItem(outline, row.item.key) ?? row.item;
  const items = listSectionItems(outline, item.sectionKey);
  const section = findSection(outline, item.sectionKey);
  return `Item ${items.indexOf(item) + 1} of ${items.length}${section ? ` in ${section.title}` : ''}`;
}
