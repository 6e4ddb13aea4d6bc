import type { Tone } from '@siltline/theme';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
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
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center rounded-xl border py-2 active:opacity-60 ${isCompact ? 'flex-1 justify-center gap-1 px-1' : 'gap-3 px-3'}`}
      style={{
        backgroundColor,
        borderColor: isSelected ? backgroundColor : palette.tones.neutral.border,
      }}
    >
      {isSelected && <Icon name={selectedIcon} color={color} />}
      {!isSelected && !isCompact && <Icon name="ellipse-outline" />}
      <View className="shrink">
        <Text className="text-[17px] font-semibold leading-[22px]" style={{ color }}>
          {label}
        </Text>
        {description !== undefined && (
          <Text className="text-[14px] leading-[20px]" style={{ color }}>
            {description}
          </Text>
        )}
      </View>
    </Pressable>
  );
});
