import type { Project } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { InspectionTable } from './InspectionTable';

export function ProjectInspectionsSection({ project }: { project: Project }): ReactElement {
  return <InspectionTable query={{ projectId: project.id }} />;
}
