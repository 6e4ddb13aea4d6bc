import {
  IMPORT_RESOURCES,
  getImportDefinition,
  importOptionsSchema,
} from '@siltline/domain/imports';
import fc from 'fast-check';
import { createWorkbook } from '../imports/harness';
import { createAgency } from './agency';
import { corruptBytes, corruptJson, malformedValue } from './arbitraries';
import { checkRequests } from './check-requests';
import { sendRequest } from './route-requests';

const IMPORT_PATHS = ['/imports', '/imports/analysis', '/imports/rejected-rows'];

let agency;
beforeAll(async () => {
  agency = await createAgency('Alder');
});

function sendImport({ path, options, file }) {
  const request = { path, fields: { options: JSON.stringify(options) }, file };
  return sendRequest('POST', request, agency.admin.accessToken);
}

const importPath = fc.constantFrom(...IMPORT_PATHS);

it('handles malformed import options', () => {
  const options = {
    ...importOptionsSchema.parse({ resource: 'bmps', columnMappings: { name: 'Name' } }),
    defaultValues: { permitNo: 'Alder', bmpTypeName: 'Alder', notes: 'Old', drainageAcres: 2 },
    valueMappings: { name: { Pond: 'Wet pond' } },
    createMissing: ['bmpTypeName'],
    headerRowNumber: 1,
  };
  const file = fc.constant({ name: 'bmps.csv', content: 'Name\nPond\n' });

  return checkRequests(
    agency,
    fc.record({ path: importPath, options: corruptJson(options), file }),
    80,
    sendImport,
  );
});

it.each([{ toString: 1 }, 'a\0b'])(
  'refuses %j as the default project of an import',
  async (permitNo) => {
    const options = {
      resource: 'bmps',
      columnMappings: { name: 'Name' },
      defaultValues: { permitNo, bmpTypeName: 'Alder' },
    };

    const { status } = await sendImport({
      path: '/imports',
      options,
      file: { name: 'bmps.csv', content: 'Name\nOrphan\n' },
    });

    expect(status).toBeLessThan(500);
    expect(await agency.admin.listRecords('bmps', { name: 'Orphan' })).toEqual([]);
  },
);

it.each(IMPORT_RESOURCES)('handles malformed cells in an import of %s', (resource) => {
  const fields = getImportDefinition(resource).fields.map(({ name }) => name);
  const validCells = Object.fromEntries(
    ['name', 'permitNo', 'bmpTypeName', 'landUse']
      .filter((field) => fields.includes(field))
      .map((field) => [field, 'Alder']),
  );
  const input = fc
    .tuple(
      importPath,
      fc.constantFrom(...fields),
      fc.array(malformedValue, { minLength: 20, maxLength: 20 }),
    )
    .map(([path, field, values]) => {
      const features = values.map((value, index) => ({
        type: 'Feature',
        properties: { ...validCells, name: `Row ${index}`, [field]: value },
      }));
      const columnMappings = Object.fromEntries(
        [...Object.keys(validCells), field].map((name) => [name, name]),
      );
      const content = JSON.stringify({ type: 'FeatureCollection', features });
      return {
        path,
        options: { resource, columnMappings, areaUnit: 'acres' },
        file: { name: 'layer.geojson', content },
      };
    });

  return checkRequests(agency, input, 15, sendImport);
});

it.each([
  ['contacts.csv', 'Name,Phone\n"Ann, Jr.",555\nBo,556\n'],
  ['contacts.xlsx', createWorkbook({ Contacts: [['Name'], ['Ann']] })],
  ['contacts.geojson', '{"type":"Feature","properties":{"Name":"Ann"},"geometry":null}'],
])('handles a damaged %s', (name, content) => {
  const options = fc.constant({ resource: 'contacts', columnMappings: { name: 'Name' } });
  const file = fc.record({ name: fc.constant(name), content: corruptBytes(content) });

  return checkRequests(agency, fc.record({ path: importPath, options, file }), 15, sendImport);
});

it('handles damaged multipart bodies', () => {
  const validBody = [
    '--part',
    'Content-Disposition: form-data; name="id"',
    '',
    agency.ids['photo-records'],
    '--part',
    'Content-Disposition: form-data; name="file"; filename="a.csv"',
    '',
    'Name',
    '--part--',
  ].join('\r\n');

  return checkRequests(
    agency,
    fc.tuple(fc.constantFrom('/photos', ...IMPORT_PATHS), corruptBytes(validBody)),
    60,
    ([path, body]) =>
      agency.admin
        .post(path)
        .type('multipart/form-data; boundary=part')
        .responseType('blob')
        .send(body),
  );
});
