import { invitationSchema } from '@siltline/domain/auth';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Card, EmailField, FormScreen, useDiscardGuard, useSchemaForm } from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useApiClient } from '../../sync';
import { InvitationDialog } from './InvitationDialog';
import type { Invitation } from './InvitationDialog';

export function InviteUserScreen({ navigation }: ScreenProps<'InviteUser'>): ReactElement {
  const api = useApiClient();
  const form = useSchemaForm(invitationSchema, { email: '' });
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  useDiscardGuard(form.formState.isDirty && !invitation);

  async function inviteUser({ email }: { email: string }): Promise<void> {
    setInvitation({ email, ...(await api.createInvitation(email)) });
  }

  return (
    <FormScreen form={form} submitLabel="Create invitation code" onSubmit={inviteUser}>
      <Card>
        <EmailField
          name="email"
          label="Email"
          hint="They start as an inspector. You can change their role after they first sign in."
        />
      </Card>
      {invitation && <InvitationDialog {...invitation} onDismiss={navigation.goBack} />}
    </FormScreen>
  );
}
