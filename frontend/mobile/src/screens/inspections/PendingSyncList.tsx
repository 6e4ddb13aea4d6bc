import type { ReactElement } from 'react';
import { Button, ListScreen, Notice } from '../../components';
import {
  useAccount,
  useAccountState,
  useRecord,
  useSyncStatus,
  useUnsyncedItems,
} from '../../sync';
import type { UnsyncedItem } from '../../sync';
import { UnsyncedItemCard } from '../more/UnsyncedItemCard';
import { InspectionCard } from './InspectionCard';

/** A waiting photo shares the row of its inspection. An item that needs attention has its own row. */
function getRowKey({ id, parent, error }: UnsyncedItem): string {
  if (error) return `error/${id}`;
  return parent?.resource === 'inspections' ? parent.id : id;
}

function PendingItemCard({ item }: { item: UnsyncedItem }): ReactElement {
  const inspection = useRecord('inspections', (item.parent ?? item).id);
  return inspection && !item.error ? (
    <InspectionCard inspection={inspection} showsProject />
  ) : (
    <UnsyncedItemCard item={item} />
  );
}

export function usePendingItemCount(): number {
  return useAccountState(({ unsyncedItems }) => new Set(unsyncedItems.map(getRowKey)).size);
}

export function PendingSyncList(): ReactElement {
  const { syncNow } = useAccount();
  const { isSyncing, isOnline, errorMessage } = useSyncStatus();
  const items = [...new Map(useUnsyncedItems().map((item) => [getRowKey(item), item])).values()];
  return (
    <ListScreen
      header={isOnline && errorMessage !== null && <Notice tone="warning" message={errorMessage} />}
      items={[...items.filter((item) => item.error), ...items.filter((item) => !item.error)]}
      getKey={getRowKey}
      renderItem={(item) => <PendingItemCard item={item} />}
      empty={{
        icon: 'cloud-done-outline',
        title: 'The office has all your work',
        message: 'What you save offline is listed here until it has synced.',
      }}
      footer={
        <Button icon="sync-outline" label="Sync now" isLoading={isSyncing} onPress={syncNow} />
      }
    />
  );
}
