import type { Role } from '@siltline/domain/schemas';
import { BMP_ROUTES } from '../screens/bmps/routes';
import { COMPLAINT_ROUTES } from '../screens/complaints/routes';
import { CONTACT_ROUTES } from '../screens/contacts/routes';
import { FINANCE_ROUTES } from '../screens/finance/routes';
import { INSPECTION_ROUTES } from '../screens/inspections/routes';
import { LOAD_FACTOR_ROUTES } from '../screens/load-factors/routes';
import { MAP_ROUTES } from '../screens/map/routes';
import { MORE_ROUTES } from '../screens/more/routes';
import { PLAN_ROUTES } from '../screens/plans/routes';
import { PROJECT_ROUTES } from '../screens/projects/routes';
import { REPORT_ROUTES } from '../screens/reports/routes';
import { TEMPLATE_ROUTES } from '../screens/templates/routes';
import { USER_ROUTES } from '../screens/users/routes';
import { WORK_ITEM_ROUTES } from '../screens/work-items/routes';
import type { MenuEntry, ScreenDefinition } from './feature-routes';
import type { RouteName } from './param-list';

/** In the order of their entries on the More tab. */
const FEATURES = [
  PROJECT_ROUTES,
  PLAN_ROUTES,
  CONTACT_ROUTES,
  INSPECTION_ROUTES,
  MAP_ROUTES,
  REPORT_ROUTES,
  BMP_ROUTES,
  WORK_ITEM_ROUTES,
  COMPLAINT_ROUTES,
  USER_ROUTES,
  TEMPLATE_ROUTES,
  LOAD_FACTOR_ROUTES,
  FINANCE_ROUTES,
  MORE_ROUTES,
];

type ScreenEntry = [name: RouteName, definition: ScreenDefinition<RouteName>];

export function listScreens(role: Role): ScreenEntry[] {
  return FEATURES.flatMap(({ screens }) => Object.entries(screens) as ScreenEntry[]).filter(
    ([, { roles }]) => roles?.includes(role) ?? true,
  );
}

export function listMenuEntries(role: Role): MenuEntry[] {
  const routeNames = new Set(listScreens(role).map(([name]) => name));
  return FEATURES.flatMap(({ menuEntries }) => menuEntries).filter(
    ({ route, section }) => routeNames.has(route) && (section !== 'admin' || role === 'admin'),
  );
}
