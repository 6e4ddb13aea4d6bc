/** Keeps work that someone's deletion refused, in the way that its card offers. */
import { createBmpReplacementFilter, findKeepWorkOption } from '../../../frontend/mobile/src/sync';
import { deriveCopyId } from '../../../frontend/mobile/src/sync/queue/deleted-records';
import { listUniqueTexts, readCells } from './ledger';

/** The user's saves that refer to `deletedId` and are still unsent. */
function listUnsentReferences(user, deletedId) {
  const cellsById = new Map<string, Map<string, string>>(
    user.listUnsyncedItems().map(({ id, changes }) => [id, readCells(changes)]),
  );
  return user
    .listWrites()
    .filter(({ id, cell, value }) => value === deletedId && cellsById.get(id)?.get(cell) === value);
}

function redirectReferences(ledger, writes, newId) {
  for (const write of writes) {
    Object.assign(write, { cell: write.cell.replace(write.value, newId), value: newId });
    const photo = ledger.photos.find(({ id }) => id === write.id);
    if (photo) photo.parentId = newId;
  }
}

async function saveAsNewRecord({ ledger }, user, _item, { resource, id }) {
  const changes = user.listUnsyncedItems().find((item) => item.id === id)?.changes;
  for (const text of listUniqueTexts(changes)) ledger.copiedTexts.add(text);
  user.markDiscarded((write) => write.id === id);

  const copyId = deriveCopyId(user.getProfile().id, id);
  redirectReferences(ledger, listUnsentReferences(user, id), copyId);
  await user.account.saveAsNewRecord(resource, id);
  return true;
}

async function replaceReference({ ledger, random }, user, item, { resource, id }) {
  const records = user.account.repository.listRecords(resource);
  const target: any = random.pickItem(
    resource === 'bmps'
      ? records.filter(createBmpReplacementFilter(user.account, item, id))
      : records,
  );
  if (!target) return false;
  redirectReferences(ledger, listUnsentReferences(user, id), target.id);
  await user.account.replaceReference(id, target.id);
  return true;
}

async function unlinkInspection(_simulation, user, { resource, id }) {
  user.markDiscarded((write) => write.id === id && write.cell === 'inspectionId');
  await user.account.updateRecord(resource, id, { inspectionId: null, itemKey: null });
  return true;
}

const HANDLERS = {
  save_as_new: saveAsNewRecord,
  replace_reference: replaceReference,
  unlink_inspection: unlinkInspection,
};

/** Resolves to `false` when there is no way to keep the item. The phone must have no faults. */
export async function keepItem(simulation, user, item) {
  const option = findKeepWorkOption(user.account, item);
  const isKept = option !== null && (await HANDLERS[option.action](simulation, user, item, option));
  if (isKept) simulation.counts.keptItems += 1;
  return isKept;
}
