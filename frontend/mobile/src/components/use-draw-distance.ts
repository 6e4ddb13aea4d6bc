import type { FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Covers the gap between two rows, so that a screen reader always has a next row to move to. */
const INITIAL_DRAW_DISTANCE = 16;
const SCROLLED_DRAW_DISTANCE = 250;

/**
 * FlashList props that render rows off screen only once the list is scrolled with its current `data`.
 * New `data` thus resets the distance in the render that shows it.
 */
export function useDrawDistance(
  data: readonly unknown[],
): Pick<FlashListProps<unknown>, 'drawDistance' | 'onScroll'> {
  const [scrolledData, setScrolledData] = useState<readonly unknown[]>();
  // A cleared search brings back the same `data`, but at the top of the list.
  if (scrolledData && scrolledData !== data) setScrolledData(undefined);
  const onScroll = useLatestCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    if (nativeEvent.contentOffset.y > 0) setScrolledData(data);
  });
  return { drawDistance: scrolledData ? SCROLLED_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE, onScroll };
}
