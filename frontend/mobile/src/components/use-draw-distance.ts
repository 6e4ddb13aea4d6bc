import type { FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';

/** Covers the gap between two rows, so that a screen reader always has a next row to move to. */
const INITIAL_DRAW_DISTANCE = 16;
const SCROLLED_DRAW_DISTANCE = 250;

/** FlashList props that render rows off screen only once the list is scrolled. */
export function useDrawDistance(): Pick<FlashListProps<unknown>, 'drawDistance' | 'onScroll'> {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    drawDistance: isScrolled ? SCROLLED_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
  };
}
