/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every search keystroke.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ListOverlayProps {
  content?: ReactNode;
  /** The list, which stays mounted and keeps its layout while it is hidden. */
  children: ReactNode;
}

/** Shows `content` instead of `children`, to screen readers too. */
export function ListOverlay({ content, children }: ListOverlayProps): ReactElement {
  const isListHidden = Boolean(content);
  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isListHidden}
        collapsable={false}
        style={isListHidden ? styles.hidden : styles.fill}
      >
        {children}
      </View>
      {isListHidden && <View style={StyleSheet.absoluteFill}>{content}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { flex: 1, opacity: 0, pointerEvents: 'none' },
});
