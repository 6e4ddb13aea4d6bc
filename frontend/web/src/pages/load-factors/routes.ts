import { ADMINISTRATORS } from '@siltline/domain/resources';
import {
  IoFunnelOutline,
  IoGitMergeOutline,
  IoRainyOutline,
  IoSettingsOutline,
} from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';

const LIST_PAGES: PageDefinition[] = [
  {
    path: '/bmp-types',
    loadComponent: async () => (await import('./BmpTypesPage')).BmpTypesPage,
    roles: ADMINISTRATORS,
    link: { group: 'Admin', label: 'BMP types', icon: IoFunnelOutline },
  },
  {
    path: '/loading-rates',
    loadComponent: async () => (await import('./LoadingRatesPage')).LoadingRatesPage,
    roles: ADMINISTRATORS,
    link: { group: 'Admin', label: 'Loading rates', icon: IoRainyOutline },
  },
  {
    path: '/watersheds',
    loadComponent: async () => (await import('./WatershedsPage')).WatershedsPage,
    roles: ADMINISTRATORS,
    link: { group: 'Admin', label: 'Watersheds', icon: IoGitMergeOutline },
  },
];

export const LOAD_FACTOR_PAGES: PageDefinition[] = [
  ...LIST_PAGES,
  // Report rows link to these records for every role. The list is read-only for all but administrators.
  ...LIST_PAGES.map(({ path, loadComponent }) => ({ path: `${path}/:id`, loadComponent })),
  {
    path: '/settings',
    loadComponent: async () => (await import('./SettingsPage')).SettingsPage,
    roles: ADMINISTRATORS,
    link: { group: 'Admin', label: 'Settings', icon: IoSettingsOutline },
  },
];
