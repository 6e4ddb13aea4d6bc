import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { AppText } from '../AppText';
import type { InputFrameProps } from './InputFrame';

export interface SwitchInputProps extends InputFrameProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchInput({
  label,
  hint,
  error,
  disabled,
  frameRef,
  value,
  onChange,
}: SwitchInputProps): ReactElement {
  return (
    <Pressable
      ref={frameRef}
      accessible={false}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3"
    >
      <View className="flex-1 gap-0.5">
        <AppText>{label}</AppText>
        {Boolean(error ?? hint) && (
          <AppText variant="detail" color={error ? 'danger' : 'secondary'} aria-live="polite">
            {error ?? hint}
          </AppText>
        )}
      </View>
      <Switch
        accessibilityLabel={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
      />
    </Pressable>
  );
}
