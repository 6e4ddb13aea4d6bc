import { createContext, useCallback, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { IoCloseOutline } from 'react-icons/io5';
import { Notice } from './Notice';
import type { NoticeTone } from './Notice';
import { useRequiredContext } from './use-required-context';

const TOAST_DURATION_MS = 4000;

interface Toast {
  message: string;
  tone: NoticeTone;
}

/** `tone` defaults to `success`. An error stays until the next toast, a warning until dismissed. */
type ShowToast = (message: string, tone?: NoticeTone) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toasts, setToasts] = useState<Toast[]>([]);

  const dismissToast = useCallback((toast: Toast) => {
    setToasts((current) => current.filter((other) => other !== toast));
  }, []);

  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => {
      const toast = { message, tone };
      setToasts((current) => [
        ...current.filter((other) => other.message !== message && other.tone === 'warning'),
        toast,
      ]);
      if (tone === 'success' || tone === 'info')
        setTimeout(() => dismissToast(toast), TOAST_DURATION_MS);
    },
    [dismissToast],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      <div
        aria-live="polite"
        className="fixed bottom-6 left-1/2 z-50 w-max max-w-[min(32rem,90vw)] -translate-x-1/2 space-y-2 print:hidden"
      >
        {toasts.map((toast) => (
          <Notice
            key={toast.message}
            tone={toast.tone}
            className="font-medium shadow-lg"
            action={
              <button
                type="button"
                aria-label="Dismiss"
                className="-m-1 rounded p-1"
                onClick={() => dismissToast(toast)}
              >
                <IoCloseOutline aria-hidden size={20} />
              </button>
            }
          >
            {toast.message}
          </Notice>
        ))}
      </div>
    </ToastContext>
  );
}
