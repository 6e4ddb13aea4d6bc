import { TODAY, createTestOrganization, getRejection } from '../organization';

const BOUNDARY = {
  type: 'Polygon',
  coordinates: [
    [
      [-77, 38],
      [-76.999, 38],
      [-76.999, 38.001],
      [-77, 38.001],
    ],
  ],
};

let organization, project;

beforeEach(async () => {
  organization = createTestOrganization();
  project = await organization.createProject({
    permitNo: 'SW-24-001',
    status: 'post_construction',
  });
});

const createBond = (status) =>
  organization.createRecord('bonds', {
    projectId: project.id,
    type: 'Performance',
    amount: 5000,
    postedDate: TODAY,
    status,
  });
const createWorkItem = (status) =>
  organization.createRecord('work-items', {
    projectId: project.id,
    description: 'Fix fence',
    dueDate: TODAY,
    status,
  });
const closeProject = () => organization.updateRecord('projects', project.id, { status: 'closed' });

it('rejects a permit number that differs only in case and surrounding spaces', async () => {
  const error = await getRejection(organization.createProject({ permitNo: ' sw-24-001 ' }));

  expect(error.status).toBe(409);
  expect(error.fieldErrors.permitNo).toBe(
    'This permit number is already used by the project "Mill Creek".',
  );
});

it("frees a deleted project's permit number", async () => {
  await organization.deleteRecord('projects', project.id);

  expect((await organization.createProject({ permitNo: 'SW-24-001' })).permitNo).toBe('SW-24-001');
});

it.each(['held', 'partially_released'])(
  'rejects closing a project with a %s bond',
  async (status) => {
    const bond = await createBond(status);

    const error = await getRejection(closeProject());

    expect(error.fieldErrors.status).toBe('Release 1 held bond before closing this project.');
    expect(error.details.records).toEqual([
      { resource: 'bonds', id: bond.id, name: 'Performance, $5,000.00' },
    ]);
  },
);

it.each(['open', 'in_progress'])(
  'rejects closing a project with a work item that is %s',
  async (status) => {
    await createWorkItem(status);

    const error = await getRejection(closeProject());

    expect(error.fieldErrors.status).toBe('Finish 1 open work item before closing this project.');
  },
);

it('writes an activity entry when the project closes', async () => {
  await createBond('released');
  await createWorkItem('done');

  const { sideEffects } = await closeProject();

  expect(sideEffects).toMatchObject([
    {
      resource: 'activity-entries',
      record: {
        projectId: project.id,
        text: 'Ada Admin changed project "Mill Creek" from Post-construction to Closed.',
      },
    },
  ]);
});

it('rejects holding a bond on a closed project', async () => {
  await closeProject();

  expect((await getRejection(createBond('held'))).fieldErrors.status).toMatch(/project is closed/);
});

it('records the day of each status change', async () => {
  const { record } = await organization.updateRecord(
    'projects',
    project.id,
    { status: 'closed' },
    { now: '2026-07-01T02:00:00.000Z' },
  );

  expect(record.statusHistory).toEqual([
    { status: 'post_construction', date: TODAY },
    { status: 'closed', date: '2026-06-30' },
  ]);
});

it('lets an inspector draw a boundary, and computes its acres', async () => {
  const { record } = await organization.updateRecord(
    'projects',
    project.id,
    { boundary: BOUNDARY },
    { user: organization.inspector },
  );

  // 87.83 m by 111.00 m at latitude 38.
  expect(record.boundaryAcres).toBeCloseTo(2.409, 3);
});

it('does not let an inspector rename a project', async () => {
  const rename = organization.updateRecord(
    'projects',
    project.id,
    { name: 'Other' },
    { user: organization.inspector },
  );

  expect((await getRejection(rename)).status).toBe(403);
});

it('names the records that prevent a deletion', async () => {
  await createWorkItem('open');

  const error = await getRejection(organization.deleteRecord('projects', project.id));

  expect(error).toMatchObject({
    status: 409,
    message: 'Mill Creek cannot be deleted while it is linked to Fix fence.',
  });
});

it('rejects deleting a contact, and lists the projects that link to it in any way', async () => {
  const contact = await organization.createRecord('contacts', {
    name: 'Pat Lee',
    projectIds: [project.id],
  });
  await organization.createProject({ name: 'Owned', ownerContactId: contact.id });
  const assigned = await organization.createProject({ name: 'Assigned' });
  await organization.createRecord('work-items', {
    projectId: assigned.id,
    description: 'Seed',
    dueDate: TODAY,
    assigneeContactId: contact.id,
  });

  const error = await getRejection(organization.deleteRecord('contacts', contact.id));

  expect(error.message).toBe(
    'Pat Lee cannot be deleted while it is linked to Mill Creek, Owned and Assigned.',
  );
});
