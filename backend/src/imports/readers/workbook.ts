import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import type { DomainError } from '@siltline/domain/errors';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_CELL_COUNT,
  MAX_IMPORT_ROW_COUNT,
  createCellLimitError,
  createFileError,
  createRowLimitError,
} from '@siltline/domain/imports';
import type { Sheet } from '@siltline/domain/imports';
import { BACKEND_DIRECTORY } from '../../paths';
import { createRowSource } from './row-blocks';
import type { RowBlock } from './row-blocks';

const MAX_UNCOMPRESSED_MEGABYTES = 150;
const MAX_WORKER_HEAP_MEGABYTES = 400;
const LIMITS = {
  maxByteCount: MAX_UNCOMPRESSED_MEGABYTES * 1024 * 1024,
  maxRowCount: MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT,
  maxCellCount: MAX_CELL_COUNT,
};

function createTooLargeError(): DomainError {
  return createFileError(
    `This workbook holds more than ${MAX_UNCOMPRESSED_MEGABYTES} MB of cells. Save the sheet as CSV, or split it.`,
  );
}

/** A worker thread keeps the event loop free, and contains a workbook that exhausts the heap. */
export async function readWorkbook(filePath: string): Promise<Sheet[]> {
  const worker = new Worker(path.join(BACKEND_DIRECTORY, 'workers', 'read-workbook.mjs'), {
    workerData: { filePath, limits: LIMITS },
    resourceLimits: { maxOldGenerationSizeMb: MAX_WORKER_HEAP_MEGABYTES },
    execArgv: [],
  });
  const [{ sheets, refusalReason }] = await once(worker, 'message').catch(
    (error: NodeJS.ErrnoException) => {
      if (String(error.code).endsWith('MODULE_NOT_FOUND')) throw error;
      if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') throw createTooLargeError();
      throw createFileError(
        'This file is not an XLSX workbook, or it is damaged or has a password. Save it again as XLSX or CSV.',
      );
    },
  );
  await worker.terminate();
  if (refusalReason === 'rows') throw createRowLimitError();
  if (refusalReason === 'cells') throw createCellLimitError();
  if (refusalReason === 'size') throw createTooLargeError();
  if (refusalReason === 'date_system')
    throw createFileError('This workbook counts its dates from 1904. Save the sheet as CSV.');
  return Promise.all(
    (sheets as { name: string; blocks: RowBlock[] }[]).map(async ({ name, blocks }) => ({
      name,
      ...(await createRowSource(blocks)),
    })),
  );
}
