import { Injectable } from '@nestjs/common';
import { explainCredit } from '@siltline/domain/bmps';
import type { CreditExplanation } from '@siltline/domain/bmps';
import { addDistances, createDuePage } from '@siltline/domain/due';
import type { DueEntry, DuePage } from '@siltline/domain/due';
import { createNotFoundError, createValidationError } from '@siltline/domain/errors';
import { previewFactorChange } from '@siltline/domain/load-factors';
import type { FactorChange, FactorChangePreview } from '@siltline/domain/load-factors';
import { findInventoryDueEntries } from '@siltline/domain/reports';
import type { Actor } from '../auth/actor';
import { Database } from '../database/database';
import { MapService } from '../map/map.service';
import { requireRecord } from '../records/require-record';
import { BmpInventoryCache } from '../reports/inventory-cache';
import { formatDueCsv } from './due-csv';
import type { DueRequest } from './due-query';
import { readLoadFactors, readSeries, readSiteEntries } from './queries';

@Injectable()
export class MaintenanceService {
  constructor(
    private readonly database: Database,
    private readonly inventoryCache: BmpInventoryCache,
    private readonly map: MapService,
  ) {}

  async getDueList(actor: Actor, { originProjectId, ...query }: DueRequest): Promise<DuePage> {
    const { organizationId, settings, today } = actor;
    const [siteEntries, inventory] = await this.database.runReadTransaction(
      organizationId,
      (store) =>
        Promise.all([readSiteEntries(store, actor), this.inventoryCache.readInventory(store)]),
    );
    const entries = siteEntries.concat(
      findInventoryDueEntries(inventory, { today, dueSoonDays: settings.dueSoonDays }),
    );
    if (!originProjectId) return createDuePage(entries, query);
    return createDuePage(await this.measureDistances(actor, entries, originProjectId), query);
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

  private async measureDistances(
    actor: Actor,
    entries: DueEntry[],
    originProjectId: string,
  ): Promise<DueEntry[]> {
    await requireRecord(
      this.database.getRecordStore(actor.organizationId),
      'projects',
      originProjectId,
    );
    const findPosition = await this.map.getPositionLookup(actor);
    const origin = findPosition(originProjectId);
    if (!origin) {
      throw createValidationError({
        originProjectId: 'This project is not on the map. Choose another.',
      });
    }
    return addDistances(entries, origin, findPosition);
  }
}
