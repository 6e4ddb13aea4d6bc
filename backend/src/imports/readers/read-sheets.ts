import { createFileError, describeUnsupportedFile, findFileFormat } from '@siltline/domain/imports';
import type { Sheet, SourceOptions } from '@siltline/domain/imports';
import { readCsv } from './csv';
import { readGeoJson } from './geojson';
import { readWorkbook } from './workbook';

export interface ImportFile {
  originalname: string;
  path: string;
  size: number;
}

const READERS = { csv: readCsv, xlsx: readWorkbook, geojson: readGeoJson };

export async function readSheets(
  file: ImportFile | undefined,
  options: SourceOptions,
): Promise<Sheet[]> {
  if (!file) throw createFileError('Choose a file to import.');
  const format = findFileFormat(file.originalname);
  if (!format) throw createFileError(describeUnsupportedFile(file.originalname));
  if (file.size === 0) throw createFileError('This file is empty.');
  return READERS[format](file.path, options);
}
