/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every search keystroke.
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/use-palette';
import { useBottomInset } from './BottomBar';
import { ListControls } from './ListControls';
import type { ListControlsProps } from './ListControls';
import { PagedList } from './PagedList';
import { EmptyState, LoadingState } from './ScreenStates';
import type { EmptyStateProps } from './ScreenStates';

export interface ListScreenProps<Item> extends ListControlsProps {
  /** Already searched, filtered and sorted. */
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Lets FlashList recycle rows of different shapes separately. */
  getItemType?: (item: Item) => string;
  empty: EmptyStateProps;
  /** Shows a spinner instead of `empty`. */
  isLoading?: boolean;
  header?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  listRef?: Ref<FlashListRef<Item>>;
}

/** A long list with its search, filters and main action at the bottom, within thumb reach. */
export function ListScreen<Item>(props: ListScreenProps<Item>): ReactElement {
  const { items, renderItem, header, search, filters, action, footer, onRefresh } = props;
  const palette = usePalette();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasBottomBar = Boolean(search || filters || action || footer);
  const renderRow = useCallback(
    ({ item }: { item: Item }) => <View style={styles.row}>{renderItem(item)}</View>,
    [renderItem],
  );

  function refreshItems(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <View style={{ flex: 1, backgroundColor: palette.page }}>
      <PagedList
        ref={props.listRef}
        data={items}
        keyExtractor={props.getKey}
        getItemType={props.getItemType}
        renderItem={renderRow}
        ListHeaderComponent={
          header ? <View style={[styles.row, styles.header]}>{header}</View> : null
        }
        ListEmptyComponent={props.isLoading ? <LoadingState /> : <EmptyState {...props.empty} />}
        contentContainerStyle={{
          paddingTop: 16,
          paddingBottom: hasBottomBar ? 4 : bottomInset + 4,
        }}
        // By default FlashList anchors the first visible row, which hides a row added above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshing={isRefreshing}
        onRefresh={onRefresh && refreshItems}
      />
      {hasBottomBar && (
        <ListControls search={search} filters={filters} action={action} footer={footer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingBottom: 12 },
  header: { gap: 12 },
});
