import { IoConstructOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';

export const WORK_ITEM_PAGES: PageDefinition[] = [
  {
    path: '/work-items',
    loadComponent: async () => (await import('./WorkItemsPage')).WorkItemsPage,
    link: { group: 'Field', label: 'Work items', icon: IoConstructOutline },
  },
  {
    path: '/work-items/:id',
    loadComponent: async () => (await import('./WorkItemPage')).WorkItemPage,
    resource: 'work-items',
  },
];
