import { IoWaterOutline } from 'react-icons/io5';
import { generatePath } from 'react-router';
import type { PageDefinition } from '../../routing/page-definition';

export const BMP_PAGES: PageDefinition[] = [
  {
    path: '/bmps',
    loadComponent: async () => (await import('./BmpsPage')).BmpsPage,
    link: { group: 'Field', label: 'BMPs', icon: IoWaterOutline },
  },
  {
    path: '/bmps/:id',
    loadComponent: async () => (await import('./BmpPage')).BmpPage,
    resource: 'bmps',
    getRequest: ({ id = '' }) => ({ path: generatePath('/bmps/:id/credit', { id }) }),
  },
];
