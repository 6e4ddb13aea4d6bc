import type { FakeRoute } from '../types';
import { AUTH_ROUTES } from './auth';
import { CHANGE_ROUTES } from './changes';
import { PHOTO_ROUTES } from './photos';
import { RECORD_ROUTES } from './records';
import { REPORT_ROUTES } from './reports';

/** The first match wins, so the routes of `/:resource` come last. */
export const ROUTES: FakeRoute[] = [
  ...AUTH_ROUTES,
  ...CHANGE_ROUTES,
  ...PHOTO_ROUTES,
  ...REPORT_ROUTES,
  ...RECORD_ROUTES,
];
