import type { ReactElement } from 'react';
import {
  ListCard,
  SearchListScreen,
  SyncBadge,
  getRecordSubtitle,
  useSyncedList,
} from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useRecords } from '../../sync';

export function ContactsTabScreen(): ReactElement {
  const navigation = useAppNavigation();
  const contacts = useRecords('contacts');
  const openForm = (): void => navigation.navigate('ContactForm', {});
  const listProps = useSyncedList({
    icon: 'people-outline',
    title: 'No contacts yet',
    message: 'Owners, engineers and contractors are entered once and shared by all projects.',
    action: { label: 'Create contact', onPress: openForm },
  });
  return (
    <SearchListScreen
      {...listProps}
      resource="contacts"
      records={contacts}
      renderItem={(contact) => (
        <ListCard
          hasInitials
          title={contact.name}
          subtitle={getRecordSubtitle('contacts', contact) || contact.phone || contact.email}
          onPress={() => navigation.navigate('ContactDetail', { id: contact.id })}
        >
          <SyncBadge id={contact.id} />
        </ListCard>
      )}
      placeholder="Search contacts"
      action={{ label: 'Add contact', onPress: openForm }}
    />
  );
}
