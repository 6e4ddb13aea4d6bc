import { performance } from 'node:perf_hooks';
import { Injectable } from '@nestjs/common';
import type { OnModuleDestroy } from '@nestjs/common';
import { getLocalDate } from '@siltline/domain/dates';
import { MAP_LAYERS } from '@siltline/domain/map';
import { Mutex } from 'async-mutex';
import { Logger } from 'nestjs-pino';
import type { OrganizationContext } from './auth/actor';
import { Database } from './database/database';
import { MapService } from './map/map.service';
import { requireRecord } from './records/require-record';
import { DashboardService } from './reports/dashboard.service';
import { ReportsService } from './reports/reports.service';

/** Fewer BMPs load within a request, without a noticeable delay. */
const MIN_PRELOAD_BMP_COUNT = 2000;
const POLL_INTERVAL_MS = 2000;
/** Above this, preloading would take time and memory from a running import or export. */
const MAX_EVENT_LOOP_UTILIZATION = 0.3;

/**
 * Fills the inventory and map caches of each large organization, so that no user waits for that:
 * at the start, whenever its writes pause, and every hour, since a new day changes the flags.
 */
@Injectable()
export class CachePreloader implements OnModuleDestroy {
  private readonly mutex = new Mutex();
  private readonly loadedVersions = new Map<string, string>();
  private polledVersions = new Map<string, string>();
  private timer?: NodeJS.Timeout;
  private isStopping = false;

  constructor(
    private readonly database: Database,
    private readonly dashboard: DashboardService,
    private readonly reports: ReportsService,
    private readonly map: MapService,
    private readonly logger: Logger,
  ) {}

  /** Resolves when the caches are filled for the first time. */
  async startPreloading(): Promise<void> {
    for (const [organizationId, version] of await this.readVersions()) {
      await this.preloadOrganization(organizationId, version);
    }
    let previousSample = performance.eventLoopUtilization();
    this.timer = setInterval(() => {
      const { utilization } = performance.eventLoopUtilization(previousSample);
      previousSample = performance.eventLoopUtilization();
      if (this.mutex.isLocked() || utilization > MAX_EVENT_LOOP_UTILIZATION) return;
      this.mutex
        .runExclusive(() => this.preloadIdleOrganizations())
        .catch((error) => this.logger.error(error));
    }, POLL_INTERVAL_MS);
  }

  /** Waits only for the organization that is being preloaded. */
  onModuleDestroy(): Promise<void> {
    this.isStopping = true;
    clearInterval(this.timer);
    return this.mutex.waitForUnlock();
  }

  /** By organization id. */
  private async readVersions(): Promise<Map<string, string>> {
    const hour = new Date().getUTCHours();
    const clocks = await this.database.prisma.organizationClock.findMany();
    return new Map(clocks.map((clock) => [clock.organizationId, JSON.stringify([clock, hour])]));
  }

  private async preloadIdleOrganizations(): Promise<void> {
    const previousVersions = this.polledVersions;
    this.polledVersions = await this.readVersions();
    for (const [organizationId, version] of this.polledVersions) {
      if (this.isStopping) return;
      const isIdle = version === previousVersions.get(organizationId);
      const isLoaded = version === this.loadedVersions.get(organizationId);
      if (isIdle && !isLoaded) await this.preloadOrganization(organizationId, version);
    }
  }

  /** A failure is only logged: one organization's data must not keep the server from starting. */
  private async preloadOrganization(organizationId: string, version: string): Promise<void> {
    const isFirstLoad = !this.loadedVersions.has(organizationId);
    this.loadedVersions.set(organizationId, version);
    try {
      const bmpCount = await this.database.prisma.bmp.count({ where: { organizationId } });
      if (bmpCount < MIN_PRELOAD_BMP_COUNT) return;
      const context = await this.readContext(organizationId);
      await Promise.all([this.preloadMap(context), this.dashboard.getDashboard(context)]);
      // This reads the filed inventory, which no write changes.
      if (isFirstLoad) await this.reports.getReport(context, 'load-changes', {});
      this.logger.log(`Preloaded the caches of organization ${organizationId}`);
    } catch (error) {
      this.logger.error(error);
    }
  }

  private async readContext(organizationId: string): Promise<OrganizationContext> {
    const store = this.database.getRecordStore(organizationId);
    const settings = await requireRecord(store, 'settings', organizationId);
    const today = getLocalDate(new Date().toISOString(), settings.timeZone);
    return { organizationId, settings, today };
  }

  private async preloadMap(context: OrganizationContext): Promise<void> {
    const { bounds } = await this.map.getOverview(context);
    await this.map.selectFeatures(context, { bbox: bounds, zoom: 0, layers: [...MAP_LAYERS] });
  }
}
