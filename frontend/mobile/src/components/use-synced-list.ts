import { useAccount, useFirstSyncStatus } from '../sync';
import type { EmptyStateProps } from './ScreenStates';

interface SyncedListProps {
  empty: EmptyStateProps;
  isLoading: boolean;
  onRefresh: () => Promise<unknown>;
}

/** `ListScreen` props that sync on a pull, and show `empty` only after the first sync has finished. */
export function useSyncedList(empty: EmptyStateProps): SyncedListProps {
  const { syncNow } = useAccount();
  const { isComplete, isRunning, errorMessage } = useFirstSyncStatus();
  const notDownloadedState: EmptyStateProps = {
    icon: 'cloud-download-outline',
    title: 'Your records are not on this phone yet',
    message: errorMessage ?? 'Connect to the internet to download them.',
    action: { label: 'Try again', onPress: syncNow },
  };
  return {
    empty: isComplete ? empty : notDownloadedState,
    isLoading: isRunning,
    onRefresh: syncNow,
  };
}
