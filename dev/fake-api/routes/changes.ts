import type { ChangesResponse, SentWork } from '@siltline/domain/api';
import { DomainError } from '@siltline/domain/errors';
import type { AnyRecord, Inspection, PhotoRecord, ResourceName } from '@siltline/domain/schemas';
import { findLatestInspections } from '@siltline/mobile/src/sync/replication/latest-inspections';
import type { LogEntry } from '../organization';
import type { FakeActor, FakeRoute } from '../types';

function listLatestInspections({ organization }: FakeActor, projectId: string): Set<Inspection> {
  return findLatestInspections(
    organization.repository.findRecords('inspections', 'projectId', projectId),
  );
}

/** `isUpdate` is set for a change that was made after the phone's first pull began. */
function isInspectionPulled(actor: FakeActor, inspection: Inspection, isUpdate: boolean): boolean {
  const isOwn = inspection.inspectorId === actor.user.id;
  if (isUpdate && (isOwn || inspection.deletedAt || inspection.previousSubmissions.length > 0))
    return true;
  return inspection.status === 'draft'
    ? isOwn
    : listLatestInspections(actor, inspection.projectId).has(inspection);
}

function listPulledRecords(actor: FakeActor, entry: LogEntry, isUpdate: boolean): LogEntry[] {
  const { repository } = actor.organization;
  const { resource, record } = entry;
  const isCurrent = repository.getRecord(resource, record.id) === record;
  if (!isCurrent || resource === 'activity-entries' || (record.deletedAt && !isUpdate)) return [];
  if (resource === 'photo-records') {
    const parent = repository.getRecord('inspections', (record as PhotoRecord).parentId);
    return !parent || isInspectionPulled(actor, parent, isUpdate) ? [entry] : [];
  }
  if (resource !== 'inspections') return [entry];

  const inspection = record as Inspection;
  if (!isInspectionPulled(actor, inspection, isUpdate)) return [];
  // Reopening can make an older inspection the latest again.
  const others =
    inspection.previousSubmissions.length > 0
      ? listLatestInspections(actor, inspection.projectId)
      : [];
  return [inspection, ...others].flatMap((parent): LogEntry[] => [
    { resource, record: parent },
    ...repository
      .findRecords('photo-records', 'parentId', parent.id)
      .map((photo): LogEntry => ({ resource: 'photo-records', record: photo })),
  ]);
}

/**
 * A cursor is the restore count, the log's length at the first pull, and the next index in the log.
 *
 * @throws DomainError when the cursor is from before a restore.
 */
export function parseCursor(
  { organization }: FakeActor,
  cursor: string | undefined,
): { initialLength: number; startIndex: number } {
  const [
    restoreCount = organization.restoreCount,
    initialLength = organization.log.length,
    startIndex = 0,
  ] = cursor?.split('.').map(Number) ?? [];
  if (restoreCount === organization.restoreCount) return { initialLength, startIndex };
  const message = 'The server was restored from a backup.';
  throw new DomainError(410, { code: 'cursor_expired', message });
}

function getChanges(actor: FakeActor, cursor: string | undefined): ChangesResponse {
  const { log, restoreCount, changesPageSize } = actor.organization;
  const { initialLength, startIndex } = parseCursor(actor, cursor);
  const endIndex = Math.min(startIndex + changesPageSize, log.length);
  const changes: Partial<Record<ResourceName, AnyRecord[]>> = {};
  for (const [offset, entry] of log.slice(startIndex, endIndex).entries()) {
    for (const { resource, record } of listPulledRecords(
      actor,
      entry,
      startIndex + offset >= initialLength,
    )) {
      (changes[resource] ??= []).push(record);
    }
  }
  return {
    changes: changes as ChangesResponse['changes'],
    cursor: [restoreCount, initialLength, endIndex].join('.'),
    hasMore: endIndex < log.length,
  };
}

function findMissingWork({ organization }: FakeActor, work: SentWork): SentWork {
  const { repository, photoFiles } = organization;
  return {
    mutationIds: work.mutationIds.filter((id) => !organization.hasMutation(id)),
    photoIds: work.photoIds.filter(
      (id) => !photoFiles.has(id) && !repository.getRecord('photo-records', id)?.deletedAt,
    ),
  };
}

export const CHANGE_ROUTES: FakeRoute[] = [
  {
    method: 'GET',
    path: '/changes',
    handleRequest: (request) => getChanges(request, request.query.cursor),
  },
  {
    method: 'POST',
    path: '/changes/missing',
    handleRequest: (request) => findMissingWork(request, request.body as SentWork),
  },
];
