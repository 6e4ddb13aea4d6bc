import { createAgency } from './agency';

const ITEM_COUNT = 100;
/** 2.3 MB of UTF-8 in all, but only a million characters. Chunks end within its surrogate pairs. */
const NOTE = '🌧水'.repeat(3300);

async function createPhoneWithOversizedDraft() {
  const agency = await createAgency({ itemCount: ITEM_COUNT });
  const { server, passedValues, inspector } = agency;
  const responses = passedValues.responses.map((response) => ({ ...response, note: NOTE }));
  const draft = await server.createRecord('inspections', { ...passedValues, responses }, inspector);
  return { ...agency, draft, phone: await agency.createSignedInPhone(inspector) };
}

async function restartOffline(phone) {
  phone.connectivity.setOnline(false);
  await phone.restartApp();
}

function listChunkKeys(phone) {
  return [...phone.storage.values.keys()].filter((key) => key.includes('#chunks/'));
}

describe('a record over the 2 MB that Android can read', () => {
  it('opens offline, with the rest of the cache', async () => {
    const { phone, draft, project } = await createPhoneWithOversizedDraft();

    await restartOffline(phone);

    expect(phone.getRecord('inspections', draft.id)).toEqual(draft);
    expect(phone.getRecord('projects', project.id)).toEqual(project);
  });

  it('opens whole, wherever its rewrite is interrupted', async () => {
    let outcome = 'killed';
    for (let writeCount = 0; outcome === 'killed'; writeCount += 1) {
      const { phone, server, draft } = await createPhoneWithOversizedDraft();
      const updated = await server.updateRecord('inspections', draft.id, { weather: 'Rain' });
      outcome = await Promise.race([phone.killAfterWrites(writeCount), phone.account.syncNow()]);

      await restartOffline(phone);

      expect([draft, updated]).toContainEqual(phone.getRecord('inspections', draft.id));
    }
  });

  it('leaves no chunks of its earlier version', async () => {
    const { phone, server, draft } = await createPhoneWithOversizedDraft();
    const chunkCount = listChunkKeys(phone).length;
    await server.updateRecord('inspections', draft.id, { weather: 'Rain' });

    await phone.restartApp();
    await phone.waitUntilIdle();

    expect(chunkCount).toBeGreaterThan(1);
    expect(listChunkKeys(phone)).toHaveLength(chunkCount);
  });

  it('is pulled again when a chunk is missing', async () => {
    const { phone, draft } = await createPhoneWithOversizedDraft();
    phone.storage.values.delete(listChunkKeys(phone)[1]);
    await restartOffline(phone);
    expect(phone.getRecord('inspections', draft.id)).toBeNull();

    await phone.setOnline(true);

    expect(phone.getRecord('inspections', draft.id)).toEqual(draft);
  });

  it('leaves the disk when its user is deactivated, even without its manifest', async () => {
    const { phone, server, inspector } = await createPhoneWithOversizedDraft();
    phone.storage.values.delete(listChunkKeys(phone)[0].split('#')[0]);
    await server.updateRecord('users', inspector.id, { active: false });

    await phone.account.syncNow();

    expect(listChunkKeys(phone)).toEqual([]);
  });

  it('is pulled once more when it was stored as one value', async () => {
    const { phone, draft } = await createPhoneWithOversizedDraft();
    const shardKey = listChunkKeys(phone)[0].split('#')[0];
    phone.storage.values.set(shardKey, JSON.stringify({ jsonLength: 0, records: [draft] }));
    await phone.restartApp();
    await phone.waitUntilIdle();

    await restartOffline(phone);

    expect(phone.getRecord('inspections', draft.id)).toEqual(draft);
  });
});
