import { IoGridOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';

export const DASHBOARD_PAGES: PageDefinition[] = [
  {
    path: '/',
    loadComponent: async () => (await import('./DashboardPage')).DashboardPage,
    getRequest: () => ({ path: '/dashboard' }),
    link: { group: 'Overview', label: 'Dashboard', icon: IoGridOutline },
  },
];
