import { IoFolderOpenOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';
import { PROJECT_SECTIONS } from './sections';

export const PROJECT_PAGES: PageDefinition[] = [
  {
    path: '/projects',
    loadComponent: async () => (await import('./ProjectsPage')).ProjectsPage,
    link: { group: 'Office', label: 'Projects', icon: IoFolderOpenOutline },
  },
  {
    path: '/projects/:id',
    loadComponent: async () => (await import('./ProjectPage')).ProjectPage,
    resource: 'projects',
    children: PROJECT_SECTIONS,
  },
  {
    path: '/comments/:id',
    loadComponent: async () => (await import('./CommentPage')).CommentPage,
    resource: 'comments',
  },
];
