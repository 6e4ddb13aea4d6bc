/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every answer.
import type { Tone } from '@siltline/theme';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../../components';
import type { IconName } from '../../../components';
import { usePalette } from '../../../theme/use-palette';

interface OptionButtonProps {
  label: string;
  description?: string;
  accessibilityLabel?: string;
  tone?: Tone;
  /** Centers the label and shows an icon only when selected, so that several fit in a row. */
  isCompact?: boolean;
  selectedIcon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button for gloves and sunlight: 56 dp high, with a solid fill when selected. */
export const OptionButton = memo(function OptionButton({
  label,
  description,
  accessibilityLabel,
  tone = 'info',
  isCompact = false,
  selectedIcon = 'checkmark-circle',
  isSelected,
  onPress,
}: OptionButtonProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = isSelected ? palette.tones[tone].text : palette.input;
  const color = isSelected ? palette.onPrimary : palette.text;
  const borderColor = isSelected ? backgroundColor : palette.tones.neutral.border;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact ? styles.compact : styles.fullWidth,
        { backgroundColor, borderColor },
        pressed && styles.pressed,
      ]}
    >
      {isSelected ? (
        <Icon name={selectedIcon} color={color} />
      ) : (
        !isCompact && <Icon name="ellipse-outline" />
      )}
      <View style={styles.texts}>
        <Text style={[styles.label, { color }]}>{label}</Text>
        {description !== undefined && (
          <Text style={[styles.description, { color }]}>{description}</Text>
        )}
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 12,
    borderWidth: 1,
    paddingVertical: 8,
  },
  compact: { flex: 1, justifyContent: 'center', gap: 4, paddingHorizontal: 4 },
  fullWidth: { gap: 12, paddingHorizontal: 12 },
  pressed: { opacity: 0.6 },
  texts: { flexShrink: 1 },
  label: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  description: { fontSize: 14, lineHeight: 20 },
});
