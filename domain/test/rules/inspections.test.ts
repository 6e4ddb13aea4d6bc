import { createTestOrganization, getRejection } from '../organization';

const FENCE = { key: 'fence', text: 'Silt fence', requiresPhotoOnFail: true };
const INLET = { key: 'inlet', text: 'Inlets', requiresPhotoOnFail: false };
const PASSES = [
  { key: 'fence', answer: 'pass' },
  { key: 'inlet', answer: 'pass' },
];

let organization, project, template, bmp;

beforeEach(async () => {
  organization = createTestOrganization();
  project = await organization.createProject();
  template = await organization.createRecord('templates', { name: 'Site', items: [FENCE, INLET] });
  const bmpType = await organization.createRecord('bmp-types', { name: 'Pond' });
  bmp = await organization.createRecord('bmps', {
    projectId: project.id,
    bmpTypeId: bmpType.id,
    name: 'Pond 1',
  });
});

const startInspection = (changes = {}) =>
  organization.createRecord(
    'inspections',
    { projectId: project.id, templateId: template.id, bmpIds: [bmp.id], ...changes },
    { user: organization.inspector },
  );
const createSubmittedInspection = (changes = {}) =>
  startInspection({ status: 'submitted', responses: PASSES, ...changes });
const updateInspection = (inspection, changes, options = {}) =>
  organization.updateRecord('inspections', inspection.id, changes, {
    user: organization.inspector,
    ...options,
  });
const reopenInspection = (inspection, user = organization.admin) =>
  updateInspection(inspection, { status: 'draft', reopenReason: 'Wrong site' }, { user });
const attachPhoto = (inspection, options?) =>
  organization.createRecord(
    'photo-records',
    { parentType: 'inspection', parentId: inspection.id },
    options,
  );
const getLastInspectedAt = () => organization.getRecord('bmps', bmp.id).lastInspectedAt;

describe('submitting', () => {
  it('names each unanswered item', async () => {
    const error = await getRejection(createSubmittedInspection({ responses: [PASSES[0]] }));

    expect(error.fieldErrors).toEqual({ 'responses.inlet': 'Answer "Inlets".' });
  });

  it('requires a photo on a Fail where the item asks for one', async () => {
    const responses = PASSES.map(({ key }) => ({ key, answer: 'fail' }));

    const error = await getRejection(createSubmittedInspection({ responses }));

    expect(error.fieldErrors).toEqual({ 'responses.fence': 'Add a photo to "Silt fence".' });
  });

  it("rejects another inspection's photo", async () => {
    const photo = await attachPhoto(await startInspection());

    const error = await getRejection(
      startInspection({ responses: [{ key: 'fence', answer: 'fail', photoIds: [photo.id] }] }),
    );

    expect(error.fieldErrors['responses.fence']).toMatch(/belongs to another record/);
  });

  it('rejects a date in the future', async () => {
    const error = await getRejection(
      createSubmittedInspection({ date: '2026-07-01T12:00:00.000Z' }),
    );

    expect(error.fieldErrors).toEqual({ date: 'The inspection date cannot be in the future.' });
  });

  it('makes the inspection read-only', async () => {
    const error = await getRejection(
      updateInspection(await createSubmittedInspection(), { weather: 'Rain' }),
    );

    expect(error.code).toBe('inspection_submitted');
  });
});

describe('a draft', () => {
  it('merges answers by item', async () => {
    const draft = await startInspection();
    await updateInspection(draft, { responses: [PASSES[0]] }, { baseValues: { responses: [] } });

    const result = await updateInspection(
      draft,
      { responses: [PASSES[1]] },
      { baseValues: { responses: [] } },
    );

    expect(result).toMatchObject({ record: { responses: PASSES }, conflictNotes: [] });
  });

  it('names the item when an answer is overwritten', async () => {
    const draft = await startInspection({
      responses: [{ key: 'inlet', answer: 'fail', note: 'Clogged' }],
    });

    const { conflictNotes } = await updateInspection(
      draft,
      { responses: [PASSES[1]] },
      { baseValues: { responses: [] } },
    );

    expect(conflictNotes[0].message).toContain('replacing "Fail, Clogged" for "Inlets"');
  });

  it('cannot be changed by another inspector', async () => {
    const user = organization.addUser('Other Inspector', 'inspector');

    const error = await getRejection(
      updateInspection(await startInspection(), { weather: 'Rain' }, { user }),
    );

    expect(error.status).toBe(403);
  });

  it('is checked against the version it started with', async () => {
    const draft = await startInspection();
    await organization.updateRecord('templates', template.id, {
      items: [FENCE, INLET, { key: 'washout', text: 'Washout' }],
      active: false,
    });

    const { record } = await updateInspection(draft, { responses: PASSES, status: 'submitted' });

    expect(record).toMatchObject({ status: 'submitted', templateVersion: 1 });
  });
});

describe('reopening', () => {
  it('is refused to the inspector', async () => {
    const error = await getRejection(
      reopenInspection(await createSubmittedInspection(), organization.inspector),
    );

    expect(error.status).toBe(403);
  });

  it('needs a reason', async () => {
    const error = await getRejection(
      updateInspection(
        await createSubmittedInspection(),
        { status: 'draft' },
        { user: organization.admin },
      ),
    );

    expect(Object.keys(error.fieldErrors)).toEqual(['reopenReason']);
  });

  it('needs a reason again after resubmission', async () => {
    const inspection = await createSubmittedInspection();
    await reopenInspection(inspection);
    await updateInspection(inspection, { status: 'submitted' });

    const error = await getRejection(
      updateInspection(inspection, { status: 'draft' }, { user: organization.admin }),
    );

    expect(Object.keys(error.fieldErrors)).toEqual(['reopenReason']);
  });

  it('keeps what was first submitted', async () => {
    const inspection = await createSubmittedInspection();
    await reopenInspection(inspection);

    const { record } = await updateInspection(inspection, {
      responses: [{ key: 'inlet', answer: 'fail' }],
    });

    expect(record.previousSubmissions).toMatchObject([
      { responses: PASSES, reopenReason: 'Wrong site' },
    ]);
  });

  it('does not make the inspection deletable', async () => {
    const inspection = await createSubmittedInspection();
    await reopenInspection(inspection);

    expect(
      (await getRejection(organization.deleteRecord('inspections', inspection.id))).status,
    ).toBe(422);
  });

  it('does not make a submitted photo deletable', async () => {
    const inspection = await startInspection();
    const photo = await attachPhoto(inspection);
    await updateInspection(inspection, {
      responses: PASSES,
      overviewPhotoIds: [photo.id],
      status: 'submitted',
    });
    await reopenInspection(inspection);

    expect((await getRejection(organization.deleteRecord('photo-records', photo.id))).status).toBe(
      422,
    );
  });
});

describe("a BMP's lastInspectedAt", () => {
  const MAY = '2026-05-01T15:00:00.000Z';
  const JUNE = '2026-06-01T15:00:00.000Z';

  it('stays the latest date when an older inspection is submitted late', async () => {
    await createSubmittedInspection({ date: JUNE });
    await createSubmittedInspection({ date: MAY });

    expect(getLastInspectedAt()).toBe(JUNE);
  });

  it('falls back when the latest inspection is reopened', async () => {
    await createSubmittedInspection({ date: MAY });
    await reopenInspection(await createSubmittedInspection({ date: JUNE }));

    expect(getLastInspectedAt()).toBe(MAY);
  });

  it('ignores a visit to a site that could not be accessed', async () => {
    await createSubmittedInspection({ siteInaccessible: true, responses: [] });

    expect(getLastInspectedAt()).toBeNull();
  });

  it('counts a later imported date', async () => {
    await createSubmittedInspection({ date: MAY });
    await organization.updateRecord('bmps', bmp.id, { importedLastInspectionDate: '2026-05-20' });

    expect(getLastInspectedAt()).toBe('2026-05-20T16:00:00.000Z');
  });
});
