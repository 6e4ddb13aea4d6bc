import { getReferencedIds } from '@siltline/domain/mutations';
import { getDefinition, listReferences } from '@siltline/domain/resources';
import type { AnyRecord, ResourceName } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  AppText,
  Button,
  RecordPicker,
  showErrorToast,
  useCanWrite,
  useConfirm,
} from '../../components';
import { createBmpReplacementFilter, useAccount, useAccountState } from '../../sync';
import type { Account, RecordKey, UnsyncedItem } from '../../sync';

/** A form cannot change these references, or would drop the answers for the deleted BMP. */
const REPLACEABLE_RESOURCES: ResourceName[] = ['projects', 'bmps'];

function findDeletedReference(
  { repository }: Account,
  { resource, changes, error }: UnsyncedItem,
): RecordKey | undefined {
  return listReferences(resource)
    .filter(
      ([field, target]) => error?.fieldErrors?.[field] && REPLACEABLE_RESOURCES.includes(target),
    )
    .flatMap(([field, target]) =>
      getReferencedIds(changes, field).map((id) => ({ resource: target, id })),
    )
    .find((key) => repository.getRecord(key.resource, key.id)?.deletedAt !== null);
}

function ReplaceReferenceButton({
  item,
  reference,
}: {
  item: UnsyncedItem;
  reference: RecordKey;
}): ReactElement {
  const account = useAccount();
  const confirm = useConfirm();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label, getDisplayName } = getDefinition(reference.resource);
  const isBmp = reference.resource === 'bmps';

  async function moveWork(target: AnyRecord): Promise<void> {
    const isConfirmed = await confirm({
      title: `Move to “${getDisplayName(target)}”?`,
      message: `All your unsent work for the deleted ${label} goes to this one. This cannot be undone.`,
      confirmLabel: 'Move',
    });
    if (isConfirmed) await account.replaceReference(reference.id, target.id).catch(showErrorToast);
  }

  return (
    <>
      {isBmp && item.resource === 'inspections' && (
        <AppText variant="detail" color="secondary">
          Your answers can move to a BMP of the same type. If the project has none, add it there
          first.
        </AppText>
      )}
      <Button label={`Choose another ${label}`} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <RecordPicker
          title={`Choose another ${label}`}
          resource={reference.resource}
          filter={isBmp ? createBmpReplacementFilter(account, item, reference.id) : undefined}
          onSelect={moveWork}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** The way to keep work that was refused because someone deleted a record, if there is one. */
export function KeepWorkButton({ item }: { item: UnsyncedItem }): ReactElement | null {
  const account = useAccount();
  const { resource, id } = item.parent ?? item;
  const isDeleted = useAccountState(() =>
    Boolean(account.repository.getRecord(resource, id)?.deletedAt),
  );
  const reference = useAccountState(useShallow(() => findDeletedReference(account, item)));
  const canCreate = useCanWrite(resource, 'create');

  if (isDeleted && canCreate) {
    return (
      <Button
        label={`Save as a new ${getDefinition(resource).label}`}
        onPress={() => account.saveAsNewRecord(resource, id).catch(showErrorToast)}
      />
    );
  }
  if (reference) return <ReplaceReferenceButton item={item} reference={reference} />;
  if (!item.error?.fieldErrors?.inspectionId) return null;
  return (
    <Button
      label="Keep without its inspection"
      onPress={() =>
        account
          .updateRecord(resource, id, { inspectionId: null, itemKey: null })
          .catch(showErrorToast)
      }
    />
  );
}
