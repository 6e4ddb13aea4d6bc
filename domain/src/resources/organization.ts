import { createValidationError } from '../errors';
import { settingsSchema, userSchema } from '../schemas';
import type { User } from '../schemas';
import type { ResourceRules } from './definition';

export const settings: ResourceRules<'settings'> = {
  schema: settingsSchema,
};

function isActiveAdministrator(user: User): boolean {
  return user.active && user.role === 'admin';
}

export const users: ResourceRules<'users'> = {
  schema: userSchema,
  serverFields: { email: '' },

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
