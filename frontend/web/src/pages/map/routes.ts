import { IoMapOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';

export const MAP_PAGES: PageDefinition[] = [
  {
    path: '/map',
    loadComponent: async () => (await import('./MapPage')).MapPage,
    getRequest: () => ({ path: '/map/overview' }),
    link: { group: 'Overview', label: 'Map', icon: IoMapOutline },
  },
];
