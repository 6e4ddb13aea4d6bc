import { Injectable } from '@nestjs/common';
import type { BmpInventory } from '@siltline/domain/reports';
import { Mutex } from 'async-mutex';
import { readClock } from '../changes/clock';
import type { RecordStore } from '../database/record-store';
import { readBmpInventory } from './queries/inventory';
import type { InventoryVersion } from './queries/inventory';
import { readSnapshotInputs } from './queries/snapshots';

interface CacheEntry {
  /** Lets requests that arrive together share one refresh. */
  mutex: Mutex;
  version?: InventoryVersion & { epoch: string };
  /** The filed inventory that was read or saved last. */
  filed?: { snapshotId: string; inventory: BmpInventory | null };
}

/** Keeps each organization's inventory in memory, and reads only what was written since. */
@Injectable()
export class BmpInventoryCache {
  private readonly entriesByOrganizationId = new Map<string, CacheEntry>();

  /**
   * `store` must be in a read transaction. The result includes every write that the transaction
   * sees, by any API process, and may include later ones. Requests share it, so it is read-only.
   */
  async readInventory(store: RecordStore): Promise<BmpInventory> {
    const clock = await readClock(store);
    const entry = this.getEntry(store);
    return entry.mutex.runExclusive(async () => {
      // A database restore changes the epoch.
      const previous = entry.version?.epoch === clock.epoch ? entry.version : undefined;
      if (previous && previous.time >= clock.time) return previous.inventory;
      entry.version = { ...clock, inventory: await readBmpInventory(store, previous) };
      return entry.version.inventory;
    });
  }

  /** Returns `null` for a filed report that uses no loads. */
  readFiledInventory(store: RecordStore, snapshotId: string): Promise<BmpInventory | null> {
    const entry = this.getEntry(store);
    return entry.mutex.runExclusive(async () => {
      if (entry.filed?.snapshotId !== snapshotId) {
        const inventory = await readSnapshotInputs(store, snapshotId);
        entry.filed = { snapshotId, inventory };
      }
      return entry.filed.inventory;
    });
  }

  /** `snapshotId` must be committed. */
  setFiledInventory(store: RecordStore, snapshotId: string, inventory: BmpInventory): void {
    // Calculated loads live as long as the inventory and its factor arrays, so these are copied.
    const { bmpTypes, loadingRates } = inventory;
    const copy = { ...inventory, bmpTypes: [...bmpTypes], loadingRates: [...loadingRates] };
    this.getEntry(store).filed = { snapshotId, inventory: copy };
  }

  private getEntry({ organizationId }: RecordStore): CacheEntry {
    const entry = this.entriesByOrganizationId.get(organizationId) ?? { mutex: new Mutex() };
    this.entriesByOrganizationId.set(organizationId, entry);
    return entry;
  }
}
