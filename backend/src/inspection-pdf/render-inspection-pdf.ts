import {
  calculateProgress,
  describeCertification,
  describeInspectedBmps,
  describeProgress,
  describeReopening,
  getGroupTitle,
  getInspectionOutcome,
  listFailures,
  listInspectionDetails,
  listQuestions,
  listRecordWarnings,
} from '@siltline/domain/checklists';
import { formatDate, formatTimestamp, getLocalDate } from '@siltline/domain/dates';
import type { Timestamp } from '@siltline/domain/dates';
import type { PhotoRecord } from '@siltline/domain/schemas';
import { renderPdf } from '../pdf/render-pdf';
import type { Pdf } from '../pdf/render-pdf';
import { PHOTO_ROW_HEIGHT, drawPhotos, findPhotos } from './draw-photos';
import type { PhotoSource } from './draw-photos';
import { drawHeading, drawParagraphs, drawRow, drawTable, measureRow } from './draw-text';
import type { PrintedInspection } from './load-printed-inspection';
import {
  createDetailRow,
  createFullRow,
  createQuestionRow,
  createStatusRow,
  createWorkItemRow,
} from './rows';

interface InspectionDocument extends PrintedInspection, PhotoSource {
  inspectionId: string;
  printedAt: Timestamp;
}

const DETAIL_COLUMN_COUNT = 3;

/** Lets a reader find the project after it was renamed or renumbered. */
function describeRenaming({ project, currentProject }: InspectionDocument): string | null {
  const { name, permitNo } = currentProject;
  if (name === project.name && permitNo === project.permitNo) return null;
  return `Now filed as ${name}, permit ${permitNo}`;
}

async function drawSummary(pdf: Pdf, document: InspectionDocument): Promise<void> {
  const { content, project, template, groups } = document;
  drawParagraphs(
    pdf,
    ['heading', 'Inspection report'],
    ['title', project.name],
    ['caption', describeRenaming(document)],
  );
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
  const failures = listFailures(groups).map(({ item, bmp }) =>
    bmp ? `• ${item.text} (${bmp.name})` : `• ${item.text}`,
  );
  const fullWidthDetails = [
    { label: 'BMPs', value: describeInspectedBmps(content) },
    { label: 'Failed items', value: failures.join('\n') },
    { label: 'Notes', value: content.notes },
  ];
  for (const detail of fullWidthDetails) {
    if (detail.value) drawRow(pdf, createDetailRow([detail]));
  }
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

/** In the order of the pages. An inspection's other photos belong to its other submissions. */
export function listPrintedPhotos({ content, groups, photos }: PrintedInspection): PhotoRecord[] {
  const answerPhotoIds = listQuestions(groups).flatMap(({ response }) => response?.photoIds ?? []);
  return findPhotos(photos, [...content.overviewPhotoIds, ...answerPhotoIds]);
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
