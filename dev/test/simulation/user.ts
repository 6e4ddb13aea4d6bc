import { DomainError } from '@siltline/domain/errors';
import { StorageFullError } from '../../../frontend/mobile/src/sync';
import { UNIQUE_PREFIX, listUniqueTexts, readCells } from './ledger';

/** Ends a user's action, because a save was not confirmed or there is no record to work on. */
export class ActionAborted extends Error {}

/** Uses the phone's public API as its screens do, and enters each save in the ledger. */
export function createUser({ random, ledger, counts }, { index: phoneIndex, phone, killed }) {
  const { account } = phone;

  async function awaitSave(save, writes = []) {
    const [result] = await Promise.allSettled([Promise.race([save, killed])]);
    if (result.status === 'fulfilled' && result.value === 'killed') throw new ActionAborted();
    for (const write of writes)
      write.outcome = result.status === 'fulfilled' ? 'confirmed' : 'refused';
    if (result.status === 'fulfilled') return result.value;
    const { reason } = result;
    const isExpected =
      reason instanceof DomainError ||
      reason instanceof StorageFullError ||
      reason.message.includes('signed out');
    throw isExpected ? new ActionAborted() : reason;
  }

  function addWrites(resource, id, values, seenRecord?) {
    const seenCells = readCells(seenRecord);
    const writes = [...readCells(values)]
      .map(([cell, value]) => ({
        phoneIndex,
        resource,
        id,
        cell,
        value,
        seenValue: seenCells.get(cell),
        outcome: 'unknown',
        isDiscarded: false,
      }))
      .filter(({ value, seenValue }) => value !== seenValue);
    ledger.writes.push(...writes);
    counts.saves += 1;
    return writes;
  }

  const listWrites = () => ledger.writes.filter((write) => write.phoneIndex === phoneIndex);

  function markDiscarded(isMatch) {
    for (const write of listWrites().filter(isMatch)) write.isDiscarded = true;
  }

  const isPhotoOf = (write, parentId) => write.cell === 'parentId' && write.value === parentId;

  const user = {
    account,
    listWrites,
    markDiscarded,
    getProfile: () => account.store.getState().user,
    listUnsyncedItems: () => account.store.getState().unsyncedItems,
    listAttentionItems: () => user.listUnsyncedItems().filter(({ error }) => error),
    createText: () => UNIQUE_PREFIX + random.generateId().slice(-12),

    pickRecord(resource, isMatch = (_record) => true) {
      const record = random.pickItem(account.repository.listRecords(resource).filter(isMatch));
      if (!record) throw new ActionAborted();
      return record;
    },

    createRecord(resource, values, id = random.generateId()) {
      const writes = addWrites(resource, id, values);
      return awaitSave(account.createRecord(resource, values, { id }), writes);
    },

    updateRecord(resource, record, changes) {
      const { id } = record;
      // A refused deletion or submission is shown as undone, and saving the form accepts that.
      if (user.listAttentionItems().some((item) => item.id === id))
        markDiscarded((write) => write.id === id && ['deleted', 'submitted'].includes(write.value));
      const writes = addWrites(resource, id, changes, record);
      return awaitSave(account.updateRecord(resource, id, changes, { baseValues: record }), writes);
    },

    deleteRecord(resource, id) {
      markDiscarded((write) => write.id === id || isPhotoOf(write, id));
      const writes = addWrites(resource, id, { deletedAt: true });
      return awaitSave(account.deleteRecord(resource, id), writes);
    },

    async addPhoto(parentType, parentId, { contentType = 'image/jpeg', fileName = '' } = {}) {
      const bytes = random.getBytes(32);
      const sourceUri = phone.files.addFile(bytes, contentType);
      const values = { parentType, parentId, sourceUri, contentType, fileName };
      const { id } = await awaitSave(account.addPhoto(values));
      addWrites('photo-records', id, { parentId })[0].outcome = 'confirmed';
      ledger.photos.push({ id, parentId, bytes });
      return id;
    },

    retryItem: ({ id }) => awaitSave(account.retryRecord(id)),

    /** Only the values that the item shows count as discarded. */
    discardItem({ id, operation, changes }) {
      const shownCells = readCells({ ...changes, deletedAt: operation === 'delete' });
      const isShown = (write) =>
        operation === 'upload' || shownCells.get(write.cell) === write.value;
      markDiscarded((write) => write.id === id && isShown(write));
      if (operation === 'create') markDiscarded((write) => isPhotoOf(write, id));
      for (const text of listUniqueTexts(changes)) ledger.copiedTexts.delete(text);
      counts.discards += 1;
      return awaitSave(account.discardRecord(id));
    },
  };
  return user;
}
