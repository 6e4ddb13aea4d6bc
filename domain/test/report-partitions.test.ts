import fc from 'fast-check';
import { formatLoad, toDecimal } from '../src/loads';
import {
  calculateBmpLoads,
  calculateLoadChanges,
  calculateLoadCredits,
  calculateMaintenanceDue,
  calculateTargetProgress,
  selectTopRepairs,
  summarizeBmps,
} from '../src/reports';
import {
  BMP_TYPES,
  LOADING_RATES,
  bmpsArbitrary,
  calculateCredits,
  createBmp,
} from './drainage-fixtures';

const DATE = '2026-06-30';
const CONTEXT: any = {
  parameters: { startDate: DATE, endDate: DATE, groupBy: 'bmp' },
  settings: { dueSoonDays: 7, reportingYearStartMonth: 1 },
  today: DATE,
};
const TARGETS = { targetDate: null, targetSedimentLb: 5000, targetNLb: null, targetPLb: null };

function createInventory(bmps): any {
  const watersheds = [{ id: 'north', name: 'North', ...TARGETS }];
  return { bmps, bmpTypes: BMP_TYPES, loadingRates: LOADING_RATES, watersheds };
}

function calculateReports(filed, inventory) {
  return [
    calculateBmpLoads(inventory, CONTEXT),
    calculateLoadCredits(inventory, CONTEXT),
    calculateMaintenanceDue(inventory, CONTEXT),
    calculateTargetProgress(inventory, CONTEXT),
    summarizeBmps(inventory, CONTEXT.settings, DATE),
    calculateLoadChanges({ inventory: filed, date: DATE }, inventory, CONTEXT),
  ];
}

function listTopRisks(rows) {
  return ['creditAtRiskSedimentLb', 'creditAtRiskNLb', 'creditAtRiskPLb'].map((key) =>
    selectTopRepairs(rows, key).map((row) => row[key]),
  );
}

const inventoryBmpsArbitrary = bmpsArbitrary.map((bmps) =>
  bmps.map((bmp, index) => ({ ...bmp, projectName: 'Mill Creek', openWorkItemCount: index % 2 })),
);

describe('reports that are calculated by partition', () => {
  it('list the credits of the whole network, in the order of the inventory', () => {
    const property = fc.property(inventoryBmpsArbitrary, (bmps) => {
      const credits = calculateCredits(bmps, DATE);
      const roundCredit = (amount) =>
        amount === null ? null : toDecimal(amount).round(6).toNumber();
      const expected = bmps
        .filter(({ id }) => credits.has(id))
        .map(({ id }) => [id, roundCredit(credits.get(id).sediment)]);

      const { rows } = calculateLoadCredits(createInventory(bmps), CONTEXT);

      expect(rows.map((row) => [row.bmpId, row.creditSedimentLb])).toEqual(expected);
    });
    fc.assert(property, { seed: 4 });
  });

  it('equal a calculation that reuses nothing, after each of a sequence of writes', () => {
    const property = fc.property(
      inventoryBmpsArbitrary,
      inventoryBmpsArbitrary,
      (bmps, newBmps) => {
        const filed = createInventory(bmps);
        for (let count = 0; count <= Math.max(bmps.length, newBmps.length); count++) {
          const inventory = createInventory([...newBmps.slice(0, count), ...bmps.slice(count)]);

          const expected = calculateReports(filed, JSON.parse(JSON.stringify(inventory)));

          expect(calculateReports(filed, inventory)).toEqual(expected);
        }
      },
    );
    fc.assert(property, { seed: 5, numRuns: 40 });
  });

  it('credit a series that a changed link has formed', () => {
    const [garden, pond] = [createBmp('garden'), createBmp('pond', { bmpTypeId: 'pond' })];
    calculateLoadCredits(createInventory([garden, pond]), CONTEXT);

    const inventory = createInventory([{ ...garden, downstreamBmpId: 'pond' }, pond]);

    expect(calculateLoadCredits(inventory, CONTEXT).totals.creditSedimentLb).toBe(1504);
  });

  it('give the dashboard the largest risks of maintenance-due', () => {
    const networksArbitrary = fc.array(inventoryBmpsArbitrary, { minLength: 8, maxLength: 20 });
    const property = fc.property(networksArbitrary, (networks) => {
      const bmps = networks.flatMap((network, index) =>
        network.map((bmp) => ({
          ...bmp,
          id: `${bmp.id}-${index}`,
          downstreamBmpId: bmp.downstreamBmpId && `${bmp.downstreamBmpId}-${index}`,
        })),
      );
      const { rows } = calculateMaintenanceDue(createInventory(bmps), CONTEXT);

      const { repairs } = summarizeBmps(createInventory(bmps), CONTEXT.settings, DATE);

      expect(listTopRisks(repairs)).toEqual(listTopRisks(rows));
    });
    fc.assert(property, { seed: 6, numRuns: 50 });
  });
});

describe('a credit with six decimals', () => {
  it.each([
    [1.2499996, '1.2'],
    [1.25, '1.3'],
    [1.2500004, '1.3'],
  ])('displays %p lb as %s', (sedimentLbAcYr, expected) => {
    const inventory = {
      ...createInventory([createBmp('garden', { drainageAcres: 1 })]),
      bmpTypes: [{ ...BMP_TYPES[0], removalSedimentPct: 100 }],
      loadingRates: [{ ...LOADING_RATES[0], sedimentLbAcYr }],
    };

    const { totals } = calculateLoadCredits(inventory, CONTEXT);

    expect(formatLoad(Number(totals.creditSedimentLb))).toBe(expected);
  });
});
