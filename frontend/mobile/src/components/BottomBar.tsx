import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The padding that keeps content clear of the home indicator. A tab bar already does that. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

interface BottomBarProps {
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** The last child of a screen. It rises with the keyboard. */
export function BottomBar({ onHeightChange, children }: BottomBarProps): ReactElement {
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  return (
    <KeyboardStickyView offset={{ opened: tabBarHeight + bottomInset }}>
      <View className="border-t border-border bg-card" style={{ paddingBottom: bottomInset }}>
        <View
          className="gap-2 px-4 py-3"
          onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
        >
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}
