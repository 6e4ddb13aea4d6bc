import fc from 'fast-check';
import { explainCredit } from '../src/bmps';
import { calculateCreditsAtRisk, createDrainageNetwork } from '../src/credits';
import { roundLoadLb } from '../src/loads';
import { FACTORS, bmpsArbitrary, createBmp } from './drainage-fixtures';

const TODAY = '2026-06-15';
const cell = createBmp('cell', { downstreamBmpId: 'pond' });
const pond = createBmp('pond', { bmpTypeId: 'pond', drainageAcres: 10 });

it('shows the upstream credit in the formula of a downstream BMP', () => {
  const { lines, upstreamBmps } = explainCredit('pond', [cell, pond], FACTORS, TODAY);

  expect(lines[0]).toEqual({
    label: 'Sediment',
    creditLb: 3984,
    creditAtRiskLb: 3984,
    formula: '(8,000.0 generated − 1,360.0 removed upstream) × 60%',
  });
  expect(upstreamBmps).toEqual([{ id: 'cell', name: 'cell', drainageAcres: 2 }]);
});

it('puts only part of an upstream credit at risk', () => {
  const { lines, downstreamBmp } = explainCredit('cell', [cell, pond], FACTORS, TODAY);

  expect(lines[0]).toMatchObject({ creditLb: 1360, creditAtRiskLb: 544, formula: null });
  expect(downstreamBmp.id).toBe('pond');
});

it('warns when the BMPs upstream drain more than the BMP itself', () => {
  const { warning, lines } = explainCredit(
    'pond',
    [cell, { ...pond, drainageAcres: 1 }],
    FACTORS,
    TODAY,
  );

  expect(warning).toBe(
    "The BMPs upstream drain 2 ac, more than this BMP's 1 ac. Its drainage area should include theirs.",
  );
  expect(lines[0]).toMatchObject({
    creditLb: 0,
    formula: '1,360.0 removed upstream leaves nothing of 800.0 generated',
  });
});

it.each([
  [{ status: 'planned' }, 'A planned BMP earns credit once it is installed.'],
  [{ status: 'removed' }, 'A removed BMP earns no credit.'],
  [{ installDate: '2026-07-01' }, 'Credit starts on the install date, Jul 1, 2026.'],
])('says why a BMP with %j has no credit', (fields, summary) => {
  expect(explainCredit('bmp', [createBmp('bmp', fields)], FACTORS, TODAY)).toMatchObject({
    lines: [],
    summary,
  });
});

it("finds the same credit at risk from a BMP's series as from the whole network", () => {
  fc.assert(
    fc.property(bmpsArbitrary, (bmps) => {
      const risksByBmpId = calculateCreditsAtRisk(createDrainageNetwork(bmps, FACTORS), TODAY);
      for (const [id, riskLb] of risksByBmpId) {
        expect(explainCredit(id, bmps, FACTORS, TODAY).lines[0].creditAtRiskLb).toBe(
          roundLoadLb(riskLb.sediment),
        );
      }
    }),
    { seed: 4 },
  );
});
