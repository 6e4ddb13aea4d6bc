/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every search keystroke.
import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { ScrollView } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useShallow } from 'zustand/react/shallow';
import { useDrawDistance } from './use-draw-distance';

const PAGE_SIZE = 50;
/** In list heights, so that the next page is there before a fling reaches it. */
const NEXT_PAGE_THRESHOLD = 5;
/** A row that waits off screen to be recycled still renders with each new `data`. */
const RECYCLE_POOL_SIZE = 2;

interface PagedListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  ref?: Ref<FlashListRef<Item>>;
}

/** FlashList animates whichever scroll view it gets, so its animated default is wrapped twice. */
function renderScrollView(props: ScrollViewProps): ReactElement {
  return <ScrollView {...props} scrollEventThrottle={16} />;
}

/**
 * FlashList calculates a layout for every item that it gets, so this gives it `data` by the page.
 * It renders, in two commits, only when those items or the identity of another prop have changed.
 */
export function PagedList<Item>({ data, ...listProps }: PagedListProps<Item>): ReactElement {
  const [itemLimit, setItemLimit] = useState(PAGE_SIZE);
  const drawDistanceProps = useDrawDistance(data);
  const getLoadedItems = useShallow((items: readonly Item[]) => items.slice(0, itemLimit));
  const addPage = useLatestCallback(() => setItemLimit(itemLimit + PAGE_SIZE));

  return (
    <FlashList
      {...listProps}
      {...drawDistanceProps}
      data={getLoadedItems(data)}
      maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
      renderScrollComponent={renderScrollView}
      // FlashList calls this only once for the same items, so it must wait until a next page exists.
      onEndReached={itemLimit < data.length ? addPage : undefined}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
    />
  );
}
