import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { ScrollView } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { useDrawDistance } from './use-draw-distance';

const PAGE_SIZE = 50;
/** In list heights, so that the next page is there before a fling reaches it. */
const NEXT_PAGE_THRESHOLD = 5;

interface PagedListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  ref?: Ref<FlashListRef<Item>>;
}

/** FlashList animates whichever scroll view it gets, so its animated default is wrapped twice. */
function renderScrollView(props: ScrollViewProps): ReactElement {
  return <ScrollView {...props} scrollEventThrottle={16} />;
}

/** FlashList calculates a layout for every item that it gets, so this gives it `data` by the page. */
export function PagedList<Item>({ data, ...listProps }: PagedListProps<Item>): ReactElement {
  const [itemLimit, setItemLimit] = useState(PAGE_SIZE);
  const drawDistanceProps = useDrawDistance(data);
  const items = useMemo(() => data.slice(0, itemLimit), [data, itemLimit]);

  function addPage(): void {
    if (itemLimit < data.length) setItemLimit(itemLimit + PAGE_SIZE);
  }

  return (
    <FlashList
      {...listProps}
      {...drawDistanceProps}
      data={items}
      renderScrollComponent={renderScrollView}
      onEndReached={addPage}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
    />
  );
}
