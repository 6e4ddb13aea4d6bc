import { Injectable } from '@nestjs/common';
import { calculateDashboard } from '@siltline/domain/reports';
import type { Dashboard } from '@siltline/domain/reports';
import type { OrganizationContext } from '../auth/actor';
import { readClock } from '../changes/clock';
import { Database } from '../database/database';
import { BmpInventoryCache } from './inventory-cache';
import { readDashboardInputs } from './queries/dashboard';
import { runReportTransaction } from './report-transaction';

/** Every user lands on the dashboard, so its result is reused until the next write or the next day. */
@Injectable()
export class DashboardService {
  private readonly resultsByOrganizationId = new Map<
    string,
    { version: string; dashboard: Dashboard }
  >();

  constructor(
    private readonly database: Database,
    private readonly inventoryCache: BmpInventoryCache,
  ) {}

  getDashboard(context: OrganizationContext): Promise<Dashboard> {
    const { organizationId, settings, today } = context;
    const { database, inventoryCache } = this;
    return runReportTransaction(database, inventoryCache, context, async (transaction) => {
      const now = new Date().toISOString();
      const version = JSON.stringify([
        await readClock(transaction.store),
        settings.updatedAt,
        today,
      ]);
      const cached = this.resultsByOrganizationId.get(organizationId);
      if (cached?.version === version) return { ...cached.dashboard, generatedAt: now };

      const inputs = await readDashboardInputs(transaction, context);
      const dashboard = calculateDashboard(inputs, settings, now);
      this.resultsByOrganizationId.set(organizationId, { version, dashboard });
      return dashboard;
    });
  }
}
