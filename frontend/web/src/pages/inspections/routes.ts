import { IoClipboardOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';

export const INSPECTION_PAGES: PageDefinition[] = [
  {
    path: '/inspections',
    loadComponent: async () => (await import('./InspectionsPage')).InspectionsPage,
    link: { group: 'Field', label: 'Inspections', icon: IoClipboardOutline },
  },
  {
    path: '/inspections/:id',
    loadComponent: async () => (await import('./InspectionPage')).InspectionPage,
    resource: 'inspections',
  },
  {
    path: '/inspections/:id/submissions/:submissionNumber',
    loadComponent: async () => (await import('./InspectionPage')).InspectionPage,
    resource: 'inspections',
  },
];
