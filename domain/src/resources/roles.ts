import { ROLES } from '../schemas';
import type { Inspection, Role } from '../schemas';
import type { WriteEnvironment } from './definition';

export const ALL_STAFF: readonly Role[] = ROLES;
export const OFFICE_STAFF: readonly Role[] = ['admin', 'reviewer'];
export const ADMINISTRATORS: readonly Role[] = ['admin'];

export function canEditInspection(
  inspection: Pick<Inspection, 'inspectorId'>,
  user: WriteEnvironment['user'],
): boolean {
  return inspection.inspectorId === user.id || user.role === 'admin';
}
