import { ROLES } from '@siltline/domain/schemas';
import type { User } from '@siltline/domain/schemas';
import { createEnumOptions, formatEnumValue } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { IoPersonAddOutline } from 'react-icons/io5';
import { DialogButton, PageHeader, RecordTable, createLazyComponent } from '../../components';
import type { Column } from '../../components';
import { AccountBadge } from './AccountBadge';

const InvitationDialog = createLazyComponent(
  () => import('./InvitationDialog'),
  'InvitationDialog',
);

const COLUMNS: Column<User>[] = [
  { key: 'displayName', header: 'Name' },
  { key: 'email', header: 'Email' },
  { key: 'role', header: 'Role', render: (user) => formatEnumValue(user.role) },
  { key: 'active', header: 'Account', render: (user) => <AccountBadge user={user} /> },
];

export function UsersPage(): ReactElement {
  return (
    <>
      <PageHeader
        title="Users"
        description="People you invite appear here after their first sign-in."
        actions={
          <DialogButton label="Invite a user" variant="primary" icon={IoPersonAddOutline}>
            {(closeDialog) => <InvitationDialog onClose={closeDialog} />}
          </DialogButton>
        }
      />
      <RecordTable
        resource="users"
        label="users"
        columns={COLUMNS}
        defaultSort="displayName"
        filters={[{ field: 'role', label: 'Role', options: createEnumOptions(ROLES) }]}
      />
    </>
  );
}
