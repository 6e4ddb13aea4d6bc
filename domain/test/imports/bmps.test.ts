import { createImportFixture, importColumn } from './harness';

describe('imported BMPs', () => {
  it.each([
    ['Active', 'installed'],
    ['Existing', 'installed'],
    ['In service', 'installed'],
    ['Operational', 'installed'],
    ['Constructed', 'installed'],
    ['As-built', 'installed'],
    ['Demolished', 'removed'],
  ])('reads the status "%s" as %s', async (text, expectedStatus) => {
    expect((await importColumn('status', [text])).values).toEqual([expectedStatus]);
  });

  it.each(['Inactive', 'Abandoned'])('rejects the ambiguous status "%s"', async (text) => {
    expect((await importColumn('status', [text])).rejectedCount).toBe(1);
  });

  it.each([
    [{}, 'installed'],
    [{ installDate: '2020-01-01' }, 'installed'],
    [{ installDate: '2030-01-01' }, 'planned'],
    [{ installDate: '2010-01-01', removedDate: '2017-03-01' }, 'removed'],
    [{ installDate: '2010-01-01', removedDate: '2030-01-01' }, 'installed'],
    [{ installDate: '2020-01-01', status: ' PLANNED ' }, 'planned'],
    [{ status: 'Needs maintenance' }, 'installed'],
  ])('give %j the status %s', async (row, expectedStatus) => {
    const { importBmps, getBmp } = await createImportFixture();

    await importBmps([{ externalId: 'A', ...row }]);

    expect(getBmp('A').status).toBe(expectedStatus);
  });

  it('take the external ID for a missing name, and keep line breaks only in notes', async () => {
    const { importBmps, listRecords } = await createImportFixture();

    await importBmps([
      { externalId: 'A' },
      { name: 'Community\r\nHealth\r\n', notes: 'One\r\nTwo' },
    ]);

    expect(listRecords('bmps')).toMatchObject([
      { name: 'A' },
      { name: 'Community Health', notes: 'One\nTwo' },
    ]);
  });

  it('count an imported date as the last inspection', async () => {
    const { importBmps, getBmp } = await createImportFixture();

    await importBmps([{ externalId: 'A', importedLastInspectionDate: '9/23/2021' }]);

    expect(getBmp('A').lastInspectedDate).toBe('2021-09-23');
  });

  it("translate the file's words with valueMappings, in any letter case", async () => {
    const { importBmps, getBmp, bmpType } = await createImportFixture();
    const valueMappings = {
      bmpTypeName: { 10: 'bioretention' },
      status: { 'In design': 'planned' },
      landUse: { R1: 'residential' },
    };

    await importBmps([{ externalId: 'A', bmpTypeName: 10, status: 'IN DESIGN', landUse: 'r1' }], {
      valueMappings,
    });

    expect(getBmp('A')).toMatchObject({
      bmpTypeId: bmpType.id,
      status: 'planned',
      landUse: 'Residential',
    });
  });

  it('report every unusable cell of a row, and do not fall back to a default', async () => {
    const { importBmps } = await createImportFixture();

    const result = await importBmps([
      { name: 'A', bmpTypeName: 'Moat', permitNo: 'SW-9', status: 'Wet' },
      { name: 'B' },
    ]);

    expect(result).toMatchObject({ createdCount: 1, rejectedCount: 1 });
    expect(result.rowErrors).toEqual([
      {
        rowNumber: 2,
        field: 'status',
        message: '"Wet" is not one of Planned, Installed, Removed.',
      },
      { rowNumber: 2, field: 'bmpTypeName', message: 'No BMP type matches "Moat".' },
      { rowNumber: 2, field: 'permitNo', message: 'No project matches "SW-9".' },
    ]);
  });

  it('keep a land use that has no loading rate, with a warning', async () => {
    const { importBmps, getBmp } = await createImportFixture();

    const { rowWarnings } = await importBmps([{ externalId: 'A', landUse: 'Orchard' }]);

    expect(getBmp('A').landUse).toBe('Orchard');
    expect(rowWarnings[0].message).toContain('Loads stay unknown');
  });

  it('create each missing type once, with unknown efficiencies', async () => {
    const { importBmps, listRecords } = await createImportFixture();

    const result = await importBmps(
      [
        { name: 'A', bmpTypeName: 'Green roof' },
        { name: 'B', bmpTypeName: 'GREEN  ROOF.' },
      ],
      { createMissing: ['bmpTypeName'] },
    );

    expect(result).toMatchObject({
      createdCount: 2,
      createdValues: { bmpTypeName: ['Green roof'] },
    });
    expect(listRecords('bmp-types').slice(1)).toMatchObject([
      { name: 'Green roof', removalNPct: null },
    ]);
  });

  it('do not let a reviewer create a type', async () => {
    const { importBmps, reviewer } = await createImportFixture();

    const { rowErrors } = await importBmps([{ name: 'A', bmpTypeName: 'Moat' }], {
      createMissing: ['bmpTypeName'],
      user: reviewer,
    });

    expect(rowErrors[0].message).toBe('"Moat" is new. Your role cannot add this BMP type.');
  });
});

describe('imported downstream links', () => {
  const createRows = (links) =>
    Object.entries(links).map(([externalId, downstreamBmpId]) => ({ externalId, downstreamBmpId }));

  it('reach a BMP that comes later in the file', async () => {
    const { importBmps, getBmp } = await createImportFixture();

    const result = await importBmps(createRows({ A: 'B', B: '' }));

    expect(result).toMatchObject({ createdCount: 2, updatedCount: 0 });
    expect(getBmp('A').downstreamBmpId).toBe(getBmp('B').id);
  });

  it('leave out an ID that a spreadsheet turned into a date', async () => {
    const { importBmps } = await createImportFixture();

    expect(await importBmps(createRows({ A: '1/4/6667' }))).toMatchObject({
      createdCount: 1,
      rowWarnings: [
        {
          rowNumber: 2,
          field: 'downstreamBmpId',
          message: 'No BMP matches "1/4/6667". The link is left out.',
        },
      ],
    });
  });

  it('leave out the link that closes a cycle', async () => {
    const { importBmps, getBmp } = await createImportFixture();

    const { rowWarnings } = await importBmps(createRows({ A: 'B', B: 'A' }));

    expect(getBmp('B').downstreamBmpId).toBeNull();
    expect(rowWarnings).toMatchObject([
      { rowNumber: 3, message: expect.stringContaining('B → A → B') },
    ]);
  });

  it('reverse a stored chain', async () => {
    const { importBmps, getBmp } = await createImportFixture();
    await importBmps(createRows({ A: 'B', B: 'C', C: '', D: '' }));

    const { rowWarnings } = await importBmps(createRows({ C: 'B', B: 'A', A: 'D' }));

    expect(rowWarnings).toEqual([]);
    expect(getBmp('C').downstreamBmpId).toBe(getBmp('B').id);
  });
});
