/** Compares what a phone shows with the server. It reads only the engine's public API. */
import assert from 'node:assert/strict';
import { dequal } from 'dequal';
import { UNIQUE_PREFIX, readCells } from './ledger';
import { listRequiredPhotos } from './save-invariants';

export const FULLY_CACHED_RESOURCES = [
  'projects',
  'bmps',
  'contacts',
  'work-items',
  'submittals',
  'templates',
  'template-versions',
];

/** Holds at every moment. */
export function checkSyncStatus(ledger, { index, phone }) {
  const { status, errorMessage } = phone.engine.store.getState();
  assert(status !== 'failed', `Phone ${index} cannot open its data: ${errorMessage}`);
  if (!phone.account) return;
  const syncError = phone.getState().errorMessage;
  assert(!syncError?.startsWith('That did not work'), `Phone ${index} threw: ${syncError}`);
  for (const { id, parentId, phoneIndex } of listRequiredPhotos(ledger)) {
    if (phoneIndex !== index || ledger.uploadedIds.has(id)) continue;
    assert(phone.getSyncState(parentId) !== 'synced', `Shown as synced without photo ${id}`);
  }
}

/** Holds once the phone has sent all that it can. */
export function checkAttentionItem({ ledger, counts }, { resource, id, changes, error }) {
  const hasCause =
    error.code === 'lost_in_restore' ? counts.restores > 0 : ledger.refusedIds.has(id);
  assert(hasCause, `${resource}/${id} needs attention without a cause: ${error.code}`);
  const versions = ledger.serverVersions.filter((record) => record.id === id).map(readCells);
  for (const [cell, value] of readCells(changes)) {
    assert(
      !value.includes(UNIQUE_PREFIX) || !versions.some((cells) => cells.get(cell) === value),
      `Applied, and still needs attention: "${value}" in ${resource}/${id} (${error.code})`,
    );
  }
}

/** Holds for an item that has no way to be kept, once its phone has finished a sync. */
export function checkUnkeptItem({ serverVersions }, { resource, id, operation }) {
  const isDeleted = serverVersions.some((record) => record.id === id && record.deletedAt);
  assert(
    !isDeleted || operation !== 'update',
    `No way to keep a change to deleted ${resource}/${id}`,
  );
}

function isLatestInspection(inspection, inspections) {
  const laterInspections = inspections.filter(
    ({ status, projectId, date }) =>
      status === 'submitted' && projectId === inspection.projectId && date > inspection.date,
  );
  return (
    laterInspections.every(({ templateId }) => templateId !== inspection.templateId) ||
    inspection.bmpIds.some((id) => laterInspections.every(({ bmpIds }) => !bmpIds.includes(id)))
  );
}

/** @param includesHistory Whether history that the phone happens to hold must be current too. */
export function checkPhoneEqualsServer({ index, phone }, serverRecords, { includesHistory }) {
  const userId = phone.getState().user.id;

  function checkRecords(resource, isRequired = (_record) => true, includesOthers = false) {
    const records = serverRecords[resource].filter(({ deletedAt }) => !deletedAt);
    const phoneRecords = phone.account.repository.listRecords(resource);
    for (const { id } of [
      ...records.filter(isRequired),
      ...phoneRecords.filter((record) => includesOthers || isRequired(record)),
    ]) {
      const actual = phoneRecords.find((record) => record.id === id);
      const expected = records.find((record) => record.id === id);
      if (dequal(actual, expected)) continue;
      const lines = [actual, expected].map((record) => JSON.stringify(record)).join('\n');
      assert.fail(`Phone ${index} differs from the server in ${resource}/${id}:\n${lines}`);
    }
  }

  function isInspectionRequired(id) {
    const inspection = serverRecords.inspections.find((record) => record.id === id);
    return inspection?.status === 'submitted'
      ? isLatestInspection(inspection, serverRecords.inspections)
      : inspection?.inspectorId === userId;
  }

  for (const resource of FULLY_CACHED_RESOURCES) checkRecords(resource);
  checkRecords('inspections', ({ id }) => isInspectionRequired(id), includesHistory);
  checkRecords(
    'photo-records',
    ({ parentType, parentId }) => parentType !== 'inspection' || isInspectionRequired(parentId),
  );
}
