import type { INestApplicationContext } from '@nestjs/common';
import { getLocalDate } from '@siltline/domain/dates';
import { MAP_LAYERS } from '@siltline/domain/map';
import { Logger } from 'nestjs-pino';
import { Database } from './database/database';
import { MapService } from './map/map.service';
import { requireRecord } from './records/require-record';
import { DashboardService } from './reports/dashboard.service';
import { ReportsService } from './reports/reports.service';

/** Fewer BMPs load within a request, without a noticeable delay. */
const MIN_PRELOAD_BMP_COUNT = 2000;

async function preloadOrganization(
  app: INestApplicationContext,
  organizationId: string,
): Promise<void> {
  const store = app.get(Database).getRecordStore(organizationId);
  const settings = await requireRecord(store, 'settings', organizationId);
  const today = getLocalDate(new Date().toISOString(), settings.timeZone);
  const context = { organizationId, settings, today };
  const map = app.get(MapService);
  const [{ bounds }] = await Promise.all([
    map.getOverview(context),
    app.get(DashboardService).getDashboard(context),
  ]);
  await map.selectFeatures(context, { bbox: bounds, zoom: 0, layers: [...MAP_LAYERS] });
  await app.get(ReportsService).getReport(context, 'load-changes', {});
}

/**
 * Fills the inventory and map caches of each large organization, so that no user waits for that.
 * A failure is only logged: one organization's data must not keep the server from starting.
 */
export async function preloadCaches(app: INestApplicationContext): Promise<void> {
  const logger = app.get(Logger);
  const organizations = await app.get(Database).prisma.bmp.groupBy({
    by: 'organizationId',
    having: { organizationId: { _count: { gte: MIN_PRELOAD_BMP_COUNT } } },
  });
  for (const { organizationId } of organizations) {
    try {
      await preloadOrganization(app, organizationId);
      logger.log(`Preloaded the caches of organization ${organizationId}`);
    } catch (error) {
      logger.error(error);
    }
  }
}
