import type { Geometry } from '@siltline/domain/geometry';
import { getRecordGeometry } from '@siltline/domain/map';
import type { Project } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { IoMapOutline } from 'react-icons/io5';
import {
  Card,
  DialogButton,
  createLazyComponent,
  useRecordMutations,
  useToast,
} from '../../components';
import { RecordMap } from './RecordMap';

const GeometryDialog = createLazyComponent(() => import('./GeometryDialog'), 'GeometryDialog');

export function ProjectBoundaryCard({ project }: { project: Project }): ReactElement {
  const { updateRecord } = useRecordMutations('projects');
  const showToast = useToast();

  async function saveBoundary(
    boundary: Geometry | null,
    initialBoundary: Geometry | null,
  ): Promise<void> {
    await updateRecord(project, { boundary }, { boundary: initialBoundary });
    showToast(boundary ? 'Boundary saved.' : 'Boundary removed.');
  }

  const editButton = (
    <DialogButton
      label={project.boundary ? 'Edit boundary' : 'Draw boundary'}
      icon={IoMapOutline}
      size="small"
    >
      {(closeDialog) => (
        <GeometryDialog
          title="Project boundary"
          modes={['area']}
          value={project.boundary}
          projectId={project.id}
          saveLabel="Save"
          onSave={saveBoundary}
          onClose={closeDialog}
        />
      )}
    </DialogButton>
  );

  return (
    <Card title="Boundary" actions={editButton}>
      {getRecordGeometry(project) ? (
        <RecordMap resource="projects" record={project} />
      ) : (
        <p className="text-secondary">
          Draw the site's boundary to measure it and show it on the map.
        </p>
      )}
    </Card>
  );
}
