import type { Contact } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { IoLinkOutline, IoPeopleOutline } from 'react-icons/io5';
import { DialogButton, RecordTable, createLazyComponent } from '../../../components';
import type { Column } from '../../../components';
import { CONTACT_COLUMNS } from '../../contacts/columns';
import { ContactLinkCell } from '../../contacts/ContactLinkCell';
import { useProject } from '../use-project';

const LinkContactDialog = createLazyComponent(
  () => import('../../contacts/LinkContactDialog'),
  'LinkContactDialog',
);

export function ContactsSection(): ReactElement {
  const project = useProject();
  const linkColumn: Column<Contact> = {
    key: 'link',
    header: 'Link',
    isSortable: false,
    isNumeric: true,
    render: (contact) => <ContactLinkCell contact={contact} project={project} />,
  };
  return (
    <RecordTable
      resource="contacts"
      label="contacts"
      columns={[...CONTACT_COLUMNS, linkColumn]}
      defaultSort="name"
      query={{ ownedOrLinkedProjectIds: project.id }}
      emptyState={{
        icon: IoPeopleOutline,
        title: 'No contacts yet',
        description: 'Link the engineer, the contractor and anyone else staff may need to reach.',
      }}
      actions={
        <DialogButton label="Link a contact" icon={IoLinkOutline}>
          {(closeDialog) => <LinkContactDialog projectId={project.id} onClose={closeDialog} />}
        </DialogButton>
      }
    />
  );
}
