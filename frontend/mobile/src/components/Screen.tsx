import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { BottomBar, useBottomInset } from './BottomBar';

/** Leaves room for the focused field's border and its error line. */
const CARET_MARGIN = 48;

interface ScreenProps {
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A scrolling page of cards that keeps the focused field above the keyboard and `footer`. */
export function Screen({ footer, scrollRef, children }: ScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-page">
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
      >
        <View className="grow gap-3 p-4">{children}</View>
      </KeyboardAwareScrollView>
      {Boolean(footer) && <BottomBar onHeightChange={setFooterHeight}>{footer}</BottomBar>}
    </View>
  );
}
