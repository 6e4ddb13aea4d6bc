import type { FlashListRef } from '@shopify/flash-list';
import { findNextUnanswered, getResponseField } from '@siltline/domain/checklists';
import { useMemo, useRef, useState } from 'react';
import type { RefObject } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { ChecklistStore } from './checklist-store';
import type { ChecklistRow } from './rows';

const MAX_SCROLL_ATTEMPT_COUNT = 5;

export interface ChecklistScroller {
  scrollToTop(): void;
  scrollToEnd(): void;
  scrollToGroup(groupKey: string): void;
  /** @param field The question's key in `FieldErrors`. */
  scrollToQuestion(field: string): void;
  /** Continues from the current question, and goes to the footer once all are answered. */
  scrollToNextUnanswered(): void;
  setCurrentKey(responseKey: string): void;
}

/** `scroller` keeps its identity. `targetKey` is the response key of the last question scrolled to. */
export function useChecklistScroller(
  listRef: RefObject<FlashListRef<string> | null>,
  store: ChecklistStore,
): { scroller: ChecklistScroller; targetKey: string | null } {
  const [targetKey, setTargetKey] = useState<string | null>(null);
  const currentKeyRef = useRef<string | null>(null);

  const scroller = useMemo((): ChecklistScroller => {
    let latestRequestId = 0;

    /**
     * A row's position is an estimate until the rows around it are mounted, so the scroll repeats
     * until the position is stable. Resolves to `false` when a later request has replaced this one.
     */
    async function scrollUntilStable(index: number, animated: boolean): Promise<boolean> {
      const requestId = ++latestRequestId;
      for (let attempt = 0; attempt < MAX_SCROLL_ATTEMPT_COUNT; attempt += 1) {
        const expectedY = listRef.current?.getLayout(index)?.y;
        await listRef.current?.scrollToIndex({ index, animated });
        if (requestId !== latestRequestId) return false;
        const layout = listRef.current?.getLayout(index);
        if (!layout || (layout.isHeightMeasured && layout.y === expectedY)) break;
      }
      return true;
    }

    function scrollToRow(isMatch: (row: ChecklistRow) => boolean): void {
      const { rows } = store.getState();
      const index = rows.findIndex(isMatch);
      const row = rows[index];
      const followsHeading = rows[index - 1]?.type === 'group_start';
      void scrollUntilStable(followsHeading ? index - 1 : index, true);
      if (row?.type !== 'question') return;
      currentKeyRef.current = row.question.responseKey;
      setTargetKey(row.question.responseKey);
      AccessibilityInfo.announceForAccessibility(row.question.item.text);
    }

    async function scrollToFooter(): Promise<void> {
      const list = listRef.current;
      const lastIndex = store.getState().rows.length - 1;
      if (!list) return;
      const isLastRowVisible = list.computeVisibleIndices().endIndex >= lastIndex;
      if (!isLastRowVisible && !(await scrollUntilStable(lastIndex, false))) return;
      const offset = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
      list.scrollToOffset({ offset, animated: true });
    }

    return {
      scrollToEnd: () => listRef.current?.scrollToEnd({ animated: true }),
      scrollToTop: () => listRef.current?.scrollToTop({ animated: true }),
      scrollToGroup: (groupKey) =>
        scrollToRow((row) => row.type === 'group_start' && row.group.groupKey === groupKey),
      scrollToQuestion: (field) =>
        scrollToRow(
          (row) => row.type === 'question' && getResponseField(row.question.responseKey) === field,
        ),
      scrollToNextUnanswered() {
        Keyboard.dismiss();
        const questions = store
          .getState()
          .rows.flatMap((row) => (row.type === 'question' ? row.question : []));
        const next = findNextUnanswered(questions, currentKeyRef.current);
        if (next) scrollToRow((row) => row.type === 'question' && row.question === next);
        else void scrollToFooter();
      },
      setCurrentKey(responseKey) {
        currentKeyRef.current = responseKey;
      },
    };
  }, [listRef, store]);

  return { scroller, targetKey };
}
