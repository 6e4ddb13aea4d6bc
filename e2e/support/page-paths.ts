import { REPORT_TYPES } from '@siltline/domain/reports';
import type { ResourceName } from '@siltline/domain/schemas';

const PROJECT_SECTIONS = [
  'plans',
  'finance',
  'bmps',
  'inspections',
  'work-items',
  'complaints',
  'contacts',
  'activity',
];
const DETAIL_RESOURCES: ResourceName[] = [
  'projects',
  'submittals',
  'fees',
  'bonds',
  'contacts',
  'inspections',
  'bmps',
  'work-items',
  'complaints',
  'users',
  'templates',
  'bmp-types',
  'loading-rates',
  'watersheds',
];

/** `:id` stands for a record of the resource in the path's first segment. */
export const PAGE_PATHS = [
  '/',
  '/map',
  '/due',
  ...DETAIL_RESOURCES.flatMap((resource) => [`/${resource}`, `/${resource}/:id`]),
  ...PROJECT_SECTIONS.map((section) => `/projects/:id/${section}`),
  '/templates/:id/edit',
  '/reports',
  ...REPORT_TYPES.map((reportType) => `/reports/${reportType}`),
  '/imports',
  '/exports',
  '/fee-types',
  '/bond-types',
  '/settings',
  '/account',
];
