import { FAKE_PHOTO_BYTES } from '@siltline/dev/fake-devices/camera';
import { createOrganization } from './harness';
import { readPdfPages } from './pdf-text';

const FENCE = {
  key: 'fence',
  text: 'Silt fence is intact',
  critical: true,
  regulationReference: 'Permit 4.2',
};
const DEPTH = {
  key: 'depth',
  text: 'Sediment depth',
  answerType: 'number',
  unit: 'in',
  maximum: 6,
};
const CERTIFICATION = { name: 'Nguyễn Łukasz Muñoz', certificateNumber: 'ESC-42' };

async function createDraft(projectValues = {}) {
  const { admin, inspector } = await createOrganization({ timeZone: 'America/New_York' });
  const project = await admin.createRecord('projects', {
    name: 'Oak Ridge',
    permitNo: 'SW-24-001',
    ...projectValues,
  });
  const template = await admin.createRecord('templates', {
    name: 'Site visit',
    items: [FENCE, DEPTH],
    certificationStatement: 'This report is true.',
  });
  const { id } = await inspector.createRecord('inspections', {
    projectId: project.id,
    templateId: template.id,
    date: '2026-03-06T02:30:00.000Z',
    responses: [
      { key: 'fence', answer: 'pass', note: 'New posts' },
      { key: 'depth', value: 9 },
    ],
  });
  return {
    admin,
    inspector,
    id,
    project,
    template,
    submitDraft: (changes = {}) =>
      inspector.updateRecord('inspections', id, {
        status: 'submitted',
        certification: CERTIFICATION,
        ...changes,
      }),
    addPhoto: (values = {}) =>
      inspector.createRecord('photo-records', {
        parentType: 'inspection',
        parentId: id,
        ...values,
      }),
    requestPdf: (query = {}) => inspector.get(`/inspections/${id}/pdf`, query),
  };
}

async function readText(request) {
  return (await readPdfPages((await request).body)).join(' ');
}

it('prints the items as they were asked and answered, after the checklist is edited', async () => {
  const { admin, template, submitDraft, requestPdf } = await createDraft();
  await submitDraft();
  await admin.updateRecord('templates', template.id, {
    name: 'Renamed',
    items: [{ ...DEPTH, maximum: 20 }],
  });

  const text = await readText(requestPdf());

  expect(text).toContain('Minor issues Site visit, version 1');
  expect(text).toContain(
    'Pass Silt fence is intact Critical · Permit 4.2 Note: New posts Fail Sediment depth Passes at 6 in or less 9 in',
  );
});

it('prints who submitted and certified it, with accents', async () => {
  const { inspector, submitDraft, requestPdf } = await createDraft();
  await submitDraft();

  const text = await readText(requestPdf());

  expect(text).toContain(
    'This report is true. Certified by Nguyễn Łukasz Muñoz, certificate ESC-42',
  );
  expect(text).toMatch(new RegExp(`Submitted .+ [AP]M by ${inspector.user.displayName}`));
});

it('prints the names as they were at submission, after each is changed twice', async () => {
  const { admin, inspector, project, submitDraft, requestPdf } = await createDraft();
  const [settings] = (await admin.get('/settings')).body.items;
  await submitDraft();
  for (const name of ['Interim', 'Latest']) {
    await admin.updateRecord('projects', project.id, { name, permitNo: `${name}-1` });
    await admin.updateRecord('users', inspector.user.id, { displayName: name });
    await admin.updateRecord('settings', settings.id, { organizationName: name });
  }

  const text = await readText(requestPdf());

  expect(text).toContain('Oak Ridge Now filed as Latest, permit Latest-1');
  expect(text).toContain(`Inspector ${inspector.user.displayName}`);
  expect(text).toContain(`${settings.organizationName} Inspection SW-24-001`);
});

it('prints a character that the font lacks as its code point', async () => {
  const { submitDraft, requestPdf } = await createDraft();
  await submitDraft({ attendees: 'Wei\t王 👍' });

  expect(await readText(requestPdf())).toContain('Wei [U+738B] [U+1F44D]');
});

it('lists the failed items before the checklist', async () => {
  const { requestPdf } = await createDraft();

  expect(await readText(requestPdf())).toContain('Failed items • Sediment depth Checklist');
});

it('prints its work items', async () => {
  const { inspector, id, project, requestPdf } = await createDraft();
  await inspector.createRecord('work-items', {
    projectId: project.id,
    inspectionId: id,
    description: 'Clean the trap',
    dueDate: '2199-01-31',
  });

  expect(await readText(requestPdf())).toContain('Open Clean the trap Due Jan 31, 2199');
});

it('prints a photo with its time and position, beside those that it cannot show', async () => {
  const { inspector, addPhoto, submitDraft, requestPdf } = await createDraft();
  const photo = await addPhoto({ takenAt: '2026-03-05T19:45:00.000Z', lat: 38.55, lng: -77.9 });
  const truncatedPhoto = await addPhoto();
  const pendingPhoto = await addPhoto();
  await inspector.uploadFile(photo.id, Buffer.from(FAKE_PHOTO_BYTES));
  await inspector.uploadFile(truncatedPhoto.id, Buffer.from(FAKE_PHOTO_BYTES.slice(0, 40)));
  await submitDraft({ overviewPhotoIds: [photo.id, truncatedPhoto.id, pendingPhoto.id] });

  const response = await requestPdf();

  expect(response.body.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(1);
  expect(await readText(response)).toMatch(
    /Mar 5, 2026, 2:45 PM 38.55000, -77.90000 Photo cannot be displayed .+ Photo not uploaded yet/,
  );
});

it("prints an answer's photo", async () => {
  const { inspector, addPhoto, submitDraft, requestPdf } = await createDraft();
  const photo = await addPhoto();
  await inspector.uploadFile(photo.id, Buffer.from(FAKE_PHOTO_BYTES));
  await submitDraft({ responses: [{ key: 'fence', answer: 'pass', photoIds: [photo.id] }] });

  const response = await requestPdf();

  expect(response.body.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(1);
});

it('continues a long note across pages, and marks each page of a draft', async () => {
  const { inspector, id, requestPdf } = await createDraft();
  await inspector.updateRecord('inspections', id, {
    responses: [{ key: 'fence', answer: 'fail', note: 'Torn\n'.repeat(100) }],
  });

  const pages = await readPdfPages((await requestPdf()).body);

  expect(pages).toEqual(Array(3).fill(expect.stringContaining('DRAFT inspection')));
  expect(pages.join().match(/Torn/g)).toHaveLength(100);
});

it('repeats the heading of a section that continues on the next page', async () => {
  const { inspector, id, requestPdf } = await createDraft();
  const responses = ['fence', 'depth'].map((key) => ({ key, note: 'Torn\n'.repeat(18) }));
  await inspector.updateRecord('inspections', id, { responses });

  const pages = await readPdfPages((await requestPdf()).body);

  expect(pages[1]).toMatch(/^Checklist \(continued\) Not answered Sediment depth/);
});

it('prints an earlier submission on request', async () => {
  const { admin, id, submitDraft, requestPdf } = await createDraft();
  await submitDraft();
  await admin.updateRecord('inspections', id, { status: 'draft', reopenReason: 'Wrong trap' });
  await submitDraft({ responses: [{ key: 'depth', value: 2 }] });

  expect(await readText(requestPdf({ submissionNumber: 1 }))).toMatch(
    /earlier submission.+Wrong trap.+or less 9 in/,
  );
  expect(await readText(requestPdf())).toMatch(
    /Compliant.+or less 2 in.+Earlier submissions.+Wrong trap/,
  );
});

it.each([
  ['1', 404],
  ['first', 422],
])('answers the unknown submission "%s" with %i', async (submissionNumber, expected) => {
  const { requestPdf } = await createDraft();

  expect((await requestPdf({ submissionNumber })).status).toBe(expected);
});

it('names the file after the permit and the local date, in ASCII', async () => {
  const { submitDraft, requestPdf } = await createDraft({ permitNo: 'SW/24 "№1"' });
  await submitDraft();

  expect((await requestPdf()).headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment; filename="inspection-SW-24-1-2026-03-05.pdf"',
  });
});

it('is not found by another organization', async () => {
  const { id } = await createDraft();
  const { admin } = await createOrganization();

  expect((await admin.get(`/inspections/${id}/pdf`)).status).toBe(404);
});
