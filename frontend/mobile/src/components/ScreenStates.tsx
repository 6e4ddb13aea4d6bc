import { memo } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../theme/use-palette';
import { AppText } from './AppText';
import { Button } from './Button';
import type { Action } from './Button';
import { Icon } from './Icon';
import type { IconName } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export const EmptyState = memo(function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const palette = usePalette();
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full bg-primary-tint">
        <Icon name={icon} size={34} color={palette.primary} />
      </View>
      <AppText variant="heading" role="heading" className="text-center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondary" className="max-w-[320px] text-center">
          {message}
        </AppText>
      )}
      {action && (
        <View className="mt-4">
          <Button {...action} />
        </View>
      )}
    </View>
  );
});

export function LoadingState({ message = 'Loading…' }: { message?: string }): ReactElement {
  const palette = usePalette();
  return (
    <View className="grow items-center justify-center gap-3 px-6 py-10">
      <ActivityIndicator size="large" color={palette.primary} />
      <AppText color="secondary" className="text-center">
        {message}
      </AppText>
    </View>
  );
}

interface FailureStateProps {
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ message, onRetry }: FailureStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Something went wrong"
      message={message}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}

/** For content that only the server has. */
export function OfflineState({ message, onRetry }: FailureStateProps): ReactElement {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="No connection"
      message={message}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}

/** @param label The singular noun of the record, such as "project". */
export function MissingRecordState({ label }: { label: string }): ReactElement {
  return (
    <EmptyState
      icon="help-circle-outline"
      title={`This ${label} is not here`}
      message="It was deleted, or it has not reached this phone yet."
    />
  );
}
