/**
 * Reads the XLSX file in `workerData.bytes` and posts `{ sheets }` or `{ exceededLimit }`. This is
 * plain JavaScript, so that the sources and the production build start the same file.
 */
import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';

/** The library returns the zoneless date of a cell as a UTC `Date`. */
function convertCell(cell) {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#DATE!';
  return typeof cell === 'number' ? cell : String(cell ?? '');
}

function sumUncompressedBytes(bytes) {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

async function readWorkbook({ bytes, maxUncompressedBytes }) {
  if (sumUncompressedBytes(bytes) > maxUncompressedBytes) return { exceededLimit: true };
  const sheets = (await readExcelFile(bytes)).map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((cells, index) =>
      cells.some((cell) => cell !== null)
        ? { rowNumber: index + 1, cells: cells.map(convertCell) }
        : [],
    ),
  }));
  return { sheets };
}

parentPort.postMessage(await readWorkbook(workerData));
