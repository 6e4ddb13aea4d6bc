import yauzl from 'yauzl';

/** The column letters and row number of a cell element that has content. */
const CELL_PATTERN = /<(?:\w+:)?c r="([A-Z]+)(\d+)"[^<>/]*>/g;

function parseColumnNumber(letters) {
  let columnNumber = 0;
  for (const letter of letters) columnNumber = columnNumber * 26 + parseInt(letter, 36) - 9;
  return columnNumber;
}

/** Counts the empty cells before the last one too, because the reader allocates them. */
async function measureSheet(stream) {
  let columnCount = 0;
  let rowCount = 0;
  let previousText = '';
  for await (const chunk of stream) {
    // The overlap finds an element that spans two chunks.
    const text = previousText.slice(-100) + chunk.toString('latin1');
    for (const [, letters, rowNumber] of text.matchAll(CELL_PATTERN)) {
      columnCount = Math.max(columnCount, parseColumnNumber(letters));
      rowCount = Math.max(rowCount, Number(rowNumber));
    }
    previousText = text;
  }
  return { rowCount, cellCount: rowCount * columnCount };
}

/** Returns `'size'`, `'rows'`, `'cells'` or `null`. It streams the workbook in little memory. */
export async function findExceededLimit(filePath, { maxByteCount, maxRowCount, maxCellCount }) {
  let byteCount = 0;
  let cellCount = 0;
  const archive = await yauzl.openPromise(filePath);
  for await (const entry of archive.eachEntry()) {
    // yauzl fails the stream of an entry that is larger than it declares.
    byteCount += entry.uncompressedSize;
    if (byteCount > maxByteCount) return 'size';
    const sheet = await measureSheet(await archive.openReadStreamPromise(entry));
    if (sheet.rowCount > maxRowCount) return 'rows';
    cellCount += sheet.cellCount;
    if (cellCount > maxCellCount) return 'cells';
  }
  return null;
}
