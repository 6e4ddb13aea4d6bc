import type { Project } from '@siltline/domain/schemas';
import { useOutletContext } from 'react-router';

/** The project of the enclosing `ProjectPage`. */
export function useProject(): Project {
  return useOutletContext<Project>();
}
