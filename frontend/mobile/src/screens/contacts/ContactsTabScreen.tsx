import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  ListCard,
  ListScreen,
  SyncBadge,
  getRecordSubtitle,
  useRecordSearch,
  useSyncedList,
} from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useRecords } from '../../sync';

export function ContactsTabScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const contacts = useRecordSearch('contacts', useRecords('contacts'), query);
  const openForm = (): void => navigation.navigate('ContactForm', {});
  const listProps = useSyncedList({
    icon: 'people-outline',
    title: 'No contacts yet',
    message: 'Owners, engineers and contractors are entered once and shared by all projects.',
    action: { label: 'Create contact', onPress: openForm },
  });
  return (
    <ListScreen
      {...listProps}
      items={contacts}
      getKey={(contact) => contact.id}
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
      search={{ placeholder: 'Search contacts', value: query, onChange: setQuery }}
      action={{ label: 'Add contact', onPress: openForm }}
    />
  );
}
