import { createAgencyWithPhone } from './agency';

describe('saving offline', () => {
  it('keeps a save through a restart and sends it on reconnection', async () => {
    const { phone, server } = await createAgencyWithPhone();
    await phone.setOnline(false);
    const { id } = await phone.account.createRecord('contacts', { name: 'Noor Haddad' });

    await phone.restartApp();
    expect(phone.getRecord('contacts', id).name).toBe('Noor Haddad');
    expect(phone.getSyncState(id)).toBe('local');

    await phone.setOnline(true);
    expect(phone.getSyncState(id)).toBe('synced');
    expect(phone.getRecord('contacts', id)).toEqual(server.getRecord('contacts', id));
  });

  it('refuses what the server would refuse, and queues nothing', async () => {
    const { phone } = await createAgencyWithPhone('reviewer');

    const saving = phone.account.createRecord('projects', { name: 'Copy', permitNo: ' sw-1 ' });

    await expect(saving).rejects.toMatchObject({
      status: 409,
      body: { fieldErrors: { permitNo: expect.stringContaining('Mill Creek') } },
    });
    expect(phone.getState().pendingCount).toBe(0);
  });

  it("sets a BMP's last inspection before the server has the inspection", async () => {
    const { phone, bmp, passedValues } = await createAgencyWithPhone();
    const { id, date } = await phone.account.createRecord('inspections', {
      ...passedValues,
      bmpIds: [bmp.id],
    });

    await phone.account.updateRecord('inspections', id, { status: 'submitted' });

    expect(phone.getRecord('bmps', bmp.id).lastInspectedAt).toBe(date);
  });

  it('leaves the numbering of a template version to the server', async () => {
    const { phone, template } = await createAgencyWithPhone('admin');

    await phone.account.updateRecord('templates', template.id, { name: 'Renamed' });
    expect(phone.account.repository.listRecords('template-versions')).toHaveLength(1);

    await phone.account.syncNow();
    expect(phone.account.repository.listRecords('template-versions')).toHaveLength(2);
  });

  it('accepts a due date that passed while the phone was offline', async () => {
    const { phone, project, server } = await createAgencyWithPhone();
    phone.clock.setNow('2020-03-02T15:00:00Z');
    const values = { projectId: project.id, description: 'Fence', dueDate: '2020-03-03' };
    const { id } = await phone.account.createRecord('work-items', values);
    phone.clock.setNow('2020-03-09T15:00:00Z');
    await phone.account.updateRecord('work-items', id, { description: 'Silt fence' });

    await phone.account.syncNow();

    expect(server.getRecord('work-items', id)).toMatchObject({
      description: 'Silt fence',
      createdAt: '2020-03-02T15:00:00.000Z',
    });
  });

  it('keeps every answer of taps that do not wait for each other', async () => {
    const { phone, draftValues } = await createAgencyWithPhone();
    const { id } = await phone.account.createRecord('inspections', draftValues);

    await Promise.all([
      phone.saveAnswer(id, 'item-0', 'pass'),
      phone.saveAnswer(id, 'item-1', 'na'),
    ]);

    expect(phone.getRecord('inspections', id).responses).toMatchObject([
      { answer: 'pass' },
      { answer: 'na' },
    ]);
  });

  it('keeps the identity of other answers and records through a save and a sync', async () => {
    const { phone, passedValues } = await createAgencyWithPhone();
    const { id, responses } = await phone.account.createRecord('inspections', passedValues);
    const projects = phone.account.repository.listRecords('projects');

    await phone.saveAnswer(id, 'item-1', 'fail');
    await phone.account.syncNow();

    expect(phone.getRecord('inspections', id).responses[0]).toBe(responses[0]);
    expect(phone.account.repository.listRecords('projects')).toBe(projects);
  });
});

describe('coalescing', () => {
  it('sends an inspection of 40 answers in two requests', async () => {
    const { phone, server, draftValues, template } = await createAgencyWithPhone('inspector', {
      itemCount: 40,
    });
    const { id } = await phone.account.createRecord('inspections', draftValues);
    for (const { key } of template.items) await phone.saveAnswer(id, key, 'pass');
    await phone.account.updateRecord('inspections', id, { status: 'submitted' });

    await phone.account.syncNow();

    expect(phone.requests).toEqual([
      'POST /inspections',
      `PATCH /inspections/${id}`,
      'GET /changes',
    ]);
    expect(server.getRecord('inspections', id).responses).toHaveLength(40);
  });

  it('keeps the earliest base value, so two edits do not conflict with each other', async () => {
    const { phone, server, project } = await createAgencyWithPhone('reviewer');
    await phone.account.updateRecord('projects', project.id, { name: 'First' });
    await phone.account.updateRecord('projects', project.id, { name: 'Second' });

    await phone.account.syncNow();

    expect(phone.requests).toHaveLength(2);
    expect(server.getRecord('projects', project.id).name).toBe('Second');
    expect(server.listRecords('activity-entries')).toEqual([]);
  });

  it('does not move an edit ahead of a record that it refers to', async () => {
    const { phone, server } = await createAgencyWithPhone('reviewer');
    const project = await phone.account.createRecord('projects', { name: 'Elm', permitNo: 'SW-2' });
    const contact = await phone.account.createRecord('contacts', {
      name: 'Noor',
      projectIds: [project.id],
    });
    await phone.account.updateRecord('projects', project.id, { ownerContactId: contact.id });

    await phone.account.syncNow();

    expect(server.getRecord('projects', project.id).ownerContactId).toBe(contact.id);
  });

  it('sends each status change, so that each is in the history', async () => {
    const { phone, server, project } = await createAgencyWithPhone('reviewer');
    await phone.account.updateRecord('projects', project.id, { status: 'in_review' });
    await phone.account.updateRecord('projects', project.id, { status: 'approved' });

    await phone.account.syncNow();

    const { statusHistory } = server.getRecord('projects', project.id);
    expect(statusHistory.map(({ status }) => status)).toEqual([
      'submitted',
      'in_review',
      'approved',
    ]);
  });

  it.each([false, true])(
    'never changes a mutation that was sent (restart: %s)',
    async (restarts) => {
      const { phone, server } = await createAgencyWithPhone();
      const { id } = await phone.account.createRecord('contacts', { name: 'First' });
      phone.setFault('lost_response');
      await phone.account.syncNow();
      await phone.setOnline(false);
      if (restarts) await phone.restartApp();

      await phone.account.updateRecord('contacts', id, { name: 'Second' });
      phone.setFault(null);
      await phone.setOnline(true);

      expect(server.getRecord('contacts', id).name).toBe('Second');
    },
  );
});

describe('concurrent edits', () => {
  it('keeps both fields, and notes the overwritten value with both users', async () => {
    const { phone, server, project } = await createAgencyWithPhone('reviewer');
    await phone.account.updateRecord('projects', project.id, { name: 'From the field' });
    await server.updateRecord('projects', project.id, {
      name: 'From the office',
      address: '1 Elm St',
    });

    await phone.account.syncNow();

    expect(phone.getRecord('projects', project.id)).toMatchObject({
      name: 'From the field',
      address: '1 Elm St',
    });
    expect(server.listRecords('activity-entries')[0].text).toMatch(
      /^Rui Reviewer .*"From the office" from Ada Admin/,
    );
  });

  it('notes a value that arrived while the form was open', async () => {
    const { phone, server, project } = await createAgencyWithPhone('reviewer');
    await server.updateRecord('projects', project.id, { name: 'Unseen' });
    await phone.account.syncNow();

    await phone.account.updateRecord(
      'projects',
      project.id,
      { name: 'Typed' },
      { baseValues: { name: 'Mill Creek' } },
    );
    await phone.account.syncNow();

    expect(server.listRecords('activity-entries')[0].details.overwrittenValue).toBe('Unseen');
  });

  it("merges a contact's projects as a set", async () => {
    const { phone, server, project } = await createAgencyWithPhone();
    const second = await server.createRecord('projects', { name: 'Second', permitNo: 'SW-2' });
    const third = await server.createRecord('projects', { name: 'Third', permitNo: 'SW-3' });
    const { id } = await server.createRecord('contacts', {
      name: 'Noor',
      projectIds: [project.id],
    });
    await phone.account.syncNow();

    await phone.account.updateRecord('contacts', id, { projectIds: [project.id, second.id] });
    await phone.account.updateRecord('contacts', id, { projectIds: [second.id] });
    await server.updateRecord('contacts', id, { projectIds: [project.id, third.id] });
    await phone.account.syncNow();

    expect(phone.getRecord('contacts', id).projectIds).toEqual([third.id, second.id]);
  });
});
