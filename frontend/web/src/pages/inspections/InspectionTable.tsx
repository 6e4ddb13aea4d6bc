import { describeInspectedBmps, getInspectionOutcome } from '@siltline/domain/checklists';
import { formatDate, getLocalDate } from '@siltline/domain/dates';
import { INSPECTION_RESULTS, INSPECTION_STATUSES, VISIT_TYPES } from '@siltline/domain/schemas';
import type { Inspection } from '@siltline/domain/schemas';
import { createEnumOptions, formatEnumValue } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { IoClipboardOutline } from 'react-icons/io5';
import { RecordTable, StatusBadge, createReferenceColumn, useSession } from '../../components';
import type { Column, NamesById, RecordTableProps, TableFilter } from '../../components';

const MAX_BMP_NAME_COUNT = 2;

const FILTERS: TableFilter[] = [
  { field: 'status', label: 'Status', options: createEnumOptions(INSPECTION_STATUSES) },
  { field: 'result', label: 'Result', options: createEnumOptions(INSPECTION_RESULTS) },
  { field: 'visitType', label: 'Visit', options: createEnumOptions(VISIT_TYPES) },
];

function renderChecklist(inspection: Inspection, names: NamesById): ReactElement {
  const bmpNames = describeInspectedBmps(inspection, MAX_BMP_NAME_COUNT);
  return (
    <>
      {names[inspection.templateId]}
      <span className="block text-caption text-secondary">
        Version {inspection.templateVersion}
        {bmpNames && ` · ${bmpNames}`}
      </span>
    </>
  );
}

function createColumns(timeZone: string): Column<Inspection>[] {
  return [
    {
      key: 'date',
      header: 'Date',
      className: 'whitespace-nowrap',
      render: ({ date }) => formatDate(getLocalDate(date, timeZone)),
    },
    createReferenceColumn('projectId', 'Project'),
    { key: 'templateId', header: 'Checklist', render: renderChecklist },
    {
      key: 'visitType',
      header: 'Visit',
      className: 'whitespace-nowrap',
      render: ({ visitType }) => formatEnumValue(visitType),
    },
    createReferenceColumn('inspectorId', 'Inspector'),
    {
      key: 'result',
      header: 'Result',
      render: (inspection) => <StatusBadge status={getInspectionOutcome(inspection)} />,
    },
  ];
}

export function InspectionTable({
  query,
}: Pick<RecordTableProps<'inspections'>, 'query'>): ReactElement {
  const { timeZone } = useSession().settings;
  return (
    <RecordTable
      resource="inspections"
      label="inspections"
      columns={createColumns(timeZone)}
      defaultSort="-date"
      query={query}
      filters={FILTERS}
      emptyState={{
        icon: IoClipboardOutline,
        title: 'No inspections yet',
        description:
          'Inspectors do them in the phone app. They appear here once the phone has synced.',
      }}
    />
  );
}
