/**
 * Reads the XLSX file at `workerData.filePath` and posts `{ sheets }` or `{ refusalReason }`. This is
 * plain JavaScript, so that the sources and the production build start the same file.
 */
import { parentPort, workerData } from 'node:worker_threads';
import readExcelFile from 'read-excel-file/node';
import { compressRows } from './compress-rows.cjs';
import { hasUnsupportedDateSystem } from './date-system.mjs';
import { findExceededLimit } from './workbook-size.mjs';

/** Serial number 0, which a date formula gives when it refers to an empty cell. */
const ZERO_DATE = '1899-12-30';
/** A spreadsheet shows this many. Further digits are rounding error, as in 434.99999999999994. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** The library returns the zoneless date of a cell as a UTC `Date`. */
function convertDate(date) {
  const text = date.toJSON()?.slice(0, 10) ?? '#DATE!';
  return text === ZERO_DATE ? '' : text;
}

function convertCell(cell) {
  if (cell instanceof Date) return convertDate(cell);
  if (!Number.isFinite(cell)) return String(cell ?? '');
  return Number.isInteger(cell) ? cell : Number(cell.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

function* listFilledRows(data) {
  for (const [index, values] of data.entries()) {
    const cells = values.map(convertCell);
    if (cells.some((cell) => cell !== '')) yield { rowNumber: index + 1, cells };
  }
}

async function readWorkbook({ filePath, limits }) {
  const exceededLimit = await findExceededLimit(filePath, limits);
  if (exceededLimit) return { refusalReason: exceededLimit };
  if (await hasUnsupportedDateSystem(filePath)) return { refusalReason: 'date_system' };
  // A chart sheet or macro sheet has no `data`.
  const sheets = (await readExcelFile(filePath)).map(({ sheet, data = [] }) => ({
    name: sheet,
    blocks: [...compressRows(listFilledRows(data))],
  }));
  return { sheets };
}

parentPort.postMessage(await readWorkbook(workerData));
