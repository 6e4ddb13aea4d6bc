import { createAgency } from './agency';

/** Two submitted inspections of one project. The older one has a photo. */
async function createAgencyWithHistory() {
  const agency = await createAgency();
  const { server, passedValues, inspector } = agency;
  const older = await server.createRecord(
    'inspections',
    { ...passedValues, date: '2020-01-01T12:00:00Z' },
    inspector,
  );
  const photo = await server.createRecord('photo-records', {
    parentType: 'inspection',
    parentId: older.id,
  });
  await server.updateRecord('inspections', older.id, {
    overviewPhotoIds: [photo.id],
    status: 'submitted',
  });
  const latest = await server.createRecord('inspections', {
    ...passedValues,
    date: '2021-01-01T12:00:00Z',
    status: 'submitted',
  });
  return { ...agency, older, latest, photo, phone: await agency.createSignedInPhone(inspector) };
}

const listIds = (phone, resource) =>
  phone.account.repository.listRecords(resource).map(({ id }) => id);

describe('history', () => {
  it('is fetched when a project is opened', async () => {
    const { phone, project, older, latest, photo } = await createAgencyWithHistory();
    expect(listIds(phone, 'inspections')).toEqual([latest.id]);

    await phone.account.loadProjectHistory(project.id);

    expect(listIds(phone, 'inspections')).toEqual([latest.id, older.id]);
    expect(listIds(phone, 'photo-records')).toEqual([photo.id]);
    expect(listIds(phone, 'activity-entries')).toHaveLength(1);
  });

  it('leaves the disk when a later inspection arrives', async () => {
    const { phone, server, project, passedValues } = await createAgencyWithHistory();
    await phone.account.loadProjectHistory(project.id);
    const { id } = await server.createRecord('inspections', {
      ...passedValues,
      status: 'submitted',
    });

    await phone.account.syncNow();
    await phone.restartApp();

    expect(listIds(phone, 'inspections')).toEqual([id]);
  });

  it("shows later changes to a colleague's draft that an administrator has edited", async () => {
    const { server, project, draftValues, admin, inspector, createSignedInPhone } =
      await createAgency();
    const { id } = await server.createRecord('inspections', draftValues, inspector);
    const phone = await createSignedInPhone(admin);
    await phone.account.loadProjectHistory(project.id);
    await phone.account.updateRecord('inspections', id, { weather: 'Dry' });
    await phone.account.syncNow();
    await server.updateRecord('inspections', id, { weather: 'Rain' });

    await phone.account.loadProjectHistory(project.id);

    expect(phone.getRecord('inspections', id).weather).toBe('Rain');
  });

  it('is not needed to link a work item to an older inspection', async () => {
    const { phone, server, project, older } = await createAgencyWithHistory();
    const values = {
      projectId: project.id,
      inspectionId: older.id,
      description: 'Fence',
      dueDate: '2199-01-01',
    };

    const { id } = await phone.account.createRecord('work-items', values);
    await phone.account.syncNow();

    expect(server.getRecord('work-items', id).inspectionId).toBe(older.id);
  });

  it('returns with its photos when an inspection is reopened, so it can be submitted again', async () => {
    const { phone, server, older } = await createAgencyWithHistory();
    await server.updateRecord('inspections', older.id, {
      status: 'draft',
      reopenReason: 'Wrong weather',
    });
    await phone.account.syncNow();

    await phone.account.updateRecord('inspections', older.id, { status: 'submitted' });
    await phone.account.syncNow();

    expect(server.getRecord('inspections', older.id).status).toBe('submitted');
  });
});
