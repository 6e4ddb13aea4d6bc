import type { Contact } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import {
  Card,
  DeleteRecordButton,
  DetailItem,
  DetailList,
  PageHeader,
  RecordFormButton,
  RecordHistoryCard,
  RecordPage,
  createLazyComponent,
} from '../../components';
import { renderEmailLink, renderPhoneLink } from './columns';
import { LinkedProjectsCard } from './LinkedProjectsCard';

const ContactFields = createLazyComponent(
  () => import('../../components/forms/ContactFields'),
  'ContactFields',
);

function ContactDetail({ contact }: { contact: Contact }): ReactElement {
  return (
    <>
      <PageHeader
        title={contact.name}
        backLink={{ label: 'Contacts', path: '/contacts' }}
        actions={
          <>
            <DeleteRecordButton resource="contacts" record={contact} redirectPath="/contacts" />
            <RecordFormButton resource="contacts" record={contact} variant="primary">
              <ContactFields contactId={contact.id} />
            </RecordFormButton>
          </>
        }
      />
      <Card title="Details" className="mb-4">
        <DetailList>
          <DetailItem label="Organization">{contact.organization}</DetailItem>
          <DetailItem label="Role">{contact.role}</DetailItem>
          <DetailItem label="Phone">{renderPhoneLink(contact)}</DetailItem>
          <DetailItem label="Email" isFullWidth>
            {renderEmailLink(contact)}
          </DetailItem>
        </DetailList>
      </Card>
      <LinkedProjectsCard contact={contact} />
      <RecordHistoryCard recordId={contact.id} />
    </>
  );
}

export function ContactPage(): ReactElement {
  return (
    <RecordPage resource="contacts">{(contact) => <ContactDetail contact={contact} />}</RecordPage>
  );
}
