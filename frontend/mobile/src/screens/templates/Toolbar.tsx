import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, Icon } from '../../components';
import type { Action } from '../../components';
import { usePalette } from '../../theme/use-palette';

export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <View className="-mx-2 -mb-2 flex-row flex-wrap">{children}</View>;
}

interface ToolbarButtonProps extends Required<Action> {
  color?: 'primary' | 'danger';
  disabled?: boolean;
}

export function ToolbarButton({
  label,
  icon,
  color = 'primary',
  disabled,
  onPress,
}: ToolbarButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-14 min-w-12 grow items-center justify-center gap-0.5 rounded-xl active:bg-primary-tint ${disabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <Icon name={icon} color={palette[color]} />
      <AppText variant="caption" color={color} className="font-semibold">
        {label}
      </AppText>
    </Pressable>
  );
}
