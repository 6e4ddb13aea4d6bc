import type { ReactElement } from 'react';
import { useProject } from '../projects/use-project';
import { InspectionTable } from './InspectionTable';

export function ProjectInspectionsSection(): ReactElement {
  const project = useProject();
  return <InspectionTable query={{ projectId: project.id }} />;
}
