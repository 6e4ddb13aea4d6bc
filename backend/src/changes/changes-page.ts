import type { ResourceName } from '@siltline/domain/schemas';
import { encodeCursor } from './cursor';
import type { Cursor } from './cursor';

const TARGET_PAGE_LENGTH = 2 * 1024 * 1024;

/** Assembles a `ChangesResponse` from JSON text that PostgreSQL built, without parsing it. */
export class ChangesPage {
  private readonly fragmentsByResource = new Map<ResourceName, string[]>();
  private length = 0;

  get isFull(): boolean {
    return this.length >= TARGET_PAGE_LENGTH;
  }

  /** `recordsJson` holds JSON objects separated by commas. */
  addRecords(resource: ResourceName, recordsJson: string): void {
    const fragments = this.fragmentsByResource.get(resource) ?? [];
    this.fragmentsByResource.set(resource, [...fragments, recordsJson]);
    this.length += recordsJson.length;
  }

  toJson(cursor: Cursor, hasMore: boolean): string {
    const changes = [...this.fragmentsByResource]
      .map(([resource, fragments]) => `"${resource}":[${fragments.join(',')}]`)
      .join(',');
    return `{"changes":{${changes}},"cursor":"${encodeCursor(cursor)}","hasMore":${hasMore}}`;
  }
}
