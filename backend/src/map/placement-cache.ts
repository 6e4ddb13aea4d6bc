import { isDeepStrictEqual } from 'node:util';
import type { Timestamp } from '@siltline/domain/dates';
import { MAP_LAYERS, createPlacement, createPlacementSet } from '@siltline/domain/map';
import type { LocatedRecord, MapLayer, Placement, PlacementSet } from '@siltline/domain/map';
import { Mutex } from 'async-mutex';
import { readClock } from '../changes/clock';
import type { RecordStore } from '../database/record-store';
import { getTableName } from '../database/record-tables';
import { sql } from '../database/sql';

const EARLIEST_TIME = new Date(0).toISOString();

/** A deleted record is returned without a location. */
function readChangedLocations(
  store: RecordStore,
  layer: MapLayer,
  since: Timestamp,
): Promise<LocatedRecord[]> {
  const geometry = layer === 'projects' ? sql`coalesce(boundary, location)` : sql`location`;
  return store.client.queryRawRows(
    sql`SELECT id, CASE WHEN deleted_at IS NULL THEN ${geometry} END AS location
        FROM ${getTableName(layer)}
        WHERE organization_id = ${store.organizationId}::uuid AND updated_at > ${since}::timestamptz`,
  );
}

/** The locations of one organization's records. Its indexes are rebuilt only when one changes. */
export class PlacementCache {
  private readonly placementsByLayer: Record<MapLayer, Map<string, Placement>> = {
    projects: new Map(),
    bmps: new Map(),
    complaints: new Map(),
  };
  private readonly mutex = new Mutex();
  private placementSet: PlacementSet | null = null;
  private clock = { epoch: '', time: EARLIEST_TIME };

  constructor(private readonly store: RecordStore) {}

  /** Includes every write that was committed before the call, by any API process. */
  getPlacementSet(): Promise<PlacementSet> {
    // Refreshes run one at a time, so that an older read never overwrites a newer one.
    return this.mutex.runExclusive(() => this.refreshPlacements());
  }

  /** As of the last `getPlacementSet`. */
  findPosition(layer: MapLayer, id: string): Placement['position'] | undefined {
    return this.placementsByLayer[layer].get(id)?.position;
  }

  private async refreshPlacements(): Promise<PlacementSet> {
    const clock = await readClock(this.store);
    // A database restore changes the epoch or sets the clock back.
    const isContinuous = clock.epoch === this.clock.epoch && clock.time >= this.clock.time;
    const since = isContinuous ? this.clock.time : EARLIEST_TIME;
    const changes = await Promise.all(
      MAP_LAYERS.map(async (layer) => ({
        layer,
        records: await readChangedLocations(this.store, layer, since),
      })),
    );

    if (!isContinuous) {
      for (const layer of MAP_LAYERS) this.placementsByLayer[layer].clear();
      this.placementSet = null;
    }
    for (const { layer, records } of changes) {
      for (const record of records) this.updatePlacement(layer, record);
    }
    this.clock = clock;
    this.placementSet ??= createPlacementSet(
      MAP_LAYERS.flatMap((layer) => [...this.placementsByLayer[layer].values()]),
    );
    return this.placementSet;
  }

  private updatePlacement(layer: MapLayer, record: LocatedRecord): void {
    const placementsById = this.placementsByLayer[layer];
    const placement = createPlacement(layer, record);
    if (isDeepStrictEqual(placement, placementsById.get(record.id) ?? null)) return;
    if (placement) placementsById.set(record.id, placement);
    else placementsById.delete(record.id);
    this.placementSet = null;
  }
}
