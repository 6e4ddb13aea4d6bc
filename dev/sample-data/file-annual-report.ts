import { randomUUID } from 'node:crypto';
import type { Database } from '@siltline/backend/database/database';
import { fileReport } from '@siltline/backend/reports/file-report';
import { getTimestamp } from '@siltline/domain/dates';
import { snapshotRequestSchema } from '@siltline/domain/reports';
import type { SampleTown } from './index';
import { TEST_LOGINS } from './test-logins';
import { getRecordByField } from './town';

const SNAPSHOT_ID = 'a1de0000-0000-4000-8000-000000000100';

/** Saves the town as it was at the end of its last reporting year, and files the report on that day. */
export async function fileAnnualReport(town: SampleTown, database: Database): Promise<void> {
  const { organizationId } = town;
  const { startDate, endDate, filingDate, writes } = town.filing;
  const settings = getRecordByField(town, 'settings', 'id', organizationId);
  const user = getRecordByField(town, 'users', 'id', TEST_LOGINS.reviewer.id);
  const request = snapshotRequestSchema.parse({
    id: SNAPSHOT_ID,
    name: `MS4 annual report ${endDate.slice(0, 4)}`,
    reportType: 'annual-summary',
    parameters: { startDate, endDate },
  });

  await database.runWriteTransaction(organizationId, (transaction) =>
    transaction.saveRecords(writes, null),
  );
  await fileReport(
    database,
    { organizationId, sessionId: randomUUID(), user, settings, today: filingDate },
    request,
  );

  const filedAt = getTimestamp(filingDate, '16:30', settings.timeZone);
  await database.prisma.$executeRaw`
    UPDATE report_snapshots
    SET created_at = ${filedAt}::timestamptz,
        result = result || ${JSON.stringify({ generatedAt: filedAt })}::jsonb
    WHERE ${SNAPSHOT_ID}::uuid IN (id, parent_id)`;
}
