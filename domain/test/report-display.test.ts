import {
  describeUnfinishedPeriod,
  formatCell,
  getMonthRange,
  getReportingYear,
} from '../src/reports';

describe('getReportingYear', () => {
  it.each([
    ['2026-06-30', 7, 0, '2025-07-01', '2026-06-30'],
    ['2026-07-01', 7, 0, '2026-07-01', '2027-06-30'],
    ['2026-01-01', 1, -1, '2025-01-01', '2025-12-31'],
    ['2024-01-15', 3, 0, '2023-03-01', '2024-02-29'],
  ])(
    'from %s with start month %i and offset %i is %s to %s',
    (date, month, offset, startDate, endDate) => {
      expect(getReportingYear(date, month, offset)).toEqual({ startDate, endDate });
    },
  );
});

describe('describeUnfinishedPeriod', () => {
  const parameters = { startDate: '2026-01-01', endDate: '2026-12-31' };

  it.each(['annual-summary', 'load-credits'] as const)(
    'warns about %s before its last day',
    (reportType) => {
      expect(describeUnfinishedPeriod({ reportType, parameters }, '2026-12-30')).toBe(
        'The period runs until Dec 31, 2026. These figures include only what was recorded by Dec 30, 2026.',
      );
    },
  );

  it('is silent on the last day', () => {
    expect(
      describeUnfinishedPeriod({ reportType: 'annual-summary', parameters }, '2026-12-31'),
    ).toBeNull();
  });

  it.each(['inspection-workload', 'maintenance-due'] as const)(
    'is silent for %s, which does not look back',
    (reportType) => {
      expect(describeUnfinishedPeriod({ reportType, parameters }, '2026-06-01')).toBeNull();
    },
  );
});

describe('getMonthRange', () => {
  it('crosses the start of a year', () => {
    expect(getMonthRange('2026-01-31', -1)).toEqual({
      startDate: '2025-12-01',
      endDate: '2025-12-31',
    });
  });
});

describe('formatCell', () => {
  it.each([
    ['load', 1360, '1,360.0'],
    ['load', -1421.5, '-1,421.5'],
    ['load', null, '—'],
    ['credit', 1.05, '1.1'],
    ['count', 0, '0'],
    ['number', 1.569995408631772, '1.57'],
    ['amount', '1250.50', '$1,250.50'],
    ['percent', 75, '75%'],
    ['date', '2026-03-01', 'Mar 1, 2026'],
    ['month', '2026-03', 'Mar 2026'],
    ['status', 'needs_maintenance', 'Needs maintenance'],
    ['boolean', false, 'No'],
  ])('formats the %s %j as %j', (kind: any, value, expected) => {
    expect(formatCell({ key: 'value', label: 'Value', kind }, { value })).toBe(expected);
  });
});
