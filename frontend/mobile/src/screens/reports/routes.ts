import { FILING_ROLES } from '@siltline/domain/reports';
import type { Report, ReportQuery, ReportType } from '@siltline/domain/reports';
import type { FeatureRoutes } from '../../navigation/feature-routes';
import { FileReportScreen } from './FileReportScreen';
import { ReportScreen } from './ReportScreen';
import { ReportsScreen } from './ReportsScreen';

export type ReportParams = {
  Reports: undefined;
  /** With `snapshotId`, shows the report as it was filed. */
  Report: { reportType: ReportType; query?: ReportQuery; snapshotId?: string };
  FileReport: Pick<Report, 'reportType' | 'parameters'> & { name: string };
};

export const REPORT_ROUTES: FeatureRoutes<ReportParams> = {
  screens: {
    Reports: { component: ReportsScreen, title: 'Reports' },
    Report: { component: ReportScreen, title: 'Report' },
    FileReport: { component: FileReportScreen, title: 'Save as filed', roles: FILING_ROLES },
  },
  menuEntries: [
    {
      section: 'work',
      label: 'Reports',
      description: 'Loads, inspections and the annual summary',
      icon: 'bar-chart-outline',
      route: 'Reports',
    },
  ],
};
