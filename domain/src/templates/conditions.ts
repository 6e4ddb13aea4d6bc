import type { Answer, ChecklistItem } from '../schemas';
import { formatEnumValue } from '../text';
import { findSection } from './content';
import type { TemplateOutline } from './content';

export interface FieldOption {
  value: string;
  label: string;
}

function listPossibleAnswers(item: ChecklistItem): Answer[] {
  const { answerType = 'pass_fail', options = [], minimum, maximum } = item;
  if (answerType === 'text') return [];
  const canPass = answerType !== 'choice' || options.some((option) => !option.fails);
  const canFail = {
    pass_fail: true,
    number: minimum !== undefined || maximum !== undefined,
    choice: options.some((option) => option.fails),
  }[answerType];
  const answers = [
    canPass && 'pass',
    canFail && 'fail',
    item.allowsNotApplicable !== false && 'na',
  ] as const;
  return answers.filter((answer) => answer !== false);
}

/** The values of `condition.equals` that an answer to `source` can meet. */
export function listConditionAnswers(source: ChecklistItem | undefined): FieldOption[] {
  if (!source) return [];
  const isChoice = source.answerType === 'choice';
  const optionLabels = isChoice ? (source.options ?? []).map(({ label }) => label) : [];
  const answerLabels = isChoice
    ? { pass: 'Any passing option', fail: 'Any failing option', na: 'N/A' }
    : null;
  return [
    ...optionLabels.map((label) => ({ value: label, label })),
    ...listPossibleAnswers(source)
      .filter((answer) => !optionLabels.includes(answer))
      .map((answer) => ({
        value: answer,
        label: answerLabels?.[answer] ?? formatEnumValue(answer),
      })),
  ];
}

/** An item in a repeated section has one answer for each BMP, so only that section can depend on it. */
export function isAnswerInScope(
  outline: TemplateOutline,
  source: ChecklistItem,
  sectionKey: string | undefined,
): boolean {
  return (
    source.sectionKey === sectionKey || !findSection(outline, source.sectionKey)?.repeatsPerBmp
  );
}
