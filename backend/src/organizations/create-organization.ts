import { randomUUID } from 'node:crypto';
import { parseInput } from '@siltline/domain/errors';
import { settingsSchema } from '@siltline/domain/schemas';
import type { Settings } from '@siltline/domain/schemas';
import type { Database } from '../database/database';

/** Creates an organization without users. The returned settings have the organization's id. */
export async function createOrganization(
  database: Database,
  { id = randomUUID(), name, timeZone }: { id?: string; name: string; timeZone: string },
): Promise<Settings> {
  const values = parseInput(settingsSchema, { organizationName: name, timeZone });
  await database.prisma.organization.create({ data: { id, clock: { create: {} } } });
  return database.runWriteTransaction(id, async (transaction) => {
    const { now } = transaction;
    const record = {
      id,
      createdAt: now,
      createdBy: null,
      updatedAt: now,
      deletedAt: null,
      ...values,
    };
    await transaction.saveRecords([{ resource: 'settings', record }], null);
    return record;
  });
}
