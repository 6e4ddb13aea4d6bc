import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, Text, View } from 'react-native';
import { usePalette } from '../theme/use-palette';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import type { Option } from './options';

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** A 36 dp pill inside a 48 dp touch target. */
export function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactElement {
  const palette = usePalette();
  const color = isSelected ? palette.onPrimary : palette.text;
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-12 justify-center active:opacity-60"
    >
      <View
        className={`min-h-9 min-w-12 flex-row items-center justify-center gap-1 rounded-[20px] border px-3.5 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-input'}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text className="text-[14px] font-semibold" style={{ color }}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface ChipGroupProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Independent `Chip`s, shown before `options`. */
  children?: ReactNode;
}

/** A single choice on one scrolling line, which extends into its parent's 16 dp padding. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
  children,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
