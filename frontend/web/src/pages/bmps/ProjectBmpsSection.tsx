import type { Project } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { BmpFormButton } from './BmpFormButton';
import { BmpTable } from './BmpTable';

export function ProjectBmpsSection({ project }: { project: Project }): ReactElement {
  return (
    <BmpTable
      title="BMPs"
      description="Estimated loads are in lb/yr."
      query={{ projectId: project.id }}
      actions={<BmpFormButton projectId={project.id} />}
    />
  );
}
