/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every answer.
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { BUTTON_METRICS, Icon } from '../../../components';
import { usePalette } from '../../../theme/use-palette';

const LABEL = 'Create work item';

/** Looks like a secondary `Button`. A Fail mounts it, and Paper's button has three times the components. */
export function CreateWorkItemButton({ onPress }: { onPress: () => void }): ReactElement {
  const { primaryTint: backgroundColor, primaryPressed: color } = usePalette();
  return (
    <Pressable
      role="button"
      accessibilityLabel={LABEL}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
    >
      <Icon name="construct-outline" size={16} color={color} />
      <Text numberOfLines={1} style={[styles.label, { color }]}>
        {LABEL}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_METRICS.minHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: BUTTON_METRICS.borderRadius,
    paddingVertical: 10,
    paddingLeft: 16,
    paddingRight: 24,
  },
  pressed: { opacity: 0.6 },
  label: { flexShrink: 1, fontSize: BUTTON_METRICS.fontSize, lineHeight: 20, fontWeight: '600' },
});
