import type { ReactElement } from 'react';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { View } from 'react-native';

const MAX_SCALE = 6;

/** Fills its parent. Pinch to zoom, and drag to pan. */
export function ZoomableImage({ uri }: { uri: string }): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function moveView(scaleChange: number, changeX: number, changeY: number): void {
    'worklet';
    const scale = Math.min(MAX_SCALE, Math.max(1, view.get().scale * scaleChange));
    const maxX = (size.get().width * (scale - 1)) / 2;
    const maxY = (size.get().height * (scale - 1)) / 2;
    view.set({
      scale,
      x: Math.min(maxX, Math.max(-maxX, view.get().x + changeX)),
      y: Math.min(maxY, Math.max(-maxY, view.get().y + changeY)),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => moveView(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => moveView(1, changeX, changeY)),
  );
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  // On Android a modal is outside the app's gesture root, so this component has its own.
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden bg-black"
          onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
        >
          <Animated.Image
            source={{ uri }}
            accessibilityLabel="Full-size photo"
            resizeMode="contain"
            style={[{ flex: 1 }, transformStyle]}
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
