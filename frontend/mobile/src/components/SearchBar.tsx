import { memo, useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { usePalette } from '../theme/use-palette';
import { IconButton } from './Button';
import { Icon } from './Icon';

export interface SearchBarProps {
  /** Also the accessible name. */
  placeholder: string;
  onChange: (text: string) => void;
}

const ClearButton = memo(function ClearButton({
  onChange,
}: Pick<SearchBarProps, 'onChange'>): ReactElement {
  const palette = usePalette();
  return (
    <IconButton
      label="Clear search"
      icon="close-circle-outline"
      color={palette.secondaryText}
      onPress={() => onChange('')}
    />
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
    <View className="min-h-[52px] flex-row items-center gap-2 rounded-[26px] border border-border bg-input pl-4">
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
        className="min-h-12 min-w-0 flex-1 text-[16px] text-foreground"
      />
      {text !== '' && <ClearButton onChange={changeText} />}
    </View>
  );
}
