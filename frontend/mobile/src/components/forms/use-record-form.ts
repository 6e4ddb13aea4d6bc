import { getChangedValues } from '@siltline/domain/mutations';
import type { FieldValues } from '@siltline/domain/mutations';
import { getDefinition } from '@siltline/domain/resources';
import { getFieldValue } from '@siltline/domain/schemas';
import type { RecordOf, ResourceName } from '@siltline/domain/schemas';
import { useEffect, useState } from 'react';
import type { FieldValues as FormValues, UseFormReturn } from 'react-hook-form';
import type { FormParams } from '../../navigation/form-params';
import { useRecoveryParam } from '../../navigation/route-recovery';
import { useAccount, useRecord } from '../../sync';
import { useSchemaForm } from './use-schema-form';

export interface RecordForm<Name extends ResourceName> extends UseFormReturn<
  FormValues,
  unknown,
  FieldValues
> {
  resource: Name;
  /** Known before a new record is saved. */
  recordId: string;
  isNew: boolean;
  isDraftRestored: boolean;
  /** The record as it was when the form opened. `null` when it is new or missing. */
  record: RecordOf<Name> | null;
  /** Creates the record, or updates only the fields of `values` that the user changed. */
  saveRecord: (values: FieldValues) => Promise<RecordOf<Name>>;
}

/** Unsaved input, with the values that it replaced. */
interface FormDraft {
  recordId: string;
  changes: FieldValues;
  baseValues: FieldValues;
}

/** The writable fields of `record`, or the schema's defaults for a new one. */
function getDefaultValues(resource: ResourceName, record: object | null): FieldValues {
  return Object.fromEntries(
    Object.entries(getDefinition(resource).schema.shape).map(([field, schema]) => [
      field,
      record ? getFieldValue(record, field) : (schema.safeParse(undefined).data ?? null),
    ]),
  );
}

/** The state of a `RecordFormScreen`, kept on disk while unsaved. `params` are usually the route's. */
export function useRecordForm<Name extends ResourceName>(
  resource: Name,
  params: FormParams,
): RecordForm<Name> {
  const account = useAccount();
  const [{ id, newId, initialValues }] = useState(params);
  const [draft, storeDraft] = useRecoveryParam<FormDraft>('formDraft');
  const [recordId] = useState(() => id ?? newId ?? draft?.recordId ?? account.generateId());
  const currentRecord = useRecord(resource, recordId);
  // A pull while the form is open must not make a colleague's edit look like this user's change.
  const [record] = useState(() => currentRecord && { ...currentRecord, ...draft?.baseValues });
  const form = useSchemaForm(getDefinition(resource).schema, {
    ...getDefaultValues(resource, record),
    ...initialValues,
  });
  const { reset, subscribe } = form;

  useEffect(() => {
    if (draft) reset((values) => ({ ...values, ...draft.changes }), { keepDefaultValues: true });
  }, [draft, reset]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true, isDirty: true },
        callback: ({ values, isDirty }) =>
          storeDraft(isDirty ? { recordId, ...getChangedValues(record ?? {}, values) } : null),
      }),
    [subscribe, storeDraft, recordId, record],
  );

  function saveRecord(values: FieldValues): Promise<RecordOf<Name>> {
    if (!record) return account.createRecord(resource, values, { id: recordId });
    const { changes, baseValues } = getChangedValues(record, values);
    return account.updateRecord(resource, recordId, changes, { baseValues });
  }

  return {
    ...form,
    resource,
    recordId,
    isNew: id === undefined && !record,
    isDraftRestored: Boolean(draft),
    record,
    saveRecord,
  };
}
