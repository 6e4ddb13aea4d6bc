import { createValidationError } from '../errors';
import { settingsSchema, userSchema } from '../schemas';
import type { User } from '../schemas';
import type { ResourceDefinition } from './definition';
import { ADMINISTRATORS } from './shared-rules';

export const settings: ResourceDefinition<'settings'> = {
  label: 'organization profile',
  schema: settingsSchema,
  roles: { create: [], update: ADMINISTRATORS, delete: [] },
  getDisplayName: (record) => record.organizationName,
};

function isActiveAdministrator(user: User): boolean {
  return user.active && user.role === 'admin';
}

export const users: ResourceDefinition<'users'> = {
  label: 'user',
  schema: userSchema,
  serverFields: { email: '' },
  roles: { create: [], update: ADMINISTRATORS, delete: [] },
  getDisplayName: (user) => user.displayName,

  async applyRules(user, { reader }) {
    if (isActiveAdministrator(user)) return user;
    const allUsers = await reader.listRecords('users');
    if (allUsers.some((other) => other.id !== user.id && isActiveAdministrator(other))) return user;
    throw createValidationError({
      [user.active ? 'role' : 'active']:
        'This is the only active administrator. Make someone else an administrator first.',
    });
  },
};
