import { suggestResult } from '@siltline/domain/checklists';
import type { QuestionGroup } from '@siltline/domain/checklists';
import type { InspectionResult } from '@siltline/domain/schemas';
import { useSyncExternalStore } from 'react';
import { buildRows } from './rows';
import type { ChecklistRow } from './rows';

export interface ChecklistState {
  groups: QuestionGroup[];
  rows: ChecklistRow[];
  suggestedResult: InspectionResult;
}

/** Each part of a checklist subscribes to what it shows, so an answer renders none of their parents. */
export interface ChecklistStore {
  subscribe(listener: () => void): () => void;
  getState(): ChecklistState;
}

interface ChecklistSource<Content> extends Pick<ChecklistStore, 'subscribe'> {
  /** What holds the answers. It must keep its identity until they change. */
  getContent(): Content;
  buildGroups(content: Content): QuestionGroup[];
}

/** The state is derived when it is read, so it changes in the same commit as its source. */
export function createChecklistStore<Content>({
  subscribe,
  getContent,
  buildGroups,
}: ChecklistSource<Content>): ChecklistStore {
  let content: Content | undefined;
  let state: ChecklistState | undefined;

  function getState(): ChecklistState {
    const currentContent = getContent();
    if (!state || currentContent !== content) {
      const groups = buildGroups(currentContent);
      state = {
        groups,
        rows: buildRows(groups, state?.rows),
        suggestedResult: suggestResult(groups),
      };
      content = currentContent;
    }
    return state;
  }

  return { subscribe, getState };
}

export function useChecklistState<Value>(
  store: ChecklistStore,
  selectValue: (state: ChecklistState) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}
