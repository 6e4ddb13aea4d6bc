import { Picker } from '@react-native-picker/picker';
import { memo, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { usePalette } from '../../theme/use-palette';
import type { Option } from '../options';
import { InputButton } from './InputButton';
import { InputFrame, getInputBoxClasses } from './InputFrame';
import type { InputFrameProps } from './InputFrame';

export interface SelectInputProps extends InputFrameProps {
  options: readonly Option[];
  /** The label of the `null` value. */
  placeholder?: string;
  value: string | null;
  onChange: (value: string | null) => void;
}

/** A choice among a few options. The iOS picker is a tall wheel, so there it opens on demand. */
export const SelectInput = memo(function SelectInput({
  options,
  placeholder = 'Choose…',
  value,
  onChange,
  ...frameProps
}: SelectInputProps): ReactElement {
  const palette = usePalette();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const hasEmptyOption = frameProps.isOptional || !selectedOption;
  const pickerProps = {
    testID: `${frameProps.label} picker`,
    selectedValue: selectedOption?.value ?? '',
    onValueChange: (newValue: string) => onChange(newValue || null),
    children: [...(hasEmptyOption ? [{ value: '', label: placeholder }] : []), ...options].map(
      (option) => <Picker.Item key={option.value} {...option} />,
    ),
  };

  if (Platform.OS === 'ios' || frameProps.disabled) {
    return (
      <InputFrame {...frameProps}>
        <InputButton
          {...frameProps}
          text={selectedOption?.label}
          placeholder={placeholder}
          icon={isWheelOpen ? 'chevron-up-outline' : 'chevron-down-outline'}
          onPress={() => setIsWheelOpen(!isWheelOpen)}
        />
        {isWheelOpen && (
          <Picker {...pickerProps} itemStyle={{ color: palette.text, fontSize: 18 }} />
        )}
      </InputFrame>
    );
  }
  return (
    <InputFrame {...frameProps}>
      <View className={getInputBoxClasses(frameProps)}>
        <Picker
          {...pickerProps}
          accessibilityLabel={frameProps.label}
          prompt={frameProps.label}
          dropdownIconColor={palette.secondaryText}
          style={{
            minHeight: 50,
            paddingHorizontal: 12,
            fontSize: 16,
            color: selectedOption ? palette.text : palette.secondaryText,
            backgroundColor: palette.input,
          }}
        />
      </View>
    </InputFrame>
  );
});
