import { OFFICE_STAFF } from '@siltline/domain/resources';
import { POLLUTANTS, formatDrainageAcres, formatLoad } from '@siltline/domain/loads';
import { BMP_STATUSES } from '@siltline/domain/schemas';
import type { BmpView } from '@siltline/domain/schemas';
import { createEnumOptions } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { IoWaterOutline } from 'react-icons/io5';
import {
  ButtonLink,
  RecordTable,
  StatusBadge,
  createReferenceColumn,
  useAllRecords,
  useSession,
} from '../../components';
import type { Column, RecordTableProps } from '../../components';
import { NameCell } from '../load-factors/NameCell';
import { createNameOptions } from './name-options';

const COLUMNS: Column<BmpView>[] = [
  {
    key: 'name',
    header: 'BMP',
    render: (bmp, names) => <NameCell name={bmp.name} detail={names[bmp.bmpTypeId]} />,
  },
  createReferenceColumn('projectId', 'Project'),
  {
    key: 'status',
    header: 'Status',
    render: ({ status, maintenanceReasons }) => (
      <>
        <StatusBadge status={status} />
        {maintenanceReasons.map((reason) => (
          <div key={reason} className="mt-0.5 text-caption text-secondary">
            {reason}
          </div>
        ))}
      </>
    ),
  },
  {
    key: 'drainageAcres',
    header: 'Area',
    isNumeric: true,
    render: (bmp) => formatDrainageAcres(bmp.drainageAcres),
  },
  ...POLLUTANTS.map(({ label, loadField }): Column<BmpView> => ({
    key: loadField,
    header: label,
    isNumeric: true,
    isSortable: false,
    render: (bmp) => formatLoad(bmp[loadField]),
  })),
];

export function BmpTable(
  props: Pick<RecordTableProps<'bmps'>, 'query' | 'actions' | 'title' | 'description'>,
): ReactElement {
  const canImport = OFFICE_STAFF.includes(useSession().user.role);
  const bmpTypes = useAllRecords('bmp-types').data;
  const watersheds = useAllRecords('watersheds').data;
  const statusFilter = {
    field: 'status',
    label: 'Status',
    options: createEnumOptions(BMP_STATUSES),
  };
  const inventoryFilters = [
    { field: 'bmpTypeId', label: 'Type', options: createNameOptions(bmpTypes) },
    { field: 'watershedId', label: 'Watershed', options: createNameOptions(watersheds) },
  ];
  return (
    <RecordTable
      resource="bmps"
      label="BMPs"
      columns={COLUMNS}
      defaultSort="name"
      filters={props.query ? [statusFilter] : [statusFilter, ...inventoryFilters]}
      emptyState={{
        icon: IoWaterOutline,
        title: 'No BMPs yet',
        description: 'Add the ponds, swales and other practices that treat runoff.',
        action: canImport && <ButtonLink to="/imports">Import an inventory</ButtonLink>,
      }}
      {...props}
    />
  );
}
