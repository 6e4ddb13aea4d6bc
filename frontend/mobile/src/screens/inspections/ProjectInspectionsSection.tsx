import { sortNewestFirst } from '@siltline/domain/checklists';
import { isWorkItemOpen } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ChipGroup, ListScreen, Notice } from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useProjectHistory, useRecordsBy } from '../../sync';
import { ProjectWorkItemList } from '../work-items/ProjectWorkItemList';
import { InspectionCard } from './InspectionCard';

function ProjectInspectionList({
  projectId,
  filters,
}: {
  projectId: string;
  filters: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  const { isLoading, errorMessage, reload } = useProjectHistory(projectId);
  const inspections = useRecordsBy('inspections', 'projectId', projectId);
  return (
    <ListScreen
      header={
        errorMessage !== null && (
          <Notice
            tone="neutral"
            message="Older inspections could not be loaded. This phone keeps only the latest."
            action={{ label: 'Try again', onPress: reload }}
          />
        )
      }
      items={sortNewestFirst(inspections)}
      getKey={(inspection) => inspection.id}
      renderItem={(inspection) => <InspectionCard inspection={inspection} />}
      isLoading={isLoading}
      empty={{
        icon: 'clipboard-outline',
        title: 'No inspections yet',
        message: 'Start one on site. It works without a connection.',
      }}
      filters={filters}
      action={{
        label: 'Start inspection',
        onPress: () => navigation.navigate('InspectionStart', { projectId }),
      }}
    />
  );
}

export function ProjectInspectionsSection({ projectId }: { projectId: string }): ReactElement {
  const [showsWorkItems, setShowsWorkItems] = useState(false);
  const openCount = useRecordsBy('work-items', 'projectId', projectId).filter(
    isWorkItemOpen,
  ).length;
  const options = [
    { value: false, label: 'Visits' },
    { value: true, label: openCount > 0 ? `Work items, ${openCount} open` : 'Work items' },
  ];
  const List = showsWorkItems ? ProjectWorkItemList : ProjectInspectionList;
  return (
    <List
      projectId={projectId}
      filters={<ChipGroup options={options} value={showsWorkItems} onChange={setShowsWorkItems} />}
    />
  );
}
