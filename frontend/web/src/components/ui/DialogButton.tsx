import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import type { ButtonStyleProps } from './Button';
import { LazyBoundary } from './LazyBoundary';

interface DialogButtonProps extends ButtonStyleProps {
  label: string;
  isInitiallyOpen?: boolean;
  children: (closeDialog: () => void) => ReactNode;
}

/** A button that mounts a dialog, which may be a lazy component. */
export function DialogButton({
  label,
  isInitiallyOpen = false,
  children,
  ...styleProps
}: DialogButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <>
      <Button {...styleProps} onClick={() => setIsOpen(true)}>
        {label}
      </Button>
      {isOpen && <LazyBoundary>{children(() => setIsOpen(false))}</LazyBoundary>}
    </>
  );
}
