import { IoMegaphoneOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';

export const COMPLAINT_PAGES: PageDefinition[] = [
  {
    path: '/complaints',
    loadComponent: async () => (await import('./ComplaintsPage')).ComplaintsPage,
    link: { group: 'Field', label: 'Complaints', icon: IoMegaphoneOutline },
  },
  {
    path: '/complaints/:id',
    loadComponent: async () => (await import('./ComplaintPage')).ComplaintPage,
    resource: 'complaints',
  },
];
