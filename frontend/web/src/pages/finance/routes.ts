import { IoCashOutline, IoShieldCheckmarkOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';

export const FINANCE_PAGES: PageDefinition[] = [
  {
    path: '/fees',
    loadComponent: async () => (await import('./FeesPage')).FeesPage,
    link: { group: 'Office', label: 'Fees', icon: IoCashOutline },
  },
  {
    path: '/fees/:id',
    loadComponent: async () => (await import('./FeePage')).FeePage,
    resource: 'fees',
  },
  {
    path: '/bonds',
    loadComponent: async () => (await import('./BondsPage')).BondsPage,
    link: { group: 'Office', label: 'Bonds', icon: IoShieldCheckmarkOutline },
  },
  {
    path: '/bonds/:id',
    loadComponent: async () => (await import('./BondPage')).BondPage,
    resource: 'bonds',
  },
];
