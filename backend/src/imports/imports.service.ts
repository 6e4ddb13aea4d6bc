import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { createForbiddenError } from '@siltline/domain/errors';
import {
  canImport,
  evaluateImport,
  getImportDefinition,
  planImport,
} from '@siltline/domain/imports';
import type {
  ImportOptions,
  ImportPlan,
  ImportProgress,
  ImportResult,
} from '@siltline/domain/imports';
import type { MemoryRepository } from '@siltline/domain/repository';
import type { Actor } from '../auth/actor';
import { splitIntoBatches } from '../database/batches';
import { Database } from '../database/database';
import { loadRepository } from './load-repository';
import { readSheets } from './readers/read-sheets';
import type { ImportFile } from './readers/read-sheets';

export type ProgressListener = (progress: ImportProgress) => void;

const WRITES_PER_PROGRESS_REPORT = 1000;

@Injectable()
export class ImportsService {
  constructor(private readonly database: Database) {}

  /** Reads the file before any transaction starts, so that a refused file delays no other write. */
  async createPlan(
    { user, settings, today }: Actor,
    file: ImportFile | undefined,
    options: ImportOptions,
  ): Promise<ImportPlan> {
    if (!canImport(user.role, options.resource)) {
      throw createForbiddenError(
        `Your role cannot import ${getImportDefinition(options.resource).pluralLabel}.`,
      );
    }
    const sheets = await readSheets(file, options);
    await setImmediate();
    return planImport(sheets, options, { today, timeZone: settings.timeZone });
  }

  async runImport(
    { organizationId, user, settings }: Actor,
    plan: ImportPlan,
    onProgress?: ProgressListener,
  ): Promise<ImportResult> {
    const evaluateRows = (
      repository: MemoryRepository,
      now: string,
    ): ReturnType<typeof evaluateImport> =>
      evaluateImport(
        plan,
        repository,
        { user, now, timeZone: settings.timeZone, generateId: randomUUID },
        (completedCount) => {
          onProgress?.({ phase: 'checking', completedCount, totalCount: plan.table.rows.length });
          // Lets other requests run between batches of rows.
          return setImmediate();
        },
      );

    if (plan.options.dryRun) {
      const repository = await this.database.runReadTransaction(organizationId, (store) =>
        loadRepository(store, plan),
      );
      return (await evaluateRows(repository, new Date().toISOString())).result;
    }

    return this.database.runWriteTransaction(organizationId, async (transaction) => {
      const { result, writes } = await evaluateRows(
        await loadRepository(transaction.store, plan),
        transaction.now,
      );
      let completedCount = 0;
      for (const batch of splitIntoBatches(writes, WRITES_PER_PROGRESS_REPORT)) {
        await transaction.saveRecords(batch, user.id);
        completedCount += batch.length;
        onProgress?.({ phase: 'saving', completedCount, totalCount: writes.length });
      }
      return result;
    });
  }
}
