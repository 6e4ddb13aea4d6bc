/** Each hook returns the same reference until one of its own records changes. */
import type { BaseRecord, FieldOf, RecordOf, ResourceName } from '@siltline/domain/schemas';
import { compareTexts } from '@siltline/domain/text';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from './session-hooks';

/** Returns `null` for a record that is deleted or not on the phone. */
export function useRecord<Name extends ResourceName>(
  resource: Name,
  id: string | null | undefined,
): RecordOf<Name> | null {
  const { store, repository } = useAccount();
  return useStore(store, () => {
    const record = id ? repository.getRecord(resource, id) : null;
    return record?.deletedAt ? null : record;
  });
}

/** In no particular order. */
export function useRecords<Name extends ResourceName>(resource: Name): readonly RecordOf<Name>[] {
  const { store, repository } = useAccount();
  return useStore(store, () => repository.listRecords(resource));
}

function compareByCreation(first: BaseRecord, second: BaseRecord): number {
  return compareTexts(first.createdAt, second.createdAt) || compareTexts(first.id, second.id);
}

/** The records whose `field` equals or includes `value`, oldest first. */
export function useRecordsBy<Name extends ResourceName>(
  resource: Name,
  field: FieldOf<Name>,
  value: string | null | undefined,
): readonly RecordOf<Name>[] {
  const { store, repository } = useAccount();
  const records = useStore(
    store,
    useShallow(() => (value ? repository.findRecords(resource, field, value) : [])),
  );
  return useMemo(() => [...records].sort(compareByCreation), [records]);
}
