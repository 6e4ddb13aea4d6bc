import type { ReactElement } from 'react';
import { createContext, memo, useContext, useState } from 'react';
import { TextInput as NativeTextInput, View } from 'react-native';
import type { TextInputProps as NativeTextInputProps } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';
import { useDependencies } from '../../dependencies';
import { usePalette } from '../../theme/use-palette';
import { AppText } from '../AppText';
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

const ValueContext = createContext('');

function ControlledInput(props: NativeTextInputProps): ReactElement {
  return <NativeTextInput {...props} value={useContext(ValueContext)} cssInterop={false} />;
}

const FramedInput = memo(function FramedInput(props: Omit<TextInputProps, 'value'>): ReactElement {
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
  const { decimalSeparator } = useDependencies();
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

  /** The schemas read only a decimal point. Text that has one, such as "1,250.00", is kept. */
  function changeText(text: string): void {
    const needsPoint = inputProps.keyboardType === 'decimal-pad' && !text.includes('.');
    onChange(needsPoint ? text.replace(decimalSeparator, '.') : text);
  }

  // Paper's own affixes are hidden while the input is empty, which is when the unit matters most.
  function renderNativeInput(nativeProps: NativeTextInputProps): ReactElement {
    return (
      <View className="grow flex-row">
        {Boolean(prefix) && (
          <AppText color="secondary" className="-mr-3 self-center pl-4">
            {prefix}
          </AppText>
        )}
        <ControlledInput {...nativeProps} style={[nativeProps.style, { flex: 1, minWidth: 0 }]} />
        {Boolean(unit) && (
          <AppText color="secondary" className="-ml-3 self-center pr-4">
            {unit}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <InputFrame {...props}>
      <PaperTextInput
        {...inputProps}
        // Paper needs the text only for a label of its own, and would keep a copy without a `value`.
        value=""
        mode="outlined"
        accessibilityLabel={label}
        accessibilityHint={error ?? unit}
        onChangeText={changeText}
        editable={!disabled}
        error={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        placeholderTextColor={palette.secondaryText}
        right={secureTextEntry ? revealButton : undefined}
        render={renderNativeInput}
        outlineStyle={{ borderRadius: 12 }}
        style={[
          { backgroundColor: disabled ? palette.card : palette.input },
          inputProps.multiline ? { minHeight: 104 } : { height: 52 },
        ]}
        contentStyle={inputProps.multiline && { paddingTop: 14, paddingBottom: 14 }}
      />
    </InputFrame>
  );
});

/** `value` goes around the label and Paper's frame, so a keystroke renders only the native input. */
export function TextInput({ value, onChange, ...props }: TextInputProps): ReactElement {
  const changeText = useLatestCallback(onChange);
  return (
    <ValueContext value={value}>
      <FramedInput {...props} onChange={changeText} />
    </ValueContext>
  );
}
