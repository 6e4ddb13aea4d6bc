/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every search keystroke.
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/use-palette';
import { useBottomInset } from './BottomBar';
import { ListControls } from './ListControls';
import type { ListControlsProps } from './ListControls';
import { ListOverlay } from './ListOverlay';
import { PagedList } from './PagedList';
import { EmptyState, LoadingState } from './ScreenStates';
import type { EmptyStateProps } from './ScreenStates';
import { useRefreshControl } from './use-refresh-control';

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
  /** Shown instead of the list, whose rows stay mounted. */
  overlay?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  listRef?: Ref<FlashListRef<Item>>;
}

const KEYBOARD_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;

/** By default FlashList anchors the first visible row, which hides a row added above it. */
const NO_ANCHORING = { disabled: true };

/**
 * A long list with its search, filters and main action at the bottom, within thumb reach.
 * The props of `PagedList` are memoized, so that a search that finds the same rows skips it.
 */
export function ListScreen<Item>(props: ListScreenProps<Item>): ReactElement {
  const { items, renderItem, header, empty, isLoading, overlay, onRefresh } = props;
  const { search, filters, action, footer } = props;
  const palette = usePalette();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const hasBottomBar = Boolean(search || filters || action || footer);
  const renderRow = useCallback(
    ({ item }: { item: Item }) => <View style={styles.row}>{renderItem(item)}</View>,
    [renderItem],
  );
  const headerRow = useMemo(
    () => (header ? <View style={[styles.row, styles.header]}>{header}</View> : null),
    [header],
  );
  const emptyState = useMemo(
    () => (isLoading ? <LoadingState /> : <EmptyState {...empty} />),
    [isLoading, empty],
  );
  const contentContainerStyle = useMemo(
    () => ({ paddingTop: 16, paddingBottom: hasBottomBar ? 4 : bottomInset + 4 }),
    [hasBottomBar, bottomInset],
  );
  const scrollProps = { ...KEYBOARD_PROPS, contentContainerStyle, refreshControl };

  return (
    <View style={{ flex: 1, backgroundColor: palette.page }}>
      <ListOverlay content={overlay && <ScrollView {...scrollProps}>{overlay}</ScrollView>}>
        <PagedList
          {...scrollProps}
          ref={props.listRef}
          data={items}
          keyExtractor={props.getKey}
          getItemType={props.getItemType}
          renderItem={renderRow}
          ListHeaderComponent={headerRow}
          ListEmptyComponent={emptyState}
          maintainVisibleContentPosition={NO_ANCHORING}
        />
      </ListOverlay>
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
