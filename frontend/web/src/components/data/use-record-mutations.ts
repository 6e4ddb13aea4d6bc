import { hasErrorCode } from '@siltline/api-client';
import { getChangedValues } from '@siltline/domain/mutations';
import type { FieldValues, Mutation } from '@siltline/domain/mutations';
import { toStoredRecord } from '@siltline/domain/resources';
import type { ResourceName, ViewOf } from '@siltline/domain/schemas';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { v4 as generateId } from 'uuid';
import { useApiClient } from '../../session/authentication';
import { useToast } from '../ui/ToastProvider';
import { API_QUERY_KEY, getRecordQueryKey } from './queries';

interface RecordMutations<Name extends ResourceName> {
  /** Repeating a failed call, with the same `id` or the same `values`, makes no second record. */
  createRecord: (values: FieldValues, id?: string) => Promise<ViewOf<Name>>;
  /** Sends the `values` that differ from `originalValues`, which default to those of `record`. */
  updateRecord: (
    record: ViewOf<Name>,
    values: FieldValues,
    originalValues?: object,
  ) => Promise<ViewOf<Name>>;
  deleteRecord: (id: string) => Promise<ViewOf<Name>>;
}

/** One write can change derived values anywhere, so everything on screen is read again. */
export function useInvalidateQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: [API_QUERY_KEY] }),
    [queryClient],
  );
}

/** Each function shows its conflict notes and throws when the write fails. */
export function useRecordMutations<Name extends ResourceName>(
  resource: Name,
): RecordMutations<Name> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();
  const showToast = useToast();
  const [unconfirmedIdsByValues] = useState(() => new Map<string, string>());

  async function sendMutation(mutation: Omit<Mutation, 'resource'>): Promise<ViewOf<Name>> {
    const { record, conflictNotes } = await apiClient.sendMutation({
      ...mutation,
      resource,
      mutationId: generateId(),
    });
    for (const note of conflictNotes) showToast(note.message, 'warning');
    const queryKey = getRecordQueryKey(resource, record.id);
    if (record.deletedAt) queryClient.removeQueries({ queryKey });
    else queryClient.setQueryData(queryKey, record);
    void invalidateQueries();
    return record;
  }

  async function createWithId(changes: FieldValues, id: string): Promise<ViewOf<Name>> {
    try {
      return await sendMutation({ operation: 'create', id, changes });
    } catch (error) {
      // An earlier attempt was saved and its response lost. `changes` may differ from it by now.
      if (!hasErrorCode(error, 'duplicate_id')) throw error;
      return sendMutation({ operation: 'update', id, changes });
    }
  }

  return {
    async createRecord(values, id) {
      const valuesKey = JSON.stringify(values);
      const recordId = id ?? unconfirmedIdsByValues.get(valuesKey) ?? generateId();
      unconfirmedIdsByValues.set(valuesKey, recordId);
      const record = await createWithId(values, recordId);
      unconfirmedIdsByValues.delete(valuesKey);
      return record;
    },
    updateRecord: (record, values, originalValues = toStoredRecord(resource, record)) =>
      sendMutation({
        operation: 'update',
        id: record.id,
        ...getChangedValues(originalValues, values),
      }),
    deleteRecord: (id) => sendMutation({ operation: 'delete', id, changes: {} }),
  };
}
