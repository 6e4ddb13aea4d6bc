/** This is CommonJS, so that both the server and the workbook worker can load it. */
const { constants, deflateRawSync } = require('node:zlib');

/** In characters of JSON. A longer text would bypass V8's young generation. */
const BLOCK_LENGTH = 50_000;

function createBlock(entries) {
  const json = `[${entries.map(({ rowJson }) => rowJson).join()}]`;
  return {
    rowNumbers: entries.map(({ rowNumber }) => rowNumber),
    // The copy releases the larger buffer that zlib's result is a view of.
    bytes: new Uint8Array(deflateRawSync(json, { level: constants.Z_BEST_SPEED })),
  };
}

function* compressRows(rows) {
  let entries = [];
  let length = 0;
  for (const row of rows) {
    const rowJson = JSON.stringify(row);
    entries.push({ rowNumber: row.rowNumber, rowJson });
    length += rowJson.length;
    if (length < BLOCK_LENGTH) continue;
    yield createBlock(entries);
    entries = [];
    length = 0;
  }
  if (entries.length > 0) yield createBlock(entries);
}

module.exports = { compressRows };
