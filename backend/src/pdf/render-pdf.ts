import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { PDF_FONTS, escapeMissingGlyphs } from './fonts';

export type Pdf = PDFKit.PDFDocument;

export interface PageFrame {
  /** The document's title, also shown at the top right of every page. */
  title: string;
  organizationName: string;
  /** Shown at the bottom left of every page, beside the page number. */
  footerText: string;
}

export const PDF_CONTENT_TYPE = 'application/pdf';

export const PDF_COLORS = {
  text: '#1E293B',
  secondaryText: '#586779',
  primary: '#1E40AF',
  border: '#CBD5E1',
  fill: '#F1F5F9',
};

/** In points. The header and footer are drawn inside the top and bottom margins. */
const MARGINS = { top: 72, right: 54, bottom: 60, left: 54 };

export function getContentWidth(pdf: Pdf): number {
  return pdf.page.width - MARGINS.left - MARGINS.right;
}

/** Starts a new page unless `height` points fit on the current one. */
export function reserveHeight(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
}

export function drawRule(pdf: Pdf, y: number): void {
  pdf.moveTo(MARGINS.left, y).lineTo(pdf.page.width - MARGINS.right, y);
  pdf.lineWidth(0.5).stroke(PDF_COLORS.border);
}

/** A text with a `height` is cut off with an ellipsis, and never starts a new page. */
function drawFrameLine(pdf: Pdf, y: number, leftText: string, rightText: string): void {
  const contentWidth = getContentWidth(pdf);
  pdf.font(PDF_FONTS.regular).fontSize(8).fillColor(PDF_COLORS.secondaryText);
  const rightWidth = Math.min(pdf.widthOfString(rightText) + 16, contentWidth / 2);
  const leftWidth = contentWidth - rightWidth;
  const options = { height: 12, ellipsis: true };
  pdf.text(leftText, MARGINS.left, y, { ...options, width: leftWidth });
  pdf.text(rightText, MARGINS.left + leftWidth, y, {
    ...options,
    width: rightWidth,
    align: 'right',
  });
}

function drawPageFrames(pdf: Pdf, frame: PageFrame): void {
  const title = escapeMissingGlyphs(frame.title);
  const organizationName = escapeMissingGlyphs(frame.organizationName);
  const footerText = escapeMissingGlyphs(frame.footerText);
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    drawFrameLine(pdf, 36, organizationName, title);
    drawRule(pdf, 52);
    drawFrameLine(pdf, pdf.page.height - 44, footerText, `Page ${pageIndex + 1} of ${pageCount}`);
  }
}

/** Renders US Letter pages with a header and footer around what `drawContent` draws. */
export async function renderPdf(
  frame: PageFrame,
  drawContent: (pdf: Pdf) => void | Promise<void>,
): Promise<Buffer> {
  const pdf = new PdfDocument({
    size: 'LETTER',
    margins: MARGINS,
    bufferPages: true,
    font: PDF_FONTS.regular,
    lang: 'en-US',
    displayTitle: true,
    info: { Title: frame.title, Author: frame.organizationName, Creator: 'Siltline' },
  });
  await drawContent(pdf.fontSize(10).fillColor(PDF_COLORS.text));
  drawPageFrames(pdf, frame);
  pdf.end();
  return buffer(pdf);
}
