import { normalizeText } from '../../text';

/** A number is a finite one that the file stores as such, so no decimal separator applies to it. */
export type Cell = string | number;

/** `value` is `null` for an empty cell, and absent for a cell that could not be used. */
export interface CellResult<Value = unknown> {
  value?: Value | null;
  warning?: string;
  error?: string;
}

// CSV exports put an apostrophe before text that a spreadsheet would run as a formula.
const FORMULA_ESCAPE_PATTERN = /^'(?='*[=+\-@])/;
/** Finds all that `toMatchKey` may change besides the case of ASCII letters. PostgreSQL runs it too. */
export const IRREGULAR_TEXT_PATTERN = /[^ -~]|^[ ']| $| {2}/;
const MAX_QUOTED_LENGTH = 60;

export function cleanMultilineText(cell: Cell): string {
  return String(cell)
    .normalize()
    .replace(/\r\n?/g, '\n')
    .trim()
    .replace(FORMULA_ESCAPE_PATTERN, '');
}

/** Also replaces each run of spaces and line breaks with one space. */
export function cleanText(cell: Cell): string {
  const text = String(cell);
  return IRREGULAR_TEXT_PATTERN.test(text) ? cleanMultilineText(text).replace(/\s+/g, ' ') : text;
}

/** The form in which keys and names are compared. Punctuation is significant: 1-12 is not 11-2. */
export function toMatchKey(cell: Cell): string {
  const text = String(cell);
  if (!IRREGULAR_TEXT_PATTERN.test(text)) return text.toLowerCase();
  return normalizeText(cleanText(text).normalize('NFKC'));
}

/** The form in which headers, units and enum values are compared: letters and digits only. */
export function toKeyword(cell: Cell): string {
  return toMatchKey(cell).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Quotes a cell in a message. */
export function quoteCell(cell: Cell): string {
  const text = cleanText(cell);
  return `"${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}"`;
}
