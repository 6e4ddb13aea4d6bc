import { getMetadata } from '@siltline/domain/resources';
import type { ResourceName, ViewOf } from '@siltline/domain/schemas';
import { capitalizeText } from '@siltline/domain/text';
import type { ReactNode } from 'react';
import { IoTrashOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import { useCanWrite } from '../../session/SessionProvider';
import { useRecordMutations } from '../data/use-record-mutations';
import type { ButtonStyleProps } from '../ui/Button';
import { DialogButton } from '../ui/DialogButton';
import { useToast } from '../ui/ToastProvider';
import { ConfirmActionDialog } from './ConfirmActionDialog';
import { getRecordName } from './record-names';

interface DeleteRecordButtonProps<Name extends ResourceName> extends ButtonStyleProps {
  resource: Name;
  record: ViewOf<Name>;
  /** Where to go after the deletion. */
  redirectPath?: string;
}

/** Hidden from roles that may not delete `resource`. */
export function DeleteRecordButton<Name extends ResourceName>({
  resource,
  record,
  redirectPath,
  ...styleProps
}: DeleteRecordButtonProps<Name>): ReactNode {
  const { label } = getMetadata(resource);
  const { deleteRecord } = useRecordMutations(resource);
  const navigate = useNavigate();
  const showToast = useToast();
  if (!useCanWrite(resource, 'delete')) return null;

  async function deleteAndRedirect(): Promise<void> {
    await deleteRecord(record.id);
    showToast(`${capitalizeText(label)} deleted.`);
    if (redirectPath) await navigate(redirectPath, { replace: true });
  }

  return (
    <DialogButton label="Delete" variant="danger" icon={IoTrashOutline} {...styleProps}>
      {(closeDialog) => (
        <ConfirmActionDialog
          title={`Delete this ${label}?`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteAndRedirect}
          onClose={closeDialog}
        >
          <strong>{getRecordName(resource, record)}</strong> will be deleted for everyone. This
          cannot be undone.
        </ConfirmActionDialog>
      )}
    </DialogButton>
  );
}
