import { normalizeServerUrl } from '../../src/sync/session/authenticate';
import { createAgency, createAgencyWithPhone } from './agency';
import { createPhone } from './phone';

describe('sessions', () => {
  it('opens offline with the cached records', async () => {
    const { phone, project } = await createAgencyWithPhone();
    await phone.setOnline(false);

    await phone.restartApp();

    expect(phone.getState()).toMatchObject({
      user: { displayName: 'Ines Inspector' },
      hasCompletedFirstSync: true,
    });
    expect(phone.getRecord('projects', project.id)).toEqual(project);
    expect(phone.requests).toEqual([]);
  });

  it("never uploads one person's queue under the next person to sign in", async () => {
    const { phone, server, inspector, reviewer } = await createAgencyWithPhone();
    const { id } = await phone.account.createRecord('contacts', { name: 'Noor' });
    await phone.engine.signOut();

    await phone.signIn(reviewer);
    expect([phone.getRecord('contacts', id), server.getRecord('contacts', id)]).toEqual([
      null,
      null,
    ]);

    await phone.engine.signOut();
    await phone.signIn(inspector);
    expect(server.getRecord('contacts', id).createdBy).toBe(inspector.id);
  });

  it("does not finish a sync in progress with the next person's token", async () => {
    const { api, server, inspector, reviewer } = await createAgency();
    let releaseRequest;
    const release = new Promise((resolve) => (releaseRequest = resolve));
    const phone = createPhone(async (config) => {
      if (config.url === '/contacts') await release;
      return api.adapter(config);
    });
    await phone.signIn(inspector);
    await phone.account.createRecord('contacts', { name: 'Noor' });
    const sync = phone.account.syncNow();
    await new Promise(setImmediate);

    await phone.engine.signOut();
    await phone.signIn(reviewer);
    releaseRequest();
    await sync;

    expect(server.listRecords('contacts')).toEqual([]);
    expect(phone.getState().user.id).toBe(reviewer.id);
  });

  it('stays signed in through token refreshes and restarts', async () => {
    const { phone, api } = await createAgencyWithPhone();

    for (let restartCount = 0; restartCount < 3; restartCount += 1) {
      api.accounts.expireAccessTokens();
      await phone.restartApp();
      await phone.waitUntilIdle();
    }

    expect(phone.getState().errorMessage).toBeNull();
  });

  it('signs out with a reason when the session has ended, and keeps the queue', async () => {
    const { phone, api, server, inspector } = await createAgencyWithPhone();
    await phone.account.createRecord('contacts', { name: 'Noor' });
    api.accounts.revokeTokens();

    await phone.account.syncNow();
    expect(phone.engine.store.getState()).toMatchObject({
      status: 'signed_out',
      signOutReason: 'session_expired',
    });

    await phone.signIn(inspector);
    expect(server.listRecords('contacts')).toHaveLength(1);
  });

  it("drops a deactivated user's cache and keeps their unsent work", async () => {
    const { phone, server, inspector } = await createAgencyWithPhone();
    await phone.account.saveCachedResult('report', { title: 'Loads of Mill Creek' });
    await phone.account.createRecord('contacts', { name: 'Noor' });
    await server.updateRecord('users', inspector.id, { active: false });

    await phone.account.syncNow();
    expect(phone.engine.store.getState().signOutReason).toBe('account_deactivated');
    expect([...phone.storage.values.values()].join()).not.toContain('Mill Creek');

    await server.updateRecord('users', inspector.id, { active: true });
    await phone.signIn(inspector);
    expect(server.listRecords('contacts')).toHaveLength(1);
  });

  it("drops a deactivated user's uploaded photos and keeps the unsent ones", async () => {
    const { phone, server, inspector, draftValues } = await createAgencyWithPhone();
    const { id } = await phone.account.createRecord('inspections', draftValues);
    await phone.addPhoto('inspection', id);
    await phone.account.syncNow();
    const unsentPhoto = await phone.addPhoto('inspection', id);
    await server.updateRecord('users', inspector.id, { active: false });

    await phone.account.syncNow();

    expect(phone.files.listDocumentPaths()).toEqual([`photos/${unsentPhoto.id}.jpg`]);
  });

  it('drops the cache of a user who was deactivated while signed out', async () => {
    const { phone, server, inspector } = await createAgencyWithPhone();
    await phone.engine.signOut();
    await server.updateRecord('users', inspector.id, { active: false });

    await expect(phone.signIn(inspector)).rejects.toMatchObject({ status: 403 });

    expect([...phone.storage.values.values()].join()).not.toContain('Mill Creek');
  });

  it('applies a role change after the next sync', async () => {
    const { phone, server, inspector } = await createAgencyWithPhone();
    await server.updateRecord('users', inspector.id, { role: 'reviewer' });

    await phone.account.syncNow();

    expect(phone.getState().user.role).toBe('reviewer');
  });

  it('leaves data of a newer format untouched', async () => {
    const { phone } = await createAgencyWithPhone();
    phone.storage.values.set('siltline/format-version', '2');
    const expectedValues = new Map(phone.storage.values);

    await phone.restartApp();

    expect(phone.engine.store.getState()).toMatchObject({
      status: 'failed',
      errorMessage: expect.stringContaining('Update the app'),
    });
    expect(phone.storage.values).toEqual(expectedValues);
  });
});

describe('normalizeServerUrl', () => {
  it.each([
    [' Siltline.Example.gov/ ', 'https://siltline.example.gov'],
    ['http://localhost:3000/app/projects', 'http://localhost:3000'],
    ['https://example.gov/stormwater/', 'https://example.gov/stormwater'],
  ])('reads "%s" as %s', (address, expectedUrl) => {
    expect(normalizeServerUrl(address)).toBe(expectedUrl);
  });

  it.each(['', 'ftp://example.gov', 'two words'])('refuses "%s"', (address) => {
    expect(() => normalizeServerUrl(address)).toThrow('Enter a server address');
  });
});
