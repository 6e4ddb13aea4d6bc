import { PDF_FONTS, escapeMissingGlyphs } from '../pdf/fonts';
import { PDF_COLORS, drawRule, getContentWidth, reserveHeight } from '../pdf/render-pdf';
import type { Pdf } from '../pdf/render-pdf';

const { regular, bold } = PDF_FONTS;
const ALERT_COLOR = '#991B1B';

const TEXT_STYLES = {
  title: { font: bold, size: 20, color: PDF_COLORS.text },
  heading: { font: bold, size: 12, color: PDF_COLORS.primary },
  body: { font: regular, size: 10, color: PDF_COLORS.text },
  strong: { font: bold, size: 10, color: PDF_COLORS.text },
  alert: { font: bold, size: 10, color: ALERT_COLOR },
  caption: { font: regular, size: 8, color: PDF_COLORS.secondaryText },
};

type TextStyle = keyof typeof TEXT_STYLES;

/** A paragraph without text is skipped. */
export type Paragraph = [style: TextStyle, text: string | null | undefined];

export interface Cell {
  /** The fraction of the content width, from 0 to 1. */
  widthFraction: number;
  align?: 'left' | 'right';
  paragraphs: Paragraph[];
}

// All lengths are in points.
const PARAGRAPH_GAP = 2;
const CELL_GAP = 12;
const ROW_PADDING = 5;
/** A taller row may break across pages. */
const MAX_UNBROKEN_HEIGHT = 300;
const HEADING_HEIGHT = 34;

export function setTextStyle(pdf: Pdf, style: TextStyle): Pdf {
  const { font, size, color } = TEXT_STYLES[style];
  return pdf.font(font).fontSize(size).fillColor(color);
}

function getTextOptions(pdf: Pdf, { widthFraction, align }: Cell): PDFKit.Mixins.TextOptions {
  return {
    width: getContentWidth(pdf) * widthFraction - (align === 'right' ? 0 : CELL_GAP),
    align,
  };
}

function listPrintedParagraphs({ paragraphs }: Cell): [style: TextStyle, text: string][] {
  return paragraphs.flatMap(([style, text]) => (text ? [[style, escapeMissingGlyphs(text)]] : []));
}

function measureCell(pdf: Pdf, cell: Cell): number {
  let height = 0;
  for (const [style, text] of listPrintedParagraphs(cell)) {
    height +=
      setTextStyle(pdf, style).heightOfString(text, getTextOptions(pdf, cell)) + PARAGRAPH_GAP;
  }
  return height;
}

function drawCell(pdf: Pdf, cell: Cell, x: number): void {
  for (const [style, text] of listPrintedParagraphs(cell)) {
    setTextStyle(pdf, style).text(text, x, pdf.y, getTextOptions(pdf, cell));
    pdf.y += PARAGRAPH_GAP;
  }
}

export function drawParagraphs(pdf: Pdf, ...paragraphs: Paragraph[]): void {
  drawCell(pdf, { widthFraction: 1, paragraphs }, pdf.page.margins.left);
}

/** The height that a row needs on the page where it starts. */
export function measureRow(pdf: Pdf, cells: Cell[]): number {
  const cellHeight = Math.max(0, ...cells.map((cell) => measureCell(pdf, cell)));
  return Math.min(cellHeight + 2 * ROW_PADDING, MAX_UNBROKEN_HEIGHT);
}

/** Draws `cells` side by side below a rule, on one page with the next `followingHeight` points. */
export function drawRow(pdf: Pdf, cells: Cell[], followingHeight = 0): void {
  reserveHeight(pdf, measureRow(pdf, cells) + followingHeight);
  drawRule(pdf, pdf.y);
  const top = pdf.y + ROW_PADDING;
  let nextX = pdf.page.margins.left;
  const layouts = cells.map((cell) => {
    const x = nextX;
    nextX += getContentWidth(pdf) * cell.widthFraction;
    return { cell, x, height: measureCell(pdf, cell) };
  });
  // The tallest cell is drawn last, because it may continue on the next page.
  for (const { cell, x } of layouts.sort((first, second) => first.height - second.height)) {
    pdf.y = top;
    drawCell(pdf, cell, x);
  }
  pdf.y += ROW_PADDING - PARAGRAPH_GAP;
}

/** Keeps the heading on one page with the next `followingHeight` points. */
export function drawHeading(pdf: Pdf, title: string, followingHeight: number): void {
  pdf.y += 14;
  reserveHeight(pdf, HEADING_HEIGHT + followingHeight);
  drawParagraphs(pdf, ['heading', title]);
  pdf.y += PARAGRAPH_GAP;
}

/** Draws nothing without `rows`. */
export function drawTable(pdf: Pdf, title: string, rows: Cell[][]): void {
  if (!rows[0]) return;
  drawHeading(pdf, title, measureRow(pdf, rows[0]));
  for (const cells of rows) drawRow(pdf, cells);
}
