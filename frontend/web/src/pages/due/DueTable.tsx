import { formatDistance } from '@siltline/domain/due';
import type { DueEntry } from '@siltline/domain/due';
import { POLLUTANTS, formatLoad } from '@siltline/domain/loads';
import type { User } from '@siltline/domain/schemas';
import { getStatusAppearance } from '@siltline/theme';
import type { ReactElement } from 'react';
import { Badge, DataTable, createReferenceColumn, getRecordPath } from '../../components';
import type { Column } from '../../components';
import { NameCell } from '../load-factors/NameCell';

const COLUMNS: Column<DueEntry>[] = [
  {
    key: 'name',
    header: 'Site or BMP',
    render: ({ kind, name, projectName }) => (
      <NameCell name={name} detail={kind === 'site' ? 'Construction site' : projectName} />
    ),
  },
  {
    key: 'reasons',
    header: 'Why',
    render: ({ state, reasons }) => (
      <div className="flex flex-wrap gap-1">
        {reasons.map((reason) => (
          <Badge key={reason} tone={getStatusAppearance(state).tone}>
            {reason}
          </Badge>
        ))}
      </div>
    ),
  },
  createReferenceColumn('inspectorId', 'Inspector'),
  {
    key: 'distanceMeters',
    header: 'Distance',
    isNumeric: true,
    render: ({ distanceMeters }) =>
      distanceMeters === null ? null : formatDistance(distanceMeters),
  },
  ...POLLUTANTS.map(({ key, label }): Column<DueEntry> => ({
    key,
    header: `${label} at risk`,
    isNumeric: true,
    render: ({ creditAtRiskLb }) => creditAtRiskLb && formatLoad(creditAtRiskLb[key]),
  })),
];

interface DueTableProps {
  entries: DueEntry[];
  users: User[];
  showsDistance: boolean;
}

export function DueTable({ entries, users, showsDistance }: DueTableProps): ReactElement {
  return (
    <DataTable
      label="Due list"
      columns={COLUMNS.filter(({ key }) => showsDistance || key !== 'distanceMeters').map(
        (column) => ({ ...column, isSortable: false }),
      )}
      rows={entries}
      names={Object.fromEntries(users.map(({ id, displayName }) => [id, displayName]))}
      getRowPath={({ kind, id }) => getRecordPath(kind === 'site' ? 'projects' : 'bmps', id)}
    />
  );
}
