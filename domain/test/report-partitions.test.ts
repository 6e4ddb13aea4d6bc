import fc from 'fast-check';
import { calculateCredits, createDrainageNetwork } from '../src/credits';
import { toDecimal } from '../src/loads';
import {
  calculateBmpLoads,
  calculateLoadChanges,
  calculateLoadCredits,
  calculateMaintenanceDue,
  calculateTargetProgress,
} from '../src/reports';
import { BMP_TYPES, FACTORS, LOADING_RATES, bmpsArbitrary } from './drainage-fixtures';

const DATE = '2026-06-30';
const CONTEXT: any = {
  parameters: { startDate: DATE, endDate: DATE, groupBy: 'bmp' },
  settings: { dueSoonDays: 7 },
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
    calculateLoadChanges({ inventory: filed, date: DATE }, inventory, CONTEXT),
  ];
}

const inventoryBmpsArbitrary = bmpsArbitrary.map((bmps) =>
  bmps.map((bmp, index) => ({ ...bmp, projectName: 'Mill Creek', openWorkItemCount: index % 2 })),
);

describe('reports that are calculated by partition', () => {
  it('list the credits of the whole network, in the order of the inventory', () => {
    const property = fc.property(inventoryBmpsArbitrary, (bmps) => {
      const credits = calculateCredits(createDrainageNetwork(bmps, FACTORS), DATE);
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
});
