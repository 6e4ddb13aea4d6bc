import { getDefinition, listBlockingRecords } from '@siltline/domain/resources';
import type { RecordLink, ResourceName } from '@siltline/domain/schemas';
import { capitalizeText } from '@siltline/domain/text';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/param-list';
import { useAccount, useAccountState } from '../sync';
import { BlockingRecordsDialog } from './BlockingRecordsDialog';
import { Button } from './Button';
import { useConfirm } from './ConfirmProvider';
import { showErrorToast, showToast } from './ToastHost';
import { useCanWrite } from './use-can-write';

interface DeleteButtonProps {
  resource: ResourceName;
  id: string;
  /** Defaults to closing the screen. */
  onDeleted?: () => void;
}

/** Deletes after a confirmation, or lists the dependent records. Hidden from roles that cannot. */
export function DeleteButton({ resource, id, onDeleted }: DeleteButtonProps): ReactElement | null {
  const account = useAccount();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const definition = getDefinition(resource);
  // Only the name is selected, because a draft inspection changes with every answer.
  const name = useAccountState(() => {
    const record = account.repository.getRecord(resource, id);
    return record && !record.deletedAt ? definition.getDisplayName(record) : null;
  });
  const canDelete = useCanWrite(resource, 'delete');
  const [blockingRecords, setBlockingRecords] = useState<RecordLink[]>([]);
  if (name === null || !canDelete) return null;

  const { label } = definition;

  async function deleteRecord(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete this ${label}?`,
      message: `“${name}” will be deleted for everyone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await account.deleteRecord(resource, id);
    } catch (error) {
      const records = listBlockingRecords(error);
      return records.length > 0 ? setBlockingRecords(records) : showErrorToast(error);
    }
    showToast(`${capitalizeText(label)} deleted`);
    (onDeleted ?? navigation.goBack)();
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={`Delete ${label}`}
        onPress={deleteRecord}
      />
      {blockingRecords.length > 0 && (
        <BlockingRecordsDialog
          title={`This ${label} cannot be deleted`}
          message={`“${name}” is still linked to:`}
          records={blockingRecords}
          onDismiss={() => setBlockingRecords([])}
        />
      )}
    </>
  );
}
