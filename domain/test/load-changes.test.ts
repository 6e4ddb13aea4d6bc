import Big from 'big.js';
import fc from 'fast-check';
import { calculateLoadChanges, calculateLoadCredits } from '../src/reports';
import { BMP_TYPES, LOADING_RATES, bmpsArbitrary, createBmp } from './drainage-fixtures';

const DATE = '2026-06-30';

function createInventory(bmps, factors = {}) {
  return { bmps, bmpTypes: BMP_TYPES, loadingRates: LOADING_RATES, watersheds: [], ...factors };
}

function compareInventories(filed, current, filters = {}): any {
  const context: any = { parameters: { endDate: DATE, groupBy: 'cause', ...filters } };
  return calculateLoadChanges({ inventory: filed, date: DATE }, current, context);
}

function getSedimentChanges(filed, current, filters?) {
  const rows = compareInventories(filed, current, filters).rows.filter((row) => row.bmpCount > 0);
  return Object.fromEntries(rows.map((row) => [row.cause, row.changeSedimentLb]));
}

/** The credit formula, by recursion and in floating point. */
function calculateExpectedSediment({ bmps, bmpTypes, loadingRates }, watershedId) {
  const sumUpstream = ({ id }) =>
    bmps
      .filter((bmp) => bmp.downstreamBmpId === id)
      .reduce((sum, bmp) => sum + getCredit(bmp) + sumUpstream(bmp), 0);
  function getCredit(bmp) {
    if (bmp.status !== 'installed' || !bmp.landUse) return 0;
    const percent = bmpTypes.find(({ id }) => id === bmp.bmpTypeId).removalSedimentPct;
    const generatedLb = bmp.drainageAcres * loadingRates[0].sedimentLbAcYr;
    return (percent / 100) * Math.max(0, generatedLb - sumUpstream(bmp));
  }
  return bmps
    .filter((bmp) => !watershedId || bmp.watershedId === watershedId)
    .reduce((sum, bmp) => sum + getCredit(bmp), 0);
}

const inventoryArbitrary = fc
  .tuple(bmpsArbitrary, fc.constantFrom(800, 733.37), fc.constantFrom(85, 72.5))
  .map(([bmps, sedimentLbAcYr, removalSedimentPct]) =>
    createInventory(bmps, {
      loadingRates: [{ ...LOADING_RATES[0], sedimentLbAcYr }],
      bmpTypes: [{ ...BMP_TYPES[0], removalSedimentPct }, BMP_TYPES[1]],
    }),
  );

describe('calculateLoadChanges', () => {
  const forestRate = { ...LOADING_RATES[0], id: 'forest', landUse: 'Woods', sedimentLbAcYr: 100 };
  const factorsWithForest = { loadingRates: [...LOADING_RATES, forestRate] };

  it('has parts that add up exactly from the filed total to the current one', () => {
    const watershedArbitrary = fc.constantFrom(undefined, 'north');
    const property = fc.property(
      inventoryArbitrary,
      inventoryArbitrary,
      watershedArbitrary,
      (filed, current, watershedId) => {
        const { rows, totals } = compareInventories(filed, current, { watershedId });

        const sumLb = rows.reduce(
          (sum, row) => sum.plus(row.changeSedimentLb),
          new Big(totals.filedSedimentLb),
        );
        const getError = (totalLb, inventory) =>
          Math.abs(totalLb - calculateExpectedSediment(inventory, watershedId));
        expect(sumLb.toNumber()).toBe(totals.currentSedimentLb);
        expect(getError(totals.filedSedimentLb, filed)).toBeLessThan(0.0501);
        expect(getError(totals.currentSedimentLb, current)).toBeLessThan(0.0501);
      },
    );
    fc.assert(property, { seed: 3, numRuns: 300 });
  });

  it('gives the filed total when only one BMP has changed or was deleted', () => {
    const changeArbitrary = fc.constantFrom(
      null,
      { drainageAcres: 0.25 },
      { downstreamBmpId: null },
      { status: 'removed' },
      { landUse: null },
    );
    const property = fc.property(
      inventoryArbitrary,
      fc.nat(),
      changeArbitrary,
      (filed, index, change) => {
        const changedBmp = filed.bmps[index % filed.bmps.length];
        const otherBmps = filed.bmps.filter((bmp) => bmp !== changedBmp);
        const bmps =
          changedBmp && change ? [...otherBmps, { ...changedBmp, ...change }] : otherBmps;

        const { totals } = compareInventories(filed, { ...filed, bmps });

        const expected = calculateExpectedSediment(filed, undefined);
        expect(Math.abs(totals.filedSedimentLb - expected)).toBeLessThan(0.0501);
      },
    );
    fc.assert(property, { seed: 4, numRuns: 200 });
  });

  it('notes the unknown credits that load-credits notes', () => {
    const property = fc.property(inventoryArbitrary, inventoryArbitrary, (filed, current) => {
      const context: any = { parameters: { endDate: DATE, groupBy: 'bmp' } };

      const [, ...notes] = compareInventories(filed, current).notes;

      expect(notes).toEqual(calculateLoadCredits(current, context).notes);
    });
    fc.assert(property, { seed: 5, numRuns: 200 });
  });

  it('counts a new BMP on a new land use as added', () => {
    const current = createInventory([createBmp('new', { landUse: 'Woods' })], factorsWithForest);

    expect(getSedimentChanges(createInventory([]), current)).toEqual({ added: 170 });
  });

  it('counts a first rate for a filed land use as a change of rates', () => {
    const bmps = [createBmp('old', { landUse: 'Woods' })];

    const changes = getSedimentChanges(
      createInventory(bmps),
      createInventory(bmps, factorsWithForest),
    );

    expect(changes).toEqual({ rates_changed: 170 });
  });

  it('counts a corrected BMP type as a change of efficiency', () => {
    const current = createInventory([createBmp('old', { bmpTypeId: 'pond' })]);

    const changes = getSedimentChanges(createInventory([createBmp('old')]), current);

    expect(changes).toEqual({ efficiencies_changed: -400 });
  });

  it('counts a BMP that left the filtered watershed as removed', () => {
    const filed = createInventory([createBmp('old', { watershedId: 'north' })]);
    const current = createInventory([createBmp('old', { watershedId: 'south' })]);

    expect(getSedimentChanges(filed, current, { watershedId: 'north' })).toEqual({
      removed: -1360,
    });
  });
});
