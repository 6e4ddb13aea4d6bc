import { getMetadata } from '@siltline/domain/resources';
import type { ResourceName } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import type { DialogProps } from '../ui/Dialog';
import { Form, SubmitButton } from './Form';
import { useDiscardConfirmation } from './UnsavedChangesProvider';
import { useRecordForm } from './use-record-form';
import type { RecordFormOptions } from './use-record-form';
import type { FormState } from './use-schema-form';

interface FormDialogProps extends Omit<DialogProps, 'footer'> {
  form: FormState;
  submitLabel?: string;
}

export function FormDialog({
  form,
  submitLabel,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps): ReactElement {
  const confirmDiscard = useDiscardConfirmation();

  async function requestClose(): Promise<void> {
    if (form.isDirty && !(await confirmDiscard())) return;
    form.discardChanges();
    onClose();
  }

  return (
    <Dialog
      {...dialogProps}
      onClose={requestClose}
      footer={
        <>
          <Button onClick={requestClose}>Cancel</Button>
          <SubmitButton form={form}>{submitLabel}</SubmitButton>
        </>
      }
    >
      <Form form={form}>{children}</Form>
    </Dialog>
  );
}

export interface RecordFormDialogProps<Name extends ResourceName>
  extends RecordFormOptions<Name>, Omit<FormDialogProps, 'form' | 'title'> {
  resource: Name;
  title?: string;
}

/** `children` are the fields. They read the form through `useWatch` or `useFormContext`. */
export function RecordFormDialog<Name extends ResourceName>({
  resource,
  record,
  initialValues,
  fields,
  title,
  confirmSave,
  onSaved,
  ...dialogProps
}: RecordFormDialogProps<Name>): ReactElement {
  const form = useRecordForm(resource, {
    record,
    initialValues,
    fields,
    confirmSave,
    onSaved(savedRecord) {
      dialogProps.onClose();
      return onSaved?.(savedRecord);
    },
  });
  const defaultTitle = `${record ? 'Edit' : 'New'} ${getMetadata(resource).label}`;
  return <FormDialog form={form} title={title ?? defaultTitle} {...dialogProps} />;
}
