import { getChangedValues } from '@siltline/domain/mutations';
import type { FieldValues } from '@siltline/domain/mutations';
import { getDefinition, toStoredRecord } from '@siltline/domain/resources';
import { getFieldValue } from '@siltline/domain/schemas';
import type { FieldOf, ResourceName, ViewOf } from '@siltline/domain/schemas';
import { capitalizeText } from '@siltline/domain/text';
import { useCallback, useEffect, useState } from 'react';
import { useLocation } from 'react-router';
import { v4 as generateId } from 'uuid';
import { z } from 'zod';
import { useRecordMutations } from '../data/use-record-mutations';
import { PENDING_FILES_FIELD, usePendingFiles } from '../files/use-pending-files';
import { useToast } from '../ui/ToastProvider';
import { useUnsavedChangesGuard } from './UnsavedChangesProvider';
import { useDraftStorage } from './use-draft-storage';
import { useSchemaForm } from './use-schema-form';
import type { FormState } from './use-schema-form';

type RecordSchema = ReturnType<typeof getDefinition>['schema'];

interface RecordDraft {
  recordId: string;
  changes: FieldValues;
  baseValues: FieldValues;
}

export interface RecordFormOptions<Name extends ResourceName> {
  /** Absent for a new record. It is read once, so a refetch never replaces typed input. */
  record?: ViewOf<Name>;
  initialValues?: Partial<Record<FieldOf<Name>, unknown>>;
  /** Limits the form to part of an existing record. */
  fields?: readonly FieldOf<Name>[];
  /** Runs after validation. Resolving to `false` cancels the save and keeps the input. */
  confirmSave?: (values: FieldValues) => Promise<boolean>;
  onSaved?: (record: ViewOf<Name>) => unknown;
}

function pickSchema(resource: ResourceName, fields?: readonly string[]): RecordSchema {
  const { schema } = getDefinition(resource);
  if (!fields) return schema;
  const entries = Object.entries(schema.shape).filter(([field]) => fields.includes(field));
  return z.object(Object.fromEntries(entries));
}

/** The values of `storedRecord`, or without one the defaults of `schema`. */
function getFormValues(schema: RecordSchema, storedRecord?: object): FieldValues {
  return Object.fromEntries(
    Object.entries(schema.shape).map(([field, fieldSchema]) => [
      field,
      storedRecord ? getFieldValue(storedRecord, field) : fieldSchema.catch('').parse(undefined),
    ]),
  );
}

/** Creates or edits one record. Unsaved input is kept as a draft and guarded against navigation. */
export function useRecordForm<Name extends ResourceName>(
  resource: Name,
  { record, initialValues, fields, confirmSave, onSaved }: RecordFormOptions<Name> = {},
): FormState {
  const schema = pickSchema(resource, fields);
  const showToast = useToast();
  const { createRecord, updateRecord } = useRecordMutations(resource);
  const { enqueueFiles } = usePendingFiles();
  const { pathname } = useLocation();
  const { readDraft, writeDraft, clearDraft } = useDraftStorage<RecordDraft>(
    [resource, record?.id ?? pathname, ...(fields ?? [])].join('.'),
  );

  const [restoredDraft, setRestoredDraft] = useState(readDraft);
  const [base, setBase] = useState(() => ({
    recordId: record?.id ?? restoredDraft?.recordId ?? generateId(),
    values: record
      ? { ...getFormValues(schema, toStoredRecord(resource, record)), ...restoredDraft?.baseValues }
      : { ...getFormValues(schema), [PENDING_FILES_FIELD]: [], ...initialValues },
  }));

  const form = useSchemaForm(schema, {
    defaultValues: { ...base.values, ...initialValues },
    onSubmit: saveValues,
  });
  const { reset, subscribe } = form.methods;

  const discardChanges = useCallback(() => {
    reset();
    clearDraft();
    setRestoredDraft(null);
  }, [reset, clearDraft]);
  const releaseGuard = useUnsavedChangesGuard(form.isDirty, discardChanges);

  useEffect(() => {
    if (restoredDraft)
      reset((values) => ({ ...values, ...restoredDraft.changes }), { keepDefaultValues: true });
  }, [restoredDraft, reset]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true, isDirty: true },
        // A `File` has no JSON form, so the draft omits it.
        callback({ values: { [PENDING_FILES_FIELD]: _files, ...values }, isDirty }) {
          if (isDirty)
            writeDraft({ recordId: base.recordId, ...getChangedValues(base.values, values) });
          else clearDraft();
        },
      }),
    [subscribe, base, writeDraft, clearDraft],
  );

  async function saveValues(values: FieldValues): Promise<void> {
    if (confirmSave && !(await confirmSave(values))) return;
    const savedRecord = record
      ? await updateRecord(record, values, base.values)
      : await createRecord(values, base.recordId);
    enqueueFiles(savedRecord.id, form.methods.getValues(PENDING_FILES_FIELD));
    const nextBase = record
      ? { ...base, values: getFormValues(schema, toStoredRecord(resource, savedRecord)) }
      : { ...base, recordId: generateId() };
    setBase(nextBase);
    reset(nextBase.values);
    discardChanges();
    releaseGuard();
    showToast(`${capitalizeText(getDefinition(resource).label)} saved.`);
    await onSaved?.(savedRecord);
  }

  return { ...form, discardChanges, isDraftRestored: restoredDraft !== null && form.isDirty };
}
