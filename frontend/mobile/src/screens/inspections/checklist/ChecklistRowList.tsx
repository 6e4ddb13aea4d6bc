import { FlashList, useLayoutState } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { createContext, memo, useContext } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import useLatestCallback from 'use-latest-callback';
import { useShallow } from 'zustand/react/shallow';
import { useDrawDistance } from '../../../components';
import { useChecklistState } from './checklist-store';
import type { ChecklistStore } from './checklist-store';
import { getRowType } from './rows';
import type { ChecklistRow } from './rows';

/** Keeps the caret clear of the toolbar, which sits above the keyboard, with room for an error line. */
const KEYBOARD_OFFSET = 128;

interface ListContent {
  renderRow: (row: ChecklistRow) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

interface ListProps {
  store: ChecklistStore;
  /** Called once the list can scroll. */
  onLoad?: () => void;
  ref: Ref<FlashListRef<string>>;
}

const ContentContext = createContext<ListContent>({ renderRow: () => null });

function Row({ store, rowKey }: { store: ChecklistStore; rowKey: string }): ReactNode {
  const { renderRow } = useContext(ContentContext);
  const row = useChecklistState(store, ({ rows }) => rows.find(({ key }) => key === rowKey));
  return row && renderRow(row);
}

function Header(): ReactNode {
  const { header } = useContext(ContentContext);
  // FlashList notices when a row changes its height, but not when the header does.
  const [, reportHeight] = useLayoutState(0);
  return header ? (
    <View
      className="gap-3 px-4 pt-4"
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
    >
      {header}
    </View>
  ) : null;
}

function Footer(): ReactElement {
  return <View className="gap-3 p-4">{useContext(ContentContext).footer}</View>;
}

function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />;
}

const KeyList = memo(function KeyList({ store, ...listProps }: ListProps): ReactElement {
  const rowKeys = useChecklistState(
    store,
    useShallow(({ rows }) => rows.map(({ key }) => key)),
  );
  const drawDistanceProps = useDrawDistance(rowKeys);
  return (
    <FlashList
      {...listProps}
      {...drawDistanceProps}
      data={rowKeys}
      keyExtractor={(rowKey) => rowKey}
      getItemType={getRowType}
      renderItem={({ item }) => (
        <View className="px-4 pt-3">
          <Row store={store} rowKey={item} />
        </View>
      )}
      renderScrollComponent={renderScrollView}
      ListHeaderComponent={Header}
      ListFooterComponent={Footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
});

/**
 * FlashList gets only the keys of the rows, and the content goes around it through a context. An edit
 * therefore renders the list and its scroll view only when it shows or hides an item.
 */
export function ChecklistRowList({
  ref,
  store,
  onLoad,
  ...content
}: ListProps & ListContent): ReactElement {
  const reportLoad = useLatestCallback(() => onLoad?.());
  return (
    <ContentContext value={content}>
      <KeyList ref={ref} store={store} onLoad={reportLoad} />
    </ContentContext>
  );
}
