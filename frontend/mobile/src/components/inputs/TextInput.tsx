import type { ReactElement } from 'react';
import { useState } from 'react';
import type { TextInputProps as NativeTextInputProps } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';
import { usePalette } from '../../theme/use-palette';
import { InputFrame } from './InputFrame';
import type { InputFrameProps } from './InputFrame';

export interface TextInputProps
  extends
    InputFrameProps,
    Pick<
      NativeTextInputProps,
      | 'placeholder'
      | 'multiline'
      | 'keyboardType'
      | 'autoCapitalize'
      | 'autoComplete'
      | 'autoCorrect'
      | 'autoFocus'
      | 'secureTextEntry'
      | 'returnKeyType'
    > {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  onSubmitEditing?: () => void;
  prefix?: string;
  unit?: string;
}

export function TextInput(props: TextInputProps): ReactElement {
  const {
    label,
    hint,
    error,
    isOptional,
    disabled,
    frameRef,
    onChange,
    prefix,
    unit,
    secureTextEntry,
    ...inputProps
  } = props;
  const palette = usePalette();
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <PaperTextInput.Icon
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      accessibilityLabel={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
      forceTextInputFocus={false}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <InputFrame {...props}>
      <PaperTextInput
        {...inputProps}
        mode="outlined"
        accessibilityLabel={label}
        onChangeText={onChange}
        editable={!disabled}
        error={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        placeholderTextColor={palette.secondaryText}
        left={prefix ? <PaperTextInput.Affix text={prefix} /> : undefined}
        right={
          secureTextEntry ? revealButton : unit ? <PaperTextInput.Affix text={unit} /> : undefined
        }
        outlineStyle={{ borderRadius: 12 }}
        style={[
          { backgroundColor: disabled ? palette.card : palette.input },
          inputProps.multiline ? { minHeight: 104 } : { height: 52 },
        ]}
        contentStyle={inputProps.multiline && { paddingTop: 14, paddingBottom: 14 }}
      />
    </InputFrame>
  );
}
