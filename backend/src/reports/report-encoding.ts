import { Readable } from 'node:stream';
import { StreamableFile } from '@nestjs/common';
import { createValidationError, parseInput } from '@siltline/domain/errors';
import {
  REPORTS,
  formatCsvCell,
  formatCsvHeader,
  getReportFileName,
} from '@siltline/domain/reports';
import type { ReportType } from '@siltline/domain/reports';
import type { Settings } from '@siltline/domain/schemas';
import { z } from 'zod';
import { CSV_CONTENT_TYPE, formatCsv, formatCsvRows } from '../csv/format-csv';
import { PDF_CONTENT_TYPE } from '../pdf/render-pdf';
import { renderAnnualSummaryPdf } from './annual-summary-pdf';
import { collectRows, streamJson } from './run-report';
import type { BatchedReport } from './run-report';

export const formatSchema = z.object({
  format: z.enum(['json', 'csv', 'pdf'], 'Choose the format json, csv or pdf.').default('json'),
});
type ReportFormat = z.output<typeof formatSchema>['format'];

export function parseFormat(reportType: ReportType, query: unknown): ReportFormat {
  const { format } = parseInput(formatSchema, query);
  if (format === 'pdf' && !REPORTS[reportType].hasPdf) {
    throw createValidationError({ format: 'This report has no PDF. Choose json or csv.' });
  }
  return format;
}

async function encodeJson(report: BatchedReport): Promise<Buffer[]> {
  const chunks: Buffer[] = [];
  for await (const chunk of streamJson(report)) chunks.push(chunk);
  return chunks;
}

async function encodeCsv({ rowBatches, columns }: BatchedReport): Promise<Buffer[]> {
  const chunks = [Buffer.from(formatCsv(columns.map(formatCsvHeader), []))];
  for await (const rows of rowBatches) {
    const cells = rows.map((row) => columns.map((column) => formatCsvCell(column, row)));
    chunks.push(Buffer.from(formatCsvRows(cells)));
  }
  return chunks;
}

/** Reads every row before it returns, so that a slow download holds no database connection. */
export async function encodeReport(
  report: BatchedReport,
  format: ReportFormat,
  settings: Settings,
): Promise<StreamableFile> {
  if (format === 'json') {
    const type = 'application/json; charset=utf-8';
    return new StreamableFile(Readable.from(await encodeJson(report)), { type });
  }
  const disposition = `attachment; filename="${getReportFileName(report, format, settings.timeZone)}"`;
  if (format === 'csv') {
    const stream = Readable.from(await encodeCsv(report));
    return new StreamableFile(stream, { type: CSV_CONTENT_TYPE, disposition });
  }
  const pdf = await renderAnnualSummaryPdf(await collectRows(report), settings);
  return new StreamableFile(pdf, { type: PDF_CONTENT_TYPE, disposition });
}
