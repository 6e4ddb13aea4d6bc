import { formatTimestamp } from '@siltline/domain/dates';
import { REPORTS } from '@siltline/domain/reports';
import type { ReportSnapshot } from '@siltline/domain/reports';
import type { ReactElement } from 'react';
import { IoArchiveOutline } from 'react-icons/io5';
import { Card, DataTable, EmptyState, QueryState, useApiQuery, useSession } from '../../components';
import type { Column } from '../../components';
import { getFiledReportPath } from './paths';

export function FiledReportsCard(): ReactElement {
  const { timeZone } = useSession().settings;
  const snapshots = useApiQuery<{ items: ReportSnapshot[] }>('/report-snapshots');
  const columns: Column<ReportSnapshot>[] = [
    { key: 'name', header: 'Name', className: 'max-w-xl' },
    { key: 'reportType', header: 'Report', render: (row) => REPORTS[row.reportType].title },
    {
      key: 'createdAt',
      header: 'Filed',
      render: (row) => formatTimestamp(row.createdAt, timeZone),
    },
    { key: 'createdByName', header: 'By' },
  ];
  return (
    <Card title="Filed reports" isFlush>
      <QueryState query={snapshots}>
        {({ items }) =>
          items.length > 0 ? (
            <DataTable
              label="Filed reports"
              columns={columns}
              rows={items}
              getRowPath={({ id }) => getFiledReportPath(id)}
            />
          ) : (
            <EmptyState
              icon={IoArchiveOutline}
              title="Nothing is filed yet"
              description="When a report goes to the regulator, a reviewer saves it as filed. It then stays as it was sent."
            />
          )
        }
      </QueryState>
    </Card>
  );
}
