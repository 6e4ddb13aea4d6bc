import { analyzeSheets, findReusableOptions, importOptionsSchema } from '../../src/imports';
import { createSheet } from './harness';

const HEADERS = ['ID', 'Type', 'Area', 'Remarks'];
const ROWS = [HEADERS, ['B-1', 'Ponds', '2', 'Mowed']];
const COLUMN_MAPPINGS = { externalId: 'ID', bmpTypeName: 'Type', drainageAcres: 'Area' };
const VALUE_MAPPINGS = { bmpTypeName: { Ponds: 'Wet pond' } };

function analyzeRows(rows) {
  return analyzeSheets([createSheet(rows)], { resource: 'bmps' });
}

async function findOptionsForRows(correctedRows, previousOptions = {}) {
  const options = importOptionsSchema.parse({
    resource: 'bmps',
    columnMappings: COLUMN_MAPPINGS,
    valueMappings: VALUE_MAPPINGS,
    ...previousOptions,
  });
  return findReusableOptions(
    { analysis: await analyzeRows(ROWS), options },
    await analyzeRows(correctedRows),
  );
}

describe('findReusableOptions', () => {
  it('keeps the mappings, area unit and defaults for the same headers', async () => {
    const expectedOptions = {
      columnMappings: COLUMN_MAPPINGS,
      valueMappings: VALUE_MAPPINGS,
      areaUnit: 'hectares',
      defaultValues: { permitNo: 'SW-1' },
      createMissing: ['bmpTypeName'],
    };

    expect(await findOptionsForRows(ROWS, expectedOptions)).toEqual(expectedOptions);
  });

  it.each([
    ['clearEmptyFields', true],
    ['dateOrder', 'day_first'],
    ['decimalSeparator', ','],
    ['percentScale', 'fraction'],
    ['headerRowNumber', 1],
  ])('drops %s', async (name, value) => {
    expect(await findOptionsForRows(ROWS, { [name]: value })).not.toHaveProperty(name);
  });

  it('keeps nothing when a mapped column is missing', async () => {
    const options = await findOptionsForRows([
      ['ID', 'Type', 'Acres'],
      ['B-1', 'Ponds', '2'],
    ]);

    expect(options).toBeNull();
  });

  it('suggests a field for an added column', async () => {
    const options = await findOptionsForRows([
      [...HEADERS, 'Permit'],
      ['B-1', 'Ponds', '2', '', 'SW-1'],
    ]);

    expect(options?.columnMappings).toEqual({ ...COLUMN_MAPPINGS, permitNo: 'Permit' });
  });

  it("keys a value mapping by the corrected file's spelling", async () => {
    const options = await findOptionsForRows([HEADERS, ['B-1', 'PONDS', '2']]);

    expect(options?.valueMappings).toEqual({ bmpTypeName: { PONDS: 'Wet pond' } });
  });

  it('drops the mapping of a value that the corrected file lacks', async () => {
    const options = await findOptionsForRows([HEADERS, ['B-1', 'Swale', '2']]);

    expect(options?.valueMappings).toEqual({ bmpTypeName: {} });
  });
});
