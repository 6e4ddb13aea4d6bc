import { formatTimestamp } from '@siltline/domain/dates';
import type { ReactElement } from 'react';
import { Button, ListCard, ListScreen, Notice, showErrorToast } from '../../components';
import { useAccount, useSettings, useSyncStatus, useUnsyncedItems } from '../../sync';
import { summarizeSyncStatus } from './sync-summary';
import { UnsyncedItemCard } from './UnsyncedItemCard';

const OFFLINE_MESSAGE = 'You are offline. Siltline syncs when the connection is back.';

export function SyncStatusScreen(): ReactElement {
  const { syncNow, retryRecord } = useAccount();
  const { timeZone } = useSettings();
  const status = useSyncStatus();
  const items = useUnsyncedItems();
  const { text, icon } = summarizeSyncStatus(status);
  const warning = status.isOnline ? status.errorMessage : OFFLINE_MESSAGE;
  const failedItems = items.filter((item) => item.error);

  async function retryFailedItems(): Promise<void> {
    await Promise.all(failedItems.map(({ id }) => retryRecord(id))).catch(showErrorToast);
  }

  return (
    <ListScreen
      header={
        <ListCard
          icon={icon}
          title={text}
          subtitle={
            status.lastSyncedAt && `Last synced ${formatTimestamp(status.lastSyncedAt, timeZone)}`
          }
        >
          {warning !== null && <Notice tone="warning" message={warning} />}
          {failedItems.length > 1 && (
            <Button
              variant="secondary"
              icon="refresh-outline"
              label="Retry all"
              onPress={retryFailedItems}
            />
          )}
        </ListCard>
      }
      items={[...failedItems, ...items.filter((item) => !item.error)]}
      getKey={(item) => item.id}
      renderItem={(item) => <UnsyncedItemCard item={item} />}
      empty={{
        icon: 'checkmark-done-outline',
        title: 'Nothing is waiting',
        message: 'Changes and photos are listed here until the server has them.',
      }}
      footer={
        <Button
          icon="sync-outline"
          label="Sync now"
          isLoading={status.isSyncing}
          onPress={syncNow}
        />
      }
    />
  );
}
