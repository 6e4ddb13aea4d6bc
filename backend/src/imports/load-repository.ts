import type { ImportPlan, ImportResource } from '@siltline/domain/imports';
import { createMemoryRepository } from '@siltline/domain/repository';
import type { MemoryRepository } from '@siltline/domain/repository';
import { OPEN_WORK_ITEM_STATUSES } from '@siltline/domain/schemas';
import type { RecordStore } from '../database/record-store';
import { sql } from '../database/sql';
import { readRecordPages } from '../exports/record-pages';
import type { RecordSelection } from '../exports/record-pages';

/** The records that each resource's write rules read, beyond those that its rows refer to. */
const RULE_INPUTS: Partial<Record<ImportResource, (organizationId: string) => RecordSelection[]>> =
  {
    bmps: (organizationId) => [
      {
        resource: 'inspections',
        fields: ['id', 'deletedAt', 'status', 'siteInaccessible', 'date', 'bmpIds'],
        condition: sql`record.id IN (
        SELECT DISTINCT ON (bmp_id) id FROM inspections, unnest(bmp_ids) bmp_id
        WHERE organization_id = ${organizationId}::uuid
          AND status = 'submitted' AND NOT site_inaccessible
        ORDER BY bmp_id, date DESC)`,
        // One page, so that the subquery runs once.
        pageSize: Number.MAX_SAFE_INTEGER,
      },
    ],
    projects: () => [
      { resource: 'bonds' },
      {
        resource: 'work-items',
        condition: sql`record.status = ANY(${OPEN_WORK_ITEM_STATUSES}::text[])`,
      },
    ],
  };

/** Copies what an import reads into memory, so that checking a row needs no query. */
export async function loadRepository(
  store: RecordStore,
  { options, definition }: ImportPlan,
): Promise<MemoryRepository> {
  const lookupTargets = definition.fields.flatMap(({ lookup }) =>
    lookup && lookup.resource !== options.resource
      ? { resource: lookup.resource, fields: ['id', 'deletedAt', ...lookup.keyFields] }
      : [],
  );
  const selections = [
    { resource: options.resource },
    ...lookupTargets,
    ...(RULE_INPUTS[options.resource]?.(store.organizationId) ?? []),
  ];
  const repository = createMemoryRepository();
  for (const selection of selections) {
    for await (const records of readRecordPages(store, selection)) {
      for (const record of records) repository.putRecord(selection.resource, record);
    }
  }
  return repository;
}
