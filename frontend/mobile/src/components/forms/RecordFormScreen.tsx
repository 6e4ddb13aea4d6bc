import type { FieldValues } from '@siltline/domain/mutations';
import { getDefinition, listBlockingRecords } from '@siltline/domain/resources';
import type { RecordLink, RecordOf, ResourceName } from '@siltline/domain/schemas';
import { capitalizeText } from '@siltline/domain/text';
import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useAppNavigation } from '../../navigation/param-list';
import { getErrorMessage, useAccount, useRejection } from '../../sync';
import { BlockingRecordsDialog } from '../BlockingRecordsDialog';
import { DeleteButton } from '../DeleteButton';
import { Notice } from '../Notice';
import { MissingRecordState } from '../ScreenStates';
import { showErrorToast, showToast } from '../ToastHost';
import { useCanWrite } from '../use-can-write';
import { useHeader } from '../use-header';
import { FormGuard } from './FormGuard';
import type { FormGuardHandle } from './FormGuard';
import { FormScreen } from './FormScreen';
import { getPhotoChanges } from './PhotoField';
import type { RecordForm } from './use-record-form';

interface RecordFormScreenProps<Name extends ResourceName> {
  form: RecordForm<Name>;
  /** Defaults to "New fee", "Edit fee" or, when read-only, "Fee". */
  title?: string;
  /** The form is also read-only for a role that cannot write the resource. */
  isReadOnly?: boolean;
  /** Turn it off when the record's detail screen has the button. */
  hasDeleteButton?: boolean;
  /** Runs after validation. Resolving to `false` cancels the save. */
  confirmSave?: (values: FieldValues) => Promise<boolean>;
  /** Defaults to closing the screen. */
  onSaved?: (record: RecordOf<Name>) => void;
  children: ReactNode;
}

function RestoredDraftNotice(): ReactElement | null {
  return useFormState().isDirty ? <Notice message="Your unsaved changes were restored." /> : null;
}

/** The screen that creates, edits and deletes one record. */
export function RecordFormScreen<Name extends ResourceName>(
  props: RecordFormScreenProps<Name>,
): ReactElement {
  const { form, hasDeleteButton = true, confirmSave, onSaved, children } = props;
  const { resource, recordId, isNew } = form;
  const { label } = getDefinition(resource);
  const account = useAccount();
  const navigation = useAppNavigation();
  const rejection = useRejection(recordId);
  const isReadOnly = !useCanWrite(resource, isNew ? 'create' : 'update') || props.isReadOnly;
  const [refusal, setRefusal] = useState<{ message: string; records: RecordLink[] } | null>(null);
  const guardRef = useRef<FormGuardHandle>(null);
  useHeader(
    props.title ?? (isReadOnly ? capitalizeText(label) : `${isNew ? 'New' : 'Edit'} ${label}`),
  );

  async function deletePhotos(photoIds: string[]): Promise<void> {
    for (const id of photoIds)
      await account.deleteRecord('photo-records', id).catch(showErrorToast);
  }

  async function saveForm(values: FieldValues): Promise<void> {
    if (confirmSave && !(await confirmSave(values))) return;
    const record = await form.saveRecord(values).catch((error: unknown) => {
      const records = listBlockingRecords(error);
      if (records.length > 0) setRefusal({ message: getErrorMessage(error), records });
      throw error;
    });
    showToast(`${capitalizeText(label)} saved`);
    await deletePhotos(getPhotoChanges(form).removedIds);
    guardRef.current?.disableGuard();
    if (onSaved) onSaved(record);
    else navigation.goBack();
  }

  function closeDeletedRecord(): void {
    guardRef.current?.disableGuard();
    navigation.goBack();
  }

  if (!isNew && !form.record) return <MissingRecordState label={label} />;
  return (
    <>
      <FormGuard
        ref={guardRef}
        control={form.control}
        onDiscard={() => deletePhotos(getPhotoChanges(form).addedIds)}
      />
      <FormScreen form={form} isReadOnly={isReadOnly} onSubmit={saveForm}>
        {form.isDraftRestored && <RestoredDraftNotice />}
        {rejection && (
          <Notice tone="error" title="The server refused this change" message={rejection.message} />
        )}
        {children}
        {!isNew && !isReadOnly && hasDeleteButton && (
          <DeleteButton resource={resource} id={recordId} onDeleted={closeDeletedRecord} />
        )}
        {refusal && (
          <BlockingRecordsDialog
            title="Not saved yet"
            {...refusal}
            onDismiss={() => setRefusal(null)}
          />
        )}
      </FormScreen>
    </>
  );
}
