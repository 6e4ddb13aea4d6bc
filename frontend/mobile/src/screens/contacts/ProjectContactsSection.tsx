import type { Contact } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Card,
  IconButton,
  ListRow,
  ListScreen,
  RecordPicker,
  getRecordSubtitle,
  useRecordSearch,
} from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useOpenRecord } from '../../navigation/use-open-record';
import { useRecord, useRecordsBy } from '../../sync';
import { ContactActions } from './ContactActions';
import { useProjectLink } from './use-project-link';

export function ProjectContactsSection({ projectId }: { projectId: string }): ReactElement {
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const { linkContact, unlinkContact } = useProjectLink();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const owner = useRecord('contacts', useRecord('projects', projectId)?.ownerContactId ?? null);
  const linkedContacts = useRecordSearch(
    'contacts',
    useRecordsBy('contacts', 'projectIds', projectId),
    '',
  );
  const contacts = owner
    ? [owner, ...linkedContacts.filter(({ id }) => id !== owner.id)]
    : linkedContacts;

  function renderContact(contact: Contact): ReactElement {
    const isOwner = contact.id === owner?.id;
    return (
      <Card>
        <View className="-mx-[18px] -my-3 flex-row items-center pr-1">
          <View className="flex-1">
            <ListRow
              hasInitials
              title={contact.name}
              subtitle={getRecordSubtitle('contacts', contact)}
              trailing={isOwner && <Badge tone="info" label="Owner" />}
              onPress={() => openRecord('contacts', contact.id)}
            />
          </View>
          {!isOwner && (
            <IconButton
              label={`Unlink ${contact.name}`}
              icon="remove-circle-outline"
              onPress={() => unlinkContact(contact, projectId)}
            />
          )}
        </View>
        <ContactActions contact={contact} />
      </Card>
    );
  }

  return (
    <>
      <ListScreen
        items={contacts}
        getKey={(contact) => contact.id}
        renderItem={renderContact}
        empty={{
          icon: 'people-outline',
          title: 'No contacts linked',
          message: 'Add the people to call about this site.',
        }}
        action={{ label: 'Add contact', onPress: () => setIsPickerOpen(true) }}
      />
      {isPickerOpen && (
        <RecordPicker
          title="Add a contact to this project"
          resource="contacts"
          filter={(contact) => !contacts.includes(contact)}
          onSelect={(contact) => linkContact(contact, projectId)}
          onCreate={(name) =>
            navigation.navigate('ContactForm', { initialValues: { name, projectIds: [projectId] } })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
