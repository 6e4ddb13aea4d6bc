import { createLoadFactors } from '../src/loads';
import {
  countDaysUntilSiteDue,
  countOpenWorkItemsByBmpId,
  getMaintenanceState,
} from '../src/maintenance';
import { BMP_TYPES, createBmp } from './drainage-fixtures';

const TODAY = '2026-06-15';
const factors = createLoadFactors([{ ...BMP_TYPES[0], defaultMaintenanceIntervalDays: 365 }], []);

function getState(fields, { today = TODAY, openWorkItemCount = 0 } = {}) {
  const bmp = createBmp('bmp', {
    maintenanceIntervalDays: null,
    lastInspectedDate: null,
    ...fields,
  });
  return getMaintenanceState(bmp, { factors, today, openWorkItemCount });
}

describe('getMaintenanceState', () => {
  it('does not flag a BMP on the last day of its interval', () => {
    expect(getState({ lastInspectedDate: '2025-06-15' })).toEqual({
      status: 'installed',
      maintenanceReasons: [],
    });
  });

  it('flags a BMP on the day after its interval', () => {
    expect(getState({ lastInspectedDate: '2025-06-15' }, { today: '2026-06-16' })).toEqual({
      status: 'needs_maintenance',
      maintenanceReasons: ['Inspection 1 day overdue'],
    });
  });

  it('counts from the install date when a BMP was never inspected', () => {
    expect(getState({ installDate: '2025-05-05' }).maintenanceReasons).toEqual([
      'Inspection 41 days overdue',
    ]);
  });

  it("prefers the BMP's interval to its type's", () => {
    const state = getState({ lastInspectedDate: '2026-05-01', maintenanceIntervalDays: 30 });

    expect(state.maintenanceReasons).toEqual(['Inspection 15 days overdue']);
  });

  it('does not flag a BMP without any date', () => {
    expect(getState({}).status).toBe('installed');
  });

  it('flags a planned BMP for open work items only', () => {
    expect(
      getState({ status: 'planned', installDate: '2020-01-01' }, { openWorkItemCount: 2 }),
    ).toEqual({
      status: 'needs_maintenance',
      maintenanceReasons: ['2 open work items'],
    });
  });

  it('never flags a removed BMP', () => {
    expect(
      getState({ status: 'removed', installDate: '2020-01-01' }, { openWorkItemCount: 1 }),
    ).toEqual({
      status: 'removed',
      maintenanceReasons: [],
    });
  });
});

it('counts open and in-progress work items for each BMP', () => {
  const counts = countOpenWorkItemsByBmpId([
    { bmpId: 'pond', status: 'open' },
    { bmpId: 'pond', status: 'in_progress' },
    { bmpId: 'swale', status: 'done' },
    { bmpId: 'swale', status: 'verified' },
    { bmpId: null, status: 'open' },
  ]);

  expect([...counts]).toEqual([['pond', 2]]);
});

describe('countDaysUntilSiteDue', () => {
  it.each([
    ['from the start of construction', {}, 4],
    ['from the last inspection', { lastInspectedDate: '2026-06-14' }, 13],
    [
      'from a restart of construction after the last inspection',
      {
        lastInspectedDate: '2025-11-01',
        statusHistory: [
          { status: 'stabilized', date: '2025-11-02' },
          { status: 'active_construction', date: '2026-06-05' },
        ],
      },
      4,
    ],
    [
      'from an inspection before the project was entered as active',
      { lastInspectedDate: '2026-05-29' },
      -3,
    ],
    ["with the project's own interval", { inspectionIntervalDays: 7 }, -3],
    ['nothing for a stabilized site', { status: 'stabilized' }, null],
  ])('counts %s', (_description, fields, expected) => {
    const project: any = {
      status: 'active_construction',
      statusHistory: [{ status: 'active_construction', date: '2026-06-05' }],
      inspectionIntervalDays: null,
      lastInspectedDate: null,
      ...fields,
    };

    expect(countDaysUntilSiteDue(project, { defaultSiteIntervalDays: 14 }, TODAY)).toBe(expected);
  });
});
