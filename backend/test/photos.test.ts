import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { MAX_UPLOAD_BYTES } from '@siltline/domain/schemas';
import sharp from 'sharp';
import { PhotoStorage } from '../src/photos/photo-storage';
import { createAnonymousClient, createOrganization } from './harness';
import { createJpeg } from './record-fixtures';

let organizationId, reviewer, inspector, photo, url;
beforeAll(async () => {
  ({ id: organizationId, reviewer, inspector } = await createOrganization());
});
beforeEach(async () => {
  photo = await reviewer.createRecord('photo-records', {
    parentType: 'plan',
    parentId: randomUUID(),
  });
  url = `/photos/${photo.id}`;
});

function getThumbnailPath() {
  return new PhotoStorage(getSharedServer().storageDirectory).getThumbnailPath(
    organizationId,
    photo.id,
  );
}

it('stores a file and sets the URL and type of its record', async () => {
  const content = await createJpeg();

  const response = await reviewer.uploadFile(photo.id, content);

  expect(response.body).toEqual({ url });
  expect((await inspector.get(url)).body).toEqual(content);
  expect(
    await inspector.listRecords('photo-records', { updatedSince: photo.updatedAt }),
  ).toMatchObject([{ url, contentType: 'image/jpeg' }]);
});

it('never replaces an uploaded file', async () => {
  const original = await createJpeg();
  await reviewer.uploadFile(photo.id, original);

  const response = await reviewer.uploadFile(photo.id, await createJpeg(40, 40));

  expect(response.body).toEqual({ url });
  expect((await reviewer.get(url)).body).toEqual(original);
});

it('names the stored file by its id, whatever its own name is', async () => {
  await reviewer.uploadFile(photo.id, await createJpeg(), {
    filepath: '../../site plan (final).html',
  });

  const paths = await readdir(`${getSharedServer().storageDirectory}/${organizationId}`, {
    recursive: true,
  });

  expect(paths).toContain(`${photo.id.slice(-2)}/${photo.id}`);
});

it('serves a thumbnail with the proportions of the photo', async () => {
  await reviewer.uploadFile(photo.id, await createJpeg(1600, 1200));

  const response = await reviewer.get(url, { size: 'thumbnail' });

  expect(await sharp(response.body).metadata()).toMatchObject({ width: 480, height: 360 });
});

it('stores the thumbnail with the upload', async () => {
  await reviewer.uploadFile(photo.id, await createJpeg(1600, 1200));

  expect(await sharp(getThumbnailPath()).metadata()).toMatchObject({ width: 480, height: 360 });
});

it('resizes a photo that has no stored thumbnail', async () => {
  await reviewer.uploadFile(photo.id, await createJpeg(1600, 1200));
  await rm(getThumbnailPath());

  const response = await reviewer.get(url, { size: 'thumbnail' });

  expect(await sharp(response.body).metadata()).toMatchObject({ width: 480, height: 360 });
});

it('accepts an upload whose thumbnail cannot be stored', async () => {
  await mkdir(getThumbnailPath(), { recursive: true });

  const response = await reviewer.uploadFile(photo.id, await createJpeg());

  expect(response.body).toEqual({ url });
  expect((await reviewer.get(url, { size: 'thumbnail' })).type).toBe('image/jpeg');
});

it('refuses the stored thumbnail of a deleted photo', async () => {
  await reviewer.uploadFile(photo.id, await createJpeg());

  await reviewer.delete(`/photo-records/${photo.id}`).expect(200);

  expect((await reviewer.get(url, { size: 'thumbnail' })).status).toBe(404);
});

it('refuses a thumbnail of a truncated photo', async () => {
  await reviewer.uploadFile(photo.id, (await createJpeg()).subarray(0, 40));

  expect((await reviewer.get(url, { size: 'thumbnail' })).body.code).toBe('no_thumbnail');
});

it.each([
  ['page.html', '<html><body>Plan</body></html>', 'application/octet-stream'],
  ['plan.svg', '<svg xmlns="http://www.w3.org/2000/svg"/>', 'application/octet-stream'],
  ['plan.pdf', '%PDF-1.7\n', 'application/pdf'],
])('serves %s only as a download', async (fileName, content, expectedType) => {
  await reviewer.uploadFile(photo.id, Buffer.from(content), fileName);

  expect((await reviewer.get(url)).headers).toMatchObject({
    'content-type': expectedType,
    'content-disposition': 'attachment',
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
  });
});

it('requires a token to read a file', async () => {
  await reviewer.uploadFile(photo.id, await createJpeg());

  expect((await createAnonymousClient().get(url)).status).toBe(401);
});

it('answers 404 before the upload', async () => {
  expect((await reviewer.get(url)).status).toBe(404);
});

it('refuses a plan file from an inspector', async () => {
  expect((await inspector.uploadFile(photo.id, await createJpeg())).status).toBe(403);
});

it('refuses an empty file', async () => {
  const response = await reviewer.uploadFile(photo.id, Buffer.alloc(0));

  expect(response.body.fieldErrors).toEqual({ file: 'This file is empty.' });
});

it('refuses a file over the limit before reading it', async () => {
  const response = await reviewer
    .post('/photos')
    .type('multipart/form-data; boundary=part')
    .set('Content-Length', String(2 * MAX_UPLOAD_BYTES));

  expect(response.status).toBe(413);
  expect(response.body.message).toBe('A photo or plan file can be at most 100 MB.');
});
