import { ADMINISTRATORS } from '@siltline/domain/resources';
import { IoPersonCircleOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';

export const USER_PAGES: PageDefinition[] = [
  {
    path: '/users',
    loadComponent: async () => (await import('./UsersPage')).UsersPage,
    roles: ADMINISTRATORS,
    link: { group: 'Admin', label: 'Users', icon: IoPersonCircleOutline },
  },
  {
    path: '/users/:id',
    loadComponent: async () => (await import('./UserPage')).UserPage,
    resource: 'users',
  },
  { path: '/account', loadComponent: async () => (await import('./AccountPage')).AccountPage },
];
