import {
  calculateProgress,
  describeCertification,
  describeCriteria,
  describeInspectedBmps,
  describeProgress,
  describeReopening,
  describeValue,
  getAnswerStatus,
  getGroupTitle,
  getInspectionOutcome,
  listInspectionDetails,
  listQuestions,
  listRecordWarnings,
} from '@siltline/domain/checklists';
import type { InspectionDetail, Question } from '@siltline/domain/checklists';
import { formatDate, formatTimestamp, getLocalDate } from '@siltline/domain/dates';
import type { Timestamp } from '@siltline/domain/dates';
import type { WorkItem } from '@siltline/domain/schemas';
import { formatEnumValue } from '@siltline/domain/text';
import { renderPdf } from '../pdf/render-pdf';
import type { Pdf } from '../pdf/render-pdf';
import { PHOTO_ROW_HEIGHT, drawPhotos } from './draw-photos';
import type { PhotoSource } from './draw-photos';
import { drawHeading, drawParagraphs, drawRow, drawTable, measureRow } from './draw-text';
import type { Cell, Paragraph } from './draw-text';
import type { PrintedInspection } from './load-printed-inspection';

interface InspectionDocument extends PrintedInspection, PhotoSource {
  inspectionId: string;
  organizationName: string;
  printedAt: Timestamp;
}

const DETAIL_COLUMN_COUNT = 3;

function createFullRow(...paragraphs: Paragraph[]): Cell[] {
  return [{ widthFraction: 1, paragraphs }];
}

function createStatusRow(status: string | null, ...paragraphs: Paragraph[]): Cell[] {
  const statusStyle = status === 'fail' || status === 'non_compliant' ? 'alert' : 'strong';
  return [
    { widthFraction: 0.82, paragraphs },
    {
      widthFraction: 0.18,
      align: 'right',
      paragraphs: [[statusStyle, status && formatEnumValue(status)]],
    },
  ];
}

function createDetailRow(details: InspectionDetail[]): Cell[] {
  return details.map(({ label, value }) => ({
    widthFraction: 1 / details.length,
    paragraphs: [
      ['caption', label],
      ['body', value || '—'],
    ],
  }));
}

function createQuestionRow(question: Question): Cell[] {
  const { item, response } = question;
  return createStatusRow(
    getAnswerStatus(question),
    ['body', item.text],
    ['caption', describeCriteria(item)],
    ['caption', item.guidance],
    ['strong', describeValue(question)],
    ['body', response?.note && `Note: ${response.note}`],
  );
}

function createWorkItemRow(workItem: WorkItem, namesById: Record<string, string>): Cell[] {
  const { bmpId, assigneeContactId } = workItem;
  const details = [
    `Due ${formatDate(workItem.dueDate)}`,
    bmpId && namesById[bmpId],
    assigneeContactId && `Assigned to ${namesById[assigneeContactId]}`,
  ];
  return createStatusRow(
    workItem.status,
    ['body', workItem.description],
    ['caption', details.filter(Boolean).join(' · ')],
  );
}

async function drawSummary(pdf: Pdf, document: InspectionDocument): Promise<void> {
  const { content, project, template, groups } = document;
  drawParagraphs(pdf, ['heading', 'Inspection report'], ['title', project.name]);
  for (const warning of listRecordWarnings(content, document))
    drawParagraphs(pdf, ['alert', warning]);
  pdf.y += 8;

  const progressText = describeProgress(calculateProgress(listQuestions(groups)));
  drawRow(
    pdf,
    createStatusRow(
      getInspectionOutcome(content),
      ['strong', `${template.name}, version ${template.version}`],
      ['caption', groups.length > 0 ? progressText : null],
    ),
  );
  const details = [
    { label: 'Permit number', value: project.permitNo },
    { label: 'Address', value: project.address },
    ...listInspectionDetails(content, document),
  ];
  for (let index = 0; index < details.length; index += DETAIL_COLUMN_COUNT) {
    drawRow(pdf, createDetailRow(details.slice(index, index + DETAIL_COLUMN_COUNT)));
  }
  const bmpNames = describeInspectedBmps(content);
  if (bmpNames) drawRow(pdf, createDetailRow([{ label: 'BMPs', value: bmpNames }]));
  if (content.notes) drawRow(pdf, createDetailRow([{ label: 'Notes', value: content.notes }]));
  if (content.overviewPhotoIds.length > 0) drawHeading(pdf, 'Overview photos', PHOTO_ROW_HEIGHT);
  await drawPhotos(pdf, content.overviewPhotoIds, document);
}

async function drawChecklist(pdf: Pdf, document: InspectionDocument): Promise<void> {
  for (const group of document.groups) {
    const title = getGroupTitle(group);
    for (const [index, question] of group.questions.entries()) {
      const cells = createQuestionRow(question);
      const photoIds = question.response?.photoIds ?? [];
      const photoHeight = photoIds.length > 0 ? PHOTO_ROW_HEIGHT : 0;
      const height = measureRow(pdf, cells) + photoHeight;
      // Only the heading says which BMP an answer is for, so each page repeats it.
      if (index === 0) drawHeading(pdf, title, height);
      else if (pdf.y + height > pdf.page.maxY()) drawHeading(pdf, `${title} (continued)`, height);
      drawRow(pdf, cells, photoHeight);
      await drawPhotos(pdf, photoIds, document);
    }
  }
}

function drawClosingTables(pdf: Pdf, document: InspectionDocument): void {
  const { content, template, workItems, namesById, earlierSubmissions } = document;
  const workItemRows = workItems.map((workItem) => createWorkItemRow(workItem, namesById));
  drawTable(pdf, 'Work items, as of printing', workItemRows);

  if (template.certificationStatement && !content.siteInaccessible) {
    drawTable(pdf, 'Certification', [
      createFullRow(
        ['body', template.certificationStatement],
        ['strong', describeCertification(content.certification)],
      ),
    ]);
  }

  const submissionRows = earlierSubmissions.map((submission, index) =>
    createStatusRow(
      getInspectionOutcome(submission),
      ['strong', `Submission ${index + 1}`],
      ['body', describeReopening(submission, document)],
    ),
  );
  drawTable(pdf, 'Earlier submissions', submissionRows);
}

/** It heads every page, so that a loose page of a draft cannot pass for the record. */
function getTitle({ content, project, timeZone }: InspectionDocument): string {
  const subject = `${project.permitNo}, ${formatDate(getLocalDate(content.date, timeZone))}`;
  if (content.status === 'draft') return `DRAFT inspection ${subject}`;
  return 'reopenedAt' in content ? `REOPENED inspection ${subject}` : `Inspection ${subject}`;
}

export function renderInspectionPdf(document: InspectionDocument): Promise<Buffer> {
  const { inspectionId, organizationName, printedAt, timeZone } = document;
  const footerText = `Printed ${formatTimestamp(printedAt, timeZone)} (${timeZone}) · Record ${inspectionId}`;
  return renderPdf({ title: getTitle(document), organizationName, footerText }, async (pdf) => {
    await drawSummary(pdf, document);
    await drawChecklist(pdf, document);
    drawClosingTables(pdf, document);
  });
}
