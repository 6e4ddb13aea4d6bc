import { getSharedServer } from '@siltline/dev/testing/shared-server';
import manifest from '@siltline/tiles/manifest.json';
import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import request from 'supertest';
import { createOrganization } from './harness';
import { FUTURE_DATE, createParentRecords } from './record-fixtures';

const TOWN_VIEW = { bbox: '-78,38.5,-77.8,38.6', zoom: 15 };
const BMP_LOCATION = { type: 'Point', coordinates: [-77.9, 38.55] };

async function createMappedOrganization() {
  const { admin, inspector } = await createOrganization();
  const { projectId, bmpTypeId } = await createParentRecords(admin);
  const bmp = await admin.createRecord('bmps', {
    projectId,
    bmpTypeId,
    name: 'Pond',
    status: 'installed',
    location: BMP_LOCATION,
  });
  return { admin, inspector, projectId, bmp };
}

async function listFeatures(client, query = {}) {
  const { body } = await client.get('/map/features', { ...TOWN_VIEW, ...query });
  return body.markers.flatMap((marker) => marker.features);
}

describe('GET /map/features', () => {
  it('returns only the requested layers', async () => {
    const { admin, inspector } = await createMappedOrganization();
    await admin.createRecord('complaints', {
      description: 'Mud',
      receivedDate: '2026-03-01',
      location: BMP_LOCATION,
    });

    expect(await listFeatures(inspector)).toHaveLength(2);
    expect(await listFeatures(inspector, { layers: 'projects,complaints' })).toMatchObject([
      { name: 'Mud' },
    ]);
  });

  it('flags a BMP as soon as it has an open work item', async () => {
    const { admin, projectId, bmp } = await createMappedOrganization();
    expect(await listFeatures(admin)).toMatchObject([{ status: 'installed' }]);

    await admin.createRecord('work-items', {
      projectId,
      bmpId: bmp.id,
      description: 'Dredge',
      dueDate: FUTURE_DATE,
    });

    expect(await listFeatures(admin)).toMatchObject([{ status: 'needs_maintenance' }]);
  });

  it('follows a record that is moved, renamed or deleted', async () => {
    const { admin, bmp } = await createMappedOrganization();
    await listFeatures(admin);

    await admin.updateRecord('bmps', bmp.id, {
      location: { type: 'Point', coordinates: [-77.95, 38.52] },
    });
    expect(await listFeatures(admin)).toMatchObject([{ position: [-77.95, 38.52] }]);

    await admin.updateRecord('bmps', bmp.id, { name: 'Wetland' });
    expect(await listFeatures(admin)).toMatchObject([{ name: 'Wetland' }]);

    await admin.remove('bmps', bmp.id);
    expect(await listFeatures(admin)).toEqual([]);
  });

  it("never returns another organization's records", async () => {
    await listFeatures((await createMappedOrganization()).admin);
    const { admin } = await createOrganization();

    expect(await listFeatures(admin)).toEqual([]);
    expect((await admin.get('/map/overview')).body.featureCount).toBe(0);
  });

  it('names each invalid parameter', async () => {
    const { admin } = await createOrganization();

    const { status, body } = await admin.get('/map/features', { bbox: '1,2,x', zoom: 99 });

    expect(status).toBe(422);
    expect(Object.keys(body.fieldErrors)).toEqual(['bbox', 'zoom']);
  });
});

describe('GET /tiles/:z/:x/:y', () => {
  it('serves a bundled tile without a token, for caching', async () => {
    const [[tilePath, image]] = Object.entries(
      unzipSync(readFileSync(require.resolve('@siltline/tiles/tiles.zip'))),
    );

    const response = await request(getSharedServer().url).get(`/tiles/${tilePath}`);

    expect(response.headers).toMatchObject({
      'content-type': manifest.contentType,
      'cache-control': 'public, max-age=86400',
    });
    expect(response.body).toEqual(Buffer.from(image));
  });

  it('answers 404 for a tile that is not bundled', async () => {
    expect((await request(getSharedServer().url).get('/tiles/1/9/9')).status).toBe(404);
  });
});
