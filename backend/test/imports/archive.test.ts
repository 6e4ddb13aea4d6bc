import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { PhotoStorage } from '../../src/photos/photo-storage';
import { createAnonymousClient, createOrganization } from '../harness';
import { createImportOrganization, downloadFile, postFile } from './harness';

function parseLines(bytes) {
  return strFromU8(bytes)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

async function addPhoto(client) {
  const complaint = await client.createRecord('complaints', {
    receivedDate: '2026-01-05',
    description: 'Mud',
  });
  const { id } = await client.createRecord('photo-records', {
    parentType: 'complaint',
    parentId: complaint.id,
  });
  const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'brown' } })
    .jpeg()
    .toBuffer();
  await client.uploadFile(id, bytes);
  return { id, bytes };
}

describe('GET /exports/archive', () => {
  it("holds the organization's records, history and photos, and no secrets", async () => {
    await createImportOrganization();
    const { admin, project } = await createImportOrganization();
    const renamedProject = await admin.updateRecord('projects', project.id, { name: 'Renamed' });
    const photo = await addPhoto(admin);

    const files = unzipSync(await downloadFile(admin, '/exports/archive'));

    expect(parseLines(files['records/projects.jsonl'])).toEqual([renamedProject]);
    expect(strFromU8(files['records/history.jsonl'])).toContain('Old inventory');
    expect(strFromU8(files['tables/complaints.csv'])).toContain('Mud');
    expect(Buffer.from(files[`photos/${photo.id}.jpeg`])).toEqual(photo.bytes);
    expect(
      Object.values(files)
        .map((bytes) => strFromU8(bytes))
        .join(),
    ).not.toMatch(/\$2[aby]\$|password|token/i);
  });

  it('keeps a record with line breaks and nested values on one line', async () => {
    const { admin, createBmp } = await createImportOrganization();
    const values = {
      name: 'Peña’s "pond"',
      notes: 'Inlet\nC:\\plans',
      location: { type: 'Point', coordinates: [-77.01, 38.9] },
    };
    await createBmp(values);

    const files = unzipSync(await downloadFile(admin, '/exports/archive'));

    expect(parseLines(files['records/bmps.jsonl'])).toMatchObject([values]);
  });

  it('holds every record of a table that spans several pages', async () => {
    const { admin } = await createImportOrganization();
    await postFile(admin, ['ID', ...Array(2100).keys()].join('\n'), {
      columnMappings: { externalId: 'ID' },
    });

    const files = unzipSync(await downloadFile(admin, '/exports/archive'));

    expect(new Set(parseLines(files['records/bmps.jsonl']).map(({ id }) => id)).size).toBe(2100);
    expect(
      parseLines(files['records/history.jsonl']).filter(({ resource }) => resource === 'bmps'),
    ).toHaveLength(2100);
    expect(strFromU8(files['tables/bmps.csv']).trim().split('\n')).toHaveLength(2101);
  }, 60_000);

  it('holds a filed report with the rows of all its batches, as the API returns them', async () => {
    const { admin } = await createImportOrganization();
    await postFile(admin, ['ID', ...Array(2100).keys()].join('\n'), {
      columnMappings: { externalId: 'ID' },
    });
    const request = { id: randomUUID(), name: 'Filed', reportType: 'bmp-loads', parameters: {} };
    await admin.post('/report-snapshots', request).expect(201);
    const { rows } = (await admin.get('/reports/bmp-loads')).body;

    const files = unzipSync(await downloadFile(admin, '/exports/archive'));

    expect(rows).toHaveLength(2100);
    expect((await admin.get(`/report-snapshots/${request.id}`)).body.rows).toEqual(rows);
    expect(parseLines(files['records/report-snapshots.jsonl'])).toMatchObject([
      { name: 'Filed', result: { rows } },
    ]);
  }, 60_000);

  it('lists a photo whose file is lost instead of failing', async () => {
    const { id, admin } = await createOrganization();
    const photo = await addPhoto(admin);
    await rm(new PhotoStorage(getSharedServer().storageDirectory).getFilePath(id, photo.id));

    const files = unzipSync(await downloadFile(admin, '/exports/archive'));

    expect(strFromU8(files['missing-files.txt'])).toContain(photo.id);
  });

  it('is for administrators only', async () => {
    const { reviewer } = await createOrganization();

    await reviewer.get('/exports/archive').expect(403);
    await reviewer.post('/exports/archive/links').expect(403);
  });
});

describe('a link to the archive', () => {
  it('needs no header, and ends with its session', async () => {
    const { admin } = await createOrganization();
    const { url } = (await admin.post('/exports/archive/links')).body;

    await createAnonymousClient()
      .get(url)
      .responseType('blob')
      .expect(200)
      .expect('Content-Type', 'application/zip');
    await admin.delete('/auth/session', { refreshToken: admin.refreshToken });
    await createAnonymousClient().get(url).expect(401);
  });

  it('is not interchangeable with an access token', async () => {
    const { admin } = await createOrganization();
    const [path, token] = (await admin.post('/exports/archive/links')).body.url.split('?token=');

    await createAnonymousClient().get('/projects').auth(token, { type: 'bearer' }).expect(401);
    await createAnonymousClient().get(path).query({ token: admin.accessToken }).expect(401);
  });
});
