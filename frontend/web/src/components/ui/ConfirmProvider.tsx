import { createContext, useCallback, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { useRequiredContext } from './use-required-context';

interface ConfirmOptions {
  title: string;
  message: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<
    ConfirmOptions & { resolve: (isConfirmed: boolean) => void }
  >();
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          size="small"
          onClose={() => resolveRequest(false)}
          footer={
            <>
              <Button data-autofocus onClick={() => resolveRequest(false)}>
                {request.cancelLabel ?? 'Cancel'}
              </Button>
              <Button
                variant={request.isDestructive ? 'danger' : 'primary'}
                onClick={() => resolveRequest(true)}
              >
                {request.confirmLabel}
              </Button>
            </>
          }
        >
          {request.message}
        </Dialog>
      )}
    </ConfirmContext>
  );
}
