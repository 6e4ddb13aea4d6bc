import { formatTimestamp, getLocalDate } from '@siltline/domain/dates';
import {
  REPORTS,
  describeFiling,
  describeReportRange,
  describeUnfinishedPeriod,
  formatCell,
  listAppliedFilters,
  listSections,
  listVisibleColumns,
} from '@siltline/domain/reports';
import type { Report } from '@siltline/domain/reports';
import type { Settings } from '@siltline/domain/schemas';
import { PDF_FONTS, escapeMissingGlyphs } from '../pdf/fonts';
import { PDF_COLORS, drawRule, getContentWidth, renderPdf, reserveHeight } from '../pdf/render-pdf';
import type { Pdf } from '../pdf/render-pdf';

const ROW_HEIGHT = 21;

function drawTitle(pdf: Pdf, report: Report, settings: Settings): void {
  pdf.font(PDF_FONTS.bold).fontSize(20).text('Stormwater program annual summary');
  pdf
    .moveDown(0.3)
    .font(PDF_FONTS.regular)
    .fontSize(12)
    .text(escapeMissingGlyphs(settings.organizationName));
  const details = [
    describeReportRange(report, settings.timeZone),
    describeUnfinishedPeriod(report, getLocalDate(report.generatedAt, settings.timeZone)),
    ...listAppliedFilters(report).map(({ text }) => text),
    ...(report.snapshot ? [`Filed as "${report.snapshot.name}"`] : []),
  ];
  pdf
    .moveDown(0.2)
    .fontSize(10)
    .fillColor(PDF_COLORS.secondaryText)
    .text(escapeMissingGlyphs(details.filter(Boolean).join('\n')));
}

function drawHeading(pdf: Pdf, heading: string, followingRowCount: number): void {
  pdf.y += 18;
  reserveHeight(pdf, (followingRowCount + 1) * ROW_HEIGHT);
  pdf.font(PDF_FONTS.bold).fontSize(12).fillColor(PDF_COLORS.primary).text(heading);
  pdf.y += 4;
}

function drawMeasure(pdf: Pdf, label: string, value: string): void {
  reserveHeight(pdf, ROW_HEIGHT);
  const { x, y } = pdf;
  drawRule(pdf, y);
  pdf
    .font(PDF_FONTS.regular)
    .fontSize(10)
    .fillColor(PDF_COLORS.text)
    .text(label, x, y + 4);
  pdf.font(PDF_FONTS.bold).text(value, x, y + 4, { width: getContentWidth(pdf), align: 'right' });
  pdf.y = y + ROW_HEIGHT;
}

function drawMeasures(pdf: Pdf, report: Report): void {
  const columns = listVisibleColumns(report);
  for (const { heading, rows } of listSections(report) ?? []) {
    drawHeading(pdf, heading, rows.length);
    for (const row of rows) {
      const [label = '', value = ''] = columns.map((column) => formatCell(column, row));
      drawMeasure(pdf, label, value);
    }
  }
}

function drawNotes(pdf: Pdf, { notes = [] }: Report, timeZone: string): void {
  const paragraphs = [
    `Events count on the day they happened in the ${timeZone} time zone. The first and last day are included.`,
    'Draft inspections and visits without access to the site are not counted.',
    'Inspections and work count as post-construction when their project was in post-construction or closed on that day, or when they concern an installed BMP of a project that had not started construction.',
    'BMP counts and credits are for the last day. Where BMPs drain into one another, each pound is credited once.',
    ...notes,
  ];
  drawHeading(pdf, 'How these figures are counted', paragraphs.length);
  pdf.font(PDF_FONTS.regular).fontSize(9).fillColor(PDF_COLORS.secondaryText);
  pdf.list(paragraphs, { bulletRadius: 1.2, textIndent: 10, paragraphGap: 4 });
}

export function renderAnnualSummaryPdf(report: Report, settings: Settings): Promise<Buffer> {
  const { organizationName, timeZone } = settings;
  const title = `${REPORTS[report.reportType].title}, ${describeReportRange(report, timeZone)}`;
  const footerText = report.snapshot
    ? describeFiling(report.snapshot, timeZone)
    : `Not filed. Generated ${formatTimestamp(report.generatedAt, timeZone)}`;
  return renderPdf({ title, organizationName, footerText }, (pdf) => {
    drawTitle(pdf, report, settings);
    drawMeasures(pdf, report);
    drawNotes(pdf, report, timeZone);
  });
}
