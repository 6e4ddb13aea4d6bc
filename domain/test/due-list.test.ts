import {
  addCreditsAtRisk,
  addDistances,
  calculateEntryRisks,
  createDuePage,
  findDueEntries,
  formatDistance,
} from '../src/due';
import { FACTORS, createBmp } from './drainage-fixtures';

function createProject(id, fields): any {
  return {
    id,
    name: id,
    status: 'active_construction',
    statusHistory: [{ status: 'active_construction', date: '2026-01-05' }],
    inspectionIntervalDays: null,
    assignedInspectorId: null,
    ...fields,
  };
}

function createYearlyBmp(id, lastInspectedDate, fields = {}) {
  return createBmp(id, { maintenanceIntervalDays: 365, lastInspectedDate, ...fields });
}

function createPoint(latitude) {
  return { type: 'Point', coordinates: [-78, latitude] };
}

const inputs = {
  today: '2026-06-15',
  settings: { defaultSiteIntervalDays: 14, dueSoonDays: 7 },
  factors: FACTORS,
  projects: [
    createProject('project', { status: 'post_construction', location: createPoint(38.02) }),
    createProject('overdue-site', { lastInspectedDate: '2026-05-29', assignedInspectorId: 'ines' }),
    createProject('due-site', { lastInspectedDate: '2026-06-08', location: createPoint(38.01) }),
    createProject('current-site', { lastInspectedDate: '2026-06-09' }),
  ],
  bmps: [
    createYearlyBmp('overdue-cell', '2025-05-05', { downstreamBmpId: 'current-pond' }),
    createYearlyBmp('current-pond', '2026-05-01', { bmpTypeId: 'pond', drainageAcres: 10 }),
    createYearlyBmp('due-cell', '2025-06-15', { drainageAcres: 1, location: createPoint(38.001) }),
    createYearlyBmp('damaged-cell', '2026-06-01'),
    createYearlyBmp('removed-cell', '2020-01-01', { status: 'removed' }),
  ],
  openWorkItemCounts: new Map([
    ['damaged-cell', 2],
    ['due-cell', 1],
    ['removed-cell', 1],
  ]),
};

const entries = findDueEntries(inputs);

function listDueIds(query, dueEntries = entries) {
  return createDuePage(dueEntries, { order: 'urgency', ...query }).items.map(({ id }) => id);
}

it('lists sites and BMPs with their reasons, most overdue first', () => {
  const { items } = createDuePage(entries, { order: 'urgency' });

  expect(items.map(({ id, state, reasons }) => [id, state, reasons])).toEqual([
    ['overdue-cell', 'overdue', ['Inspection 41 days overdue']],
    ['overdue-site', 'overdue', ['Inspection 3 days overdue']],
    ['due-cell', 'due_soon', ['Inspection due today', '1 open work item']],
    ['due-site', 'due_soon', ['Inspection due in 7 days']],
    ['damaged-cell', 'needs_repair', ['2 open work items']],
  ]);
});

it('orders by credit at risk, allowing for a downstream BMP that is not due', () => {
  const creditedEntries = addCreditsAtRisk(entries, calculateEntryRisks(entries, inputs));

  const { items } = createDuePage(creditedEntries, { order: 'credit_at_risk' });

  expect(items.map(({ id, creditAtRiskLb }) => [id, creditAtRiskLb?.sediment])).toEqual([
    ['damaged-cell', 1360],
    ['due-cell', 680],
    ['overdue-cell', 544],
    ['overdue-site', undefined],
    ['due-site', undefined],
  ]);
});

it("orders by distance, using the project's location for a BMP without one", () => {
  const records = [...inputs.projects, ...inputs.bmps];
  const findPosition = (id) => records.find((record) => record.id === id).location?.coordinates;

  const locatedEntries = addDistances(entries, [-78, 38], findPosition);

  expect(listDueIds({ order: 'distance' }, locatedEntries)).toEqual([
    'due-cell',
    'due-site',
    'overdue-cell',
    'damaged-cell',
    'overdue-site',
  ]);
});

it.each([
  [{ inspectorId: 'ines' }, ['overdue-site']],
  [{ kind: 'site' }, ['overdue-site', 'due-site']],
  [{ state: 'due_soon' }, ['due-cell', 'due-site']],
])('filters by %j', (query, expectedIds) => {
  expect(listDueIds(query)).toEqual(expectedIds);
});

it('returns one page with the counts of the whole list', () => {
  expect(createDuePage(entries, { order: 'urgency', offset: 2, limit: 2 })).toMatchObject({
    items: [{ id: 'due-cell' }, { id: 'due-site' }],
    hasMore: true,
    totalCount: 5,
    countsByState: { overdue: 2, due_soon: 2, needs_repair: 1 },
  });
});

it.each([
  [30.48, '100 ft'],
  [304.8, '0.2 mi'],
  [16_093, '10.0 mi'],
])('formats %d meters as %s', (distanceMeters, expected) => {
  expect(formatDistance(distanceMeters)).toBe(expected);
});
