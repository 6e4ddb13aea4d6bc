import { IoFolderOpenOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';

export const PROJECT_PAGES: PageDefinition[] = [
  {
    path: '/projects',
    loadComponent: async () => (await import('./ProjectsPage')).ProjectsPage,
    link: { group: 'Office', label: 'Projects', icon: IoFolderOpenOutline },
  },
  {
    path: '/projects/:id/:section?',
    loadComponent: async () => (await import('./ProjectPage')).ProjectPage,
  },
  { path: '/comments/:id', loadComponent: async () => (await import('./CommentPage')).CommentPage },
];
