import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Card,
  DeleteButton,
  DetailRow,
  Initials,
  MissingRecordState,
  Screen,
  SyncBadge,
  getRecordSubtitle,
  useHeader,
} from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useRecord } from '../../sync';
import { ContactActions } from './ContactActions';
import { ContactProjects } from './ContactProjects';

export function ContactDetailScreen({
  route,
  navigation,
}: ScreenProps<'ContactDetail'>): ReactElement {
  const { id } = route.params;
  const contact = useRecord('contacts', id);
  useHeader(
    'Contact',
    contact
      ? { label: 'Edit', onPress: () => navigation.navigate('ContactForm', { id }) }
      : undefined,
  );
  if (!contact) return <MissingRecordState label="contact" />;

  const subtitle = getRecordSubtitle('contacts', contact);
  return (
    <Screen>
      <Card>
        <View className="flex-row items-center gap-3 border-b border-border pb-4">
          <Initials name={contact.name} />
          <View className="flex-1">
            <AppText variant="title" selectable>
              {contact.name}
            </AppText>
            {subtitle !== '' && <AppText color="secondary">{subtitle}</AppText>}
          </View>
        </View>
        <SyncBadge id={id} />
        <DetailRow label="Phone" value={contact.phone} />
        <DetailRow label="Email" value={contact.email} />
        <ContactActions contact={contact} />
      </Card>
      <ContactProjects contact={contact} />
      <DeleteButton resource="contacts" id={id} />
    </Screen>
  );
}
