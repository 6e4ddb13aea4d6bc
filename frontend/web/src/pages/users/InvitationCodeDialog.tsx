import type { ReactElement } from 'react';
import { Button, Dialog } from '../../components';

export interface Invitation {
  email: string;
  invitationCode: string;
}

interface InvitationCodeDialogProps extends Invitation {
  onClose: () => void;
}

export function InvitationCodeDialog({
  email,
  invitationCode,
  onClose,
}: InvitationCodeDialogProps): ReactElement {
  return (
    <Dialog
      title="Invitation code"
      size="small"
      onClose={onClose}
      footer={
        <Button data-autofocus variant="primary" onClick={onClose}>
          Done
        </Button>
      }
    >
      <p>
        Send this code to <strong>{email}</strong> yourself. It works once, and is not shown again.
      </p>
      <code className="my-4 block select-all rounded-xl bg-input p-4 text-center text-lg font-semibold tracking-wide">
        {invitationCode}
      </code>
      <p className="text-secondary">
        They sign in at {location.origin}, or in the phone app, with their email, this code and a
        new password.
      </p>
    </Dialog>
  );
}
