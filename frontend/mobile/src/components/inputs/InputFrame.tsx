import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';

/** The props that every input has. */
export interface InputFrameProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  disabled?: boolean;
  frameRef?: Ref<View>;
}

/** The label above a control, and its error or hint below. */
export function InputFrame({
  label,
  hint,
  error,
  isOptional,
  disabled,
  frameRef,
  children,
}: InputFrameProps & { children: ReactNode }): ReactElement {
  return (
    <View ref={frameRef} collapsable={false} className="gap-1.5">
      <View className="flex-row items-baseline justify-between gap-2">
        <AppText variant="label" className="shrink">
          {label}
        </AppText>
        {isOptional && !disabled && (
          <AppText variant="caption" color="secondary">
            Optional
          </AppText>
        )}
      </View>
      {children}
      {Boolean(error ?? hint) && (
        <AppText variant="detail" color={error ? 'danger' : 'secondary'} aria-live="polite">
          {error ?? hint}
        </AppText>
      )}
    </View>
  );
}

export function getInputBoxClasses({ error, disabled }: InputFrameProps): string {
  const borderClass = error ? 'border-danger' : 'border-neutral-border';
  return `min-h-[52px] overflow-hidden rounded-xl border ${borderClass} ${disabled ? 'bg-card' : 'bg-input'}`;
}
