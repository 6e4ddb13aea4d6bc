import type { ReactElement } from 'react';
import { ListScreen, useSyncedList } from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { InspectionCard } from './InspectionCard';
import { useOwnDrafts } from './use-own-drafts';

export function DraftList(): ReactElement {
  const navigation = useAppNavigation();
  const drafts = useOwnDrafts();
  const syncedList = useSyncedList({
    icon: 'clipboard-outline',
    title: 'No drafts',
    message: 'An inspection that you start stays here until you submit it.',
  });
  return (
    <ListScreen
      {...syncedList}
      items={drafts}
      getKey={(draft) => draft.id}
      renderItem={(draft) => <InspectionCard inspection={draft} showsProject />}
      action={{ label: 'Start inspection', onPress: () => navigation.navigate('InspectionStart') }}
    />
  );
}
