import { useMemo } from 'react';
import { useSession } from '../../session/SessionProvider';

export interface DraftStorage<Draft> {
  readDraft: () => Draft | null;
  writeDraft: (draft: Draft) => void;
  clearDraft: () => void;
}

/** Keeps one user's unsaved input through a reload, a crash or a sign-out. By default, in this tab only. */
export function useDraftStorage<Draft>(
  draftName: string,
  storage = sessionStorage,
): DraftStorage<Draft> {
  const storageKey = `siltline.draft.${useSession().user.id}.${draftName}`;
  return useMemo(
    () => ({
      readDraft: () => JSON.parse(storage.getItem(storageKey) ?? 'null') as Draft | null,
      writeDraft: (draft) => storage.setItem(storageKey, JSON.stringify(draft)),
      clearDraft: () => storage.removeItem(storageKey),
    }),
    [storage, storageKey],
  );
}
