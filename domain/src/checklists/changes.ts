import { createNumberSchema, getResponseKey, isBlank } from '../schemas';
import type { ChecklistResponse } from '../schemas';
import { evaluateAnswer } from './layout';
import type { Question, QuestionGroup } from './layout';

type ResponseValues = Partial<Omit<ChecklistResponse, 'key' | 'bmpId'>>;

/** Holds only the changed values, so that it cannot revert a change that is still being saved. */
export type ResponseChange = Pick<ChecklistResponse, 'key' | 'bmpId'> & ResponseValues;

export const measurementSchema = createNumberSchema(
  Number.isFinite,
  'Enter a number, such as 3.2.',
);

export function createResponseChange(
  { item, bmp }: Question,
  values: ResponseValues,
): ResponseChange {
  return { key: item.key, bmpId: bmp?.id ?? null, ...values };
}

/**
 * Sets a number, option label or text, with the answer that it amounts to. Input that is not yet a
 * valid number is kept as text, and leaves a number item unanswered.
 */
export function createValueChange(question: Question, input: string): ResponseChange {
  const { item } = question;
  const measurement = item.answerType === 'number' ? measurementSchema.safeParse(input).data : null;
  const value = isBlank(input) ? null : (measurement ?? input);
  const answer = evaluateAnswer(item, { answer: null, value });
  return createResponseChange(question, { value, answer });
}

/** Returns the complete response for each of `changes`. */
export function resolveResponseChanges(
  responses: readonly ChecklistResponse[],
  changes: readonly ResponseChange[],
): ChecklistResponse[] {
  const responsesByKey = new Map(responses.map((response) => [getResponseKey(response), response]));
  return changes.map((change) => ({
    answer: null,
    note: '',
    photoIds: [],
    ...responsesByKey.get(getResponseKey(change)),
    ...change,
  }));
}

/** Returns all of `responses`, with `changes` applied. */
export function applyResponseChanges(
  responses: readonly ChecklistResponse[],
  changes: readonly ResponseChange[],
): ChecklistResponse[] {
  const changedKeys = new Set(changes.map(getResponseKey));
  return [
    ...responses.filter((response) => !changedKeys.has(getResponseKey(response))),
    ...resolveResponseChanges(responses, changes),
  ];
}

/** The questions that "pass the rest" answers. A number, choice or text has no value to assume. */
function listPassableQuestions({ questions }: QuestionGroup): Question[] {
  return questions.filter(
    ({ item, isAnswered }) => !isAnswered && (item.answerType ?? 'pass_fail') === 'pass_fail',
  );
}

export function createBulkPassChanges(group: QuestionGroup): ResponseChange[] {
  return listPassableQuestions(group).map((question) =>
    createResponseChange(question, { answer: 'pass' }),
  );
}

/** Clears the answers of `bulkPassChanges`, except those that the inspector has changed since. */
export function createBulkPassUndoChanges(
  { questions }: QuestionGroup,
  bulkPassChanges: readonly ResponseChange[],
): ResponseChange[] {
  const passedKeys = new Set(bulkPassChanges.map(getResponseKey));
  return questions
    .filter(({ responseKey, answer }) => passedKeys.has(responseKey) && answer === 'pass')
    .map((question) => createResponseChange(question, { answer: null }));
}
