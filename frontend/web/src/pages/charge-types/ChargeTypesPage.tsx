import { getMetadata } from '@siltline/domain/resources';
import type { ChargeType } from '@siltline/domain/schemas';
import { capitalizeText } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { IoPricetagsOutline } from 'react-icons/io5';
import {
  Card,
  DataTable,
  DeleteRecordButton,
  EmptyState,
  ExportButton,
  PageHeader,
  QueryState,
  RecordFormButton,
  createAmountColumn,
  createLazyComponent,
  useAllRecords,
} from '../../components';
import type { Column } from '../../components';

const ChargeTypeFields = createLazyComponent(
  () => import('./ChargeTypeFields'),
  'ChargeTypeFields',
);

interface ChargeTypeProps {
  resource: 'fee-types' | 'bond-types';
}

function ChargeTypeFormButton(props: ChargeTypeProps & { record?: ChargeType }): ReactElement {
  return (
    <RecordFormButton {...props} size="small" dialogSize="small">
      <ChargeTypeFields />
    </RecordFormButton>
  );
}

function ChargeTypesCard({ resource }: ChargeTypeProps): ReactElement {
  const label = `${getMetadata(resource).label}s`;
  const query = useAllRecords(resource);
  const columns: Column<ChargeType>[] = [
    { key: 'name', header: 'Name', className: 'font-semibold' },
    createAmountColumn('defaultAmount', 'Default amount'),
    {
      key: 'actions',
      header: 'Actions',
      isSortable: false,
      isNumeric: true,
      className: 'w-56',
      render: (record) => (
        <div className="flex justify-end gap-2">
          <ChargeTypeFormButton resource={resource} record={record} />
          <DeleteRecordButton resource={resource} record={record} size="small" />
        </div>
      ),
    },
  ];
  return (
    <Card
      isFlush
      title={capitalizeText(label)}
      actions={
        <>
          <ExportButton resource={resource} size="small" />
          <ChargeTypeFormButton resource={resource} />
        </>
      }
    >
      <QueryState query={query}>
        {(chargeTypes) =>
          chargeTypes.length === 0 ? (
            <EmptyState
              icon={IoPricetagsOutline}
              title={`No ${label} yet`}
              description="Add the types that your agency uses, so that staff name them alike."
            />
          ) : (
            <DataTable
              label={label}
              columns={columns}
              rows={chargeTypes.toSorted((first, second) => first.name.localeCompare(second.name))}
            />
          )
        }
      </QueryState>
    </Card>
  );
}

export function ChargeTypesPage(): ReactElement {
  return (
    <>
      <PageHeader
        title="Fee and bond types"
        description="Changing a type leaves the fees and bonds already recorded as they are."
      />
      <div className="space-y-4">
        <ChargeTypesCard resource="fee-types" />
        <ChargeTypesCard resource="bond-types" />
      </div>
    </>
  );
}
