import type { FieldValues } from '@siltline/domain/mutations';
import type { ResourceName } from '@siltline/domain/schemas';
import type { QueuedMutation } from '../queue/queued-mutation';
import type { StoredSession } from '../session/stored-session';
import { JOURNAL_PREFIX, MUTATION_PREFIX, SESSION_KEY, SHARD_PREFIX } from './keys';
import type { Migration } from './migrations';
import type { StoredShard } from './sharded-table';

/** The entry of `MIGRATIONS` for new fields. Cached and unsent records get `defaultValues`. */
export function createFieldMigration(
  resource: ResourceName,
  defaultValues: FieldValues,
): Migration {
  function addFields<Values extends object>(values: Values): Values {
    return { ...defaultValues, ...values };
  }

  function migrateMutation(mutation: QueuedMutation): QueuedMutation {
    if (mutation.resource !== resource || mutation.operation !== 'create') return mutation;
    return { ...mutation, ruleValues: addFields(mutation.ruleValues) };
  }

  function migrateShard(shard: StoredShard): StoredShard {
    const records = shard.records.map(addFields);
    return { jsonLength: JSON.stringify(records).length, records };
  }

  function migrateSession(session: StoredSession): StoredSession {
    if (resource === 'users') return { ...session, user: addFields(session.user) };
    if (resource === 'settings') return { ...session, settings: addFields(session.settings) };
    return session;
  }

  return (key, value) => {
    if (key === SESSION_KEY) return migrateSession(value as StoredSession);
    if (key.startsWith(MUTATION_PREFIX)) return migrateMutation(value as QueuedMutation);
    if (key.startsWith(JOURNAL_PREFIX)) return (value as QueuedMutation[]).map(migrateMutation);
    if (key.startsWith(`${SHARD_PREFIX}${resource}/`)) return migrateShard(value as StoredShard);
    return value;
  };
}
