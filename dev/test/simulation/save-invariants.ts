/** Compares the ledger's saves with the server's history. It uses no code of the product. */
import assert from 'node:assert/strict';
import { UNIQUE_PREFIX, listUniqueTexts, readCells } from './ledger';

function groupItems(items, getKey): Map<string, any[]> {
  const groups = new Map();
  for (const item of items) groups.set(getKey(item), [...(groups.get(getKey(item)) ?? []), item]);
  return groups;
}

function describeWrite({ phoneIndex, resource, id, cell, value }) {
  return `"${value}" in ${resource}/${id} ${cell}, from phone ${phoneIndex}`;
}

/** A user's own later edit may replace a value that is unsent, or that a restore has undone. */
function isAccountedFor(write, { writes, history }) {
  const isReplacement = (later) =>
    later.phoneIndex === write.phoneIndex &&
    (later.seenValue === write.value || write.precedesRestore) &&
    later.outcome !== 'refused';
  return (
    write.isDiscarded ||
    history.includes(write.value) ||
    writes
      .slice(writes.indexOf(write) + 1)
      .some((later) => isReplacement(later) && isAccountedFor(later, { writes, history }))
  );
}

function hasSeenValue(write, value, { writes, history }) {
  if (write.seenValue === value) return true;
  const isReplaced = (earlier) =>
    earlier.phoneIndex === write.phoneIndex &&
    earlier.value === write.seenValue &&
    !history.includes(earlier.value);
  return writes
    .slice(0, writes.indexOf(write))
    .some((earlier) => isReplaced(earlier) && hasSeenValue(earlier, value, { writes, history }));
}

function listSavedWrites({ writes }, value) {
  return writes.filter((write) => write.value === value && write.outcome !== 'refused');
}

function checkExactlyOnce(cell) {
  for (const write of cell.writes) {
    const appliedCount = cell.history.filter((value) => value === write.value).length;
    if (write.outcome === 'refused' && !write.value.includes(UNIQUE_PREFIX)) continue;
    if (appliedCount > listSavedWrites(cell, write.value).length)
      assert.fail(`Applied too often: ${describeWrite(write)}`);
    const isDeletionOfUnsentRecord = write.cell === 'deletedAt' && cell.history.length === 0;
    if (write.outcome === 'confirmed' && !isDeletionOfUnsentRecord && !isAccountedFor(write, cell))
      assert.fail(`Lost save: ${describeWrite(write)}`);
  }
}

function checkOverwrite(cell, previousValue, value) {
  const location = `${cell.writes[0].resource}/${cell.writes[0].id} ${cell.writes[0].cell}`;
  const writes = listSavedWrites(cell, value);
  assert(writes.length > 0, `Nobody saved "${value}" over "${previousValue}" in ${location}`);
  assert(
    cell.notedValues.includes(previousValue) ||
      writes.some((write) => hasSeenValue(write, previousValue, cell)),
    `Overwritten without a conflict note: "${previousValue}" in ${location}`,
  );
  const [previousWrite] = listSavedWrites(cell, previousValue);
  assert(
    !value.includes(UNIQUE_PREFIX) ||
      previousWrite?.phoneIndex !== writes[0].phoneIndex ||
      cell.writes.indexOf(previousWrite) < cell.writes.indexOf(writes[0]),
    `Applied out of order: ${describeWrite(writes[0])}`,
  );
}

/** @param serverRecords The server's final records, by resource. */
export function checkSaves(ledger, serverRecords) {
  const versions = [...ledger.serverVersions, ...Object.values(serverRecords).flat()];
  const versionsById = groupItems(versions, ({ id }) => id);
  const conflicts = serverRecords['activity-entries'].filter(({ kind }) => kind === 'conflict');

  for (const [id, recordWrites] of groupItems(ledger.writes, (write) => write.id)) {
    const cellVersions = (versionsById.get(id) ?? []).map(readCells);
    const isStored = serverRecords[recordWrites[0].resource].some((record) => record.id === id);
    assert(isStored || cellVersions.length === 0, `The server lost the acknowledged record ${id}`);
    const notedCells = conflicts
      .filter(({ recordId }) => recordId === id)
      .map(({ details: { field, overwrittenValue } }) =>
        readCells({ [field]: field === 'responses' ? [overwrittenValue] : overwrittenValue }),
      );

    for (const [name, writes] of groupItems(recordWrites, (write) => write.cell)) {
      const history = cellVersions
        .map((cells) => cells.get(name) ?? null)
        .filter((value, index, values) => value !== values[index - 1]);
      const cell = { writes, history, notedValues: notedCells.map((cells) => cells.get(name)) };
      checkExactlyOnce(cell);
      for (const [index, value] of history.entries())
        if (history[index - 1]) checkOverwrite(cell, history[index - 1], value);
    }
  }
}

export function checkCopiedTexts({ copiedTexts, serverVersions }) {
  const receivedTexts = new Set(listUniqueTexts(serverVersions));
  for (const text of copiedTexts)
    assert(receivedTexts.has(text), `Lost in the copy of a deleted record: "${text}"`);
}

/** The photos whose files must reach the server, each with the phone that took it. */
export function listRequiredPhotos({ photos, writes, deletedIds }) {
  return photos
    .map((photo) => ({ ...writes.find((write) => write.id === photo.id), ...photo }))
    .filter(
      ({ id, parentId, isDiscarded }) =>
        !isDiscarded && !deletedIds.has(id) && !deletedIds.has(parentId),
    );
}

export async function checkPhotoFiles(ledger, office) {
  for (const { id, bytes } of listRequiredPhotos(ledger)) {
    const storedBytes = await office.downloadFile(id).catch(() => new Uint8Array());
    assert(Buffer.from(storedBytes).equals(bytes), `Missing or damaged file of photo ${id}`);
  }
}
