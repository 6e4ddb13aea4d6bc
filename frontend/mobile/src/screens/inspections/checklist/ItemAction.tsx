import { memo } from 'react';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { AppText, Icon } from '../../../components';
import type { Action } from '../../../components';
import { usePalette } from '../../../theme/use-palette';

interface ItemActionProps extends Required<Action> {
  /** Tells the same action of different items apart for screen readers. */
  itemText: string;
  disabled?: boolean;
}

/** A text button that is narrow enough for three in a row on a small phone. */
export const ItemAction = memo(function ItemAction({
  label,
  icon,
  itemText,
  disabled,
  onPress,
}: ItemActionProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      accessibilityLabel={`${label}: ${itemText}`}
      disabled={disabled}
      onPress={() => onPress()}
      className="min-h-12 grow flex-row items-center justify-center gap-1.5 rounded-xl px-1 active:bg-primary-tint"
    >
      <Icon name={icon} size={20} color={disabled ? palette.secondaryText : palette.primary} />
      <AppText variant="label" color={disabled ? 'secondary' : 'primary'}>
        {label}
      </AppText>
    </Pressable>
  );
});
