import { describeGeometry, getRecordGeometry } from '@siltline/domain/map';
import type { ReactElement } from 'react';
import { AppText, Button, Card, DetailRow } from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useRecord } from '../../sync';
import { RecordMap } from './RecordMap';

export function ProjectBoundaryCard({ projectId }: { projectId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const project = useRecord('projects', projectId);
  if (!project) return null;

  const geometry = getRecordGeometry(project);
  return (
    <Card title="Boundary">
      {geometry && <RecordMap layer="projects" status={project.status} geometry={geometry} />}
      {project.boundary ? (
        <DetailRow label="Mapped area" value={describeGeometry(project.boundary)} />
      ) : (
        <AppText color="secondary">
          Draw the site's boundary to measure it and show it on the map.
        </AppText>
      )}
      <Button
        variant="secondary"
        icon="map-outline"
        label={project.boundary ? 'Edit boundary' : 'Draw boundary'}
        onPress={() => navigation.navigate('MapEditor', { projectId })}
      />
    </Card>
  );
}
