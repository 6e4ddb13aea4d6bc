import { createContext, useCallback, useEffect, useId, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { useConfirm } from '../ui/ConfirmProvider';
import { useRequiredContext } from '../ui/use-required-context';

/** Holds one entry for each editor with unsaved input. */
type DiscardHandlers = Map<string, (() => void) | undefined>;

const UnsavedChangesContext = createContext<DiscardHandlers | null>(null);

export function useDiscardConfirmation(): () => Promise<boolean> {
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: 'Discard your changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }),
    [confirm],
  );
}

/**
 * Asks before the page is left while `isDirty`. The returned function releases the guard at once,
 * for a navigation that directly follows a save.
 */
export function useUnsavedChangesGuard(isDirty: boolean, onDiscard?: () => void): () => void {
  const discardHandlers = useRequiredContext(UnsavedChangesContext, 'UnsavedChangesProvider');
  const editorId = useId();
  const releaseGuard = useCallback(
    () => void discardHandlers.delete(editorId),
    [discardHandlers, editorId],
  );

  useEffect(() => {
    if (isDirty) discardHandlers.set(editorId, onDiscard);
    return releaseGuard;
  }, [discardHandlers, editorId, isDirty, onDiscard, releaseGuard]);

  return releaseGuard;
}

/** React Router allows one blocker at a time, so all editors share this one. */
export function UnsavedChangesProvider({ children }: { children: ReactNode }): ReactElement {
  const [discardHandlers] = useState<DiscardHandlers>(() => new Map());
  const confirmDiscard = useDiscardConfirmation();
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      discardHandlers.size > 0 && currentLocation.pathname !== nextLocation.pathname,
  );

  useBeforeUnload((event) => {
    if (discardHandlers.size > 0) event.preventDefault();
  });

  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    void confirmDiscard().then((isConfirmed) => {
      if (!isConfirmed) return blocker.reset();
      for (const onDiscard of discardHandlers.values()) onDiscard?.();
      blocker.proceed();
    });
  }, [blocker, confirmDiscard, discardHandlers]);

  return <UnsavedChangesContext value={discardHandlers}>{children}</UnsavedChangesContext>;
}
