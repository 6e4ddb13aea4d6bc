import { findHeaderUnit } from '../../src/imports';
import { createImportFixture, importColumn } from './harness';

describe('imported numbers', () => {
  it.each([
    [
      ['1,234.5', '12.0', '.5', '1.5E+3', ' 7 '],
      [1234.5, 12, 0.5, 1500, 7],
    ],
    [
      ['1.234,5', '1\u00a0234,5', '0,125'],
      [1234.5, 1234.5, 0.125],
    ],
    [
      ['1,250', '2.5'],
      [1250, 2.5],
    ],
    [
      ['1,250', '2,5'],
      [1.25, 2.5],
    ],
    [
      ['1.250', '2,5'],
      [1250, 2.5],
    ],
    [
      [1.255, '2,5'],
      [1.255, 2.5],
    ],
  ])('reads %j as %j', async (cells, expectedValues) => {
    expect((await importColumn('drainageAcres', cells)).values).toEqual(expectedValues);
  });

  it('reports the separator that decided an ambiguous number, and accepts another', async () => {
    const inferred = await importColumn('drainageAcres', ['1,250']);
    const stated = await importColumn('drainageAcres', ['1,250'], { decimalSeparator: ',' });

    expect(inferred).toMatchObject({ values: [1250], conventions: { decimalSeparator: '.' } });
    expect(stated).toMatchObject({ values: [1.25], conventions: { decimalSeparator: ',' } });
  });

  it.each(['about 2', '1,23,4', '1-2', '0x10', 'Infinity', '1e999', '#REF!', '3 parcels'])(
    'rejects the area %j',
    async (cell) => {
      const { values, rowErrors } = await importColumn('drainageAcres', [cell]);

      expect(values).toEqual([undefined]);
      expect(rowErrors).toEqual([
        { rowNumber: 2, field: 'drainageAcres', message: expect.stringContaining(cell) },
      ]);
    },
  );
});

describe('imported areas', () => {
  it('converts square feet instead of taking them for acres', async () => {
    const { values, area } = await importColumn('drainageAcres', ['68389', '43560'], {
      areaUnit: 'square_feet',
    });

    expect(values).toEqual([1.569995409, 1]);
    expect(area).toEqual({ rowCount: 2, totalAcres: 2.569995409 });
  });

  it("reads a cell's own unit instead of the column's", async () => {
    const cells = ['2 ac', '2 Acres', '21,780 sq. ft.', '1 ha', '4046.8564224 m²'];

    const { values } = await importColumn('drainageAcres', cells, { areaUnit: 'square_feet' });

    expect(values).toEqual([2, 2, 0.5, 2.471053815, 1]);
  });

  it('saves an empty, zero or negative area as unknown, with a warning', async () => {
    const { values, rowWarnings } = await importColumn('drainageAcres', ['', '0', '-9999', 'N/A']);

    expect(values).toEqual([null, null, null, null]);
    expect(rowWarnings.map(({ rowNumber, field }) => [rowNumber, field])).toEqual(
      [2, 3, 4, 5].map((rowNumber) => [rowNumber, 'drainageAcres']),
    );
  });

  it("applies the form's limit to the converted area", async () => {
    const { rowErrors } = await importColumn('drainageAcres', ['50000'], { areaUnit: 'hectares' });

    expect(rowErrors[0].message).toBe('Acres must be greater than 0 and at most 100,000.');
  });

  it.each([
    ['drainageAcres', 'acres'],
    ['Area (sq. ft.)', 'square_feet'],
    ['AREA_SF', 'square_feet'],
    ['Area [ha]', 'hectares'],
    ['Total_contributing_drainage_area', undefined],
    ['Shape_Area', undefined],
  ])('finds in the header %j the unit %j', (header, expectedUnit) => {
    expect(findHeaderUnit(header)).toBe(expectedUnit);
  });
});

describe('imported percentages', () => {
  it.each([
    [['85', '0.5'], [85, 0.5], 'percent'],
    [['85 %', '0.5%'], [85, 0.5], undefined],
    [[0.57, 1], [57, 100], 'fraction'],
  ])('reads %j as %j', async ([removalSedimentPct, removalNPct], expectedValues, expectedScale) => {
    const { importRows, listRecords } = await createImportFixture();

    const result = await importRows('bmp-types', [
      { name: 'Bioretention', removalSedimentPct, removalNPct },
    ]);

    const [bmpType] = listRecords('bmp-types');
    expect([bmpType.removalSedimentPct, bmpType.removalNPct]).toEqual(expectedValues);
    expect(result.conventions.percentScale).toBe(expectedScale);
  });
});
