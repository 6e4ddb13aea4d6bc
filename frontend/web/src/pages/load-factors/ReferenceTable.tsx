import { POLLUTANTS, formatQuantity } from '@siltline/domain/loads';
import type { Pollutant } from '@siltline/domain/loads';
import { getMetadata } from '@siltline/domain/resources';
import type { ResourceName, ViewOf } from '@siltline/domain/schemas';
import { formatCount } from '@siltline/domain/text';
import type { ComponentType, ReactElement } from 'react';
import {
  Card,
  DataTable,
  DeleteRecordButton,
  EmptyState,
  ExportButton,
  QueryState,
  getRecordName,
  useAllRecords,
  useCanWrite,
} from '../../components';
import type { ButtonStyleProps, Column, EmptyStateProps } from '../../components';

export type FormButtonProps<Name extends ResourceName> = ButtonStyleProps & {
  record?: ViewOf<Name>;
};

export function createPollutantColumns<Field extends string>(
  unit: string,
  getField: (pollutant: Pollutant) => Field,
): Column<Record<Field, number | null>>[] {
  return POLLUTANTS.map((pollutant) => ({
    key: getField(pollutant),
    header: `${pollutant.label}, ${unit}`,
    isNumeric: true,
    render: (record) => formatQuantity(record[getField(pollutant)]),
  }));
}

interface ReferenceTableProps<Name extends ResourceName> {
  resource: Name;
  columns: Column<ViewOf<Name>>[];
  emptyState: EmptyStateProps;
  FormButton: ComponentType<FormButtonProps<Name>>;
}

/** Every record of a small resource, with Edit and Delete for those who may change it. */
export function ReferenceTable<Name extends ResourceName>({
  resource,
  columns,
  emptyState,
  FormButton,
}: ReferenceTableProps<Name>): ReactElement {
  const { label } = getMetadata(resource);
  const query = useAllRecords(resource);
  const canWrite = useCanWrite(resource, 'update');
  const actionsColumn: Column<ViewOf<Name>> = {
    key: 'actions',
    header: 'Actions',
    isSortable: false,
    isNumeric: true,
    render: (record) => (
      <div className="flex justify-end gap-2">
        <FormButton record={record} size="small" />
        <DeleteRecordButton resource={resource} record={record} size="small" />
      </div>
    ),
  };
  return (
    <Card isFlush>
      <QueryState query={query}>
        {(records) =>
          records.length === 0 ? (
            <EmptyState {...emptyState} />
          ) : (
            <>
              <DataTable
                label={`${label}s`}
                columns={canWrite ? [...columns, actionsColumn] : columns}
                rows={records.toSorted((first, second) =>
                  getRecordName(resource, first).localeCompare(getRecordName(resource, second)),
                )}
              />
              <div className="flex h-14 items-center justify-between border-t px-card text-caption text-secondary print:hidden">
                {formatCount(records.length, label)}
                <ExportButton resource={resource} size="small" />
              </div>
            </>
          )
        }
      </QueryState>
    </Card>
  );
}
