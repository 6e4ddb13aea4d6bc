import type { ReactElement } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { usePalette } from '../../theme/use-palette';
import { AppText } from '../AppText';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import type { IconName } from '../Icon';
import { getInputBoxClasses } from './InputFrame';
import type { InputFrameProps } from './InputFrame';

interface InputButtonProps extends InputFrameProps {
  text: string | null | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like a text input, and opens a picker. */
export function InputButton(props: InputButtonProps): ReactElement {
  const { label, text, placeholder, icon, disabled, onPress, onClear } = props;
  const palette = usePalette();
  const canClear = Boolean(text) && !disabled && onClear !== undefined;
  return (
    <View className={`flex-row items-center ${getInputBoxClasses(props)}`}>
      <Pressable
        role="button"
        accessibilityLabel={label}
        accessibilityValue={{ text: text || placeholder }}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className="min-h-[50px] flex-1 flex-row items-center gap-2 py-2 pl-4 pr-3.5 active:opacity-60"
      >
        <AppText color={text ? 'default' : 'secondary'} numberOfLines={3} className="flex-1">
          {text || (disabled ? '—' : placeholder)}
        </AppText>
        {!canClear && !disabled && <Icon name={icon} size={20} />}
      </Pressable>
      {canClear && (
        <IconButton
          label={`Clear ${label}`}
          icon="close-circle-outline"
          color={palette.secondaryText}
          onPress={onClear}
        />
      )}
    </View>
  );
}
