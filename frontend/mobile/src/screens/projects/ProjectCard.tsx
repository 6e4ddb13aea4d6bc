import type { Project } from '@siltline/domain/schemas';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { ListCard, StatusBadge, SyncBadge, getRecordSubtitle } from '../../components';
import { useOpenRecord } from '../../navigation/use-open-record';

export const ProjectCard = memo(function ProjectCard({
  project,
}: {
  project: Project;
}): ReactElement {
  const openRecord = useOpenRecord();
  return (
    <ListCard
      title={project.name}
      subtitle={getRecordSubtitle('projects', project)}
      badges={
        <>
          <StatusBadge status={project.status} />
          <SyncBadge id={project.id} />
        </>
      }
      onPress={() => openRecord('projects', project.id)}
    />
  );
});
