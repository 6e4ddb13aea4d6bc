import type { ReactElement } from 'react';
import { useProject } from '../projects/use-project';
import { BmpFormButton } from './BmpFormButton';
import { BmpTable } from './BmpTable';

export function ProjectBmpsSection(): ReactElement {
  const project = useProject();
  return (
    <BmpTable
      title="BMPs"
      description="Estimated loads are in lb/yr."
      query={{ projectId: project.id }}
      actions={<BmpFormButton projectId={project.id} />}
    />
  );
}
