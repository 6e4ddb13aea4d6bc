import { describeDuplicateContact, findDuplicateContacts } from '@siltline/domain/contacts';
import type { Contact } from '@siltline/domain/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useApiQuery } from '../data/queries';
import { useSearchText } from '../data/search';
import { RecordLink } from '../records/RecordLink';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { FieldGrid } from './Form';
import { TextField } from './TextFields';

interface ContactFieldsProps {
  /** The contact being edited. */
  contactId?: string;
  onSelectDuplicate?: (contact: Contact) => void;
}

function DuplicateWarnings({ contactId, onSelectDuplicate }: ContactFieldsProps): ReactNode {
  const { reset } = useFormContext();
  const email = useSearchText(useWatch({ name: 'email' })).search;
  const phone = useSearchText(useWatch({ name: 'phone' })).search;
  const matches = useApiQuery<{ items: Contact[] }>(
    '/contacts/duplicates',
    { email, phone },
    { enabled: Boolean(email ?? phone), keepsPreviousData: true },
  );
  const candidate = { id: contactId, email, phone };

  function selectDuplicate(contact: Contact): void {
    reset();
    onSelectDuplicate?.(contact);
  }

  return findDuplicateContacts(candidate, matches.data?.items ?? []).map((contact) => (
    <Notice
      key={contact.id}
      tone="warning"
      action={
        onSelectDuplicate ? (
          <Button size="small" className="-my-1.5" onClick={() => selectDuplicate(contact)}>
            Use that contact
          </Button>
        ) : (
          <RecordLink resource="contacts" id={contact.id} name="Open that contact" />
        )
      }
    >
      {describeDuplicateContact(candidate, contact)}
    </Notice>
  ));
}

export function ContactFields(props: ContactFieldsProps): ReactElement {
  return (
    <>
      <TextField name="name" label="Name" />
      <FieldGrid>
        <TextField name="email" label="Email" type="email" isOptional />
        <TextField name="phone" label="Phone" type="tel" isOptional />
        <TextField name="organization" label="Organization" isOptional />
        <TextField name="role" label="Role" placeholder="Owner, engineer, contractor" isOptional />
      </FieldGrid>
      <DuplicateWarnings {...props} />
    </>
  );
}
