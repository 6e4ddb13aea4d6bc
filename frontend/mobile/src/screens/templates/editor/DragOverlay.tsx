import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

interface DragOverlayProps {
  pointerY: SharedValue<number>;
  height: number;
  children: ReactNode;
}

/** The dragged row, which follows the finger on the UI thread. */
export function DragOverlay({ pointerY, height, children }: DragOverlayProps): ReactElement {
  const positionStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: pointerY.get() - height / 2 }, { scale: 1.03 }] }),
    [height],
  );
  return (
    <Animated.View style={[styles.overlay, { height }, positionStyle]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
