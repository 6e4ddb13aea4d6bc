import { ANSWER_TYPES } from '../schemas';
import type { TemplateContent } from '../schemas';
import { truncateText } from '../text';
import { isAnswerInScope } from './conditions';
import type { FieldOption } from './conditions';
import { findItem } from './content';
import { putItem } from './edits';
import { ANSWER_TYPE_LABELS } from './wording';

/** The props of the editor's form fields, so that both apps and the comparison use the same words. */
export const TEMPLATE_FIELDS = {
  name: { name: 'name', label: 'Name' },
  certificationStatement: {
    name: 'certificationStatement',
    label: 'Certification statement',
    hint: 'The inspector confirms it on submit, with their name and certificate number.',
    isOptional: true,
  },
  title: { name: 'title', label: 'Section title' },
  repeatsPerBmp: {
    name: 'repeatsPerBmp',
    label: 'Repeat for each BMP',
    hint: 'Its items are asked once for each BMP in the inspection.',
  },
  bmpTypeIds: {
    name: 'bmpTypeIds',
    label: 'Only for these BMP types',
    hint: 'With none chosen, it repeats for every type.',
    isOptional: true,
  },
  lines: {
    name: 'lines',
    label: 'Items, one on each line',
    hint: 'Each line becomes a Pass / Fail item. Bullets and numbering are removed.',
  },
  text: { name: 'text', label: 'Item text' },
  sectionKey: { name: 'sectionKey', label: 'Section', isOptional: true },
  guidance: {
    name: 'guidance',
    label: 'Guidance',
    hint: 'What to look for, or how to measure.',
    isOptional: true,
  },
  regulationReference: {
    name: 'regulationReference',
    label: 'Regulation reference',
    isOptional: true,
  },
  answerType: {
    name: 'answerType',
    label: 'Answer type',
    options: ANSWER_TYPES.map((value) => ({ value, label: ANSWER_TYPE_LABELS[value] })),
  },
  allowsNotApplicable: { name: 'allowsNotApplicable', label: 'Allow N/A' },
  unit: { name: 'unit', label: 'Unit', isOptional: true },
  minimum: {
    name: 'minimum',
    label: 'Lower limit',
    hint: 'A lower number fails.',
    isOptional: true,
  },
  maximum: {
    name: 'maximum',
    label: 'Upper limit',
    hint: 'A higher number fails.',
    isOptional: true,
  },
  options: { name: 'options', label: 'Options' },
  critical: { name: 'critical', label: 'Critical', hint: 'A Fail suggests Non-compliant.' },
  requiresPhotoOnFail: { name: 'requiresPhotoOnFail', label: 'Require a photo' },
  requiresNoteOnFail: { name: 'requiresNoteOnFail', label: 'Require a note' },
  correctiveAction: {
    name: 'correctiveAction',
    label: 'Corrective action',
    hint: 'Fills in the work item.',
    isOptional: true,
  },
  daysToFix: { name: 'daysToFix', label: 'Days to fix', isOptional: true },
  condition: { name: 'condition.itemKey', label: 'Depends on', isOptional: true },
  conditionAnswer: {
    name: 'condition.equals',
    label: 'Ask when the answer is',
    hint: 'Otherwise this item is hidden and not counted.',
  },
  versionNote: {
    name: 'versionNote',
    label: 'Note',
    hint: 'Kept in the version history.',
    isOptional: true,
  },
} as const;

export function listSectionOptions({ sections }: TemplateContent): FieldOption[] {
  return sections.map(({ key, title }) => ({ value: key, label: title }));
}

/**
 * The items that the item `key` can depend on once it is saved in `sectionKey`. The current
 * `sourceKey` is listed even when it is invalid, so that the form shows what must change.
 */
export function listConditionSources(
  content: TemplateContent,
  values: { key: string; sectionKey: string | null; sourceKey: string | null },
): FieldOption[] {
  const { key, sourceKey } = values;
  const sectionKey = values.sectionKey || undefined;
  const { items } = putItem(content, { key, sectionKey, text: '', requiresPhotoOnFail: false });
  const sources: { key: string; text: string }[] = items
    .slice(
      0,
      items.findIndex((item) => item.key === key),
    )
    .filter((item) => item.answerType !== 'text' && isAnswerInScope(content, item, sectionKey));
  if (sourceKey && !sources.some((source) => source.key === sourceKey)) {
    sources.push(findItem(content, sourceKey) ?? { key: sourceKey, text: 'A removed item' });
  }
  return sources.map((source) => ({ value: source.key, label: truncateText(source.text, 100) }));
}
