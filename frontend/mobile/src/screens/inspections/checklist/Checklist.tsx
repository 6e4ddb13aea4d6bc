import type { FlashListRef } from '@shopify/flash-list';
import { describeGroupProgress, getGroupTitle } from '@siltline/domain/checklists';
import type { ResponseChange } from '@siltline/domain/checklists';
import { getResponseKey } from '@siltline/domain/schemas';
import { memo, useCallback, useImperativeHandle, useRef, useState } from 'react';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { BulkPassButton } from './BulkPassButton';
import { useChecklistState } from './checklist-store';
import type { ChecklistStore } from './checklist-store';
import { ChecklistRowList } from './ChecklistRowList';
import { ChecklistToolbar } from './ChecklistToolbar';
import { GroupHeading } from './GroupHeading';
import type { ChecklistItemProps } from './ItemCard';
import { ProgressHeader } from './ProgressHeader';
import type { ChecklistRow } from './rows';
import { SectionSheet } from './SectionSheet';
import { useChecklistScroller } from './use-checklist-scroller';
import type { ChecklistScroller } from './use-checklist-scroller';
import { TypedTextsContext } from './use-typed-text';

type MemoizedItemProps = ChecklistItemProps & Pick<ChecklistProps, 'ItemComponent'>;

const MemoizedItem = memo(({ ItemComponent, ...props }: MemoizedItemProps) => (
  <ItemComponent {...props} />
));

interface ChecklistProps extends Pick<ChecklistItemProps, 'showsErrors' | 'onChange'> {
  store: ChecklistStore;
  ItemComponent: ComponentType<ChecklistItemProps>;
  /** Shown beside the progress. */
  badge?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  onSubmit: () => void;
  /** Called once the list can scroll. */
  onLoad?: () => void;
  ref?: Ref<ChecklistScroller>;
}

/** Fills its parent and reads no records. A new `onChange` renders every mounted item again. */
export function Checklist(props: ChecklistProps): ReactElement {
  const { store, ItemComponent, showsErrors, header, footer, onChange } = props;
  const isComplete = useChecklistState(store, ({ groups }) =>
    groups.every(({ questions }) => questions.every(({ isAnswered }) => isAnswered)),
  );
  const listRef = useRef<FlashListRef<string>>(null);
  const { scroller, targetKey } = useChecklistScroller(listRef, store);
  const [bulkPassesByRowKey, setBulkPassesByRowKey] = useState<Record<string, ResponseChange[]>>(
    {},
  );
  const [typedTexts] = useState(() => new Map<string, string>());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = useCallback(() => setIsSheetOpen(true), []);
  useImperativeHandle(props.ref, () => scroller, [scroller]);

  const changeResponses = useCallback(
    (changes: ResponseChange[]) => {
      for (const change of changes) scroller.setCurrentKey(getResponseKey(change));
      onChange(changes);
    },
    [scroller, onChange],
  );

  function renderRow(row: ChecklistRow): ReactElement {
    switch (row.type) {
      case 'group_start':
        return (
          <GroupHeading
            title={getGroupTitle(row.group)}
            progressText={describeGroupProgress(row.group)}
          />
        );
      case 'question':
        return (
          <MemoizedItem
            // A recycled row must not carry typed text or an open camera over to another item.
            key={row.key}
            ItemComponent={ItemComponent}
            question={row.question}
            isTarget={row.question.responseKey === targetKey}
            showsErrors={showsErrors}
            onChange={changeResponses}
          />
        );
      case 'group_end':
        return (
          <BulkPassButton
            group={row.group}
            appliedChanges={bulkPassesByRowKey[row.key]}
            onPass={(changes) => {
              setBulkPassesByRowKey({ ...bulkPassesByRowKey, [row.key]: changes });
              changeResponses(changes);
            }}
            onUndo={(changes) => {
              setBulkPassesByRowKey({ ...bulkPassesByRowKey, [row.key]: [] });
              onChange(changes);
            }}
          />
        );
    }
  }

  return (
    <View className="flex-1 bg-page">
      <ProgressHeader store={store} badge={props.badge} />
      <TypedTextsContext value={typedTexts}>
        <ChecklistRowList
          ref={listRef}
          store={store}
          renderRow={renderRow}
          header={header}
          footer={footer}
          onLoad={props.onLoad}
        />
      </TypedTextsContext>
      <ChecklistToolbar
        isComplete={isComplete}
        onOpenSections={openSheet}
        onNext={scroller.scrollToNextUnanswered}
        onSubmit={props.onSubmit}
      />
      {isSheetOpen && (
        <SectionSheet store={store} scroller={scroller} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
