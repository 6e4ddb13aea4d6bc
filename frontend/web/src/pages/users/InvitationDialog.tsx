import { invitationSchema } from '@siltline/domain/auth';
import type { User } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { FormDialog, TextField, useApiClient, useSchemaForm } from '../../components';
import { InvitationCodeDialog } from './InvitationCodeDialog';
import type { Invitation } from './InvitationCodeDialog';

interface InvitationDialogProps {
  /** An invitation for an existing user resets their password. */
  user?: User;
  onClose: () => void;
}

export function InvitationDialog({ user, onClose }: InvitationDialogProps): ReactElement {
  const apiClient = useApiClient();
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  const form = useSchemaForm(invitationSchema, {
    defaultValues: { email: user?.email ?? '' },
    onSubmit: async ({ email }) =>
      setInvitation({ email, ...(await apiClient.createInvitation(email)) }),
  });

  if (invitation) return <InvitationCodeDialog {...invitation} onClose={onClose} />;
  return (
    <FormDialog
      form={form}
      title={user ? 'Reset password' : 'Invite a user'}
      size="small"
      submitLabel="Create code"
      onClose={onClose}
    >
      {user ? (
        <p>You get a one-time code with which {user.displayName} chooses a new password.</p>
      ) : (
        <TextField
          name="email"
          label="Email"
          type="email"
          hint="They start as an inspector. You can change their role once they have signed in."
        />
      )}
    </FormDialog>
  );
}
