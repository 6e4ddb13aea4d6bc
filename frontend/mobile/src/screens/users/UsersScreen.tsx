import { formatEnumValue } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import {
  Badge,
  ListCard,
  SearchListScreen,
  NO_MATCHES_STATE,
  SyncBadge,
  useSyncedList,
} from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useRecords } from '../../sync';

export function UsersScreen({ navigation }: ScreenProps<'Users'>): ReactElement {
  const users = useRecords('users');
  const listProps = useSyncedList(NO_MATCHES_STATE);
  return (
    <SearchListScreen
      {...listProps}
      resource="users"
      records={users}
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
      placeholder="Search users"
      action={{
        label: 'Invite a user',
        icon: 'person-add-outline',
        onPress: () => navigation.navigate('InviteUser'),
      }}
    />
  );
}
