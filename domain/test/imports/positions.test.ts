import { createImportFixture, importColumn } from './harness';

const SQUARE = [
  [
    [-77, 38],
    [-76.999, 38],
    [-76.999, 38.001],
    [-77, 38.001],
    [-77, 38],
  ],
];

async function importPosition(latitude, longitude) {
  const { importBmps, getBmp } = await createImportFixture();
  const result = await importBmps([{ externalId: 'A', latitude, longitude }]);
  return { ...result, location: getBmp('A').location };
}

describe('imported positions', () => {
  it.each([
    ['38.875', '-77.125'],
    ['38,875', '−77,125'],
    ['38.875', '(77.125)'],
    ['38.875', '77.125-'],
    [`38°52'30"N`, '77.125 W'],
  ])('reads %j and %j', async (latitude, longitude) => {
    expect((await importPosition(latitude, longitude)).location).toEqual({
      type: 'Point',
      coordinates: [-77.125, 38.875],
    });
  });

  it.each([
    ['399899.71', '-77.0', 'latitude', 'WGS84'],
    ['137,204.5', '398,110.2', 'latitude', 'WGS84'],
    ['38.9', '-277', 'longitude', 'outside the range'],
    ['0', '0', 'latitude', '0, 0'],
    ['38.9', '', 'longitude', 'no longitude'],
    ['north', '-77', 'latitude', '"north"'],
  ])('saves the row without the position %j, %j', async (latitude, longitude, field, text) => {
    const { location, rowWarnings } = await importPosition(latitude, longitude);

    expect(location).toBeNull();
    expect(rowWarnings).toEqual([{ rowNumber: 2, field, message: expect.stringContaining(text) }]);
  });

  it('keeps the stored position when the new one is impossible', async () => {
    const { importBmps, getBmp } = await createImportFixture();
    await importBmps([{ externalId: 'A', latitude: 38.9, longitude: -77 }]);

    await importBmps([{ externalId: 'A', latitude: 389, longitude: -77 }], {
      clearEmptyFields: true,
    });

    expect(getBmp('A').location.coordinates).toEqual([-77, 38.9]);
  });

  it('lists a position that is far from the others', async () => {
    const { importBmps } = await createImportFixture();
    const rows = [-77.01, -81.53, -76.95].map((longitude) => ({
      name: `At ${longitude}`,
      latitude: 38.9,
      longitude,
    }));

    expect(await importBmps(rows)).toMatchObject({ createdCount: 3, outlierRowNumbers: [3] });
  });
});

describe('imported shapes', () => {
  it('reads a polygon, a MultiPoint of one point, and an empty MultiPoint', async () => {
    const polygon = { type: 'Polygon', coordinates: SQUARE };
    const shapes = [
      polygon,
      { type: 'MultiPoint', coordinates: [[-77, 38]] },
      { type: 'MultiPoint', coordinates: [] },
    ];

    const { values, rowWarnings } = await importColumn(
      'location',
      shapes.map((shape) => JSON.stringify(shape)),
    );

    expect(values).toEqual([polygon, { type: 'Point', coordinates: [-77, 38] }, null]);
    expect(rowWarnings).toEqual([]);
  });

  it.each([
    [{ type: 'Point', coordinates: [1158000, 703000] }, 'WGS84'],
    [{ type: 'LineString', coordinates: SQUARE[0] }, 'Point, Polygon or MultiPolygon'],
  ])('saves the row without the shape %j', async (shape, text) => {
    const { values, rowWarnings } = await importColumn('location', [JSON.stringify(shape)]);

    expect(values).toEqual([null]);
    expect(rowWarnings[0].message).toContain(text);
  });

  it("makes a project's point its pin, and its polygon its boundary", async () => {
    const { importRows, listRecords } = await createImportFixture();

    await importRows('projects', [
      { permitNo: 'P-1', boundary: '{"type":"Point","coordinates":[-77,38]}' },
      { permitNo: 'P-2', boundary: JSON.stringify({ type: 'Polygon', coordinates: SQUARE }) },
    ]);

    expect(listRecords('projects').slice(1)).toMatchObject([
      { location: { coordinates: [-77, 38] }, boundary: null },
      { location: null, boundaryAcres: expect.closeTo(2.409) },
    ]);
  });
});
