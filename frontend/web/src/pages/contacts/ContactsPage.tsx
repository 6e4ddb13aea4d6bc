import type { ReactElement } from 'react';
import { IoPeopleOutline } from 'react-icons/io5';
import { PageHeader, RecordFormButton, RecordTable, createLazyComponent } from '../../components';
import { CONTACT_COLUMNS } from './columns';

const ContactFields = createLazyComponent(
  () => import('../../components/forms/ContactFields'),
  'ContactFields',
);

export function ContactsPage(): ReactElement {
  return (
    <>
      <PageHeader
        title="Contacts"
        description="One list, shared by every project."
        actions={
          <RecordFormButton resource="contacts" variant="primary" opensSavedRecord>
            <ContactFields />
          </RecordFormButton>
        }
      />
      <RecordTable
        resource="contacts"
        label="contacts"
        columns={CONTACT_COLUMNS}
        defaultSort="name"
        emptyState={{
          icon: IoPeopleOutline,
          title: 'No contacts yet',
          description: 'Add an owner, engineer or contractor once, then link them to any project.',
        }}
      />
    </>
  );
}
