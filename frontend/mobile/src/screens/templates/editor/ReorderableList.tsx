import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { insertEntry } from '@siltline/domain/templates';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { DragOverlay } from './DragOverlay';
import { useRowDrag } from './use-row-drag';

interface ReorderableListProps<Row> {
  rows: readonly Row[];
  /** Rows of one height let a position be turned into an index without measuring. */
  rowHeight: number;
  /** This row is kept in view as it moves. A row that is added is scrolled into view too. */
  selectedKey: string | null;
  header: ReactElement;
  empty: ReactElement;
  renderRow: (row: Row, isDragged: boolean) => ReactElement;
  canDrag: (row: Row) => boolean;
  onMove: (row: Row, index: number) => void;
}

export function ReorderableList<Row extends { key: string }>(
  props: ReorderableListProps<Row>,
): ReactElement {
  const { rows, rowHeight, selectedKey, renderRow } = props;
  const listRef = useRef<FlashListRef<Row>>(null);
  const scrollOffset = useRef(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  function getRowIndex(y: number): number {
    return Math.floor((scrollOffset.current + y - headerHeight) / rowHeight);
  }

  function scrollTo(requestedOffset: number): void {
    const maxOffset = Math.max(0, headerHeight + rows.length * rowHeight - viewportHeight);
    scrollOffset.current = clamp(requestedOffset, 0, maxOffset);
    listRef.current?.scrollToOffset({ offset: scrollOffset.current, animated: false });
  }

  const { gesture, pointerY, drag } = useRowDrag({
    viewportHeight,
    findSourceIndex(y) {
      const row = rows[getRowIndex(y)];
      return row && props.canDrag(row) ? getRowIndex(y) : null;
    },
    findTargetIndex: (y) => clamp(getRowIndex(y), 0, rows.length - 1),
    scrollBy: (distance) => scrollTo(scrollOffset.current + distance),
    onDrop(sourceIndex, targetIndex) {
      const row = rows[sourceIndex];
      if (row && targetIndex !== sourceIndex) props.onMove(row, targetIndex);
    },
  });

  const previousRows = useRef(rows);
  const revealChangedRow = useEffectEvent(() => {
    const previousKeys = new Set(previousRows.current.map(({ key }) => key));
    previousRows.current = rows;
    const row =
      rows.find(({ key }) => !previousKeys.has(key)) ?? rows.find(({ key }) => key === selectedKey);
    if (!row) return;
    const rowTop = headerHeight + rows.indexOf(row) * rowHeight;
    scrollTo(clamp(scrollOffset.current, rowTop + rowHeight - viewportHeight, rowTop));
  });
  useEffect(() => {
    // The scroll view has its new content height one frame after the render.
    const frame = requestAnimationFrame(revealChangedRow);
    return () => cancelAnimationFrame(frame);
  }, [rows, viewportHeight]);

  const draggedRow = drag && rows[drag.sourceIndex];

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      >
        <FlashList
          ref={listRef}
          data={draggedRow ? insertEntry(rows, draggedRow, drag.targetIndex) : rows}
          keyExtractor={(row) => row.key}
          renderItem={({ item: row }) => (
            <View testID="reorderable row" style={{ height: rowHeight }}>
              {/* Unmounting the view under the finger would cancel the touch. */}
              <View className={`flex-1 ${row === draggedRow ? 'opacity-0' : 'opacity-100'}`}>
                {renderRow(row, false)}
              </View>
              {row === draggedRow && (
                <View className="absolute inset-x-4 bottom-1.5 top-0 rounded-2xl bg-primary-tint" />
              )}
            </View>
          )}
          ListHeaderComponent={
            <View
              testID="reorderable header"
              onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
            >
              {props.header}
            </View>
          }
          ListEmptyComponent={props.empty}
          maintainVisibleContentPosition={{ disabled: true }}
          onScroll={({ nativeEvent }) => {
            // During a drag, scroll events lag behind the offset that `scrollTo` has set.
            if (!drag) scrollOffset.current = nativeEvent.contentOffset.y;
          }}
        />
        {draggedRow && (
          <DragOverlay pointerY={pointerY} height={rowHeight}>
            {renderRow(draggedRow, true)}
          </DragOverlay>
        )}
      </View>
    </GestureDetector>
  );
}
