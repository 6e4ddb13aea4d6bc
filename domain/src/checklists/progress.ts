import type { Question, QuestionGroup } from './layout';

export interface Progress {
  answeredCount: number;
  failedCount: number;
  totalCount: number;
}

export function calculateProgress(questions: readonly Question[]): Progress {
  return {
    answeredCount: questions.filter(({ isAnswered }) => isAnswered).length,
    failedCount: questions.filter(({ answer }) => answer === 'fail').length,
    totalCount: questions.length,
  };
}

/** For example "12 of 38 answered, 2 failed". */
export function describeProgress({ answeredCount, failedCount, totalCount }: Progress): string {
  const answeredText = `${answeredCount} of ${totalCount} answered`;
  return failedCount > 0 ? `${answeredText}, ${failedCount} failed` : answeredText;
}

export function describeGroupProgress({ questions }: QuestionGroup): string {
  return describeProgress(calculateProgress(questions));
}

/** The first unanswered question after `currentKey`. The search wraps around to the start. */
export function findNextUnanswered(
  questions: readonly Question[],
  currentKey: string | null,
): Question | null {
  const startIndex = questions.findIndex(({ responseKey }) => responseKey === currentKey) + 1;
  return (
    [...questions.slice(startIndex), ...questions].find(({ isAnswered }) => !isAnswered) ?? null
  );
}
