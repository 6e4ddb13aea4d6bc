import { Injectable } from '@nestjs/common';
import type { MutationResponse } from '@siltline/domain/api';
import { DomainError } from '@siltline/domain/errors';
import { evaluateMutation } from '@siltline/domain/mutations';
import type { Mutation, MutationResult } from '@siltline/domain/mutations';
import type { RecordWrite } from '@siltline/domain/resources';
import type { Actor } from '../auth/actor';
import { Database } from '../database/database';
import type { RecordStore } from '../database/record-store';
import { sql } from '../database/sql';
import { PREPARED } from '../database/sql-client';
import { createWriteEnvironment } from '../database/write-transaction';
import type { WriteTransaction } from '../database/write-transaction';
import { createCachingReader, prefetchRecords } from './caching-reader';
import { createView } from './views';

/** A deletion needs no `mutationId`, because repeating it is harmless. */
type MutationRequest = Mutation & { mutationId?: string };

/** Stores `mutationId` and returns whether it was new. A refused mutation rolls this back. */
async function claimMutationId(
  { client, organizationId }: RecordStore,
  { mutationId, resource, id }: MutationRequest,
): Promise<boolean> {
  if (!mutationId) return true;
  const insertedCount = await client.executeStatement(
    sql`INSERT INTO applied_mutations (organization_id, mutation_id, resource, record_id)
        VALUES (${organizationId}, ${mutationId}, ${resource}, ${id}) ON CONFLICT DO NOTHING`,
    PREPARED,
  );
  if (insertedCount > 0) return true;
  const [firstUse] = await client.queryRows<{ resource: string; id: string }>(
    sql`SELECT resource, record_id AS id FROM applied_mutations
        WHERE organization_id = ${organizationId} AND mutation_id = ${mutationId}`,
  );
  if (firstUse?.resource === resource && firstUse.id === id) return false;
  const message = 'This mutationId was already used for another record.';
  throw new DomainError(409, { code: 'duplicate_mutation_id', message });
}

async function saveMutation(
  transaction: WriteTransaction,
  actor: Actor,
  mutation: MutationRequest,
): Promise<Pick<MutationResult, 'record' | 'conflictNotes'>> {
  const { resource, id } = mutation;
  const reader = createCachingReader(transaction.store);
  const [isNewMutation, currentRecord] = await Promise.all([
    claimMutationId(transaction.store, mutation),
    transaction.store.getRecordIncludingDeleted(resource, id),
    prefetchRecords(reader, mutation),
  ]);
  if (!isNewMutation && currentRecord) return { record: currentRecord, conflictNotes: [] };

  const result = await evaluateMutation(currentRecord, mutation, {
    ...createWriteEnvironment(transaction, actor),
    reader,
  });
  if (result.isChanged) {
    const write = { resource, record: result.record } as RecordWrite;
    await transaction.saveRecords([write, ...result.sideEffects], actor.user.id);
  }
  return result;
}

@Injectable()
export class MutationsService {
  constructor(private readonly database: Database) {}

  async applyMutation(actor: Actor, mutation: MutationRequest): Promise<MutationResponse> {
    const { organizationId, today } = actor;
    const { record, conflictNotes } = await this.database.runWriteTransaction(
      organizationId,
      (transaction) => saveMutation(transaction, actor, mutation),
    );
    // Derived values are read after the commit, to hold the clock row as briefly as possible.
    const store = this.database.getRecordStore(organizationId);
    const view = await createView({ store, resource: mutation.resource, today }, record);
    return { record: view, conflictNotes };
  }
}
