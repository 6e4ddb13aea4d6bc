import { Injectable } from '@nestjs/common';
import { explainCredit } from '@siltline/domain/bmps';
import type { CreditExplanation } from '@siltline/domain/bmps';
import { buildDueList } from '@siltline/domain/due';
import type { DuePage } from '@siltline/domain/due';
import { createNotFoundError, createValidationError } from '@siltline/domain/errors';
import { getRepresentativePosition } from '@siltline/domain/geometry';
import type { Position } from '@siltline/domain/geometry';
import { previewFactorChange } from '@siltline/domain/load-factors';
import type { FactorChange, FactorChangePreview } from '@siltline/domain/load-factors';
import type { Actor } from '../auth/actor';
import { Database } from '../database/database';
import type { RecordStore } from '../database/record-store';
import { BmpInventoryCache } from '../reports/inventory-cache';
import { formatDueCsv } from './due-csv';
import type { DueRequest } from './due-query';
import { readDueInputs, readLoadFactors, readSeries } from './queries';

async function readProjectPosition(store: RecordStore, projectId: string): Promise<Position> {
  const project = await store.getRecord('projects', projectId);
  if (!project) throw createNotFoundError('project');
  const geometry = project.boundary ?? project.location;
  if (!geometry) {
    throw createValidationError({
      originProjectId: 'This project is not on the map. Choose another.',
    });
  }
  return getRepresentativePosition(geometry);
}

@Injectable()
export class MaintenanceService {
  constructor(
    private readonly database: Database,
    private readonly inventoryCache: BmpInventoryCache,
  ) {}

  getDueList(actor: Actor, { originProjectId, ...query }: DueRequest): Promise<DuePage> {
    return this.database.runReadTransaction(actor.organizationId, async (store) => {
      const origin = originProjectId
        ? await readProjectPosition(store, originProjectId)
        : undefined;
      const inventory = await this.inventoryCache.readInventory(store);
      const inputs = await readDueInputs(store, inventory, actor, origin !== undefined);
      return buildDueList(inputs, { ...query, origin });
    });
  }

  async getDueCsv(actor: Actor, request: DueRequest): Promise<string> {
    const { items } = await this.getDueList(actor, { ...request, offset: 0, limit: Infinity });
    const users = await this.database.getRecordStore(actor.organizationId).listRecords('users');
    return formatDueCsv(items, users);
  }

  async getBmpCredit({ organizationId, today }: Actor, bmpId: string): Promise<CreditExplanation> {
    const credit = await this.database.runReadTransaction(organizationId, async (store) =>
      explainCredit(bmpId, await readSeries(store, bmpId), await readLoadFactors(store), today),
    );
    if (!credit) throw createNotFoundError('BMP');
    return credit;
  }

  previewChange(
    { organizationId, today }: Actor,
    change: FactorChange,
  ): Promise<FactorChangePreview> {
    return this.database.runReadTransaction(organizationId, async (store) => {
      const { bmps, bmpTypes, loadingRates } = await this.inventoryCache.readInventory(store);
      return previewFactorChange({ bmps, bmpTypes, loadingRates, today }, change);
    });
  }
}
