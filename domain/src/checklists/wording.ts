import type { Answer, ChecklistItem } from '../schemas';
import { formatEnumValue, joinDetails } from '../text';
import type { Question, QuestionGroup } from './layout';

export function getGroupTitle({ section, bmp }: QuestionGroup): string {
  const title = section?.title ?? 'Checklist';
  return bmp ? `${title}: ${bmp.name}` : title;
}

function formatMeasurement(value: number, { unit }: ChecklistItem): string {
  if (!unit) return String(value);
  return unit === '%' ? `${value}%` : `${value} ${unit}`;
}

/** The number with its unit, the chosen option or the text. `null` for other items and for N/A. */
export function describeValue({ item, response, answer, isAnswered }: Question): string | null {
  const hasValue =
    (item.answerType ?? 'pass_fail') !== 'pass_fail' && isAnswered && answer !== 'na';
  const value = hasValue ? response?.value : null;
  return typeof value === 'number' ? formatMeasurement(value, item) : (value ?? null);
}

/** The answer to display. A number without limits is recorded and not judged, so it has none. */
export function getDisplayedAnswer({ item, answer }: Question): Answer | null {
  const isUnjudged = answer === 'pass' && item.answerType === 'number' && !describeLimits(item);
  return isUnjudged ? null : answer;
}

/** For example "Pass", "Fail: 14 in" or "Not answered". */
export function describeAnswer(question: Question): string {
  const displayedAnswer = getDisplayedAnswer(question);
  const parts = [displayedAnswer && formatEnumValue(displayedAnswer), describeValue(question)];
  return parts.filter(Boolean).join(': ') || 'Not answered';
}

/** The status for a question's badge. A value that is only recorded has none. */
export function getAnswerStatus(question: Question): string | null {
  return question.isAnswered ? getDisplayedAnswer(question) : 'not_answered';
}

export function describeLimits(item: ChecklistItem): string | null {
  const { answerType, minimum, maximum } = item;
  if (answerType !== 'number') return null;
  if (maximum === undefined) {
    return minimum === undefined ? null : `Passes at ${formatMeasurement(minimum, item)} or more`;
  }
  return minimum === undefined
    ? `Passes at ${formatMeasurement(maximum, item)} or less`
    : `Passes from ${minimum} to ${formatMeasurement(maximum, item)}`;
}

/** For example "None, Gullies (fails)". Empty for an item without options. */
export function describeOptions({ options = [] }: ChecklistItem): string {
  return options.map(({ label, fails }) => (fails ? `${label} (fails)` : label)).join(', ');
}

/** What an item was judged by, such as "Critical · Passes at 6 in or less · Permit 4.2". */
export function describeCriteria(item: ChecklistItem): string {
  const options = item.answerType === 'choice' && `Options: ${describeOptions(item)}`;
  return joinDetails(
    item.critical && 'Critical',
    describeLimits(item),
    options,
    item.regulationReference,
  );
}
