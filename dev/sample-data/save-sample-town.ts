import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { hashPassword } from '@siltline/backend/auth/passwords';
import { Database } from '@siltline/backend/database/database';
import { createOrganization } from '@siltline/backend/organizations/create-organization';
import { PhotoStorage } from '@siltline/backend/photos/photo-storage';
import { createUser } from '@siltline/backend/users/create-user';
import { getLocalDate } from '@siltline/domain/dates';
import { fileAnnualReport } from './file-annual-report';
import { listRecordWrites } from './filing';
import {
  SAMPLE_ORGANIZATION_ID,
  SAMPLE_ORGANIZATION_NAME,
  SAMPLE_TIME_ZONE,
  createSampleTown,
} from './index';
import type { SampleTown } from './index';
import { renderPhotoFiles } from './render-photos';
import { STAFF } from './staff';
import { TEST_PASSWORD } from './test-logins';

async function savePhotoFiles(town: SampleTown, storage: PhotoStorage): Promise<void> {
  for (const [photoId, file] of await renderPhotoFiles(town)) {
    const filePath = storage.getFilePath(town.organizationId, photoId);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, file);
  }
}

async function saveRecords(town: SampleTown, database: Database): Promise<void> {
  const id = town.organizationId;
  // An interrupted run may have created the organization already.
  if (!(await database.prisma.organization.findUnique({ where: { id } }))) {
    await createOrganization(database, {
      id,
      name: SAMPLE_ORGANIZATION_NAME,
      timeZone: SAMPLE_TIME_ZONE,
    });
  }
  await fileAnnualReport(town, database);

  const passwordHash = await hashPassword(TEST_PASSWORD);
  await database.runWriteTransaction(id, async (transaction) => {
    for (const member of STAFF) await createUser(transaction, { ...member, passwordHash });
    await transaction.saveRecords(listRecordWrites(town.repository), null);
  });
}

/** Adds the town to a migrated database that does not hold it yet, and returns whether it did. */
export async function saveSampleTown(target: {
  databaseUrl: string;
  storageDirectory: string;
}): Promise<boolean> {
  const database = await Database.connect(target.databaseUrl);
  try {
    // The logins are saved last, so they mark a complete town.
    const where = { organizationId: SAMPLE_ORGANIZATION_ID };
    if ((await database.prisma.credential.count({ where })) > 0) return false;
    const town = await createSampleTown(getLocalDate(new Date().toISOString(), SAMPLE_TIME_ZONE));
    await savePhotoFiles(town, new PhotoStorage(target.storageDirectory));
    await saveRecords(town, database);
    return true;
  } finally {
    await database.close();
  }
}
