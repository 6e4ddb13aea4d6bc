import { formatCount, formatEnumValue, joinDetails } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { AppText, ListRow, RowGroup, Screen, showErrorToast, useConfirm } from '../../components';
import type { MenuEntry } from '../../navigation/feature-routes';
import { listMenuEntries } from '../../navigation/features';
import { useAppNavigation } from '../../navigation/param-list';
import { useAccount, useCurrentUser, useSettings, useSyncEngine, useSyncStatus } from '../../sync';
import { summarizeSyncStatus } from './sync-summary';

export function MoreTabScreen(): ReactElement {
  const navigation = useAppNavigation();
  const engine = useSyncEngine();
  const confirm = useConfirm();
  const user = useCurrentUser();
  const { serverUrl } = useAccount();
  const { organizationName } = useSettings();
  const syncStatus = useSyncStatus();
  const syncSummary = summarizeSyncStatus(syncStatus);

  function renderEntries(section: MenuEntry['section']): ReactElement[] {
    return listMenuEntries(user.role)
      .filter((entry) => entry.section === section)
      .map(({ label, description, icon, route }) => (
        <ListRow
          key={route}
          title={label}
          subtitle={description}
          icon={icon}
          onPress={() => navigation.navigate(route)}
        />
      ));
  }

  async function confirmSignOut(): Promise<void> {
    const unsentCount = syncStatus.pendingCount + syncStatus.attentionCount;
    const isConfirmed = await confirm({
      title:
        unsentCount > 0
          ? `Sign out with ${formatCount(unsentCount, 'unsent change')}?`
          : 'Sign out?',
      message:
        unsentCount > 0
          ? 'Unsent work stays on this phone. The office will not see it until you sign in here again.'
          : 'You will need a connection to sign in again.',
      confirmLabel: 'Sign out',
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) await engine.signOut().catch(showErrorToast);
  }

  return (
    <Screen>
      <RowGroup>
        <ListRow
          hasInitials
          title={user.displayName}
          subtitle={joinDetails(formatEnumValue(user.role), organizationName)}
        />
        <ListRow
          icon={syncSummary.icon}
          title="Sync"
          subtitle={syncSummary.text}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </RowGroup>
      <RowGroup title="Work">{renderEntries('work')}</RowGroup>
      {user.role === 'admin' && <RowGroup title="Admin">{renderEntries('admin')}</RowGroup>}
      <RowGroup title="Account">
        {renderEntries('account')}
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          trailing={false}
          onPress={confirmSignOut}
        />
      </RowGroup>
      <AppText variant="caption" color="secondary" className="text-center">
        {`${user.email}\n${serverUrl}`}
      </AppText>
    </Screen>
  );
}
