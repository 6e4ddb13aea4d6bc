import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';

/** Shown along the top of the window while the code of a page or dialog loads. */
export function LoadingBar(): ReactElement {
  return createPortal(
    <div
      role="progressbar"
      aria-label="Loading"
      className="fixed inset-x-0 top-0 z-50 h-1 bg-primary motion-safe:animate-pulse"
    />,
    document.body,
  );
}
