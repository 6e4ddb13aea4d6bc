import { Injectable } from '@nestjs/common';
import type { Position } from '@siltline/domain/geometry';
import { createViewportFeatures, getSelectedIds } from '@siltline/domain/map';
import type { MapOverview, ViewportFeatures, ViewportQuery } from '@siltline/domain/map';
import type { OrganizationContext } from '../auth/actor';
import { Database } from '../database/database';
import { sql } from '../database/sql';
import { PlacementCache } from './placement-cache';

/** Locations are indexed in memory. Names and statuses are read for each request. */
@Injectable()
export class MapService {
  private readonly cachesByOrganizationId = new Map<string, PlacementCache>();

  constructor(private readonly database: Database) {}

  async getOverview({ organizationId }: OrganizationContext): Promise<MapOverview> {
    const { initialBounds, placements } = await this.getCache(organizationId).getPlacementSet();
    return { bounds: initialBounds, featureCount: placements.length };
  }

  async selectFeatures(
    { organizationId, today }: OrganizationContext,
    { bbox, zoom, layers }: ViewportQuery,
  ): Promise<ViewportFeatures> {
    const placementSet = await this.getCache(organizationId).getPlacementSet();
    const selection = placementSet.getIndex(layers).selectViewport(bbox, zoom);

    const ids = [...getSelectedIds(selection)];
    const store = this.database.getRecordStore(organizationId);
    const [projects, bmps, complaints, bmpTypes, workItems] = await Promise.all([
      store.getRecordsByIds('projects', ids),
      store.getRecordsByIds('bmps', ids),
      store.getRecordsByIds('complaints', ids),
      store.listRecords('bmp-types'),
      store.listFields('work-items', ['bmpId', 'status'], sql`record.bmp_id = ANY(${ids}::uuid[])`),
    ]);
    return createViewportFeatures(selection, {
      projects,
      bmps,
      complaints,
      bmpTypes,
      workItems,
      today,
    });
  }

  /** Returns a lookup of the position of a project or BMP by its id. */
  async getPositionLookup({
    organizationId,
  }: OrganizationContext): Promise<(id: string) => Position | undefined> {
    const cache = this.getCache(organizationId);
    await cache.getPlacementSet();
    return (id) => cache.findPosition('bmps', id) ?? cache.findPosition('projects', id);
  }

  private getCache(organizationId: string): PlacementCache {
    const cache =
      this.cachesByOrganizationId.get(organizationId) ??
      new PlacementCache(this.database.getRecordStore(organizationId));
    this.cachesByOrganizationId.set(organizationId, cache);
    return cache;
  }
}
