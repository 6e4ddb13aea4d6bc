import { NOW, TODAY, createTestOrganization, getRejection } from '../organization';

let organization, project;

beforeEach(async () => {
  organization = createTestOrganization();
  project = await organization.createProject();
});

const createWorkItem = (changes = {}, options?) =>
  organization.createRecord(
    'work-items',
    { projectId: project.id, description: 'Fix fence', dueDate: TODAY, ...changes },
    options,
  );
const attachPhoto = (workItem) =>
  organization.createRecord('photo-records', { parentType: 'work_item', parentId: workItem.id });
const setStatus = (workItem, status) =>
  organization.updateRecord('work-items', workItem.id, { status });

it('rejects a due date before the created date', async () => {
  const error = await getRejection(createWorkItem({ dueDate: '2026-06-14' }));

  expect(error.fieldErrors).toEqual({ dueDate: 'The due date cannot be before the created date.' });
});

it('accepts a past due date on work that was written offline before it', async () => {
  const workItem = await createWorkItem(
    { dueDate: '2026-06-10' },
    { clientTimestamp: '2026-06-08T15:00:00.000Z' },
  );

  expect(workItem.createdAt).toBe('2026-06-08T15:00:00.000Z');
});

it('accepts an edit to an overdue work item', async () => {
  const workItem = await createWorkItem();

  const { record } = await organization.updateRecord(
    'work-items',
    workItem.id,
    { description: 'Replace fence', dueDate: TODAY },
    { now: '2026-09-01T12:00:00.000Z' },
  );

  expect(record.description).toBe('Replace fence');
});

it('rejects verified without a closing photo', async () => {
  const error = await getRejection(setStatus(await createWorkItem(), 'verified'));

  expect(error.fieldErrors.status).toMatch(/Attach a closing photo/);
});

it('accepts verified with a closing photo', async () => {
  const workItem = await createWorkItem();
  await attachPhoto(workItem);

  expect((await setStatus(workItem, 'verified')).record).toMatchObject({
    status: 'verified',
    closedAt: NOW,
  });
});

it("keeps a verified work item's last photo", async () => {
  const workItem = await createWorkItem();
  const photo = await attachPhoto(workItem);
  await setStatus(workItem, 'verified');

  expect((await getRejection(organization.deleteRecord('photo-records', photo.id))).code).toBe(
    'closing_photo_required',
  );
});

it('clears closedAt when the work item opens again', async () => {
  const workItem = await createWorkItem({ status: 'done' });

  expect((await setStatus(workItem, 'open')).record.closedAt).toBeNull();
});

it('deletes its photos with the work item', async () => {
  const workItem = await createWorkItem();
  const photo = await attachPhoto(workItem);

  await organization.deleteRecord('work-items', workItem.id);

  expect(organization.getRecord('photo-records', photo.id).deletedAt).toBe(NOW);
});
