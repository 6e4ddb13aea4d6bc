import { formatDistance } from '@siltline/domain/due';
import type { DueEntry } from '@siltline/domain/due';
import { POLLUTANTS } from '@siltline/domain/loads';
import type { User } from '@siltline/domain/schemas';
import { formatEnumValue } from '@siltline/domain/text';
import { formatCsv } from '../csv/format-csv';

const HEADERS = [
  'Project',
  'BMP',
  'State',
  'Why',
  'Inspector',
  'Distance',
  ...POLLUTANTS.map(({ label }) => `${label} at risk (lb/yr)`),
];

export function formatDueCsv(entries: DueEntry[], users: User[]): string {
  const userNamesById = new Map(users.map(({ id, displayName }) => [id, displayName]));
  return formatCsv(
    HEADERS,
    entries.map((entry) => [
      entry.projectName,
      entry.kind === 'bmp' ? entry.name : null,
      formatEnumValue(entry.state),
      entry.reasons.join('; '),
      entry.inspectorId && userNamesById.get(entry.inspectorId),
      entry.distanceMeters === null ? null : formatDistance(entry.distanceMeters),
      ...POLLUTANTS.map(({ key }) => entry.creditAtRiskLb?.[key]),
    ]),
  );
}
