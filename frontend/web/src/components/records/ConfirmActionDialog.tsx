import { listBlockingRecords } from '@siltline/domain/resources';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { getErrorMessage } from '../data/errors';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { RecordLinkList } from './RecordLinkList';

interface ConfirmActionDialogProps {
  title: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** Runs `onConfirm` after a confirmation. A refusal is shown with the records that caused it. */
export function ConfirmActionDialog({
  title,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: ConfirmActionDialogProps): ReactElement {
  const action = useMutation({ mutationFn: onConfirm, onSuccess: onClose });
  return (
    <Dialog
      title={title}
      size="small"
      onClose={onClose}
      footer={
        <>
          <Button data-autofocus onClick={onClose}>
            Cancel
          </Button>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={action.isPending}
            onClick={() => action.mutate()}
          >
            {confirmLabel}
          </Button>
        </>
      }
    >
      {action.isError ? <Notice tone="error">{getErrorMessage(action.error)}</Notice> : children}
      <RecordLinkList records={listBlockingRecords(action.error)} />
    </Dialog>
  );
}
