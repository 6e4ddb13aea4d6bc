import { ROLES } from '@siltline/domain/schemas';
import type { Role, User } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  Card,
  DetailRow,
  EnumField,
  RecordFormScreen,
  SwitchField,
  TextField,
  showErrorToast,
  useConfirm,
  useRecordForm,
} from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useApiClient } from '../../sync';
import { InvitationDialog } from './InvitationDialog';
import type { Invitation } from './InvitationDialog';

const ROLE_HINTS: Record<Role, string> = {
  inspector: 'Inspects sites, and edits work items, complaints, contacts and BMPs.',
  reviewer: 'Does all that an inspector does, and manages projects, plans, fees and bonds.',
  admin: 'Can change everything, including users, checklists and load factors.',
};

function ResetPasswordButton({ user: { email, displayName } }: { user: User }): ReactElement {
  const api = useApiClient();
  const confirm = useConfirm();
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  const [isLoading, setIsLoading] = useState(false);

  async function resetPassword(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Reset this password?',
      message: `You get a code with which ${displayName} chooses a new password.`,
      confirmLabel: 'Create code',
    });
    if (!isConfirmed) return;
    setIsLoading(true);
    await api
      .createInvitation(email)
      .then((response) => setInvitation({ email, ...response }), showErrorToast);
    setIsLoading(false);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="key-outline"
        label="Reset password"
        isLoading={isLoading}
        onPress={resetPassword}
      />
      {invitation && <InvitationDialog {...invitation} onDismiss={() => setInvitation(null)} />}
    </>
  );
}

export function UserFormScreen({ route }: ScreenProps<'UserForm'>): ReactElement {
  const form = useRecordForm('users', route.params);
  const role: Role = useWatch({ control: form.control, name: 'role' });
  return (
    <RecordFormScreen form={form}>
      <Card>
        <DetailRow label="Email" value={form.record?.email} />
        <TextField name="displayName" label="Name" autoCapitalize="words" />
        <EnumField name="role" label="Role" values={ROLES} hint={ROLE_HINTS[role]} />
        <SwitchField
          name="active"
          label="Active"
          hint="Turn this off to sign them out and block sign-in. Their records stay."
        />
      </Card>
      {form.record?.active && <ResetPasswordButton user={form.record} />}
    </RecordFormScreen>
  );
}
