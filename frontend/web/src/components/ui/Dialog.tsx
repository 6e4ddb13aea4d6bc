import clsx from 'clsx';
import { useId, useLayoutEffect, useRef } from 'react';
import type { ReactElement, ReactNode, SyntheticEvent } from 'react';
import { createPortal } from 'react-dom';
import { IoCloseOutline } from 'react-icons/io5';
import { IconButton } from './Button';

const SIZE_CLASSES = { small: 'max-w-md', medium: 'max-w-2xl', large: 'max-w-5xl' };
const INITIAL_FOCUS_SELECTOR = '[data-autofocus], input:enabled, select:enabled, textarea:enabled';

export interface DialogProps {
  title: string;
  size?: keyof typeof SIZE_CLASSES;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A modal that is open while it is mounted. */
export function Dialog({
  title,
  size = 'medium',
  footer,
  onClose,
  children,
}: DialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>(INITIAL_FOCUS_SELECTOR)?.focus();
    return () => dialog?.close();
  }, []);

  function requestClose(event: SyntheticEvent): void {
    if (event.defaultPrevented) return;
    event.preventDefault();
    onClose();
  }

  return createPortal(
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      // Browsers do not let a page prevent a repeated `cancel`, so Escape is handled before it.
      onKeyDown={(event) => event.key === 'Escape' && requestClose(event)}
      onCancel={(event) => event.target === event.currentTarget && requestClose(event)}
      className={clsx(
        'max-h-[calc(100dvh-3rem)] w-[calc(100%-2rem)] flex-col rounded-2xl border bg-card text-foreground shadow-2xl backdrop:bg-black/50 open:flex',
        SIZE_CLASSES[size],
      )}
    >
      <div className="flex items-start justify-between gap-4 px-6 pb-2 pt-5">
        <h2 id={titleId} className="min-w-0 text-heading">
          {title}
        </h2>
        <IconButton icon={IoCloseOutline} label="Close" className="-my-1 -mr-2" onClick={onClose} />
      </div>
      <div className="min-h-0 overflow-y-auto px-6 pb-6 pt-2">{children}</div>
      {footer && <div className="flex justify-end gap-2 border-t px-6 py-4">{footer}</div>}
    </dialog>,
    document.body,
  );
}
