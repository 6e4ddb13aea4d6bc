import { formatEnumValue } from '@siltline/domain/text';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  Badge,
  ListCard,
  ListScreen,
  NO_MATCHES_STATE,
  SyncBadge,
  useRecordSearch,
  useSyncedList,
} from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useRecords } from '../../sync';

export function UsersScreen({ navigation }: ScreenProps<'Users'>): ReactElement {
  const [query, setQuery] = useState('');
  const users = useRecordSearch('users', useRecords('users'), query);
  const listProps = useSyncedList(NO_MATCHES_STATE);
  return (
    <ListScreen
      {...listProps}
      items={users}
      getKey={(user) => user.id}
      renderItem={({ id, displayName, email, role, active }) => (
        <ListCard
          hasInitials
          title={displayName}
          subtitle={email}
          badges={
            <>
              <Badge tone={role === 'admin' ? 'active' : 'neutral'} label={formatEnumValue(role)} />
              {!active && <Badge tone="error" label="Deactivated" />}
              <SyncBadge id={id} />
            </>
          }
          onPress={() => navigation.navigate('UserForm', { id })}
        />
      )}
      search={{ placeholder: 'Search users', value: query, onChange: setQuery }}
      action={{
        label: 'Invite a user',
        icon: 'person-add-outline',
        onPress: () => navigation.navigate('InviteUser'),
      }}
    />
  );
}
