import { formatLoadChange, listChangeNotes, previewFactorChange } from '../src/load-factors';
import { BMP_TYPES, LOADING_RATES, createBmp } from './drainage-fixtures';

const inputs = {
  today: '2026-06-15',
  bmpTypes: BMP_TYPES,
  loadingRates: LOADING_RATES,
  bmps: [
    createBmp('cell', { downstreamBmpId: 'pond', lastInspectedDate: '2026-01-01' }),
    createBmp('pond', { bmpTypeId: 'pond', drainageAcres: 10 }),
    createBmp('separate-pond', { bmpTypeId: 'pond', drainageAcres: 1 }),
    createBmp('orchard-pond', { bmpTypeId: 'pond', drainageAcres: 5, landUse: 'Orchard' }),
  ],
};

function previewTypeChange(changes) {
  return previewFactorChange(inputs, {
    resource: 'bmp-types',
    id: 'bio',
    values: { ...BMP_TYPES[0], ...changes },
  });
}

function previewRateChange(id, changes) {
  return previewFactorChange(inputs, {
    resource: 'loading-rates',
    id,
    values: { ...LOADING_RATES[0], ...changes },
  });
}

it('offsets a lower efficiency by what the downstream BMP then removes', () => {
  const preview = previewTypeChange({ removalSedimentPct: 50 });

  expect(preview.affectedBmpCount).toBe(1);
  // Before: 1,360 + 60% × 6,640 + 480. After: 800 + 60% × 7,200 + 480.
  expect(preview.totals[0]).toEqual({
    label: 'Sediment',
    beforeLb: 5824,
    afterLb: 5600,
    changeLb: -224,
  });
});

it('scales the total with a changed rate', () => {
  const preview = previewRateChange('residential', { sedimentLbAcYr: 400 });

  expect(preview.affectedBmpCount).toBe(3);
  expect(preview.totals.map(({ changeLb }) => changeLb)).toEqual([-2912, 0, 0]);
});

it('leaves the totals unchanged when a land use is renamed', () => {
  const preview = previewRateChange('residential', { landUse: 'Housing' });

  expect(preview.totals.map(({ changeLb }) => changeLb)).toEqual([0, 0, 0]);
});

it('credits the BMPs whose land use gets its first rate', () => {
  const preview = previewRateChange(undefined, { landUse: 'orchard', sedimentLbAcYr: 100 });

  expect(preview.totals[0].changeLb).toBe(300);
  expect(listChangeNotes(preview)).toContain('1 fewer BMP will have an unknown credit.');
});

it('counts the BMPs that a shorter default interval makes overdue', () => {
  const preview = previewTypeChange({ defaultMaintenanceIntervalDays: 90 });

  expect(listChangeNotes(preview)).toContain('1 more BMP will be overdue for inspection.');
});

it.each([
  [1360, '+1,360.0'],
  [-9.55, '−9.6'],
  [-0.01, '0.0'],
])('formats a change of %d as %s', (changeLb, expected) => {
  expect(formatLoadChange(changeLb)).toBe(expected);
});
