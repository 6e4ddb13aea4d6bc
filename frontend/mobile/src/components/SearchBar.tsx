import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { usePalette } from '../theme/use-palette';
import { IconButton } from './Button';
import { Icon } from './Icon';

export interface SearchBarProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBar({ placeholder, value, onChange }: SearchBarProps): ReactElement {
  const palette = usePalette();
  return (
    <View className="min-h-[52px] flex-row items-center gap-2 rounded-[26px] border border-border bg-input pl-4">
      <Icon name="search-outline" size={20} />
      <TextInput
        role="searchbox"
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.secondaryText}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-12 min-w-0 flex-1 text-[16px] text-foreground"
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle-outline"
          color={palette.secondaryText}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
