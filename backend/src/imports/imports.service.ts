import { setImmediate } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import type { Timestamp } from '@siltline/domain/dates';
import { createForbiddenError } from '@siltline/domain/errors';
import {
  canImport,
  evaluateImport,
  getImportDefinition,
  planImport,
} from '@siltline/domain/imports';
import type {
  ImportEvaluation,
  ImportOptions,
  ImportPlan,
  ImportProgress,
  ImportResult,
} from '@siltline/domain/imports';
import { v7 as generateOrderedId } from 'uuid';
import type { Actor } from '../auth/actor';
import { mapAhead, splitIntoBatches } from '../database/batches';
import { Database } from '../database/database';
import type { WriteTransaction } from '../database/write-transaction';
import { readSheets } from './readers/read-sheets';
import type { ImportFile } from './readers/read-sheets';
import { createInputRepository, haveInputsChanged, loadStoredInputs } from './stored-inputs';
import type { StoredInputs } from './stored-inputs';

export type ProgressListener = (progress: ImportProgress) => void;

interface ImportRun {
  actor: Actor;
  plan: ImportPlan;
  onProgress?: ProgressListener;
}

const WRITES_PER_PROGRESS_REPORT = 1000;

function evaluateRows(
  { actor: { user, settings }, plan, onProgress }: ImportRun,
  inputs: StoredInputs,
  now: Timestamp,
): Promise<ImportEvaluation> {
  // PostgreSQL adds ascending ids to its indexes faster than random ones.
  const environment = { user, now, timeZone: settings.timeZone, generateId: generateOrderedId };
  return evaluateImport(plan, createInputRepository(inputs), environment, (completedCount) => {
    onProgress?.({ phase: 'checking', completedCount, totalCount: plan.table.rowNumbers.length });
    // Lets other requests run between batches of rows.
    return setImmediate();
  });
}

async function saveEvaluation(
  { actor, onProgress }: ImportRun,
  transaction: WriteTransaction,
  { writes, result }: ImportEvaluation,
): Promise<ImportResult> {
  const savedCounts = mapAhead(
    splitIntoBatches(writes, WRITES_PER_PROGRESS_REPORT),
    async (batch) => {
      const areAllNew = batch.every(({ previous }) => previous === null);
      await transaction.saveRecords(batch, actor.user.id, { areAllNew });
      return batch.length;
    },
  );
  let completedCount = 0;
  for await (const savedCount of savedCounts) {
    completedCount += savedCount;
    onProgress?.({ phase: 'saving', completedCount, totalCount: writes.length });
  }
  return result;
}

@Injectable()
export class ImportsService {
  constructor(private readonly database: Database) {}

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
    return planImport(sheets, options, { today, timeZone: settings.timeZone }, setImmediate);
  }

  async runImport(
    actor: Actor,
    plan: ImportPlan,
    onProgress?: ProgressListener,
  ): Promise<ImportResult> {
    const run = { actor, plan, onProgress };
    return (await this.importOptimistically(run)) ?? this.importExclusively(run);
  }

  /**
   * Checks the rows against a snapshot, so that other writes wait only for the saving. Returns
   * `null`, and saves nothing, when one of those writes has changed what the check read.
   */
  private async importOptimistically(run: ImportRun): Promise<ImportResult | null> {
    const { organizationId } = run.actor;
    const inputs = await this.database.runReadTransaction(organizationId, (store) =>
      loadStoredInputs(store, run.plan),
    );
    const evaluation = await evaluateRows(run, inputs, await this.database.readCurrentTime());
    if (run.plan.options.dryRun || evaluation.writes.length === 0) return evaluation.result;

    return this.database.runWriteTransaction(organizationId, async (transaction) => {
      if (await haveInputsChanged(transaction.store, inputs)) return null;
      return saveEvaluation(run, transaction, evaluation);
    });
  }

  /** Makes other writes wait for the checking too, so that nothing can change in between. */
  private importExclusively(run: ImportRun): Promise<ImportResult> {
    return this.database.runWriteTransaction(run.actor.organizationId, async (transaction) => {
      const inputs = await loadStoredInputs(transaction.store, run.plan);
      const evaluation = await evaluateRows(run, inputs, transaction.now);
      return saveEvaluation(run, transaction, evaluation);
    });
  }
}
