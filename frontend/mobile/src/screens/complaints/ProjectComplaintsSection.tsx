import type { ReactElement } from 'react';
import { ListScreen } from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useRecordsBy } from '../../sync';
import { ComplaintCard, sortNewestFirst } from './ComplaintCard';

export function ProjectComplaintsSection({ projectId }: { projectId: string }): ReactElement {
  const navigation = useAppNavigation();
  const complaints = useRecordsBy('complaints', 'projectId', projectId);
  return (
    <ListScreen
      items={sortNewestFirst(complaints)}
      getKey={(complaint) => complaint.id}
      renderItem={(complaint) => <ComplaintCard complaint={complaint} />}
      empty={{
        icon: 'megaphone-outline',
        title: 'No complaints',
        message: 'Complaints about this site appear here.',
      }}
      action={{
        label: 'Add complaint',
        onPress: () => navigation.navigate('ComplaintForm', { initialValues: { projectId } }),
      }}
    />
  );
}
