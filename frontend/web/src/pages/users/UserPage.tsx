import type { User } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { IoKeyOutline } from 'react-icons/io5';
import {
  ConfirmActionDialog,
  DialogButton,
  PageHeader,
  RecordFormButton,
  RecordPage,
  createLazyComponent,
  useCanWrite,
  useRecordMutations,
} from '../../components';
import { AccountBadge } from './AccountBadge';
import { UserDetailsCard } from './UserDetailsCard';

const InvitationDialog = createLazyComponent(
  () => import('./InvitationDialog'),
  'InvitationDialog',
);
const UserFields = createLazyComponent(() => import('./UserFields'), 'UserFields');

function ActivationButton({ user }: { user: User }): ReactElement {
  const { updateRecord } = useRecordMutations('users');
  const label = user.active ? 'Deactivate' : 'Reactivate';
  return (
    <DialogButton label={label} variant={user.active ? 'danger' : 'secondary'}>
      {(closeDialog) => (
        <ConfirmActionDialog
          title={`${label} ${user.displayName}?`}
          confirmLabel={label}
          isDestructive={user.active}
          onConfirm={() => updateRecord(user, { active: !user.active })}
          onClose={closeDialog}
        >
          {user.active
            ? 'They are signed out everywhere. Their inspections and comments stay.'
            : 'They can sign in again with their password.'}
        </ConfirmActionDialog>
      )}
    </DialogButton>
  );
}

function UserActions({ user }: { user: User }): ReactElement {
  return (
    <>
      <ActivationButton user={user} />
      {user.active && (
        <DialogButton label="Reset password" icon={IoKeyOutline}>
          {(closeDialog) => <InvitationDialog user={user} onClose={closeDialog} />}
        </DialogButton>
      )}
      <RecordFormButton resource="users" record={user} variant="primary" dialogSize="small">
        <UserFields />
      </RecordFormButton>
    </>
  );
}

export function UserPage(): ReactElement {
  const canManageUsers = useCanWrite('users');
  return (
    <RecordPage resource="users">
      {(user) => (
        <>
          <PageHeader
            title={user.displayName}
            badge={<AccountBadge user={user} />}
            backLink={canManageUsers ? { label: 'Users', path: '/users' } : undefined}
            actions={canManageUsers && <UserActions user={user} />}
          />
          <UserDetailsCard user={user} />
        </>
      )}
    </RecordPage>
  );
}
