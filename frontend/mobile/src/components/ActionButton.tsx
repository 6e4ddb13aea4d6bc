import type { ReactElement } from 'react';
import { FAB } from 'react-native-paper';
import { usePalette } from '../theme/use-palette';
import type { Action } from './Button';

/** The round button for the main action of a list. */
export function ActionButton({ label, icon = 'add-outline', onPress }: Action): ReactElement {
  const palette = usePalette();
  return (
    <FAB
      mode="flat"
      icon={icon}
      color={palette.onPrimary}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={{ borderRadius: 28, backgroundColor: palette.primary }}
    />
  );
}
