import { formatCount } from '@siltline/domain/text';
import type { IconName } from '../../components';
import type { SyncStatus } from '../../sync';

export function summarizeSyncStatus(status: SyncStatus): { text: string; icon: IconName } {
  const { attentionCount, pendingCount } = status;
  if (attentionCount + pendingCount > 0) {
    const icon = attentionCount > 0 ? 'alert-circle-outline' : 'cloud-upload-outline';
    return { text: `${formatCount(attentionCount + pendingCount, 'change')} not sent yet`, icon };
  }
  if (!status.isOnline)
    return { text: 'Offline, with nothing to send', icon: 'cloud-offline-outline' };
  if (status.errorMessage) return { text: 'The last sync failed', icon: 'alert-circle-outline' };
  if (!status.hasCompletedFirstSync)
    return { text: 'Downloading your records', icon: 'cloud-download-outline' };
  return { text: 'Everything is synced', icon: 'cloud-done-outline' };
}
