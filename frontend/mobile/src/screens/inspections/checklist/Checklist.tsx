import type { FlashListRef } from '@shopify/flash-list';
import { describeGroupProgress, getGroupTitle } from '@siltline/domain/checklists';
import type { QuestionGroup, ResponseChange } from '@siltline/domain/checklists';
import { getResponseKey } from '@siltline/domain/schemas';
import { memo, useCallback, useImperativeHandle, useMemo, useRef, useState } from 'react';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { BulkPassButton } from './BulkPassButton';
import { ChecklistRowList } from './ChecklistRowList';
import { ChecklistToolbar } from './ChecklistToolbar';
import { GroupHeading } from './GroupHeading';
import type { ChecklistItemProps } from './ItemCard';
import { ProgressHeader } from './ProgressHeader';
import { buildRows } from './rows';
import type { ChecklistRow } from './rows';
import { SectionSheet } from './SectionSheet';
import { useChecklistScroller } from './use-checklist-scroller';
import type { ChecklistScroller } from './use-checklist-scroller';
import { TypedTextsContext } from './use-typed-text';

const ROW_CLASSES = 'px-4 pt-3';

type MemoizedItemProps = ChecklistItemProps & Pick<ChecklistProps, 'ItemComponent'>;

/** Every answer rebuilds each `question`, but the fields of the others keep their identity. */
const MemoizedItem = memo(
  ({ ItemComponent, ...props }: MemoizedItemProps) => (
    <View className={ROW_CLASSES}>
      <ItemComponent {...props} />
    </View>
  ),
  ({ question: previousQuestion, ...previousProps }, { question, ...props }) =>
    shallow(previousQuestion, question) && shallow(previousProps, props),
);

interface ChecklistProps extends Pick<ChecklistItemProps, 'showsErrors' | 'onChange'> {
  groups: QuestionGroup[];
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
  const { groups, ItemComponent, showsErrors, header, footer, onChange } = props;
  const rows = useMemo(() => buildRows(groups), [groups]);
  const listRef = useRef<FlashListRef<string>>(null);
  const { scroller, targetKey } = useChecklistScroller(listRef, rows);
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
          <View className={ROW_CLASSES}>
            <GroupHeading
              title={getGroupTitle(row.group)}
              progressText={describeGroupProgress(row.group)}
            />
          </View>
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
          <View className={ROW_CLASSES}>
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
          </View>
        );
    }
  }

  return (
    <View className="flex-1 bg-page">
      <ProgressHeader groups={groups} badge={props.badge} />
      <TypedTextsContext value={typedTexts}>
        <ChecklistRowList
          ref={listRef}
          rows={rows}
          renderRow={renderRow}
          header={header}
          footer={footer}
          onLoad={props.onLoad}
        />
      </TypedTextsContext>
      <ChecklistToolbar
        isComplete={groups.every(({ questions }) =>
          questions.every(({ isAnswered }) => isAnswered),
        )}
        onOpenSections={openSheet}
        onNext={scroller.scrollToNextUnanswered}
        onSubmit={props.onSubmit}
      />
      {isSheetOpen && (
        <SectionSheet groups={groups} scroller={scroller} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
