import { ROLES } from '../schemas';
import type { Role } from '../schemas';

export const ALL_STAFF: readonly Role[] = ROLES;
export const OFFICE_STAFF: readonly Role[] = ['admin', 'reviewer'];
export const ADMINISTRATORS: readonly Role[] = ['admin'];
