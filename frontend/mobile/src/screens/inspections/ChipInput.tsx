import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, InputFrame, useFormField } from '../../components';
import type { FieldProps, InputFrameProps, Option } from '../../components';

interface ChipInputProps extends InputFrameProps {
  options: readonly Option[];
  value: string;
  onChange: (value: string) => void;
}

/** A single choice that takes one tap, for a few short options. */
export function ChipInput({
  options,
  value,
  onChange,
  ...frameProps
}: ChipInputProps): ReactElement {
  return (
    <InputFrame {...frameProps}>
      <View className="-my-1.5 flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </InputFrame>
  );
}

export function ChipField(props: FieldProps<ChipInputProps>): ReactElement {
  return <ChipInput {...useFormField(props, '')} />;
}
