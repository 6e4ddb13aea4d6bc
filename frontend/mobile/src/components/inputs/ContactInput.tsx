import { memo, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/param-list';
import { useAccount, useRecord } from '../../sync';
import { RecordInput } from './RecordInput';
import type { RecordInputProps } from './RecordInput';

export type ContactInputProps = Omit<RecordInputProps<'contacts'>, 'resource' | 'onCreate'>;

/** Chooses a contact, or opens the contact form and selects the contact that it creates. */
export const ContactInput = memo(function ContactInput(props: ContactInputProps): ReactElement {
  const { onChange } = props;
  const account = useAccount();
  const navigation = useAppNavigation();
  const [newContactId, setNewContactId] = useState<string | null>(null);
  const newContact = useRecord('contacts', newContactId);

  useEffect(() => {
    if (!newContact) return;
    setNewContactId(null);
    onChange(newContact.id);
  }, [newContact, onChange]);

  function openContactForm(name: string): void {
    const newId = account.generateId();
    setNewContactId(newId);
    navigation.push('ContactForm', { newId, initialValues: { name } });
  }

  return <RecordInput {...props} resource="contacts" onCreate={openContactForm} />;
});
