import { startTestServer } from '@siltline/dev/testing/server';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { createOrganization } from '../harness';
import { BMP_OPTIONS, createImportOrganization, createWorkbook, postFile } from './harness';

const CLEAN_CSV = 'ID,BMP name,Area\nA,Peña’s “pond”,1234.5\nB,Café swale,0.25\n';
const SEMICOLON_CSV = CLEAN_CSV.replaceAll(',', ';');

describe('CSV files as people save them', () => {
  let admin;

  beforeAll(async () => {
    ({ admin } = await createImportOrganization());
    await postFile(admin, CLEAN_CSV);
  });

  it('keeps the accents of a clean file', async () => {
    expect(await admin.listRecords('bmps', { sort: 'externalId' })).toMatchObject([
      { name: 'Peña’s “pond”' },
      { name: 'Café swale' },
    ]);
  });

  it.each([
    ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
    ['Windows-1252', iconv.encode(CLEAN_CSV, 'windows-1252')],
    ['UTF-16 with tabs', iconv.encode(CLEAN_CSV.replaceAll(',', '\t'), 'utf-16')],
    ['big-endian UTF-16', iconv.encode(CLEAN_CSV, 'utf-16be', { addBOM: true })],
    ['decomposed accents', CLEAN_CSV.normalize('NFD')],
    ['decimal commas', SEMICOLON_CSV.replace('1234.5', '1.234,5').replace('0.25', '0,25')],
    ['thousands separators', CLEAN_CSV.replace('1234.5', '"1,234.5"')],
    ['a title above semicolons', `BMP inventory\n\n${SEMICOLON_CSV}`],
    ['a title above decimal commas', `BMP inventory\n\n${SEMICOLON_CSV.replaceAll('.', ',')}`],
    [
      'a title above many decimal commas',
      'BMPs, 2024\nDraft\n\nID;BMP name;Area;Y;X\nA;Peña’s “pond”;1234,5;38,9;-77,1\nB;Café swale;0,25;38,8;-77,2',
    ],
    ['empty rows', `${CLEAN_CSV.replace('\nB', '\n\n  \nB')},,\n,,\n`],
    ['mixed line ends', CLEAN_CSV.replace('\n', '\r\n')],
    ['a line break in a header', CLEAN_CSV.replace('BMP name', '"bmp\r\nNAME "')],
    ['spaces after separators', CLEAN_CSV.replaceAll(',', ', ')],
  ])('gives the same records with %s', async (_trait, content) => {
    expect((await postFile(admin, content, { dryRun: true })).body).toMatchObject({
      unchangedCount: 2,
      createdCount: 0,
      rowErrors: [],
    });
  });

  it.each([
    ['an unquoted separator', 'C,Basin,1,500', 'has 4 cells'],
    ['an unpaired quotation mark', 'C,"Basin,1\nD,Ditch,2', 'takes in the next 1 line'],
    ['totals', 'Total,,1234.75', 'totals'],
  ])('rejects only the row with %s', async (_trait, row, text) => {
    expect((await postFile(admin, CLEAN_CSV + row)).body).toMatchObject({
      unchangedCount: 2,
      createdCount: 0,
      rowErrors: [{ rowNumber: 4, field: 'row', message: expect.stringContaining(text) }],
    });
  });
});

describe('XLSX files', () => {
  const postWorkbook = (client, workbook, columnMappings) =>
    postFile(client, workbook, { columnMappings }, { fileName: 'bmps.xlsx' });

  function replaceInWorkbook(workbook, entryName, searchText, replacement) {
    const files = unzipSync(workbook);
    const xml = strFromU8(files[entryName]).replace(searchText, replacement);
    return zipSync({ ...files, [entryName]: strToU8(xml) });
  }

  it('finds the sheet and header, and reads date cells', async () => {
    const { admin } = await createImportOrganization();
    const workbook = createWorkbook({
      Notes: [['Read me']],
      Inventory: [
        [],
        ['BMP inventory'],
        ['ID', 'BMP name', 'Area', 'Built'],
        [101, 'Pond', 1.255, { dateSerial: 41640 }],
        [],
        [102, 'Swale', 'lots'],
      ],
    });

    const { body } = await postFile(
      admin,
      workbook,
      { columnMappings: { ...BMP_OPTIONS.columnMappings, installDate: 'Built' } },
      { fileName: 'BMPs.XLSX' },
    );

    expect(body.rowErrors).toMatchObject([{ rowNumber: 6, field: 'drainageAcres' }]);
    expect(await admin.listRecords('bmps')).toMatchObject([
      { externalId: '101', drainageAcres: 1.255, installDate: '2014-01-01' },
    ]);
  });

  it('skips a sheet that holds only a chart', async () => {
    const { admin } = await createImportOrganization();
    const workbook = replaceInWorkbook(
      createWorkbook({ Chart: [], BMPs: [['ID'], ['A']] }),
      'xl/_rels/workbook.xml.rels',
      '/worksheet',
      '/chartsheet',
    );

    const { body } = await postWorkbook(admin, workbook, { externalId: 'ID' });

    expect(body).toMatchObject({ createdCount: 1, rowErrors: [] });
  });

  it('refuses a workbook whose dates would be read four years early', async () => {
    const { admin } = await createOrganization();
    const workbook = replaceInWorkbook(
      createWorkbook({ BMPs: [['Built'], [{ dateSerial: 40178 }]] }),
      'xl/workbook.xml',
      '<sheets>',
      '<workbookPr date1904="true"/><sheets>',
    );

    const { body } = await postWorkbook(admin, workbook, { installDate: 'Built' }).expect(422);

    expect(body.fieldErrors.file).toContain('counts its dates from 1904');
  });

  it.each([
    ['removedDate', { dateSerial: 0 }, { removedDate: null, recordedStatus: 'installed' }],
    ['maintenanceIntervalDays', 434.99999999999994, { maintenanceIntervalDays: 435 }],
    ['name', 1.2000000000000002, { name: '1.2' }],
    ['name', 1234567890123456, { name: '1234567890123456' }],
  ])('reads %s from the cell %j as %j', async (field, cell, expectedValues) => {
    const { admin } = await createImportOrganization();
    const workbook = createWorkbook({
      BMPs: [
        ['ID', 'Value'],
        ['A', cell],
      ],
    });

    await postWorkbook(admin, workbook, { externalId: 'ID', [field]: 'Value' });

    expect(await admin.listRecords('bmps')).toMatchObject([expectedValues]);
  });

  describe('on a host west of UTC', () => {
    let server;

    beforeAll(async () => {
      server = await startTestServer({ environment: { TZ: 'America/Los_Angeles' } });
    });

    afterAll(() => server.stop());

    it('keeps the day of a date cell with an evening time', async () => {
      const { admin } = await createImportOrganization(server);
      const workbook = replaceInWorkbook(
        createWorkbook({
          BMPs: [
            ['ID', 'Built'],
            ['A', { dateSerial: 1 }],
          ],
        }),
        'xl/BMPs.xml',
        '><v>1</v>',
        ' t="d"><v>2014-01-01T22:00:00</v>',
      );

      await postWorkbook(admin, workbook, { externalId: 'ID', installDate: 'Built' });

      expect(await admin.listRecords('bmps')).toMatchObject([{ installDate: '2014-01-01' }]);
    });
  });
});

describe('GeoJSON files', () => {
  function postLayer(client, features, columnMappings, path?) {
    const content = JSON.stringify({
      type: 'FeatureCollection',
      features: features.map((feature) => ({ type: 'Feature', geometry: null, ...feature })),
    });
    return postFile(client, content, { columnMappings }, { fileName: 'layer.geojson', path });
  }

  it("maps a feature's own id", async () => {
    const { admin } = await createImportOrganization();

    await postLayer(admin, [{ id: 'bmps.7', properties: { Name: 'Pond' } }], {
      externalId: 'GeoJSON feature ID',
    });

    expect(await admin.listRecords('bmps')).toMatchObject([{ externalId: 'bmps.7' }]);
  });

  it("does not suggest a feature's own id as the key", async () => {
    const { admin } = await createImportOrganization();
    const features = [{ id: 0, properties: { Name: 'Pond' } }];

    const { body } = await postLayer(admin, features, {}, '/imports/analysis');

    expect(body.suggestedMappings).toEqual({ name: 'Name', location: 'geometry' });
  });

  it('skips an empty feature, and still counts it in the row numbers', async () => {
    const { admin } = await createImportOrganization();
    const features = ['A', null, 'A'].map((ID, index) => ({ id: index, properties: { ID } }));

    const { body } = await postLayer(admin, features, { externalId: 'ID' });

    expect(body.rowErrors).toEqual([
      { rowNumber: 3, field: 'externalId', message: 'Row 1 has the same external ID.' },
    ]);
  });

  it('reads the geometry without a mapping, and numbers features from 1', async () => {
    const { admin } = await createImportOrganization();
    const createFeature = (properties, coordinates) => ({
      type: 'Feature',
      properties,
      geometry: { type: 'Point', coordinates },
    });
    const features = [
      createFeature({ ID: 'F-1', 'BMP name': null, Area: 2 }, [-122.45, 47.25, 12]),
      createFeature({ ID: 'F-2', 'BMP name': 'Clinic\r\n', Area: 1 }, [1158000, 703000]),
      null,
    ];

    const { body } = await postFile(
      admin,
      JSON.stringify({ type: 'FeatureCollection', features }),
      {},
      { fileName: 'layer.geojson' },
    );

    expect(body).toMatchObject({
      rowWarnings: [{ rowNumber: 2, field: 'location', message: expect.stringContaining('WGS84') }],
      rowErrors: [{ rowNumber: 3, field: 'row' }],
    });
    expect(await admin.listRecords('bmps', { sort: 'externalId' })).toMatchObject([
      { name: 'F-1', location: { coordinates: [-122.45, 47.25] } },
      { name: 'Clinic', location: null },
    ]);
  });
});

describe('refused files', () => {
  let admin;

  beforeAll(async () => {
    ({ admin } = await createOrganization());
  });

  it.each([
    ['Étude.pdf', '"Étude.pdf" cannot be imported', () => '%PDF-1.7'],
    ['empty.csv', 'is empty', () => '\n\n'],
    ['workbook.csv', 'does not hold text', () => createWorkbook({ Sheet: [['ID']] })],
    ['text.xlsx', 'not an XLSX workbook', () => CLEAN_CSV],
    ['truncated.geojson', 'not valid GeoJSON', () => '{"type":"FeatureCollection","features":['],
    ['lines.geojson', 'as one GeoJSON FeatureCollection', () => '{"type":"Feature"}\n'.repeat(2)],
    ['empty.geojson', 'has no features', () => '{"type":"FeatureCollection","features":[]}'],
    ['settings.json', 'not a GeoJSON FeatureCollection', () => '{"theme":"dark"}'],
    ['long.csv', 'at most 100,000 rows', () => `ID,BMP name,Area\n${'A,Pond,1\n'.repeat(100_001)}`],
    ['wide.csv', 'at most 1,000 columns', () => 'ID,'.repeat(5000)],
  ])('refuses %s with "%s"', async (fileName, text, createContent) => {
    const { body } = await postFile(admin, createContent(), {}, { fileName }).expect(422);

    expect(body.fieldErrors.file).toContain(text);
  });

  it('refuses a file over 50 MB', async () => {
    const { body } = await postFile(admin, Buffer.alloc(50 * 1024 * 1024 + 1)).expect(413);

    expect(body.message).toContain('at most 50 MB');
  });
});
