import fc from 'fast-check';
import { POLLUTANTS } from '../src/loads';
import { calculateTargetProgress, getCellTarget, getPollutantKey } from '../src/reports';
import { BMP_TYPES, LOADING_RATES, bmpsArbitrary, createBmp } from './drainage-fixtures';

const TODAY = '2026-06-30';
const TARGETS = { targetDate: null, targetSedimentLb: null, targetNLb: null, targetPLb: null };
const WATERSHEDS = ['north', 'south'].map((id) => ({ id, name: id, ...TARGETS }));

function runReport(bmps, query): any {
  const inventory: any = {
    bmps,
    bmpTypes: BMP_TYPES,
    loadingRates: LOADING_RATES,
    watersheds: WATERSHEDS,
  };
  const parameters = { endDate: TODAY, groupBy: 'watershed', ...query };
  const data = calculateTargetProgress(inventory, { parameters, today: TODAY } as any);
  return { reportType: 'target-progress', parameters, ...data };
}

/** Follows the link of the north watershed's sediment at risk. */
function openAtRiskFigure(bmps, query = {}) {
  const report = runReport(bmps, query);
  const [row] = report.rows;
  const { rows, totals } = runReport(bmps, getCellTarget(report, row, 'atRiskLb').query);
  return {
    figure: row.atRiskLb,
    parts: rows.map(({ bmpName, atRiskSedimentLb }) => [bmpName, atRiskSedimentLb]),
    total: totals.atRiskSedimentLb,
  };
}

/** A flagged garden that removes 1,360 lb/yr, into a pond that would catch 60% of them. */
function createSeries({ garden = {}, pond = {} } = {}) {
  const watershedId = 'north';
  return [
    createBmp('garden', { watershedId, downstreamBmpId: 'pond', openWorkItemCount: 1, ...garden }),
    createBmp('pond', { watershedId, bmpTypeId: 'pond', drainageAcres: 10, ...pond }),
  ];
}

describe('the list behind "At risk"', () => {
  it('subtracts what a BMP downstream would catch', () => {
    expect(openAtRiskFigure(createSeries())).toEqual({
      figure: 544,
      parts: [
        ['garden', 1360],
        ['pond', -816],
      ],
      total: 544,
    });
  });

  it('leaves out a BMP downstream that belongs to another watershed', () => {
    const bmps = createSeries({ pond: { watershedId: 'south' } });

    expect(openAtRiskFigure(bmps)).toEqual({
      figure: 1360,
      parts: [['garden', 1360]],
      total: 1360,
    });
  });

  it('leaves out a flagged BMP that was installed after the end date', () => {
    const bmps = createSeries({ pond: { installDate: '2026-01-01', openWorkItemCount: 1 } });

    expect(openAtRiskFigure(bmps, { endDate: '2025-12-31' })).toEqual({
      figure: 1360,
      parts: [['garden', 1360]],
      total: 1360,
    });
  });

  it('rounds a total of 680.0499999… down, as the figure does', () => {
    const bmps = createSeries({ garden: { drainageAcres: 1.0000735294, downstreamBmpId: null } });

    expect(openAtRiskFigure(bmps)).toMatchObject({ figure: 680, total: 680 });
  });
});

const dateArbitrary = fc.constantFrom('2024-06-30', '2025-06-30', TODAY, '2027-06-30');

const historyArbitrary = fc.record({
  watershedId: fc.constantFrom('north', 'south', null),
  installDate: fc.option(dateArbitrary),
  removedDate: fc.oneof(fc.constant(null), fc.constant(null), dateArbitrary),
  maintenanceIntervalDays: fc.constantFrom(null, 365),
  openWorkItemCount: fc.constantFrom(0, 1),
});

const datedBmpsArbitrary = bmpsArbitrary.chain((bmps) =>
  fc.tuple(...bmps.map((bmp) => historyArbitrary.map((history) => ({ ...bmp, ...history })))),
);

describe.each(['atRisk', 'planned'])('the %s figure of a watershed', (prefix) => {
  /** Calls `checkList` for each linked figure of many inventories and end dates. */
  function checkEveryFigure(checkList) {
    const property = fc.property(datedBmpsArbitrary, dateArbitrary, (bmps, endDate) => {
      const report = runReport(bmps, { endDate });
      const figureKey = `${prefix}Lb`;
      for (const row of report.rows.filter((row) => row[figureKey])) {
        const pollutant = POLLUTANTS.find(({ key }) => key === row.pollutant);
        const list = runReport(bmps, getCellTarget(report, row, figureKey).query);
        checkList(row[figureKey], list, getPollutantKey(prefix, pollutant));
      }
    });
    fc.assert(property, { seed: 6, numRuns: 200 });
    expect.hasAssertions();
  }

  it('equals the total of the list that it opens', () => {
    checkEveryFigure((figure, { totals }, key) => expect(totals[key]).toBe(figure));
  });

  it("is the sum of that list's rows, rounded to 0.1", () => {
    checkEveryFigure((figure, { rows }, key) => {
      const sum = rows.reduce((total, row) => total + (row[key] ?? 0), 0);
      expect(Math.abs(sum - figure)).toBeLessThan(0.0501);
    });
  });
});
