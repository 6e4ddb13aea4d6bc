import { useMemo } from 'react';
import { useSession } from '../../session/SessionProvider';

export interface DraftStorage<Draft> {
  readDraft: () => Draft | null;
  writeDraft: (draft: Draft) => void;
  clearDraft: () => void;
}

/** Keeps one user's unsaved input in this browser tab, through a reload, a crash or a sign-out. */
export function useDraftStorage<Draft>(draftName: string): DraftStorage<Draft> {
  const storageKey = `siltline.draft.${useSession().user.id}.${draftName}`;
  return useMemo(
    () => ({
      readDraft: () => JSON.parse(sessionStorage.getItem(storageKey) ?? 'null') as Draft | null,
      writeDraft: (draft) => sessionStorage.setItem(storageKey, JSON.stringify(draft)),
      clearDraft: () => sessionStorage.removeItem(storageKey),
    }),
    [storageKey],
  );
}
