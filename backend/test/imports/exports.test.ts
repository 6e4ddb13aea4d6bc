import { RESOURCE_NAMES } from '@siltline/domain/resources';
import Papa from 'papaparse';
import { createOrganization } from '../harness';
import { BMP_OPTIONS, createImportOrganization, downloadFile, postFile } from './harness';

const POINT = { type: 'Point', coordinates: [-77.01074559123457, 38.81494597] };
const POLYGON = {
  type: 'Polygon',
  coordinates: [
    [
      [-77, 38],
      [-76.999, 38],
      [-76.999, 38.001],
      [-77, 38],
    ],
  ],
};

async function downloadRows(client, resource, query?) {
  const text = (await downloadFile(client, `/exports/${resource}`, query)).toString();
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true });
}

/** Imports `content` with the columns that the wizard suggests. */
async function importAsSuggested(client, content, fileName, options) {
  const analysis = await postFile(client, content, options, {
    path: '/imports/analysis',
    fileName,
  });
  return (
    await postFile(
      client,
      content,
      { ...options, columnMappings: analysis.body.suggestedMappings, defaultValues: {} },
      { fileName },
    )
  ).body;
}

let organization;

beforeAll(async () => {
  organization = await createImportOrganization();
  const { admin, inspector, project, createBmp } = organization;
  const contact = await admin.createRecord('contacts', {
    name: '@home',
    phone: '+1 555 0100',
    projectIds: [project.id],
  });
  const watershed = await admin.createRecord('watersheds', { name: 'Rock Creek' });
  await admin.createRecord('projects', {
    name: '+Plaza, "East"',
    permitNo: '-007',
    address: '1 Main St\r\nSuite 2',
    status: 'post_construction',
    disturbedAcres: 1.255,
    boundary: POLYGON,
    location: POINT,
    approvedDate: '2024-03-04',
    ownerContactId: contact.id,
    assignedInspectorId: inspector.user.id,
    inspectionIntervalDays: 7,
  });
  const pond = await createBmp({
    name: "'=Two  spaces\nand a line",
    location: POLYGON,
    status: 'removed',
  });
  await createBmp({
    name: '=SUM(A1)',
    externalId: '-1',
    status: 'installed',
    installDate: '2011-11-22',
    importedLastInspectionDate: '2016-08-30',
    drainageAcres: 68389 / 43560,
    landUse: 'Residential',
    additionalLandUses: [{ landUse: 'Forest', acres: 0.5 }],
    location: POINT,
    maintenanceIntervalDays: 180,
    downstreamBmpId: pond.id,
    watershedId: watershed.id,
    responsibleContactId: contact.id,
    ownership: 'private',
    notes: '- mow\n- "weed", Peña',
  });
});

describe('GET /exports/:resource', () => {
  it('writes names beside ids, and keeps a formula as text', async () => {
    const { data } = await downloadRows(organization.inspector, 'bmps', { search: 'SUM' });

    expect(data).toMatchObject([
      {
        Name: "'=SUM(A1)",
        Project: 'Old inventory',
        'Project ID': organization.project.id,
        Status: 'Needs maintenance',
        'Recorded status': 'Installed',
        Ownership: 'Private',
        Longitude: '-77.01074559123457',
      },
    ]);
  });

  it("follows the table's order and ignores its paging", async () => {
    const { data } = await downloadRows(organization.admin, 'projects', {
      sort: '-permitNo',
      limit: 1,
    });

    expect(data.map((row) => row['Permit number'])).toEqual(['SW-1', "'-007"]);
  });

  it('keeps the order and the names of a table that spans several batches', async () => {
    const { admin } = await createImportOrganization();
    const acres = Array.from({ length: 2001 }, (_, index) => 2001 - index);
    const lines = acres.map((value) => `B${value},Pond,${value},P-${Math.floor(value / 300)}`);
    await postFile(admin, ['ID,BMP name,Area,Permit', ...lines].join('\n'), {
      columnMappings: { ...BMP_OPTIONS.columnMappings, permitNo: 'Permit' },
      createMissing: ['permitNo'],
    });

    const { data } = await downloadRows(admin, 'bmps', { sort: '-drainageAcres' });

    expect(data.map((row) => [row['External ID'], row['Project permit number']])).toEqual(
      acres.map((value) => [`B${value}`, `P-${Math.floor(value / 300)}`]),
    );
  });

  it("gives every table distinct headers, and none of another organization's rows", async () => {
    const { admin } = await createOrganization();

    for (const resource of RESOURCE_NAMES) {
      const { data, meta } = await downloadRows(admin, resource);
      expect(meta.fields).toContain('Siltline ID');
      expect(meta.renamedHeaders).toBeFalsy();
      expect(data).toHaveLength({ users: 3, settings: 1 }[resource] ?? 0);
    }
  });

  it('writes GeoJSON features, and an empty layer for no records', async () => {
    const downloadLayer = async (resource) =>
      JSON.parse(
        String(
          await downloadFile(organization.admin, `/exports/${resource}`, { format: 'geojson' }),
        ),
      );

    expect((await downloadLayer('bmps')).features).toMatchObject([
      { geometry: POLYGON },
      { geometry: POINT, properties: { name: '=SUM(A1)', bmpTypeName: 'Bioretention' } },
    ]);
    expect(await downloadLayer('complaints')).toMatchObject({
      type: 'FeatureCollection',
      features: [],
    });
  });

  it.each([
    ['/exports/bmps?color=red', 422],
    ['/exports/fees?format=geojson', 422],
    ['/exports/refresh-tokens', 404],
  ])('answers %s with a JSON error', async (path, expectedStatus) => {
    await organization.admin.get(path).expect(expectedStatus).expect('Content-Type', /json/);
  });
});

describe('importing an export', () => {
  it.each([
    ['bmps', 'csv', 2],
    ['bmps', 'geojson', 2],
    ['projects', 'csv', 2],
    ['projects', 'geojson', 2],
    ['contacts', 'csv', 1],
    ['bmp-types', 'csv', 1],
    ['loading-rates', 'csv', 1],
  ])('leaves %s from %s unchanged', async (resource, format, unchangedCount) => {
    const { admin } = organization;
    const content = await downloadFile(admin, `/exports/${resource}`, { format });

    const result = await importAsSuggested(admin, content, `export.${format}`, {
      resource,
      clearEmptyFields: true,
    });

    expect(result).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount,
      rowErrors: [],
    });
  });

  it.each(['csv', 'geojson'])('recreates BMPs from %s in another organization', async (format) => {
    const content = await downloadFile(organization.admin, '/exports/bmps', { format });
    const { admin } = await createImportOrganization();

    await importAsSuggested(admin, content, `export.${format}`, {
      resource: 'bmps',
      createMissing: ['watershedId'],
    });

    const [original] = await organization.admin.listRecords('bmps', { search: 'SUM' });
    const [copy] = await admin.listRecords('bmps', { search: 'SUM' });
    const portableEntries = Object.entries(original).filter(
      ([field]) => !/^(id|created|updated)|(?<!external)Id$/.test(field),
    );
    expect(copy).toMatchObject(Object.fromEntries(portableEntries));
    expect(await admin.getRecord('bmps', copy.downstreamBmpId)).toMatchObject({
      location: POLYGON,
      status: 'removed',
    });
    expect((await admin.getRecord('watersheds', copy.watershedId)).name).toBe('Rock Creek');
  });
});
