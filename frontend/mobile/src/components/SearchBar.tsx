/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every search keystroke.
import { memo, useCallback, useState } from 'react';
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
const ClearButton = memo(function ClearButton({
  onChange,
}: Pick<SearchBarProps, 'onChange'>): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      accessibilityLabel="Clear search"
      onPress={() => onChange('')}
      style={({ pressed }) => [
        styles.clearButton,
        pressed && { backgroundColor: palette.primaryTint },
      ]}
    >
      <Icon name="close-circle-outline" size={24} />
    </Pressable>
  );
});

/** Holds its own text, so a keystroke does not render the controls around it. */
export function SearchBar({ placeholder, onChange }: SearchBarProps): ReactElement {
  const palette = usePalette();
  const [text, setText] = useState('');
  const changeText = useCallback(
    (newText: string) => {
      setText(newText);
      onChange(newText);
    },
    [onChange],
  );
  return (
    <View style={[styles.bar, { borderColor: palette.border, backgroundColor: palette.input }]}>
      <Icon name="search-outline" size={20} />
      <TextInput
        role="searchbox"
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.secondaryText}
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: palette.text }]}
      />
      {text !== '' && <ClearButton onChange={changeText} />}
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
