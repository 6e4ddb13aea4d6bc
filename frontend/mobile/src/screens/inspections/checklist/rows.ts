import type { Question, QuestionGroup } from '@siltline/domain/checklists';

export type ChecklistRow =
  | { type: 'group_start' | 'group_end'; key: string; group: QuestionGroup }
  | { type: 'question'; key: string; question: Question };

/** A row's key starts with its type. */
export function getRowType(rowKey: string): string {
  return rowKey.slice(0, rowKey.indexOf('/'));
}

/** Flattens `groups` for a virtualized list. */
export function buildRows(groups: QuestionGroup[]): ChecklistRow[] {
  return groups.flatMap((group): ChecklistRow[] => [
    { type: 'group_start', key: `group_start/${group.groupKey}`, group },
    ...group.questions.map((question): ChecklistRow => ({
      type: 'question',
      key: `question/${question.responseKey}`,
      question,
    })),
    { type: 'group_end', key: `group_end/${group.groupKey}`, group },
  ]);
}
