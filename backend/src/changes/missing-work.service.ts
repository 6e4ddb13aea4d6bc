import { Injectable } from '@nestjs/common';
import { MAX_SENT_WORK_ID_COUNT } from '@siltline/domain/api';
import type { SentWork } from '@siltline/domain/api';
import { idSchema } from '@siltline/domain/schemas';
import { z } from 'zod';
import { Database } from '../database/database';
import type { RecordStore } from '../database/record-store';
import { sql } from '../database/sql';
import { PhotoStorage } from '../photos/photo-storage';
import { mutationIdSchema } from '../records/request-schemas';

const LIMIT_MESSAGE = `Send at most ${MAX_SENT_WORK_ID_COUNT} ids.`;

export const sentWorkSchema = z.object({
  mutationIds: z.array(mutationIdSchema).max(MAX_SENT_WORK_ID_COUNT, LIMIT_MESSAGE),
  photoIds: z.array(idSchema).max(MAX_SENT_WORK_ID_COUNT, LIMIT_MESSAGE),
});

async function findMissingMutationIds(store: RecordStore, ids: string[]): Promise<string[]> {
  const rows = await store.queryRows<{ id: string }>(
    sql`SELECT mutation_id AS id FROM applied_mutations
        WHERE organization_id = ${store.organizationId}::uuid AND mutation_id = ANY(${ids}::text[])`,
  );
  const appliedIds = new Set(rows.map(({ id }) => id));
  return ids.filter((id) => !appliedIds.has(id));
}

/** Tells a phone which of its acknowledged work a restore has undone. */
@Injectable()
export class MissingWorkService {
  constructor(
    private readonly database: Database,
    private readonly storage: PhotoStorage,
  ) {}

  async findMissingWork(organizationId: string, work: SentWork): Promise<SentWork> {
    const store = this.database.getRecordStore(organizationId);
    return {
      mutationIds: await findMissingMutationIds(store, work.mutationIds),
      photoIds: await this.findMissingPhotoIds(store, work.photoIds),
    };
  }

  /** Also checks the disk, because the restored files may be older than the restored database. */
  private async findMissingPhotoIds(store: RecordStore, ids: string[]): Promise<string[]> {
    const { organizationId } = store;
    const photos = await store.queryRows<{ id: string; isDeleted: boolean }>(
      sql`SELECT id, deleted_at IS NOT NULL AS "isDeleted" FROM photo_records
          WHERE organization_id = ${organizationId}::uuid AND id = ANY(${ids}::uuid[])
            AND (url IS NOT NULL OR deleted_at IS NOT NULL)`,
    );
    const missingIds = new Set(ids);
    for (const { id, isDeleted } of photos) {
      if (isDeleted || (await this.storage.hasFile(organizationId, id))) missingIds.delete(id);
    }
    return [...missingIds];
  }
}
