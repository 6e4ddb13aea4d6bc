import { createAgency, createAgencyWithPhone } from './agency';
import { createPhone } from './phone';

function recordWrites(phone) {
  const writes: { key: string; length: number }[] = [];
  phone.storage.beforeWrite = (key, value) => void writes.push({ key, length: value?.length ?? 0 });
  return writes;
}

function getStoredLength(phone) {
  return [...phone.storage.values.values()].join('').length;
}

async function addComments({ server, project }, count, text = 'x'.repeat(5000)) {
  for (let index = 0; index < count; index += 1)
    await server.createRecord('comments', { projectId: project.id, text });
}

describe('the cache', () => {
  it('writes each shard once in a first sync', async () => {
    const agency = await createAgency();
    await addComments(agency, 100);
    const phone = createPhone(agency.api.adapter);
    const writes = recordWrites(phone);

    await phone.signIn(agency.inspector);

    const shardNames = writes.flatMap(({ key }) => key.match(/comments\/\d+$/) ?? []);
    expect(shardNames).toEqual([0, 1, 2, 3].map((index) => `comments/${index}`));
  });

  it('stays readable when its records grow', async () => {
    const agency = await createAgency();
    await addComments(agency, 300, 'Short');
    const phone = await agency.createSignedInPhone(agency.inspector);
    for (const { id } of agency.server.listRecords('comments')) {
      await agency.server.updateRecord('comments', id, { text: 'x'.repeat(10_000) });
    }
    await phone.account.syncNow();
    await phone.setOnline(false);

    await phone.restartApp();

    const lengths = phone.account.repository.listRecords('comments').map(({ text }) => text.length);
    expect(lengths).toEqual(Array(300).fill(10_000));
  });

  it('is not written by a save', async () => {
    const { phone, passedValues } = await createAgencyWithPhone('inspector', { itemCount: 300 });
    const { id } = await phone.account.createRecord('inspections', passedValues);
    await phone.account.syncNow();
    const writes = recordWrites(phone);

    await phone.saveAnswer(id, 'item-7', 'fail');

    expect(writes).toHaveLength(1);
    expect(writes[0].length).toBeLessThan(1000);
  });

  it('opens with one copy of a record that is in two shards', async () => {
    const { phone, project } = await createAgencyWithPhone();
    const shardKey = [...phone.storage.values.keys()].find((key) => key.endsWith('projects/0'));
    phone.storage.values.set(shardKey.replace(/0$/, '1'), phone.storage.values.get(shardKey));
    await phone.setOnline(false);

    await phone.restartApp();

    expect(phone.account.repository.listRecords('projects')).toEqual([project]);
  });

  it('is pulled again when a shard is corrupt', async () => {
    const { phone, project } = await createAgencyWithPhone();
    const shardKey = [...phone.storage.values.keys()].find((key) => key.endsWith('projects/0'));
    phone.storage.values.set(shardKey, '{"rec');
    await phone.restartApp();
    expect(phone.getRecord('projects', project.id)).toBeNull();

    await phone.account.syncNow();

    expect(phone.getRecord('projects', project.id)).toEqual(project);
  });
});

describe('a full disk', () => {
  it('drops the cache to keep a save', async () => {
    const { phone, project } = await createAgencyWithPhone();
    await phone.setOnline(false);
    phone.storage.capacity = getStoredLength(phone);

    const { id } = await phone.account.createRecord('contacts', { name: 'Noor' });
    expect(phone.getRecord('projects', project.id)).toEqual(project);

    await phone.restartApp();
    expect(phone.getRecord('contacts', id).name).toBe('Noor');
    expect(phone.getState().hasCompletedFirstSync).toBe(false);
  });

  it('refuses a save that cannot be stored, and still sends the queue', async () => {
    const { phone, server } = await createAgencyWithPhone();
    await phone.account.createRecord('contacts', { name: 'Stored' });
    phone.storage.capacity = 0;

    await expect(phone.account.createRecord('contacts', { name: 'Refused' })).rejects.toThrow(
      'out of storage',
    );
    await phone.account.syncNow();

    expect(server.listRecords('contacts')).toMatchObject([{ name: 'Stored' }]);
    expect(phone.account.repository.listRecords('contacts')).toHaveLength(1);
  });

  it('still sends the queue when new tokens cannot be stored, and stays signed in', async () => {
    const { phone, api, server } = await createAgencyWithPhone();
    const { setTokens } = phone.tokenStorage;
    phone.tokenStorage.setTokens = () => Promise.reject(new Error('The disk is full'));

    for (const name of ['Noor', 'Omar']) {
      await phone.account.createRecord('contacts', { name });
      api.accounts.expireAccessTokens();
      await phone.account.syncNow();
    }
    expect(server.listRecords('contacts')).toHaveLength(2);

    phone.tokenStorage.setTokens = setTokens;
    await phone.restartApp();
    await phone.waitUntilIdle();
    expect(phone.engine.store.getState().status).toBe('signed_in');
  });

  it('learns of the deletion of a record that it sent without a cache', async () => {
    const { api, server, inspector } = await createAgency();
    const phone = createPhone(async (config) => {
      const [contact] = server.listRecords('contacts');
      if (contact) await server.deleteRecord('contacts', contact.id);
      return api.adapter(config);
    });
    await phone.signIn(inspector);
    phone.storage.capacity = getStoredLength(phone);
    await phone.account.createRecord('contacts', { name: 'Noor' });

    await phone.restartApp();
    await phone.waitUntilIdle();

    expect(phone.account.repository.listRecords('contacts')).toEqual([]);
    expect(phone.getState().unsyncedItems).toEqual([]);
  });

  it('writes the cache again when there is space', async () => {
    const { phone, project } = await createAgencyWithPhone();
    phone.storage.capacity = 0;
    await phone.account.syncNow();
    phone.storage.capacity = Infinity;

    await phone.advanceTime(15 * 60_000);
    await phone.setOnline(false);
    await phone.restartApp();

    expect(phone.getRecord('projects', project.id)).toEqual(project);
  });
});

describe('stored values', () => {
  it('keeps a draft for its own account only', async () => {
    const { phone, admin, inspector } = await createAgencyWithPhone('admin');
    await phone.account.saveDraft('template', { name: 'Unfinished' });

    await phone.signIn(inspector);
    expect(phone.account.getDraft('template')).toBeNull();

    await phone.signIn(admin);
    expect(phone.account.getDraft('template')).toEqual({ name: 'Unfinished' });
  });

  it('refuses a draft over 2 MB, and the account still opens', async () => {
    const { phone } = await createAgencyWithPhone();

    await expect(phone.account.saveDraft('template', 'x'.repeat(2_200_000))).rejects.toThrow(
      '2 MB',
    );

    await phone.restartApp();
    expect(phone.engine.store.getState().status).toBe('signed_in');
  });

  it('keeps a result that is larger than one storage value', async () => {
    const { phone } = await createAgencyWithPhone();
    const result = { text: '🌧'.repeat(1_500_000) };
    await phone.account.saveCachedResult('report', result);

    await phone.restartApp();

    expect(await phone.account.loadCachedResult('report')).toEqual(result);
  });
});
