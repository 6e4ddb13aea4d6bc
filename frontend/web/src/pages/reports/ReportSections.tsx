import { isNumericColumn, listVisibleColumns } from '@siltline/domain/reports';
import type { Report, ReportSection } from '@siltline/domain/reports';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Card } from '../../components';
import { ReportCell } from './ReportCell';

interface ReportSectionsProps {
  report: Report;
  sections: ReportSection[];
}

export function ReportSections({ report, sections }: ReportSectionsProps): ReactElement {
  const columns = listVisibleColumns(report);
  return (
    <div className="gap-4 lg:columns-2">
      {sections.map(({ heading, rows }) => (
        <Card key={heading} title={heading} isFlush className="mb-4 break-inside-avoid">
          <table aria-label={heading} className="data-table">
            <tbody>
              {rows.map((row, index) => (
                <tr key={index}>
                  {columns.map((column) => (
                    <td
                      key={column.key}
                      className={clsx(
                        'max-w-none',
                        isNumericColumn(column) && 'whitespace-nowrap text-right tabular-nums',
                      )}
                    >
                      <ReportCell report={report} row={row} column={column} />
                    </td>
                  ))}
                </tr>
              ))}
            </tbody>
          </table>
        </Card>
      ))}
    </div>
  );
}
