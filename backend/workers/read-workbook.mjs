/**
 * Reads the XLSX file at `workerData.filePath` and posts `{ sheets }` or `{ exceededLimit }`. This is
 * plain JavaScript, so that the sources and the production build start the same file.
 */
import { parentPort, workerData } from 'node:worker_threads';
import readExcelFile from 'read-excel-file/node';
import { findExceededLimit } from './workbook-size.mjs';

/** The library returns the zoneless date of a cell as a UTC `Date`. */
function convertCell(cell) {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#DATE!';
  return Number.isFinite(cell) ? cell : String(cell ?? '');
}

async function readWorkbook({ filePath, limits }) {
  const exceededLimit = await findExceededLimit(filePath, limits);
  if (exceededLimit) return { exceededLimit };
  const sheets = (await readExcelFile(filePath)).map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((cells, index) =>
      cells.some((cell) => cell !== null)
        ? { rowNumber: index + 1, cellsJson: JSON.stringify(cells.map(convertCell)) }
        : [],
    ),
  }));
  return { sheets };
}

parentPort.postMessage(await readWorkbook(workerData));
