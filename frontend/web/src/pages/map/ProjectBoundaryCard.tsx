import type { Project } from '@siltline/domain/schemas';
import type { ReactNode } from 'react';

export function ProjectBoundaryCard(_props: { project: Project }): ReactNode {
  return null;
}
