import { StackActions } from '@react-navigation/native';
import { formatTimestamp } from '@siltline/domain/dates';
import { getDefinition } from '@siltline/domain/resources';
import { joinDetails } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Badge,
  Button,
  ListCard,
  SYNC_BADGES,
  showErrorToast,
  useConfirm,
} from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { getFormRoute } from '../../navigation/use-open-record';
import { useAccount, useRecord, useSettings } from '../../sync';
import type { UnsyncedItem } from '../../sync';
import { KeepWorkButton } from './KeepWorkButton';

const OPERATION_LABELS = { create: 'New', update: 'Edited', delete: 'Deleted', upload: 'New' };

function RecoveryButtons({ item }: { item: UnsyncedItem }): ReactElement {
  const account = useAccount();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { resource, id } = item.parent ?? item;
  const formRoute =
    useRecord(resource, id) && item.operation !== 'delete' && getFormRoute(resource);

  async function discardItem(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: `Your unsent work on “${item.name}” will be lost. This cannot be undone.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await account.discardRecord(item.id).catch(showErrorToast);
  }

  return (
    <View className="flex-row flex-wrap justify-end gap-2">
      <Button variant="danger" label="Discard" onPress={discardItem} />
      <Button
        variant="text"
        label="Retry"
        onPress={() => account.retryRecord(item.id).catch(showErrorToast)}
      />
      {formRoute && (
        <Button
          variant="secondary"
          label={item.parent ? 'Open' : 'Edit'}
          onPress={() => navigation.dispatch(StackActions.push(formRoute, { id }))}
        />
      )}
    </View>
  );
}

export function UnsyncedItemCard({ item }: { item: UnsyncedItem }): ReactElement {
  const { timeZone } = useSettings();
  const { resource, operation, parent, error } = item;
  const noun = parent
    ? `${getDefinition(parent.resource).label} attachment`
    : getDefinition(resource).label;
  return (
    <ListCard
      title={item.name}
      subtitle={joinDetails(
        `${OPERATION_LABELS[operation]} ${noun}`,
        formatTimestamp(item.savedAt, timeZone),
      )}
      badges={<Badge {...SYNC_BADGES[error ? 'needs_attention' : 'local']} />}
    >
      {error && <AppText>{error.message}</AppText>}
      {error && <KeepWorkButton item={item} />}
      {error && <RecoveryButtons item={item} />}
    </ListCard>
  );
}
