import { IoWaterOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';

export const BMP_PAGES: PageDefinition[] = [
  {
    path: '/bmps',
    loadComponent: async () => (await import('./BmpsPage')).BmpsPage,
    link: { group: 'Field', label: 'BMPs', icon: IoWaterOutline },
  },
  { path: '/bmps/:id', loadComponent: async () => (await import('./BmpPage')).BmpPage },
];
