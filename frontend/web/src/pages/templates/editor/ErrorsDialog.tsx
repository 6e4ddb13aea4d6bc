import { createRowForm } from '@siltline/domain/templates';
import type { OutlineRow } from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { Button, Dialog, Notice } from '../../../components';
import { useEditor } from './editor-context';

export function ErrorsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { errors, openForm } = useEditor();

  function editRow(row: OutlineRow): void {
    onClose();
    openForm(createRowForm(row));
  }

  return (
    <Dialog
      title="Fix this before saving"
      onClose={onClose}
      footer={
        <Button data-autofocus variant="primary" onClick={onClose}>
          Keep editing
        </Button>
      }
    >
      <div className="space-y-2">
        <p className="text-secondary">Your changes are kept.</p>
        {errors.map(({ field, message, row }) => (
          <Notice
            key={field}
            tone="error"
            action={
              row && (
                <Button size="small" className="-my-1.5" onClick={() => editRow(row)}>
                  Edit {row.kind}
                </Button>
              )
            }
          >
            {message}
          </Notice>
        ))}
      </div>
    </Dialog>
  );
}
