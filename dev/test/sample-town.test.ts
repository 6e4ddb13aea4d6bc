import { countDaysBetween } from '@siltline/domain/dates';
import { RESOURCE_NAMES } from '@siltline/domain/resources';
import {
  BOND_STATUSES,
  COMPLAINT_STATUSES,
  FEE_STATUSES,
  INSPECTION_RESULTS,
  PROJECT_STATUSES,
  RECORDED_BMP_STATUSES,
  SUBMITTAL_DECISIONS,
  WORK_ITEM_STATUSES,
} from '@siltline/domain/schemas';
import { createSampleTown } from '../sample-data';

const TODAY = '2026-06-15';

let repository;

beforeAll(async () => {
  ({ repository } = await createSampleTown(TODAY));
}, 60_000);

it.each([
  ['projects', 'status', PROJECT_STATUSES],
  ['submittals', 'decision', SUBMITTAL_DECISIONS],
  ['fees', 'status', FEE_STATUSES],
  ['bonds', 'status', BOND_STATUSES],
  ['bmps', 'status', RECORDED_BMP_STATUSES],
  ['inspections', 'result', [...INSPECTION_RESULTS, null]],
  ['work-items', 'status', WORK_ITEM_STATUSES],
  ['complaints', 'status', COMPLAINT_STATUSES],
])('has %s with every %s', (resource, field, expectedValues) => {
  const values = repository.listRecords(resource).map((record) => record[field]);

  expect(new Set(values)).toEqual(new Set(expectedValues));
});

it('has inspections that span three years', () => {
  const dates = repository
    .listRecords('inspections')
    .map(({ date }) => date.slice(0, 10))
    .sort();

  expect(countDaysBetween(dates[0], dates.at(-1))).toBeGreaterThan(3 * 365);
});

it('has no record written on or after today', () => {
  const records = RESOURCE_NAMES.flatMap((resource) => repository.listRecords(resource));

  expect(records.filter(({ updatedAt }) => updatedAt >= TODAY)).toEqual([]);
});
