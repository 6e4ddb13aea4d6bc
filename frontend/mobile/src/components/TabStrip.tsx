import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The selected tab scrolls to this distance from the left edge, which reveals both neighbors. */
const SELECTED_TAB_OFFSET = 110;
const TRAILING_PADDING = 16;

interface TabStripProps<Label extends string> {
  labels: readonly Label[];
  value: Label;
  onChange: (label: Label) => void;
}

/** Scrolling sub-tabs below a screen's header. */
export function TabStrip<Label extends string>({
  labels,
  value,
  onChange,
}: TabStripProps<Label>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsByLabel = useRef(new Map<Label, number>());
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const maxOffset = contentWidth - viewportWidth;

  function selectTab(label: Label): void {
    const offset = offsetsByLabel.current.get(label) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - SELECTED_TAB_OFFSET) });
    onChange(label);
  }

  return (
    <View className="border-b border-border bg-card">
      <ScrollView
        ref={scrollRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-1"
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) =>
          setIsAtEnd(nativeEvent.contentOffset.x >= maxOffset - TRAILING_PADDING)
        }
        scrollEventThrottle={16}
      >
        {labels.map((label) => (
          <Pressable
            key={label}
            role="tab"
            aria-selected={label === value}
            onPress={() => selectTab(label)}
            onLayout={({ nativeEvent }) => offsetsByLabel.current.set(label, nativeEvent.layout.x)}
            className={`min-h-12 justify-center border-b-[3px] px-3 pt-[3px] active:bg-primary-tint ${label === value ? 'border-primary' : 'border-card'}`}
          >
            <AppText variant="label" color={label === value ? 'primary' : 'secondary'}>
              {label}
            </AppText>
          </Pressable>
        ))}
      </ScrollView>
      {maxOffset > TRAILING_PADDING && !isAtEnd && (
        <View
          pointerEvents="none"
          className="absolute bottom-0 right-0 top-0 justify-center bg-card px-1"
        >
          <Icon name="chevron-forward-outline" size={16} />
        </View>
      )}
    </View>
  );
}
