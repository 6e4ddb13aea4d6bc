import { REOPENING_EXPLANATION } from '@siltline/domain/checklists';
import { reopeningSchema } from '@siltline/domain/schemas';
import type { Inspection } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import {
  FormDialog,
  TextAreaField,
  useRecordMutations,
  useSchemaForm,
  useToast,
} from '../../components';

interface ReopenDialogProps {
  inspection: Inspection;
  onClose: () => void;
}

export function ReopenDialog({ inspection, onClose }: ReopenDialogProps): ReactElement {
  const { updateRecord } = useRecordMutations('inspections');
  const showToast = useToast();
  const form = useSchemaForm(reopeningSchema, {
    defaultValues: { reopenReason: '' },
    async onSubmit({ reopenReason }) {
      await updateRecord(inspection, { status: 'draft', reopenReason });
      showToast('Inspection reopened.');
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title="Reopen this inspection?"
      submitLabel="Reopen inspection"
      onClose={onClose}
    >
      <p className="text-secondary">{REOPENING_EXPLANATION}</p>
      <TextAreaField name="reopenReason" label="Reason" />
    </FormDialog>
  );
}
