import {
  buildActivityFeed,
  calculateBondBalance,
  calculateBondTotals,
  calculateFeeTotals,
  getNextRevision,
  listSetupSteps,
} from '../src/projects';

describe('getNextRevision', () => {
  it('starts at 1', () => {
    expect(getNextRevision([])).toBe(1);
  });

  it('follows the highest revision across a gap', () => {
    expect(getNextRevision([{ revision: 4 }, { revision: 1 }])).toBe(5);
  });
});

describe('calculateFeeTotals', () => {
  it('sums each status to the cent', () => {
    const totals = calculateFeeTotals([
      { status: 'due', amount: '0.10' },
      { status: 'due', amount: '0.20' },
      { status: 'paid', amount: '1250.00' },
    ]);

    expect(totals).toEqual({ due: '0.30', paid: '1250.00', waived: '0.00' });
  });
});

describe('bond amounts', () => {
  const bonds = [
    { status: 'held', amount: '1000.00', releasedAmount: null },
    { status: 'partially_released', amount: '500.00', releasedAmount: '199.99' },
    { status: 'released', amount: '70.00', releasedAmount: '20.00' },
    { status: 'called', amount: '9.00', releasedAmount: '4.00' },
  ] as const;

  it('leaves a balance only on held and partially released bonds', () => {
    expect(bonds.map(calculateBondBalance)).toEqual(['1000.00', '300.01', '0.00', '0.00']);
  });

  it('splits the posted amount into held, released and called', () => {
    expect(calculateBondTotals(bonds)).toEqual({
      held: '1300.01',
      released: '273.99',
      called: '5.00',
    });
  });
});

describe('buildActivityFeed', () => {
  it('interleaves comments and entries by creation time', () => {
    const comments: any = [{ authorId: 'ines', createdAt: '2026-06-02T09:00:00.000Z' }];
    const entries: any = [
      { kind: 'conflict', createdBy: 'ada', createdAt: '2026-06-03T09:00:00.000Z' },
      { kind: 'status_change', createdBy: 'rui', createdAt: '2026-06-01T09:00:00.000Z' },
    ];

    expect(buildActivityFeed(comments, entries)).toMatchObject([
      { kind: 'status_change', userId: 'rui' },
      { kind: 'comment', userId: 'ines' },
      { kind: 'conflict', userId: 'ada' },
    ]);
  });
});

describe('listSetupSteps', () => {
  it('does not count the administrator as invited staff', () => {
    const incompleteSteps = listSetupSteps(() => 1).filter((step) => !step.isComplete);

    expect(incompleteSteps.map((step) => step.resource)).toEqual(['users']);
  });
});
