import { DUE_STATES } from '@siltline/domain/due';
import type { DuePage } from '@siltline/domain/due';
import { formatCount, formatEnumValue, groupDigits } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import {
  Button,
  Card,
  DownloadButton,
  EmptyState,
  PageHeader,
  Pagination,
  QueryState,
  Tabs,
  useAllRecords,
  useApiQuery,
  useSession,
  useTableParameters,
} from '../../components';
import { DueFilters } from './DueFilters';
import { DueTable } from './DueTable';
import { PAGE_SIZE, getDueCriteria, getDuePageQuery } from './due-query';

const NO_FILTERS = { state: '', kind: '', inspectorId: '' };

export function DueListPage(): ReactElement {
  const { dueSoonDays } = useSession().settings;
  const users = useAllRecords('users').data ?? [];
  const { values, pageNumber, setValues } = useTableParameters({
    ...NO_FILTERS,
    order: 'urgency',
    originProjectId: '',
  });
  const query = useApiQuery<DuePage>('/due-list', getDuePageQuery(values, pageNumber), {
    keepsPreviousData: true,
  });
  const isNarrowed = pageNumber > 1 || Object.keys(NO_FILTERS).some((name) => values[name]);
  const stateTabs = DUE_STATES.map((value) => {
    const count = query.data?.countsByState[value];
    return {
      value,
      label:
        formatEnumValue(value) + (count === undefined ? '' : ` (${groupDigits(String(count))})`),
    };
  });

  return (
    <>
      <PageHeader
        title="Due list"
        description={`What is overdue, due within ${formatCount(dueSoonDays, 'day')} or waiting for repair. Credit at risk is in lb/yr.`}
      />
      <Tabs
        label="State"
        tabs={[{ value: '', label: 'All' }, ...stateTabs]}
        value={values.state ?? ''}
        onChange={(state) => setValues({ state })}
      />
      <Card isFlush className="min-h-96">
        <DueFilters values={values} users={users} onChange={setValues}>
          <DownloadButton
            path="/due-list/csv"
            params={getDueCriteria(values)}
            fileName="due-list.csv"
          >
            Export CSV
          </DownloadButton>
        </DueFilters>
        <div aria-busy={query.isPlaceholderData} className="border-t">
          <QueryState query={query}>
            {({ items, totalCount }) =>
              items.length === 0 ? (
                <EmptyState
                  icon={IoCheckmarkDoneOutline}
                  title={isNarrowed ? 'Nothing is due with these filters' : 'Nothing is due'}
                  action={
                    isNarrowed && (
                      <Button onClick={() => setValues(NO_FILTERS)}>Show everything</Button>
                    )
                  }
                />
              ) : (
                <>
                  <DueTable
                    entries={items}
                    users={users}
                    showsDistance={Boolean(values.originProjectId)}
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
    </>
  );
}
