import { createContext, useCallback, useContext, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmOptions {
  title: string;
  message?: string;
  /** Shown below `message`. */
  content?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          message={request.message}
          onDismiss={() => resolveRequest(false)}
          actions={
            <>
              <Button
                variant="text"
                label={request.cancelLabel ?? 'Cancel'}
                onPress={() => resolveRequest(false)}
              />
              <Button
                variant={request.isDestructive ? 'danger' : 'primary'}
                label={request.confirmLabel}
                onPress={() => resolveRequest(true)}
              />
            </>
          }
        >
          {request.content}
        </Dialog>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor.');
  return confirm;
}
