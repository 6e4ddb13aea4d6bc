import { getReportFileName, listFileFormats } from '@siltline/domain/reports';
import type { Report } from '@siltline/domain/reports';
import type { ReactNode } from 'react';
import { DownloadButton, useSession } from '../../components';
import { useReportQuery } from './use-report-query';

export function ExportButtons({ report, path }: { report: Report; path: string }): ReactNode {
  const { timeZone } = useSession().settings;
  const { query } = useReportQuery();
  return listFileFormats(report.reportType).map((format) => (
    <DownloadButton
      key={format}
      path={path}
      params={{ ...query, format }}
      fileName={getReportFileName(report, format, timeZone)}
    >
      Export {format.toUpperCase()}
    </DownloadButton>
  ));
}
