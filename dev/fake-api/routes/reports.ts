import { CSV_CONTENT_TYPE, formatCsv } from '@siltline/backend/csv/format-csv';
import { createRuleError } from '@siltline/domain/errors';
import {
  calculateBmpLoads,
  calculateDashboard,
  calculateLoadCredits,
  calculateMaintenanceDue,
  calculateTargetProgress,
  formatCsvCell,
  formatCsvHeader,
  getReportView,
  parseReportContext,
  parseReportType,
  parseRowSelection,
  readRecordFilterNames,
  selectPage,
} from '@siltline/domain/reports';
import type { Report, ReportType } from '@siltline/domain/reports';
import { createMemoryReader } from '@siltline/domain/repository';
import { readBmpInventory, readDashboardInputs } from '../report-inputs';
import { FakeFileResponse } from '../types';
import type { FakeActor, FakeRequest, FakeRoute } from '../types';

const CALCULATIONS: Partial<Record<ReportType, typeof calculateBmpLoads>> = {
  'bmp-loads': calculateBmpLoads,
  'load-credits': calculateLoadCredits,
  'target-progress': calculateTargetProgress,
  'maintenance-due': calculateMaintenanceDue,
};

function refuseRequest(): never {
  throw createRuleError(
    'needs_real_server',
    'The fake API runs only the "Loads and maintenance" reports and files none. Sign in to a real server for this.',
  );
}

async function runReport({
  params,
  query,
  organization,
  settings,
  today,
}: FakeRequest & FakeActor): Promise<Report> {
  const reportType = parseReportType(params.reportType);
  const context = parseReportContext(reportType, query, settings, today);
  const { parameters } = context;
  const view = getReportView(reportType, parameters.groupBy);
  const calculateReport = CALCULATIONS[reportType] ?? refuseRequest();
  const data = calculateReport(readBmpInventory(organization.repository), context);
  return {
    reportType,
    parameters,
    columns: view.columns,
    filterNames: await readRecordFilterNames(
      createMemoryReader(organization.repository),
      parameters,
    ),
    generatedAt: new Date().toISOString(),
    ...selectPage(view, data, parseRowSelection(reportType, view.groupBy, query)),
  };
}

export const REPORT_ROUTES: FakeRoute[] = [
  {
    method: 'GET',
    path: '/reports/:reportType',
    async handleRequest(request) {
      const report = await runReport(request);
      if (request.query.format !== 'csv') return report;
      const { columns, rows } = report;
      const cells = rows.map((row) => columns.map((column) => formatCsvCell(column, row)));
      return new FakeFileResponse(formatCsv(columns.map(formatCsvHeader), cells), CSV_CONTENT_TYPE);
    },
  },
  {
    method: 'GET',
    path: '/dashboard',
    handleRequest({ organization, settings }) {
      const now = new Date().toISOString();
      const inputs = readDashboardInputs(organization.repository, settings, now);
      return calculateDashboard(inputs, settings, now);
    },
  },
  { method: 'GET', path: '/report-snapshots', handleRequest: () => ({ items: [] }) },
  { method: 'POST', path: '/report-snapshots', handleRequest: refuseRequest },
];
