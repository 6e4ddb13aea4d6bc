import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import type { Actor } from '../auth/actor';
import { Database } from '../database/database';
import { ChangesPage } from './changes-page';
import { readClock } from './clock';
import { encodeCursor } from './cursor';
import type { Cursor } from './cursor';
import { readPage } from './read-page';
import type { PageResult } from './read-page';

/** With one page, PostgreSQL would be idle whenever the phone takes longer than it for a page. */
const PREFETCH_DEPTH = 3;
const MAX_PREFETCHED_PAGE_COUNT = 9;
const PREFETCH_TTL_MS = 30_000;

function getPrefetchKey({ user }: Actor, cursor: Cursor): string {
  return `${user.id}:${encodeCursor(cursor)}`;
}

@Injectable()
export class ChangesService {
  /** A page is `null` when reading it failed. Its request then reads it again. */
  private readonly prefetchedPages = new LRUCache<string, Promise<PageResult | null>>({
    max: MAX_PREFETCHED_PAGE_COUNT,
    ttl: PREFETCH_TTL_MS,
    ttlAutopurge: true,
  });

  constructor(private readonly database: Database) {}

  /** Returns a `ChangesResponse` as JSON text. */
  async readChanges(actor: Actor, cursor?: Cursor): Promise<string> {
    const clock = await readClock(this.database.getRecordStore(actor.organizationId), cursor);
    if (cursor?.since === clock.time) return new ChangesPage().toJson(cursor, false);

    const prefetchedPage = cursor && (await this.takePrefetchedPage(actor, cursor));
    const { page, nextCursor } = prefetchedPage ?? (await this.loadPage(actor, cursor));
    void this.prefetchPages(actor, nextCursor, PREFETCH_DEPTH);
    return page.toJson(nextCursor, nextCursor.since === null || nextCursor.since < clock.time);
  }

  private loadPage({ organizationId, user }: Actor, cursor?: Cursor): Promise<PageResult> {
    return this.database.runReadTransaction(organizationId, (store) =>
      readPage(store, user.id, cursor),
    );
  }

  /**
   * Builds the next `pageCount` pages of a pass, one after another, while the phone downloads this
   * one. A write that a page misses is later than its pass, so the following pass sends it.
   */
  private async prefetchPages(actor: Actor, cursor: Cursor, pageCount: number): Promise<void> {
    if (!cursor.pass || pageCount === 0) return;
    const key = getPrefetchKey(actor, cursor);
    if (!this.prefetchedPages.has(key)) {
      // Evicting would drop the oldest page, which is the one that another phone requests next.
      if (this.prefetchedPages.size === MAX_PREFETCHED_PAGE_COUNT) return;
      this.prefetchedPages.set(
        key,
        this.loadPage(actor, cursor).catch(() => null),
      );
    }
    const result = await this.prefetchedPages.get(key);
    if (result) await this.prefetchPages(actor, result.nextCursor, pageCount - 1);
  }

  private takePrefetchedPage(actor: Actor, cursor: Cursor): Promise<PageResult | null> | undefined {
    const key = getPrefetchKey(actor, cursor);
    const page = this.prefetchedPages.get(key);
    this.prefetchedPages.delete(key);
    return page;
  }
}
