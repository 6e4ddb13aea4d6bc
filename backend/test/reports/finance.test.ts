import { MARCH, backdateWrite, createAgency, pickCells } from './fixtures';

const FEBRUARY = { startDate: '2025-02-01', endDate: '2025-02-28' };

let agency;

beforeAll(async () => {
  agency = await createAgency();
});

function createCharge(resource, changes) {
  const values = { projectId: agency.project.id, type: 'Standard', ...changes };
  return agency.admin.createRecord(resource, values, backdateWrite('2025-01-01'));
}

describe('fees', () => {
  beforeAll(async () => {
    const fees = [
      { amount: '0.10', dueDate: '2025-03-05', status: 'paid', paidDate: '2025-03-01' },
      { amount: '0.20', dueDate: '2025-02-01', status: 'paid', paidDate: '2025-03-31' },
      { amount: '1250.55', dueDate: '2025-03-31' },
      { amount: '40.00', dueDate: '2025-01-15', status: 'paid', paidDate: '2025-04-01' },
      { amount: '75.00', dueDate: '2025-03-10', status: 'waived' },
      { amount: '999.00', dueDate: '2025-04-01' },
    ];
    for (const fee of fees) await createCharge('fees', fee);
  });

  it("totals to the cent what was paid in the range and owed at the range's end", async () => {
    expect((await agency.getReport('fees', MARCH)).totals).toEqual({
      amount: '1325.85',
      paidAmount: '0.30',
      dueAmount: '1290.55',
      overdueAmount: '40.00',
      waivedAmount: '75.00',
    });
  });

  it('sorts amounts by value', async () => {
    const report = await agency.getReport('fees', { ...MARCH, sort: '-amount' });

    expect(pickCells(report, 'amount')).toEqual(['1250.55', '75.00', '0.20', '0.10']);
  });
});

describe('bonds', () => {
  it('totals to the cent what is held, releasable, released and called', async () => {
    const { id: finishedId } = await agency.createProject({ status: 'stabilized' });
    const { id: unrepairedId } = await agency.createProject({ status: 'stabilized' });
    await agency.createWorkItem('2025-03-01', { projectId: unrepairedId });
    const partialRelease = { status: 'partially_released', releasedDate: '2025-03-10' };
    const bonds = [
      { amount: '1000.10', projectId: finishedId, ...partialRelease, releasedAmount: '400.05' },
      { amount: '2000.20', projectId: unrepairedId },
      { amount: '300.00', status: 'released', releasedDate: '2025-03-31' },
      { amount: '50.00', status: 'released', releasedDate: '2025-04-01' },
      { amount: '7.00', status: 'called', releasedDate: '2025-03-01' },
      { amount: '9999.00', status: 'released', releasedDate: '2025-02-28' },
    ];
    for (const bond of bonds) await createCharge('bonds', { postedDate: '2025-01-01', ...bond });

    const { totals } = await agency.getReport('bonds', MARCH);

    expect(totals).toEqual({
      amount: '3357.30',
      heldAmount: '2650.25',
      releasableAmount: '600.05',
      releasedInRangeAmount: '700.05',
      calledAmount: '7.00',
    });
  });

  // Expected: the amounts [released in, held at the end of] February, then March.
  it.each([
    [
      'a second release',
      { releasedAmount: '700.00', releasedDate: '2025-03-10' },
      [
        ['400.00', '600.00'],
        ['300.00', '300.00'],
      ],
    ],
    [
      'the final release',
      { status: 'released', releasedDate: '2025-03-10' },
      [
        ['400.00', '600.00'],
        ['600.00', '0.00'],
      ],
    ],
    [
      'a call of the balance',
      { status: 'called', releasedDate: '2025-03-10' },
      [
        ['400.00', '600.00'],
        ['0.00', '0.00'],
      ],
    ],
    [
      'a corrected date',
      { releasedDate: '2025-03-10' },
      [
        ['0.00', '1000.00'],
        ['400.00', '600.00'],
      ],
    ],
    [
      'a corrected amount',
      { releasedAmount: '450.00' },
      [
        ['450.00', '550.00'],
        ['0.00', '550.00'],
      ],
    ],
    [
      'a return to held',
      { status: 'held' },
      [
        ['0.00', '1000.00'],
        ['0.00', '1000.00'],
      ],
    ],
  ])(
    'dates each amount when a partial release is followed by %s',
    async (_description, changes, expected) => {
      const { id: projectId } = await agency.createProject();
      const { id } = await createCharge('bonds', {
        projectId,
        amount: '1000.00',
        postedDate: '2025-01-01',
        status: 'partially_released',
        releasedAmount: '400.00',
        releasedDate: '2025-02-10',
      });
      await agency.admin.updateRecord('bonds', id, changes);

      const reports = await Promise.all(
        [FEBRUARY, MARCH].map((range) => agency.getReport('bonds', { ...range, projectId })),
      );

      expect(
        reports.map(({ totals }) => [totals.releasedInRangeAmount, totals.heldAmount]),
      ).toEqual(expected);
    },
  );
});
