import { isBlank } from '../schemas';
import type { AnswerType, ChecklistItem } from '../schemas';

/** What an absent field of an item means. */
export const ITEM_DEFAULTS: Partial<ChecklistItem> = {
  answerType: 'pass_fail',
  allowsNotApplicable: true,
  critical: false,
  requiresPhotoOnFail: false,
  requiresNoteOnFail: false,
};

const NUMBER_FIELDS = ['unit', 'minimum', 'maximum'];
const FAILURE_FIELDS = [
  'critical',
  'requiresPhotoOnFail',
  'requiresNoteOnFail',
  'correctiveAction',
  'daysToFix',
];

const UNUSED_FIELDS: Record<AnswerType, string[]> = {
  pass_fail: [...NUMBER_FIELDS, 'options'],
  number: ['options'],
  choice: NUMBER_FIELDS,
  text: [...NUMBER_FIELDS, 'options', ...FAILURE_FIELDS],
};

/** Drops the fields that are blank, hold their default, or mean nothing for the answer type. */
export function omitUnusedFields(values: { answerType?: AnswerType }): Record<string, unknown> {
  const unusedFields = UNUSED_FIELDS[values.answerType ?? 'pass_fail'];
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) =>
        !isBlank(value) &&
        value !== ITEM_DEFAULTS[field as keyof ChecklistItem] &&
        !unusedFields.includes(field),
    ),
  );
}
