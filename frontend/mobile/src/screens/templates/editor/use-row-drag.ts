import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const HANDLE_WIDTH = 44;
const ROW_MARGIN = 16;
/** Less than the distance at which the list would begin to scroll. */
const ACTIVATION_DISTANCE = 4;
/** The list scrolls while the pointer is this close to its top or bottom. */
const SCROLL_ZONE_HEIGHT = 72;
/** In dp for each frame, and for each dp that the pointer is inside a scroll zone. */
const SCROLL_RATE = 0.3;
const FRAME_DURATION_MS = 16;

/** Each `y` is measured from the top of the list's viewport. */
interface RowDragOptions {
  viewportHeight: number;
  /** `null` when no draggable row is at `y`. */
  findSourceIndex: (y: number) => number | null;
  findTargetIndex: (y: number) => number;
  scrollBy: (distance: number) => void;
  onDrop: (sourceIndex: number, targetIndex: number) => void;
}

interface RowDrag {
  gesture: PanGesture;
  pointerY: SharedValue<number>;
  drag: { sourceIndex: number; targetIndex: number } | null;
}

/** One gesture covers the column of handles, because a row's own view is recycled as the list scrolls. */
export function useRowDrag({
  viewportHeight,
  findSourceIndex,
  findTargetIndex,
  scrollBy,
  onDrop,
}: RowDragOptions): RowDrag {
  const pointerY = useSharedValue(0);
  const [drag, setDrag] = useState<RowDrag['drag']>(null);
  // A quick drag can end before the render that follows its start.
  const sourceIndexRef = useRef<number | null>(null);

  function startDrag(y: number): void {
    const sourceIndex = findSourceIndex(y);
    sourceIndexRef.current = sourceIndex;
    if (sourceIndex !== null) setDrag({ sourceIndex, targetIndex: sourceIndex });
  }

  function endDrag(y: number, isCompleted: boolean): void {
    const sourceIndex = sourceIndexRef.current;
    setDrag(null);
    if (isCompleted && sourceIndex !== null) onDrop(sourceIndex, findTargetIndex(y));
  }

  const followPointer = useEffectEvent(() => {
    const y = pointerY.get();
    const zoneDepth =
      Math.min(0, y - SCROLL_ZONE_HEIGHT) + Math.max(0, y - viewportHeight + SCROLL_ZONE_HEIGHT);
    if (zoneDepth !== 0) scrollBy(zoneDepth * SCROLL_RATE);
    const targetIndex = findTargetIndex(y);
    if (drag && targetIndex !== drag.targetIndex)
      setDrag((current) => current && { ...current, targetIndex });
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(followPointer, FRAME_DURATION_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  const gesture = Gesture.Pan()
    .withTestId('row drag')
    .hitSlop({ left: 0, width: ROW_MARGIN + HANDLE_WIDTH })
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(({ y }) => pointerY.set(y))
    .onStart(() => scheduleOnRN(startDrag, pointerY.get()))
    .onUpdate(({ y }) => pointerY.set(y))
    .onEnd(({ y }, isCompleted) => scheduleOnRN(endDrag, y, isCompleted));

  return { gesture, pointerY, drag };
}
