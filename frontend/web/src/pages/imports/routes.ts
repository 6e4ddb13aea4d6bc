import { OFFICE_STAFF } from '@siltline/domain/resources';
import { IoCloudUploadOutline, IoDownloadOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';

export const IMPORT_PAGES: PageDefinition[] = [
  {
    path: '/imports',
    loadComponent: async () => (await import('./ImportPage')).ImportPage,
    roles: OFFICE_STAFF,
    link: { group: 'Data', label: 'Import', icon: IoCloudUploadOutline },
  },
  {
    path: '/exports',
    loadComponent: async () => (await import('./ExportPage')).ExportPage,
    link: { group: 'Data', label: 'Export', icon: IoDownloadOutline },
  },
];
