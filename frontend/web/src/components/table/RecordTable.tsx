import type { ListQuery } from '@siltline/domain/api';
import type { ResourceName, ViewOf } from '@siltline/domain/schemas';
import type { ReactElement, ReactNode } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { useRecordList } from '../data/queries';
import { getRecordPath } from '../records/record-names';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Select } from '../ui/Select';
import type { SelectOption } from '../ui/Select';
import { EmptyState, QueryState } from '../ui/States';
import type { EmptyStateProps } from '../ui/States';
import type { Column } from './columns';
import { DataTable } from './DataTable';
import { ExportButton } from './ExportButton';
import { Pagination } from './Pagination';
import { SearchInput } from './SearchInput';
import { useTableParameters } from './use-table-parameters';

const PAGE_SIZE = 25;

export interface TableFilter {
  field: string;
  label: string;
  /** An option's value may list alternatives, as in `open,in_progress`. */
  options: readonly SelectOption[];
  defaultValue?: string;
}

export interface RecordTableProps<Name extends ResourceName> {
  resource: Name;
  /** The plural noun as it is written inside a sentence: "work items". */
  label: string;
  columns: readonly Column<ViewOf<Name>>[];
  /** A field name, with a leading "-" for descending order. */
  defaultSort: string;
  /** Filters that the user cannot change, as in `{ projectId }`. Their columns are left out. */
  query?: ListQuery;
  filters?: readonly TableFilter[];
  emptyState?: EmptyStateProps;
  title?: string;
  description?: ReactNode;
  actions?: ReactNode;
  /** Sets this table's URL parameters apart from those of another on the same page. */
  parameterPrefix?: string;
}

/** A table that the server searches, filters, sorts, pages and exports. */
export function RecordTable<Name extends ResourceName>({
  resource,
  label,
  columns,
  defaultSort,
  query,
  filters = [],
  emptyState = { title: `No ${label} yet` },
  title,
  description,
  actions,
  parameterPrefix,
}: RecordTableProps<Name>): ReactElement {
  const defaultCriteria = {
    search: '',
    ...Object.fromEntries(filters.map((filter) => [filter.field, filter.defaultValue ?? ''])),
  };
  const { values, pageNumber, setValues } = useTableParameters(
    { ...defaultCriteria, sort: defaultSort },
    parameterPrefix,
  );
  const sort = values.sort || defaultSort;
  const listQuery = { ...values, sort, ...query };
  const list = useRecordList(
    resource,
    { ...listQuery, limit: PAGE_SIZE, offset: (pageNumber - 1) * PAGE_SIZE },
    { keepsPreviousData: true },
  );
  const isNarrowed =
    pageNumber > 1 ||
    Object.entries(defaultCriteria).some(([name, value]) => values[name] !== value);
  const noMatchState = {
    icon: IoSearchOutline,
    title: `No matching ${label}`,
    action: <Button onClick={() => setValues(defaultCriteria)}>Reset search and filters</Button>,
  };

  return (
    <Card isFlush title={title} description={description}>
      <div className="flex flex-wrap items-center gap-2 px-card pb-3 first:pt-3 print:hidden">
        <SearchInput
          label={`Search ${label}`}
          value={values.search ?? ''}
          onChange={(search) => setValues({ search })}
        />
        {filters.map((filter) => (
          <Select
            key={filter.field}
            aria-label={`${filter.label} filter`}
            blankLabel={`${filter.label}: all`}
            options={filter.options}
            value={values[filter.field]}
            className="max-w-52"
            onChange={(event) => setValues({ [filter.field]: event.target.value })}
          />
        ))}
        <div className="ml-auto flex gap-2">
          <ExportButton resource={resource} query={listQuery} />
          {actions}
        </div>
      </div>
      <div aria-busy={list.isPlaceholderData} className="border-t">
        <QueryState query={list}>
          {({ items, names, totalCount = 0 }) =>
            items.length === 0 ? (
              <EmptyState {...(isNarrowed ? noMatchState : emptyState)} />
            ) : (
              <>
                <DataTable
                  label={label}
                  columns={columns.filter((column) => !query?.[column.key])}
                  rows={items}
                  names={names}
                  getRowPath={(record) => getRecordPath(resource, record.id)}
                  sort={{ id: sort.replace(/^-/, ''), desc: sort.startsWith('-') }}
                  onSortChange={({ id, desc }) => setValues({ sort: desc ? `-${id}` : id })}
                />
                <Pagination
                  pageNumber={pageNumber}
                  pageSize={PAGE_SIZE}
                  totalCount={totalCount}
                  onChange={(page) => setValues({ page: String(page) })}
                />
              </>
            )
          }
        </QueryState>
      </div>
    </Card>
  );
}
