import { randomUUID } from 'node:crypto';
import { evaluateImport, importOptionsSchema, planImport } from '../../src/imports';
import { NOW, TODAY, createTestOrganization } from '../organization';

const TIME_ZONE = 'America/Los_Angeles';

export function createSheet(rows, name = 'Sheet1') {
  const sourceRows = rows.map((cells, index) => ({ rowNumber: index + 1, cells }));
  return {
    name,
    rowNumbers: sourceRows.map(({ rowNumber }) => rowNumber),
    readRows: () => sourceRows,
  };
}

/** An organization with the project SW-1, the type Bioretention and the land use Residential. */
export async function createImportFixture() {
  const organization = createTestOrganization();
  const { repository, createRecord } = organization;
  const project = await organization.createProject({ permitNo: 'SW-1' });
  const bmpType = await createRecord('bmp-types', { name: 'Bioretention' });
  await createRecord('loading-rates', { landUse: 'Residential' });

  /** Each key of `rows` is both a column header and its field. The first row is row 2. */
  async function importRows(resource, rows, { user = organization.admin, ...options }: any = {}) {
    const headers = [...new Set<string>(rows.flatMap(Object.keys))];
    const sheet = createSheet([
      headers,
      ...rows.map((row) => headers.map((header) => row[header] ?? '')),
    ]);
    const columnMappings = Object.fromEntries(headers.map((header) => [header, header]));
    const plan = await planImport(
      [sheet],
      importOptionsSchema.parse({ resource, columnMappings, ...options }),
      { today: TODAY, timeZone: TIME_ZONE },
    );
    const environment = { user, now: NOW, timeZone: TIME_ZONE, generateId: randomUUID };
    return (await evaluateImport(plan, repository, environment)).result;
  }

  function importBmps(rows, { defaultValues, ...options }: any = {}) {
    return importRows('bmps', rows, {
      areaUnit: 'acres',
      defaultValues: { permitNo: 'SW-1', bmpTypeName: 'Bioretention', ...defaultValues },
      ...options,
    });
  }

  return {
    ...organization,
    project,
    bmpType,
    importRows,
    importBmps,
    listRecords: (resource): any => repository.listRecords(resource),
    getBmp: (externalId): any => repository.findRecords('bmps', 'externalId', externalId)[0],
  };
}

/** Imports one BMP for each of `cells`, and returns what `field` holds in each, if it was saved. */
export async function importColumn(field, cells, options?) {
  const { importBmps, getBmp } = await createImportFixture();
  const rows = cells.map((cell, index) => ({ externalId: `B-${index}`, [field]: cell }));
  const result = await importBmps(rows, options);
  return { ...result, values: rows.map(({ externalId }) => getBmp(externalId)?.[field]) };
}
