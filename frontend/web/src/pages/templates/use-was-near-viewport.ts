import { useEffect, useState } from 'react';
import type { RefObject } from 'react';

/** Larger than a row or a card, so that the Tab key finds the next one's controls mounted. */
const MARGIN = '400px';

/**
 * Becomes `true` when the element first comes within `MARGIN` of the viewport. Controls are most of
 * a long checklist's elements, so they wait for this. Text does not, so that find-in-page works.
 */
export function useWasNearViewport(elementRef: RefObject<Element | null>): boolean {
  const [wasNearViewport, setWasNearViewport] = useState(false);

  useEffect(() => {
    if (wasNearViewport) return;
    const observer = new IntersectionObserver(
      (entries) => {
        if (entries.some((entry) => entry.isIntersecting)) setWasNearViewport(true);
      },
      { rootMargin: MARGIN, scrollMargin: MARGIN },
    );
    observer.observe(elementRef.current!);
    return () => observer.disconnect();
  }, [elementRef, wasNearViewport]);

  return wasNearViewport;
}
