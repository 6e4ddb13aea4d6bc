import type { Question, QuestionGroup } from '@siltline/domain/checklists';

export type ChecklistRow =
  | { type: 'group_start' | 'group_end'; key: string; group: QuestionGroup }
  | { type: 'question'; key: string; question: Question };

/** Flattens `groups` for a virtualized list. */
export function buildRows(groups: QuestionGroup[]): ChecklistRow[] {
  return groups.flatMap((group): ChecklistRow[] => [
    { type: 'group_start', key: `start/${group.groupKey}`, group },
    ...group.questions.map((question): ChecklistRow => ({
      type: 'question',
      key: `item/${question.responseKey}`,
      question,
    })),
    { type: 'group_end', key: `end/${group.groupKey}`, group },
  ]);
}
