import { randomUUID } from 'node:crypto';
import { createOrganization, queryDatabase } from './harness';
import { FUTURE_DATE, createParentRecords, createProject, createTemplate } from './record-fixtures';

const BOND = { type: 'Performance', amount: '5000', postedDate: '2026-03-01' };

let admin, reviewer, inspector, project;
beforeEach(async () => {
  ({ admin, reviewer, inspector } = await createOrganization());
  project = await createProject(reviewer, { permitNo: 'SW-24-001' });
});

describe('rules', () => {
  it('rejects a permit number that differs only in case and spaces', async () => {
    const response = await reviewer.create('projects', { name: 'Other', permitNo: ' sw-24-001 ' });

    expect(response.status).toBe(409);
    expect(response.body.fieldErrors.permitNo).toContain('Mill Creek');
  });

  it('frees the permit number of a deleted project', async () => {
    await reviewer.remove('projects', project.id);

    expect(
      (await reviewer.create('projects', { name: 'Other', permitNo: 'SW-24-001' })).status,
    ).toBe(201);
  });

  it('returns a BMP with its loads', async () => {
    const { bmpTypeId } = await createParentRecords(admin);
    await admin.createRecord('loading-rates', {
      landUse: 'Residential',
      sedimentLbAcYr: 800,
      nLbAcYr: 12,
      pLbAcYr: 1.6,
    });

    const bmp = await inspector.createRecord('bmps', {
      projectId: project.id,
      bmpTypeId,
      name: 'Cell 1',
      drainageAcres: 2,
      landUse: 'Residential',
    });

    expect(bmp).toMatchObject({ loadSedimentLb: 1360, loadNLb: 9.6, loadPLb: 1.9 });
    expect(await admin.getRecord('bmps', bmp.id)).toEqual(bmp);
  });

  it('closes a project only after its bond is released', async () => {
    const bond = await reviewer.createRecord('bonds', { ...BOND, projectId: project.id });

    const refusal = await reviewer.update('projects', project.id, { status: 'closed' });
    await reviewer.updateRecord('bonds', bond.id, { status: 'released' });
    const closedProject = await reviewer.updateRecord('projects', project.id, { status: 'closed' });

    expect(refusal.status).toBe(422);
    expect(refusal.body.fieldErrors.status).toBe(
      'Release 1 held bond before closing this project.',
    );
    expect(closedProject.status).toBe('closed');
    expect(await reviewer.listRecords('activity-entries', { recordId: project.id })).toMatchObject([
      { text: 'Rey Reviewer changed project "Mill Creek" from Submitted to Closed.' },
    ]);
  });

  it('refuses to delete a linked contact and lists its projects', async () => {
    const contact = await reviewer.createRecord('contacts', {
      name: 'Dana',
      projectIds: [project.id],
    });
    await createProject(reviewer, { name: 'Oak Ridge', ownerContactId: contact.id });

    const response = await reviewer.remove('contacts', contact.id);

    expect(response.status).toBe(409);
    expect(response.body.details.records).toMatchObject([
      { name: 'Mill Creek' },
      { name: 'Oak Ridge' },
    ]);
  });

  it('keeps the item order of an earlier inspection', async () => {
    const items = [
      { key: 'fence', text: 'Fence' },
      { key: 'inlet', text: 'Inlet' },
    ];
    const template = await createTemplate(admin, { items });
    const { id } = await inspector.createRecord('inspections', {
      projectId: project.id,
      templateId: template.id,
    });

    const editedTemplate = await admin.updateRecord('templates', template.id, {
      items: items.toReversed(),
    });

    const { templateVersionId } = await inspector.getRecord('inspections', id);
    expect(editedTemplate.version).toBe(2);
    expect(await inspector.getRecord('template-versions', templateVersionId)).toMatchObject({
      version: 1,
      items,
    });
  });

  it('stores a date and an amount exactly', async () => {
    const { id } = await reviewer.createRecord('fees', {
      projectId: project.id,
      type: 'Review',
      amount: '$999,999,999,999.90',
      dueDate: FUTURE_DATE,
    });

    expect(await reviewer.getRecord('fees', id)).toMatchObject({
      amount: '999999999999.90',
      dueDate: FUTURE_DATE,
    });
  });

  it('ignores server-owned fields in a request', async () => {
    const comment = await inspector.createRecord('comments', {
      projectId: project.id,
      text: 'Gate is locked',
      authorId: admin.user.id,
      createdBy: admin.user.id,
    });

    expect(comment).toMatchObject({ authorId: inspector.user.id, createdBy: inspector.user.id });
  });
});

describe('replay', () => {
  it('creates one record from concurrent copies of a mutation', async () => {
    const ids = { mutationId: 'phone-1:1', id: randomUUID().toUpperCase() };

    const records = await Promise.all(
      [1, 2, 3].map(() => inspector.createRecord('contacts', { name: 'Dana' }, ids)),
    );

    expect(await inspector.listRecords('contacts')).toEqual([records[0]]);
  });

  it('changes nothing and returns the current record', async () => {
    await reviewer.updateRecord('projects', project.id, { name: 'First' }, { mutationId: 'm1' });
    const currentRecord = await admin.updateRecord('projects', project.id, { name: 'Second' });

    const response = await reviewer.update(
      'projects',
      project.id,
      { name: 'First' },
      { mutationId: 'm1' },
    );

    expect(response.body).toEqual({ record: currentRecord, conflictNotes: [] });
  });

  it('does not remember a refused mutation', async () => {
    await reviewer.update('projects', project.id, { name: '' }, { mutationId: 'm1' });

    const record = await reviewer.updateRecord(
      'projects',
      project.id,
      { name: 'Fixed' },
      { mutationId: 'm1' },
    );

    expect(record.name).toBe('Fixed');
  });

  it('rejects a mutationId that was used for another record', async () => {
    await inspector.createRecord('contacts', { name: 'Dana' }, { mutationId: 'm1' });

    expect((await inspector.create('contacts', { name: 'Eli' }, { mutationId: 'm1' })).status).toBe(
      409,
    );
  });

  it('answers a repeated deletion with the same tombstone', async () => {
    const first = await reviewer.remove('projects', project.id);
    const second = await reviewer.remove('projects', project.id);

    expect(first.body.record.deletedAt).not.toBeNull();
    expect(second.body).toEqual(first.body);
  });
});

describe('concurrent edits', () => {
  it('merges changes to different fields without a note', async () => {
    await admin.updateRecord('projects', project.id, { address: '1 Mill Rd' });

    const response = await reviewer.update(
      'projects',
      project.id,
      { name: 'Mill' },
      { baseValues: { name: project.name } },
    );

    expect(response.body).toMatchObject({
      record: { name: 'Mill', address: '1 Mill Rd' },
      conflictNotes: [],
    });
  });

  it('lets the last write to a field win, and names both values and users', async () => {
    await admin.updateRecord('projects', project.id, { name: 'First' });
    await reviewer.updateRecord('projects', project.id, { address: '1 Mill Rd' });

    const response = await reviewer.update(
      'projects',
      project.id,
      { name: 'Second' },
      { baseValues: { name: project.name } },
    );

    const expectedNote = {
      field: 'name',
      overwrittenValue: 'First',
      overwrittenUserId: admin.user.id,
      newValue: 'Second',
      userId: reviewer.user.id,
    };
    expect(response.body).toMatchObject({
      record: { name: 'Second' },
      conflictNotes: [expectedNote],
    });
    expect(await admin.listRecords('activity-entries', { projectId: project.id })).toMatchObject([
      { kind: 'conflict', details: expectedNote },
    ]);
  });

  it('never closes a project and holds a new bond on it', async () => {
    const responses = await Promise.all([
      reviewer.update('projects', project.id, { status: 'closed' }),
      admin.create('bonds', { ...BOND, projectId: project.id }),
    ]);

    expect(responses.filter((response) => response.status === 422)).toHaveLength(1);
  });

  it('stores who changed which fields from what', async () => {
    await admin.updateRecord('projects', project.id, { name: 'Mill', disturbedAcres: 3.2 });

    const history = await queryDatabase(
      'SELECT changed_by, previous_values FROM record_history WHERE record_id = $1 ORDER BY id',
      [project.id],
    );

    expect(history).toEqual([
      { changed_by: reviewer.user.id, previous_values: null },
      {
        changed_by: admin.user.id,
        previous_values: { name: 'Mill Creek', disturbedAcres: null, updatedAt: project.updatedAt },
      },
    ]);
  });
});
