import fc from 'fast-check';
import {
  calculateCreditsAtRisk,
  calculateGroupCreditAtRisk,
  createDrainageNetwork,
  isInService,
  sumLoads,
} from '../src/credits';
import { toDecimal } from '../src/loads';
import {
  FACTORS,
  bmpsArbitrary,
  calculateCredits,
  consistentBmpsArbitrary,
  createBmp,
} from './drainage-fixtures';

const DATE = '2026-06-15';

const toNumber = (amount) => toDecimal(amount).toNumber();
const createNetwork = (bmps) => createDrainageNetwork(bmps, FACTORS);
const getCredits = (bmps) => calculateCredits(bmps, DATE);
const getTotals = (bmps) => sumLoads(getCredits(bmps).values());
const getSedimentTotal = (bmps) => toNumber(getTotals(bmps).totalLb.sediment);
const getSedimentAtRisk = (bmps, id) =>
  toNumber(calculateCreditsAtRisk(createNetwork(bmps), DATE).get(id).sediment);

function createSeries(pondAcres, bioretentionFields = {}) {
  return [
    createBmp('pond', { bmpTypeId: 'pond', drainageAcres: pondAcres }),
    createBmp('bioretention', { downstreamBmpId: 'pond', ...bioretentionFields }),
  ];
}

describe('isInService', () => {
  it.each([
    [{}, true],
    [{ status: 'planned', installDate: '2020-01-01' }, false],
    [{ installDate: '2026-06-15' }, true],
    [{ installDate: '2026-06-16' }, false],
    [{ status: 'removed', removedDate: '2026-06-16' }, true],
    [{ status: 'removed', removedDate: '2026-06-15' }, false],
    [{ status: 'removed' }, false],
  ])('returns for %j on 2026-06-15: %s', (fields, expected) => {
    expect(isInService(createBmp('bmp', fields), DATE)).toBe(expected);
  });
});

describe('routeLoads', () => {
  it('totals 1,504 lb for bioretention into a pond on the same 2 acres', () => {
    expect(getSedimentTotal(createSeries(2))).toBe(1504);
  });

  it('totals 5,344 lb for bioretention into a pond that drains 10 acres', () => {
    expect(getSedimentTotal(createSeries(10))).toBe(5344);
  });

  it('totals 48 lb of phosphorus for 1,000 BMPs that each round to 0', () => {
    const bmps = Array.from({ length: 1000 }, (_, index) =>
      createBmp(`bmp-${index}`, { drainageAcres: 0.05 }),
    );

    expect(toDecimal(getTotals(bmps).totalLb.phosphorus).toString()).toBe('48');
  });

  it('subtracts a credit that lies upstream of a removed BMP', () => {
    const removedBmp = createBmp('swale', { status: 'removed', downstreamBmpId: 'pond' });

    expect(getSedimentTotal([...createSeries(2, { downstreamBmpId: 'swale' }), removedBmp])).toBe(
      1504,
    );
  });

  it('keeps the downstream credit known when the upstream credit is unknown', () => {
    const { totalLb, unknownCount } = getTotals(createSeries(10, { landUse: null }));

    expect([toNumber(totalLb.sediment), unknownCount]).toEqual([4800, 1]);
  });

  it('gives no negative credit when the upstream credit exceeds the generated load', () => {
    expect(getCredits(createSeries(1)).get('pond').sediment).toBe(0n);
  });

  it('credits the BMPs of a cycle as if they were not linked', () => {
    const bmps = [
      createBmp('a', { downstreamBmpId: 'b' }),
      createBmp('b', { downstreamBmpId: 'a' }),
    ];

    expect(getSedimentTotal(bmps)).toBe(2720);
  });

  it('handles a series that is deeper than the call stack', () => {
    const bmps = Array.from({ length: 15_000 }, (_, index) =>
      createBmp(`bmp-${index}`, { downstreamBmpId: `bmp-${index + 1}` }),
    );

    expect(getSedimentTotal(bmps)).toBe(1600);
  });

  it('never credits more than a consistent network generates', () => {
    const property = fc.property(consistentBmpsArbitrary, (bmps) => {
      const outfallAcres = bmps
        .filter((bmp) => !bmp.downstreamBmpId)
        .reduce((sum, bmp) => sum + bmp.drainageAcres, 0);

      expect(getSedimentTotal(bmps)).toBeLessThanOrEqual(outfallAcres * 800);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('credit at risk', () => {
  it('is 544 lb for bioretention above a pond that drains 10 acres', () => {
    expect(getSedimentAtRisk(createSeries(10), 'bioretention')).toBe(544);
  });

  it('is the whole credit of a BMP at the outfall', () => {
    expect(getSedimentAtRisk(createSeries(10), 'pond')).toBe(3984);
  });

  it('is more for a group than the sum over its BMPs', () => {
    const bmpIds = new Set(['pond', 'bioretention']);

    const riskLb = calculateGroupCreditAtRisk(createNetwork(createSeries(10)), DATE, bmpIds);

    expect(toNumber(riskLb.sediment)).toBe(5344);
  });

  it('equals the fall in a recalculated total, also in an inconsistent network', () => {
    const property = fc.property(bmpsArbitrary, (bmps) => {
      const network = createNetwork(bmps);
      for (const [id, riskLb] of calculateCreditsAtRisk(network, DATE)) {
        const expected = calculateGroupCreditAtRisk(network, DATE, new Set([id]));
        expect(String(riskLb.sediment ?? 0)).toBe(expected.sediment.toString());
      }
    });
    fc.assert(property, { seed: 2 });
  });
});
