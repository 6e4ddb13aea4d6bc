/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every search keystroke.
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/use-palette';
import { AppText } from './AppText';
import { Button } from './Button';
import type { Action } from './Button';

export const CARD_SHADOW = {
  boxShadow: [{ offsetX: 0, offsetY: 1, blurRadius: 4, color: 'rgba(15, 23, 42, 0.1)' }],
};

interface CardProps {
  title?: string;
  /** A text button beside `title`. */
  action?: Action;
  onPress?: () => void;
  /** Announced by screen readers. */
  isSelected?: boolean;
  /** Lays the children out side by side. */
  isRow?: boolean;
  children?: ReactNode;
}

export function Card({
  title,
  action,
  onPress,
  isSelected,
  isRow,
  children,
}: CardProps): ReactElement {
  const palette = usePalette();
  const style = [styles.card, isRow && styles.row, { backgroundColor: palette.card }];
  const content = (
    <>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText variant="heading" role="heading" className="flex-1">
            {title}
          </AppText>
          {action && (
            <View style={styles.action}>
              <Button variant="text" {...action} />
            </View>
          )}
        </View>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && { backgroundColor: palette.primaryTint }]}
    >
      {content}
    </Pressable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_SHADOW, gap: 12, borderRadius: 16, padding: 18 },
  row: { flexDirection: 'row', alignItems: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  action: { marginVertical: -12, marginRight: -12 },
});
