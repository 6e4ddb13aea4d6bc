import { randomUUID } from 'node:crypto';
import { NOW, createTestOrganization, getRejection } from '../organization';

let organization, project;

beforeEach(async () => {
  organization = createTestOrganization();
  project = await organization.createProject({ address: '1 Mill Rd', disturbedAcres: 3.2 });
});

const updateProject = (changes, baseValues?) =>
  organization.updateRecord('projects', project.id, changes, { baseValues });

describe('validation', () => {
  it('reports every invalid field at once', async () => {
    const error = await getRejection(organization.createRecord('projects', { disturbedAcres: 0 }));

    expect(error.fieldErrors).toEqual({
      name: 'Enter a project name.',
      permitNo: 'Enter a permit number.',
      disturbedAcres: 'Acres must be greater than 0 and at most 100,000.',
    });
  });

  it('rejects a misspelled field', async () => {
    const error = await getRejection(updateProject({ adress: '2 Mill Rd' }));

    expect(error.fieldErrors).toEqual({ adress: '"adress" is not a field of this project.' });
  });

  it('ignores server-owned fields', async () => {
    const result = await updateProject({ createdBy: organization.inspector.id, boundaryAcres: 9 });

    expect(result).toMatchObject({ isChanged: false, record: project });
  });

  it('records the caller as the author of a comment', async () => {
    const comment = await organization.createRecord(
      'comments',
      { projectId: project.id, text: 'Hello', authorId: organization.admin.id },
      { user: organization.inspector },
    );

    expect(comment.authorId).toBe(organization.inspector.id);
  });

  it('rejects a reference to a record that does not exist', async () => {
    const error = await getRejection(updateProject({ ownerContactId: randomUUID() }));

    expect(error.fieldErrors.ownerContactId).toMatch(/contact does not exist/);
  });

  it('caps a client timestamp in the future at the current time', async () => {
    const contact = await organization.createRecord(
      'contacts',
      { name: 'Pat' },
      { clientTimestamp: '2030-01-01T00:00:00.000Z' },
    );

    expect(contact.createdAt).toBe(NOW);
  });

  it.each([{ role: 'reviewer' }, { active: false }])(
    'rejects %p for the last active admin',
    async (changes) => {
      const error = await getRejection(
        organization.updateRecord('users', organization.admin.id, changes),
      );

      expect(error.message).toMatch(/only active administrator/);
    },
  );
});

describe('concurrent edits', () => {
  it('keeps both edits when they change different fields', async () => {
    await updateProject({ address: '2 Mill Rd' }, { address: '1 Mill Rd' });

    const result = await updateProject({ disturbedAcres: 4 }, { disturbedAcres: '3.2' });

    expect(result).toMatchObject({
      record: { address: '2 Mill Rd', disturbedAcres: 4 },
      conflictNotes: [],
    });
  });

  it('lets the last write win and notes the overwritten value', async () => {
    await updateProject({ address: '2 Mill Rd' }, { address: '1 Mill Rd' });

    const result = await updateProject({ address: '3 Mill Rd' }, { address: '1 Mill Rd' });

    expect(result.record.address).toBe('3 Mill Rd');
    expect(result.sideEffects[0].record).toMatchObject({
      kind: 'conflict',
      projectId: project.id,
      details: { field: 'address', overwrittenValue: '2 Mill Rd', newValue: '3 Mill Rd' },
    });
  });

  it('notes no conflict when both users wrote the same value', async () => {
    await updateProject({ address: '2 Mill Rd' });

    expect(
      (await updateProject({ address: '2 Mill Rd' }, { address: '1 Mill Rd' })).conflictNotes,
    ).toEqual([]);
  });

  it("merges a contact's projects as a set", async () => {
    const otherProject = await organization.createProject();
    const baseValues = { projectIds: [project.id] };
    const contact = await organization.createRecord('contacts', { name: 'Pat', ...baseValues });
    await organization.updateRecord(
      'contacts',
      contact.id,
      { projectIds: [project.id, otherProject.id] },
      { baseValues },
    );

    const { record } = await organization.updateRecord(
      'contacts',
      contact.id,
      { projectIds: [] },
      { baseValues },
    );

    expect(record.projectIds).toEqual([otherProject.id]);
  });
});

describe('deletion', () => {
  beforeEach(() => organization.deleteRecord('projects', project.id));

  it('changes nothing when repeated', async () => {
    expect(await organization.deleteRecord('projects', project.id)).toMatchObject({
      isChanged: false,
      record: { deletedAt: NOW },
    });
  });

  it('rejects a later edit', async () => {
    expect((await getRejection(updateProject({ name: 'Other' }))).status).toBe(404);
  });
});
