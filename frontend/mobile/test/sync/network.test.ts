import { createAgencyWithPhone } from './agency';

describe('a failing connection', () => {
  it.each(['offline', 'timeout', 'server_error', 'captive_portal'])(
    'keeps a mutation queued: %s',
    async (fault) => {
      const { phone } = await createAgencyWithPhone();
      await phone.account.createRecord('contacts', { name: 'Noor' });
      phone.setFault(fault);

      await phone.account.syncNow();

      expect(phone.getState()).toMatchObject({
        pendingCount: 1,
        attentionCount: 0,
        errorMessage: expect.any(String),
      });
    },
  );

  it('makes no second record when it retries after a lost response', async () => {
    const { phone, server } = await createAgencyWithPhone();
    await phone.account.createRecord('contacts', { name: 'Noor' });
    phone.setFault('lost_response');
    await phone.account.syncNow();

    phone.setFault(null);
    await phone.advanceTime(1000);

    expect(server.listRecords('contacts')).toHaveLength(1);
    expect(phone.getState()).toMatchObject({ unsyncedItems: [], errorMessage: null });
  });

  it('doubles the delay between attempts', async () => {
    const { phone } = await createAgencyWithPhone();
    phone.setFault('timeout');
    await phone.account.syncNow();

    for (let second = 0; second < 15; second += 1) await phone.advanceTime(1000);

    expect(phone.requests).toHaveLength(5);
  });

  it('lets other work pass a mutation on which a healthy server keeps failing', async () => {
    const { phone, project } = await createAgencyWithPhone();
    const contact = await phone.account.createRecord('contacts', { name: 'Noor' });
    const comment = await phone.account.createRecord('comments', {
      projectId: project.id,
      text: 'Dry',
    });
    phone.setFault((requestLine) => (requestLine === 'POST /contacts' ? 'server_error' : null));

    for (let attempt = 0; attempt < 8; attempt += 1) await phone.account.syncNow();

    expect([contact.id, comment.id].map(phone.getSyncState)).toEqual(['local', 'synced']);
  });
});

describe('triggers', () => {
  it('makes one request a minute when nothing is new', async () => {
    const { phone } = await createAgencyWithPhone();

    await phone.advanceTime(60_000);

    expect(phone.requests).toEqual(['GET /changes']);
  });

  it('pulls when the app returns to the foreground', async () => {
    const { phone, server, bmp } = await createAgencyWithPhone();
    await server.deleteRecord('bmps', bmp.id);

    phone.lifecycle.enterForeground();
    await phone.waitUntilIdle();

    expect(phone.account.repository.listRecords('bmps')).toEqual([]);
  });

  it('sends a save after a short delay', async () => {
    const { phone } = await createAgencyWithPhone();
    const { id } = await phone.account.createRecord('contacts', { name: 'Noor' });

    await phone.advanceTime(500);

    expect(phone.getSyncState(id)).toBe('synced');
  });

  it('sends a minute of answers in one request while online', async () => {
    const { phone, draftValues, template } = await createAgencyWithPhone('inspector', {
      itemCount: 20,
    });
    const { id } = await phone.account.createRecord('inspections', draftValues);
    await phone.account.syncNow();
    phone.requests.length = 0;

    for (const { key } of template.items) {
      await phone.saveAnswer(id, key, 'pass');
      await phone.advanceTime(3000);
    }

    expect(phone.requests).toEqual([`PATCH /inspections/${id}`, 'GET /changes']);
  });

  it("moves to the next day at the organization's midnight, also offline", async () => {
    const { phone } = await createAgencyWithPhone();
    phone.clock.setNow('2026-06-16T03:59:30Z');
    await phone.setOnline(false);
    expect(phone.getState().today).toBe('2026-06-15');

    await phone.advanceTime(60_000);

    expect(phone.getState().today).toBe('2026-06-16');
  });
});
