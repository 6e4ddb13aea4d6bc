import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button as PaperButton, IconButton as PaperIconButton } from 'react-native-paper';
import { usePalette } from '../theme/use-palette';
import type { IconName } from './Icon';

/** A labeled command that a component renders as a button. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export const BUTTON_METRICS = { borderRadius: 12, minHeight: 48, fontSize: 16 };

const PAPER_MODES = {
  primary: 'contained',
  secondary: 'contained-tonal',
  text: 'text',
  danger: 'text',
} as const;

interface ButtonProps extends Action {
  variant?: keyof typeof PAPER_MODES;
  isLoading?: boolean;
  disabled?: boolean;
  /** Distinguishes buttons that share a `label`. */
  accessibilityLabel?: string;
}

/** Paper's own spinner builds its animation in JavaScript, which takes longer than most saves. */
function renderSpinner({ color }: { color: string }): ReactElement {
  return <ActivityIndicator color={color} />;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <PaperButton
      mode={PAPER_MODES[variant]}
      icon={isLoading ? renderSpinner : icon}
      textColor={variant === 'danger' ? palette.danger : undefined}
      disabled={disabled || isLoading}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.button}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </PaperButton>
  );
}

interface IconButtonProps extends Required<Action> {
  color?: string;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  disabled,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <PaperIconButton
      icon={icon}
      iconColor={color ?? palette.primary}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.iconButton}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: BUTTON_METRICS.borderRadius },
  content: { minHeight: BUTTON_METRICS.minHeight },
  label: { fontSize: BUTTON_METRICS.fontSize, fontWeight: '600', letterSpacing: 0 },
  iconButton: { width: 48, height: 48, borderRadius: 24, margin: 0 },
});
