import type { Contact, Project } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { IoLinkOutline, IoPeopleOutline } from 'react-icons/io5';
import {
  Card,
  DataTable,
  DialogButton,
  EmptyState,
  QueryState,
  getRecordPath,
  useAllRecords,
  useRecord,
} from '../../../components';
import type { Column } from '../../../components';
import { CONTACT_COLUMNS } from '../../contacts/columns';
import { ContactLinkCell } from '../../contacts/ContactLinkCell';
import { LinkContactDialog } from '../../contacts/LinkContactDialog';

export function ContactsSection({ project }: { project: Project }): ReactElement {
  const owner = useRecord('contacts', project.ownerContactId).data;
  const linkedContacts = useAllRecords('contacts', { projectIds: project.id });
  const linkColumn: Column<Contact> = {
    key: 'link',
    header: 'Link',
    isSortable: false,
    isNumeric: true,
    render: (contact) => <ContactLinkCell contact={contact} project={project} />,
  };

  function renderContacts(contacts: Contact[]): ReactElement {
    const rows = owner ? [owner, ...contacts.filter(({ id }) => id !== owner.id)] : contacts;
    if (rows.length === 0) {
      return (
        <EmptyState
          icon={IoPeopleOutline}
          title="No contacts yet"
          description="Link the engineer, the contractor and anyone else staff may need to reach."
        />
      );
    }
    return (
      <DataTable
        label="contacts"
        columns={[...CONTACT_COLUMNS, linkColumn]}
        rows={rows}
        getRowPath={({ id }) => getRecordPath('contacts', id)}
      />
    );
  }

  return (
    <Card
      isFlush
      title="Contacts"
      actions={
        <DialogButton label="Link a contact" icon={IoLinkOutline} size="small">
          {(closeDialog) => <LinkContactDialog projectId={project.id} onClose={closeDialog} />}
        </DialogButton>
      }
    >
      <QueryState query={linkedContacts}>{renderContacts}</QueryState>
    </Card>
  );
}
