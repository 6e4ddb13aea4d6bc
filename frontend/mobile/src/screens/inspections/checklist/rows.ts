import type { Question, QuestionGroup } from '@siltline/domain/checklists';

export type ChecklistRow =
  | { type: 'group_start' | 'group_end'; key: string; group: QuestionGroup }
  | { type: 'question'; key: string; question: Question };

/** A row's key starts with its type. */
export function getRowType(rowKey: string): string {
  return rowKey.slice(0, rowKey.indexOf('/'));
}

/** The other fields of a question follow from these. */
function isSameQuestion(first: Question, second: Question): boolean {
  return (
    first.response === second.response && first.item === second.item && first.bmp === second.bmp
  );
}

/** Flattens `groups` for a virtualized list. An unchanged question keeps its row of `previousRows`. */
export function buildRows(
  groups: QuestionGroup[],
  previousRows: ChecklistRow[] = [],
): ChecklistRow[] {
  const previousRowsByKey = new Map(previousRows.map((row) => [row.key, row]));

  function getQuestionRow(question: Question): ChecklistRow {
    const key = `question/${question.responseKey}`;
    const previousRow = previousRowsByKey.get(key);
    return previousRow?.type === 'question' && isSameQuestion(previousRow.question, question)
      ? previousRow
      : { type: 'question', key, question };
  }

  return groups.flatMap((group): ChecklistRow[] => [
    { type: 'group_start', key: `group_start/${group.groupKey}`, group },
    ...group.questions.map(getQuestionRow),
    { type: 'group_end', key: `group_end/${group.groupKey}`, group },
  ]);
}
