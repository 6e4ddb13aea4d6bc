import { sortNewestFirst } from '@siltline/domain/checklists';
import type { Inspection } from '@siltline/domain/schemas';
import { useShallow } from 'zustand/react/shallow';
import { useAccount, useAccountState } from '../../sync';
import type { Account } from '../../sync';

function findDrafts({ repository }: Account, userId: string): Inspection[] {
  return repository
    .findRecords('inspections', 'status', 'draft')
    .filter(({ inspectorId }) => inspectorId === userId);
}

/** Newest first. */
export function useOwnDrafts(): Inspection[] {
  const account = useAccount();
  return useAccountState(useShallow(({ user }) => sortNewestFirst(findDrafts(account, user.id))));
}

export function useOwnDraftCount(): number {
  const account = useAccount();
  return useAccountState(({ user }) => findDrafts(account, user.id).length);
}
