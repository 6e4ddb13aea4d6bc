import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from './ActionButton';
import { BottomBar, useBottomInset } from './BottomBar';
import { Button } from './Button';
import type { Action } from './Button';
import { EmptyState, LoadingState } from './ScreenStates';
import type { EmptyStateProps } from './ScreenStates';
import { SearchBar } from './SearchBar';
import type { SearchBarProps } from './SearchBar';

export const NO_MATCHES_STATE: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No matches',
  message: 'Try a different search or filter.',
};

interface ListScreenProps<Item> {
  /** Already searched, filtered and sorted. */
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Lets FlashList recycle rows of different shapes separately. */
  getItemType?: (item: Item) => string;
  /** Shown when there are no `items` and no search text. */
  empty: EmptyStateProps;
  /** Shows a spinner instead of `empty`. */
  isLoading?: boolean;
  header?: ReactNode;
  search?: SearchBarProps;
  /** Usually a `ChipGroup`. */
  filters?: ReactNode;
  /** A round button beside `search`, or a full-width button when there is no search. */
  action?: Action;
  /** Further controls for the bottom bar. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A long list with its search, filters and main action at the bottom, within thumb reach. */
export function ListScreen<Item>(props: ListScreenProps<Item>): ReactElement {
  const { items, renderItem, header, search, filters, action, footer, onRefresh } = props;
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasBottomBar = Boolean(search || filters || action || footer);

  function refreshItems(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <View className="flex-1 bg-page">
      <FlashList
        data={items}
        keyExtractor={props.getKey}
        getItemType={props.getItemType}
        renderItem={({ item }) => <View className="px-4 pb-3">{renderItem(item)}</View>}
        ListHeaderComponent={header ? <View className="gap-3 px-4 pb-3">{header}</View> : null}
        ListEmptyComponent={
          props.isLoading ? (
            <LoadingState />
          ) : (
            <EmptyState {...(search?.value.trim() ? NO_MATCHES_STATE : props.empty)} />
          )
        }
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
        <BottomBar>
          {Boolean(filters) && <View className="-my-1.5">{filters}</View>}
          {search ? (
            <View className="flex-row items-center gap-3">
              <View className="flex-1">
                <SearchBar {...search} />
              </View>
              {action && <ActionButton {...action} />}
            </View>
          ) : (
            action && <Button icon="add-outline" {...action} />
          )}
          {footer}
        </BottomBar>
      )}
    </View>
  );
}
