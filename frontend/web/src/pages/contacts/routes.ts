import { IoPeopleOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';

export const CONTACT_PAGES: PageDefinition[] = [
  {
    path: '/contacts',
    loadComponent: async () => (await import('./ContactsPage')).ContactsPage,
    link: { group: 'Office', label: 'Contacts', icon: IoPeopleOutline },
  },
  {
    path: '/contacts/:id',
    loadComponent: async () => (await import('./ContactPage')).ContactPage,
    resource: 'contacts',
  },
];
