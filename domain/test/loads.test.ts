import Big from 'big.js';
import fc from 'fast-check';
import { explainDraftLoads } from '../src/bmps';
import {
  createLoadFactors,
  estimateLoads,
  explainLoads,
  formatLoad,
  toDecimal,
  toFixedPoint,
} from '../src/loads';
import { BMP_TYPES, FACTORS, LOADING_RATES, createBmp } from './drainage-fixtures';

const TURF_RATE: any = { landUse: 'Turf', sedimentLbAcYr: 200, nLbAcYr: 4, pLbAcYr: null };
const MIXED_FACTORS = createLoadFactors(BMP_TYPES, [...LOADING_RATES, TURF_RATE]);

function getLoads(fields, factors = MIXED_FACTORS) {
  return Object.values(estimateLoads(createBmp('bmp', fields), factors));
}

describe('estimateLoads', () => {
  it.each([
    [2, [800, 12, 1.6], [85, 40, 60], [1360, 9.6, 1.9]],
    [1.5, [800, 12, 1.6], [85, 40, 60], [1020, 7.2, 1.4]],
    [68_389 / 43_560, [800, 12, 1.6], [85, 40, 60], [1067.6, 7.5, 1.5]],
    // 2.8 × 1.5 × 25% is exactly 1.05, which binary floating point rounds down.
    [2.8, [1.5, 1.5, 1.5], [25, 25, 25], [1.1, 1.1, 1.1]],
    // These two are from the example workbook of the Model My Watershed BMP Spreadsheet Tool.
    [20, [2953.493390239, 4.06, 0.86], [80, 70, 75], [47_255.9, 56.8, 12.9]],
    [100, [2188.90185058, 3.08, 0.67], [85, 75, 80], [186_056.7, 231, 53.6]],
  ])(
    'estimates %d acres at rates %j and removal %j as %j',
    (drainageAcres, rates, percents, expected) => {
      const [sedimentLbAcYr, nLbAcYr, pLbAcYr] = rates;
      const [removalSedimentPct, removalNPct, removalPPct] = percents;
      const factors = createLoadFactors(
        [{ ...BMP_TYPES[0], removalSedimentPct, removalNPct, removalPPct }],
        [{ ...LOADING_RATES[0], sedimentLbAcYr, nLbAcYr, pLbAcYr }],
      );

      expect(getLoads({ drainageAcres }, factors)).toEqual(expected);
    },
  );

  it('rounds a phosphorus load of 0.048 to 0', () => {
    expect(getLoads({ drainageAcres: 0.05 })).toEqual([34, 0.2, 0]);
  });

  it.each([
    { drainageAcres: null },
    { landUse: null },
    { landUse: 'Orchard' },
    { bmpTypeId: 'absent' },
  ])('returns unknown loads for %j', (fields) => {
    expect(getLoads(fields)).toEqual([null, null, null]);
  });

  it('returns a known load of 0 for a rate of 0', () => {
    const factors = createLoadFactors(BMP_TYPES, [{ ...LOADING_RATES[0], nLbAcYr: 0 }]);

    expect(getLoads({}, factors)).toEqual([1360, 0, 1.9]);
  });

  it('matches a land use in any letter case', () => {
    expect(getLoads({ landUse: 'RESIDENTIAL' })).toEqual([1360, 9.6, 1.9]);
  });

  it('applies the main land use to the acres that the additional ones leave', () => {
    expect(getLoads({ additionalLandUses: [{ landUse: 'Turf', acres: 0.5 }] })).toEqual([
      1105,
      8,
      null,
    ]);
  });

  it('needs no main land use when the additional ones cover the area', () => {
    const additionalLandUses = [{ landUse: 'Residential', acres: 2 }];

    expect(getLoads({ landUse: null, additionalLandUses })).toEqual([1360, 9.6, 1.9]);
  });
});

describe('explainLoads', () => {
  it('gives the formula of each load', () => {
    expect(explainLoads(createBmp('bmp'), FACTORS)).toEqual({
      lines: [
        { label: 'Sediment', loadLb: 1360, formula: '2 ac × 800 lb/ac/yr × 85%' },
        { label: 'Nitrogen', loadLb: 9.6, formula: '2 ac × 12 lb/ac/yr × 40%' },
        { label: 'Phosphorus', loadLb: 1.9, formula: '2 ac × 1.6 lb/ac/yr × 60%' },
      ],
      missingInputs: [],
    });
  });

  it('has one term for each land use', () => {
    const bmp = createBmp('bmp', { additionalLandUses: [{ landUse: 'Turf', acres: 0.3 }] });

    expect(explainLoads(bmp, MIXED_FACTORS).lines[0].formula).toBe(
      '(1.7 ac × 800 lb/ac/yr + 0.3 ac × 200 lb/ac/yr) × 85%',
    );
  });

  it.each([
    [
      { drainageAcres: null, landUse: null },
      ['The drainage area is missing.', 'The land use is missing.'],
    ],
    [{ landUse: 'Orchard' }, ['The land use "Orchard" has no loading rates.']],
    [{ landUse: 'Turf' }, ['The land use "Turf" has no loading rate for phosphorus.']],
    [{ bmpTypeId: 'absent' }, ['The BMP type is missing.']],
  ])('names the missing inputs of %j', (fields, expected) => {
    expect(explainLoads(createBmp('bmp', fields), MIXED_FACTORS).missingInputs).toEqual(expected);
  });

  it('names the pollutants for which the type has no efficiency', () => {
    const factors = createLoadFactors(
      [{ ...BMP_TYPES[0], removalNPct: null, removalPPct: null }],
      LOADING_RATES,
    );

    expect(explainLoads(createBmp('bmp'), factors).missingInputs).toEqual([
      'The type "Bioretention" has no removal efficiency for nitrogen and phosphorus.',
    ]);
  });
});

describe('explainDraftLoads', () => {
  const values = {
    bmpTypeId: 'bio',
    drainageAcres: '2.',
    landUse: 'Residential',
    additionalLandUses: [],
  };

  it('reads a number that ends in its decimal point', () => {
    expect(explainDraftLoads(values, FACTORS).lines[0].loadLb).toBe(1360);
  });

  it.each([
    [{ drainageAcres: '-2' }, 'The drainage area is not a valid number of acres.'],
    [
      { additionalLandUses: [{ landUse: '', acres: '1' }] },
      'Each additional land use needs a name and its acres.',
    ],
    [
      { additionalLandUses: [{ landUse: 'Residential', acres: '3' }] },
      'The additional land uses are larger than the drainage area.',
    ],
  ])('returns unknown loads for %j', (changes, expectedReason) => {
    const { lines, missingInputs } = explainDraftLoads({ ...values, ...changes }, FACTORS);

    expect(lines.map(({ loadLb }) => loadLb)).toEqual([null, null, null]);
    expect(missingInputs).toEqual([expectedReason]);
  });
});

it.each([
  [1360, '1,360.0'],
  [0, '0.0'],
  [null, '—'],
])('formats the load %p as %s', (loadLb, expected) => {
  expect(formatLoad(loadLb)).toBe(expected);
});

it('reads a number as the decimal that it prints as', () => {
  const numberArbitrary = fc
    .tuple(fc.oneof(fc.integer(), fc.maxSafeInteger()), fc.integer({ min: -20, max: 6 }))
    .map(([digits, exponent]) => Number(`${digits}e${exponent}`));
  const property = fc.property(numberArbitrary, (value) => {
    expect(toDecimal(toFixedPoint(value)).toFixed()).toBe(new Big(value).toFixed());
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
