import { createImportFixture } from './harness';

describe('matching rows to records', () => {
  it('changes nothing when the same rows are imported again', async () => {
    const { importBmps } = await createImportFixture();
    const rows = [
      { externalId: 'A', drainageAcres: '2', downstreamBmpId: 'B' },
      { externalId: 'B', status: 'Installed', removedDate: '2017-03-01' },
      { name: 'No external ID', status: 'Removed' },
    ];
    await importBmps(rows);

    expect(await importBmps(rows)).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 3,
    });
  });

  it('updates a corrected row in place', async () => {
    const { importBmps, getBmp } = await createImportFixture();
    await importBmps([
      { externalId: 'A', name: 'Pnod' },
      { externalId: 'B', name: 'Swale' },
    ]);
    const { id } = getBmp('A');

    const result = await importBmps([
      { externalId: ' A ', name: 'Pond' },
      { externalId: 'B', name: 'Swale' },
    ]);

    expect(result).toMatchObject({ createdCount: 0, updatedCount: 1, unchangedCount: 1 });
    expect(result.updatedFieldCounts).toEqual({ name: 1 });
    expect(getBmp('A')).toMatchObject({ id, name: 'Pond' });
  });

  it('matches by id before the external ID', async () => {
    const { importBmps, getBmp } = await createImportFixture();
    await importBmps([{ externalId: 'A' }]);
    const { id } = getBmp('A');

    await importBmps([{ id, externalId: 'Renumbered' }]);

    expect(getBmp('Renumbered').id).toBe(id);
  });

  it('keeps apart BMPs that share a name but not an external ID', async () => {
    const { importBmps } = await createImportFixture();

    const result = await importBmps(
      ['A', 'B', ''].map((externalId) => ({ externalId, name: 'Pond' })),
    );

    expect(result.createdCount).toBe(3);
  });

  it('gives a new external ID to the BMP of that name that has none', async () => {
    const { importBmps } = await createImportFixture();
    await importBmps([{ name: 'Pond' }]);

    const result = await importBmps(['A', 'B'].map((externalId) => ({ externalId, name: 'Pond' })));

    expect(result).toMatchObject({ updatedCount: 1, createdCount: 1 });
  });

  it('rejects a name that matches several BMPs', async () => {
    const { importBmps } = await createImportFixture();
    await importBmps(['A', 'B'].map((externalId) => ({ externalId, name: 'Pond' })));

    const { rowErrors } = await importBmps([{ name: 'Pond', notes: 'Dredged' }]);

    expect(rowErrors[0].message).toContain('2 BMPs have this name and project');
  });

  it('saves the first of two rows with one key and rejects the second', async () => {
    const { importRows } = await createImportFixture();

    const result = await importRows('projects', [{ permitNo: 'fy18-1' }, { permitNo: 'FY18-1' }]);

    expect(result.createdCount).toBe(1);
    expect(result.rowErrors).toEqual([
      { rowNumber: 3, field: 'permitNo', message: 'Row 2 has the same permit number.' },
    ]);
  });

  it('matches a contact by email, or else by name and organization', async () => {
    const { importRows, listRecords, project } = await createImportFixture();
    await importRows('contacts', [
      { name: 'Ana', email: 'ana@example.com', projectIds: 'SW-1' },
      { name: 'Bo', organization: 'Acme' },
    ]);

    await importRows('contacts', [
      { name: 'Ana Ruiz', email: 'ANA@example.com' },
      { name: 'Bo', organization: 'Acme', phone: '555' },
    ]);

    expect(listRecords('contacts')).toMatchObject([
      { name: 'Ana Ruiz', projectIds: [project.id] },
      { name: 'Bo', phone: '555' },
    ]);
  });
});

describe('values that staff entered after an import', () => {
  async function importAfterEdit(options) {
    const { importBmps, getBmp, updateRecord } = await createImportFixture();
    const rows = [{ externalId: 'A', name: '', drainageAcres: '0', notes: '' }];
    const defaultValues = { landUse: 'Residential', status: 'installed' };
    await importBmps(rows, { defaultValues });
    await updateRecord('bmps', getBmp('A').id, {
      name: 'Pond',
      drainageAcres: 2,
      notes: 'Gate code',
      landUse: 'Forest',
      status: 'planned',
    });
    return { ...(await importBmps(rows, { defaultValues, ...options })), bmp: getBmp('A') };
  }

  it('survive the empty cells and defaults of a repeated import', async () => {
    expect((await importAfterEdit({})).unchangedCount).toBe(1);
  });

  it('are erased by empty cells with clearEmptyFields', async () => {
    const { bmp } = await importAfterEdit({ clearEmptyFields: true });

    expect(bmp).toMatchObject({ name: 'Pond', drainageAcres: null, notes: '', landUse: 'Forest' });
  });
});
