import type { OutlineError, OutlineRow } from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { Button, Dialog, Notice } from '../../../components';

interface ErrorsDialogProps {
  errors: readonly OutlineError[];
  onEdit: (row: OutlineRow) => void;
  onClose: () => void;
}

export function ErrorsDialog({ errors, onEdit, onClose }: ErrorsDialogProps): ReactElement {
  function editRow(row: OutlineRow): void {
    onClose();
    onEdit(row);
  }

  return (
    <Dialog
      title="Fix this before saving"
      message="Your changes are kept."
      onDismiss={onClose}
      actions={<Button label="Keep editing" onPress={onClose} />}
    >
      {errors.map(({ field, message, row }) => (
        <Notice
          key={field}
          tone="error"
          message={message}
          action={row && { label: `Edit ${row.kind}`, onPress: () => editRow(row) }}
        />
      ))}
    </Dialog>
  );
}
