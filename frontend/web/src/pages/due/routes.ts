import { IoAlarmOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';

export const DUE_PAGES: PageDefinition[] = [
  {
    path: '/due',
    loadComponent: async () => (await import('./DueListPage')).DueListPage,
    link: { group: 'Field', label: 'Due list', icon: IoAlarmOutline },
  },
];
