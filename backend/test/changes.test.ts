import { randomUUID } from 'node:crypto';
import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { toStoredRecord } from '@siltline/domain/resources';
import { Database } from '../src/database/database';
import { createOrganization, queryDatabase } from './harness';
import { createJpeg, createParentRecords, getIds, submitInspection } from './record-fixtures';

let organizationId, admin, reviewer, inspector, projectId, templateId, bmpTypeId, cursor;
beforeEach(async () => {
  ({ id: organizationId, admin, reviewer, inspector } = await createOrganization());
  ({ projectId, templateId, bmpTypeId } = await createParentRecords(admin));
  cursor = undefined;
});

async function pullPage() {
  const { body } = await inspector.get('/changes', { cursor }).expect(200);
  cursor = body.cursor;
  return body;
}

const pullChanges = async () => (await pullPage()).changes;
const createBmp = () => admin.createRecord('bmps', { projectId, bmpTypeId, name: 'Cell 1' });
const submitOn = (day, changes = {}) =>
  submitInspection(reviewer, { projectId, templateId, date: `${day}T15:00:00.000Z`, ...changes });

async function createDraftWithPhoto(client, day) {
  const draft = await client.createRecord('inspections', {
    projectId,
    templateId,
    date: `${day}T15:00:00.000Z`,
    responses: [{ key: 'fence', answer: 'pass' }],
  });
  const photo = await client.createRecord('photo-records', {
    parentType: 'inspection',
    parentId: draft.id,
  });
  const submit = () => client.updateRecord('inspections', draft.id, { status: 'submitted' });
  return { id: draft.id, photoId: photo.id, submit };
}

describe('cursor', () => {
  it('starts with records in stored form, without tombstones or activity', async () => {
    const bmp = await createBmp();
    await admin.remove('bmps', (await createBmp()).id);
    await admin.updateRecord('projects', projectId, { status: 'approved' });

    const changes = await pullChanges();

    expect(changes.bmps).toEqual([toStoredRecord('bmps', bmp)]);
    expect(changes).not.toHaveProperty('activity-entries');
  });

  it('stays the same when nothing is new', async () => {
    const firstPage = await pullPage();

    expect(await pullPage()).toEqual({ changes: {}, cursor: firstPage.cursor, hasMore: false });
  });

  it('continues with only the later changes, including deletions', async () => {
    const bmp = await createBmp();
    await pullPage();

    const deletion = await admin.remove('bmps', bmp.id);

    expect(await pullChanges()).toEqual({ bmps: [toStoredRecord('bmps', deletion.body.record)] });
  });

  it('pages through one large transaction and then sends a change made meanwhile', async () => {
    const comment = await admin.createRecord('comments', { projectId, text: 'x'.repeat(9000) });
    const copies = Array.from({ length: 1300 }, () => ({ ...comment, id: randomUUID() }));
    const database = await Database.connect(getSharedServer().databaseUrl);
    await database.runWriteTransaction(organizationId, (transaction) =>
      transaction.saveRecords(
        copies.map((record) => ({ resource: 'comments', record })),
        null,
      ),
    );
    await database.close();

    const pages = [await pullPage()];
    const project = await admin.updateRecord('projects', projectId, { name: 'Renamed' });
    while (pages.at(-1).hasMore) pages.push(await pullPage());

    const pulledIds = pages.flatMap((page) => getIds(page.changes.comments));
    expect(pulledIds.sort()).toEqual(getIds([comment, ...copies]).sort());
    expect(Math.max(...pages.map((page) => JSON.stringify(page).length))).toBeLessThan(6e6);
    expect(pages.at(-1).changes.projects).toEqual([project]);
  });

  it('expires when it is ahead of the clock', async () => {
    await pullPage();
    await queryDatabase(
      "UPDATE organization_clocks SET last_write_at = '2020-01-01' WHERE organization_id = $1",
      [organizationId],
    );

    const response = await inspector.get('/changes', { cursor });

    expect([response.status, response.body.code]).toEqual([410, 'cursor_expired']);
  });

  it('is refused when malformed', async () => {
    expect((await inspector.get('/changes', { cursor: 'not-a-cursor' })).status).toBe(422);
  });
});

describe('inspection history', () => {
  it('is left out, except the latest completed one of each template and BMP', async () => {
    const bmpIds = [(await createBmp()).id];
    await submitOn('2026-01-01', { bmpIds });
    const latestOfBmp = await submitOn('2026-02-01', { bmpIds });
    await submitOn('2026-03-01');
    const latestOfTemplate = await submitOn('2026-04-01');
    await submitOn('2026-05-01', { siteInaccessible: true, notes: 'Gate locked' });

    expect(getIds((await pullChanges()).inspections)).toEqual([
      latestOfBmp.id,
      latestOfTemplate.id,
    ]);
  });

  it("includes only the user's own drafts and their photos", async () => {
    const ownDraft = await createDraftWithPhoto(inspector, '2026-01-01');
    await createDraftWithPhoto(reviewer, '2026-01-01');

    const changes = await pullChanges();

    expect(getIds(changes.inspections)).toEqual([ownDraft.id]);
    expect(getIds(changes['photo-records'])).toEqual([ownDraft.photoId]);
  });

  it("sends a colleague's earlier photos when the inspection is submitted", async () => {
    await pullPage();
    const draft = await createDraftWithPhoto(reviewer, '2026-01-01');
    expect(await pullChanges()).toEqual({});

    await draft.submit();

    expect(getIds((await pullChanges())['photo-records'])).toEqual([draft.photoId]);
  });

  it('sends the URL of a photo that is uploaded after its inspection was pulled', async () => {
    const draft = await createDraftWithPhoto(reviewer, '2026-01-01');
    await draft.submit();
    await pullPage();

    await reviewer.uploadFile(draft.photoId, await createJpeg());

    expect((await pullChanges())['photo-records']).toMatchObject([
      { url: `/photos/${draft.photoId}` },
    ]);
  });

  it('sends a reopened inspection with the earlier one that is the latest again', async () => {
    const earlier = await createDraftWithPhoto(reviewer, '2026-01-01');
    await earlier.submit();
    const latest = await submitOn('2026-02-01');
    await pullPage();

    await admin.updateRecord('inspections', latest.id, { status: 'draft', reopenReason: 'Typo' });

    const changes = await pullChanges();
    expect(getIds(changes.inspections)).toEqual([latest.id, earlier.id]);
    expect(getIds(changes['photo-records'])).toEqual([earlier.photoId]);
  });

  it('sends both when the latest is resubmitted with an older date between two pulls', async () => {
    const earlier = await submitOn('2026-01-01');
    const { id } = await submitOn('2026-02-01');
    await pullPage();

    await admin.updateRecord('inspections', id, { status: 'draft', reopenReason: 'Wrong year' });
    await reviewer.updateRecord('inspections', id, {
      status: 'submitted',
      date: '2025-02-01T15:00:00.000Z',
    });

    expect(getIds((await pullChanges()).inspections)).toEqual([id, earlier.id]);
  });
});

it('compresses a large page for a phone that accepts only gzip', async () => {
  await Promise.all(Array.from({ length: 20 }, createBmp));

  const response = await inspector.get('/changes').set('Accept-Encoding', 'gzip');

  expect(response.headers['content-encoding']).toBe('gzip');
  expect(getIds(response.body.changes.projects)).toEqual([projectId]);
});
