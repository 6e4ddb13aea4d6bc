/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every search keystroke.
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { usePalette } from '../theme/use-palette';
import { Icon } from './Icon';

export interface SearchBarProps {
  /** Also the accessible name. */
  placeholder: string;
  onChange: (text: string) => void;
}

/** The first keystroke mounts this, and Paper's `IconButton` takes longer to mount than a row. */
function ClearButton({ onPress }: { onPress: () => void }): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      accessibilityLabel="Clear search"
      onPress={onPress}
      style={({ pressed }) => [
        styles.clearButton,
        pressed && { backgroundColor: palette.primaryTint },
      ]}
    >
      <Icon name="close-circle-outline" size={24} />
    </Pressable>
  );
}

/** The native input holds the text, so a keystroke renders neither this nor the controls around it. */
export function SearchBar({ placeholder, onChange }: SearchBarProps): ReactElement {
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(false);

  function changeText(text: string): void {
    setHasText(text !== '');
    onChange(text);
  }

  function clearText(): void {
    inputRef.current?.clear();
    changeText('');
  }

  return (
    <View style={[styles.bar, { borderColor: palette.border, backgroundColor: palette.input }]}>
      <Icon name="search-outline" size={20} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.secondaryText}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: palette.text }]}
      />
      {hasText && <ClearButton onPress={clearText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: 26,
    borderWidth: 1,
    paddingLeft: 16,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48, fontSize: 16 },
  clearButton: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
  },
});
