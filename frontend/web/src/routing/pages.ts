import { BMP_PAGES } from '../pages/bmps/routes';
import { CHARGE_TYPE_PAGES } from '../pages/charge-types/routes';
import { COMPLAINT_PAGES } from '../pages/complaints/routes';
import { CONTACT_PAGES } from '../pages/contacts/routes';
import { DASHBOARD_PAGES } from '../pages/dashboard/routes';
import { DUE_PAGES } from '../pages/due/routes';
import { FINANCE_PAGES } from '../pages/finance/routes';
import { IMPORT_PAGES } from '../pages/imports/routes';
import { INSPECTION_PAGES } from '../pages/inspections/routes';
import { LOAD_FACTOR_PAGES } from '../pages/load-factors/routes';
import { MAP_PAGES } from '../pages/map/routes';
import { PROJECT_PAGES } from '../pages/projects/routes';
import { REPORT_PAGES } from '../pages/reports/routes';
import { SUBMITTAL_PAGES } from '../pages/submittals/routes';
import { TEMPLATE_PAGES } from '../pages/templates/routes';
import { USER_PAGES } from '../pages/users/routes';
import { WORK_ITEM_PAGES } from '../pages/work-items/routes';
import type { PageDefinition } from './page-definition';

/** Within a sidebar group, links appear in this order. */
export const PAGES: PageDefinition[] = [
  ...DASHBOARD_PAGES,
  ...MAP_PAGES,
  ...PROJECT_PAGES,
  ...SUBMITTAL_PAGES,
  ...FINANCE_PAGES,
  ...CONTACT_PAGES,
  ...DUE_PAGES,
  ...INSPECTION_PAGES,
  ...BMP_PAGES,
  ...WORK_ITEM_PAGES,
  ...COMPLAINT_PAGES,
  ...REPORT_PAGES,
  ...IMPORT_PAGES,
  ...USER_PAGES,
  ...TEMPLATE_PAGES,
  ...CHARGE_TYPE_PAGES,
  ...LOAD_FACTOR_PAGES,
];
