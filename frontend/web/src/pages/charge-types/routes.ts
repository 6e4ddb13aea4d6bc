import { ADMINISTRATORS } from '@siltline/domain/resources';
import { IoPricetagsOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';

export const CHARGE_TYPE_PAGES: PageDefinition[] = [
  {
    path: '/fee-types',
    loadComponent: async () => (await import('./ChargeTypesPage')).ChargeTypesPage,
    roles: ADMINISTRATORS,
    link: { group: 'Admin', label: 'Fee and bond types', icon: IoPricetagsOutline },
  },
  {
    path: '/fee-types/:id',
    loadComponent: async () => (await import('./ChargeTypesPage')).ChargeTypesPage,
    roles: ADMINISTRATORS,
  },
  {
    path: '/bond-types/:id?',
    loadComponent: async () => (await import('./ChargeTypesPage')).ChargeTypesPage,
    roles: ADMINISTRATORS,
  },
];
