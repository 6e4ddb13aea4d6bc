import type { ScreenPoint } from '@siltline/domain/map';
import { MAP_COLORS } from '@siltline/theme';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TARGET_SIZE = 48;
const MIN_DRAG_DISTANCE = 4;

interface VertexHandleProps extends ScreenPoint {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  onDrag: (point: ScreenPoint) => void;
  onDragEnd: (point: ScreenPoint) => void;
}

/** A view above the map that follows the finger on the UI thread, while the map stays still. */
export function VertexHandle({
  x,
  y,
  label,
  isSelected,
  onPress,
  onDrag,
  onDragEnd,
}: VertexHandleProps): ReactElement {
  const dragPoint = useSharedValue<ScreenPoint | null>(null);
  // Clearing it only once `x` and `y` have followed keeps the handle from jumping back for a frame.
  useEffect(() => dragPoint.set(null), [dragPoint, x, y]);

  const panGesture = Gesture.Pan()
    .withTestId(label)
    .minDistance(MIN_DRAG_DISTANCE)
    .onUpdate(({ translationX, translationY }) => {
      const point = { x: x + translationX, y: y + translationY };
      dragPoint.set(point);
      scheduleOnRN(onDrag, point);
    })
    .onEnd(({ translationX, translationY }) => {
      scheduleOnRN(onDragEnd, { x: x + translationX, y: y + translationY });
    });

  const positionStyle = useAnimatedStyle(() => {
    const point = dragPoint.get() ?? { x, y };
    return { transform: [{ translateX: point.x }, { translateY: point.y }] };
  }, [x, y]);

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View style={[styles.handle, positionStyle]}>
        <Pressable
          role="button"
          aria-label={label}
          aria-selected={isSelected}
          onPress={onPress}
          style={styles.target}
        >
          <View style={[styles.dot, isSelected && styles.selectedDot]} />
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', left: -TARGET_SIZE / 2, top: -TARGET_SIZE / 2 },
  target: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 22,
    height: 22,
    borderRadius: 14,
    borderWidth: 3,
    borderColor: MAP_COLORS.drawing,
    backgroundColor: MAP_COLORS.outline,
  },
  selectedDot: {
    width: 28,
    height: 28,
    borderColor: MAP_COLORS.outline,
    backgroundColor: MAP_COLORS.drawing,
  },
});
