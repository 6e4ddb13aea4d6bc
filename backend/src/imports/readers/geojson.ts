import { readFile } from 'node:fs/promises';
import {
  MAX_IMPORT_ROW_COUNT,
  checkCellCount,
  checkColumnCount,
  createFileError,
  createRowLimitError,
} from '@siltline/domain/imports';
import type { Cell, Sheet, SourceRow } from '@siltline/domain/imports';
import { isBlank } from '@siltline/domain/schemas';
import { formatCount } from '@siltline/domain/text';
import { z } from 'zod';
import { countBytes } from '../../http/count-bytes';
import { decodeText } from './decode-text';
import { compressRows, createRowSource } from './row-blocks';

/** JSON objects and arrays. 50 MB of vertices with six decimals are about 2,200,000 arrays. */
const MAX_CONTAINER_COUNT = 2_500_000;
/** Not "ID", which would be suggested as the key. Many programs write a row number there. */
const FEATURE_ID_HEADER = 'GeoJSON feature ID';

const featureSchema = z.object({
  type: z.literal('Feature'),
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});

const featuresSchema = z.union([
  z
    .object({ type: z.literal('FeatureCollection'), features: z.array(z.unknown()) })
    .transform(({ features }) => features),
  featureSchema.transform((feature) => [feature]),
]);

function checkJsonSize(bytes: Buffer): void {
  if (countBytes(bytes, '{') + countBytes(bytes, '[') > MAX_CONTAINER_COUNT) {
    const featureLimit = formatCount(MAX_IMPORT_ROW_COUNT, 'feature');
    const vertexLimit = formatCount(MAX_CONTAINER_COUNT, 'vertex', 'vertices');
    throw createFileError(
      `A layer can have at most ${featureLimit} and about ${vertexLimit}. Split this file into smaller ones.`,
    );
  }
  checkCellCount(countBytes(bytes, ','));
}

// The bytes and then the text are each local to a function, so that they are freed once used.
async function readJsonText(filePath: string): Promise<string> {
  const bytes = await readFile(filePath);
  checkJsonSize(bytes);
  return decodeText(bytes);
}

async function readJsonFile(filePath: string): Promise<unknown> {
  const text = await readJsonText(filePath);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createFileError(
      `This file is not valid GeoJSON: ${(error as SyntaxError).message}. Export the layer again as one GeoJSON FeatureCollection.`,
    );
  }
}

function convertValue(value: unknown): Cell {
  if (value == null) return '';
  if (typeof value === 'string') return value;
  if (typeof value === 'number') return Number.isFinite(value) ? value : String(value);
  try {
    return JSON.stringify(value);
  } catch {
    throw createFileError('This file is nested too deeply. Export the layer again as GeoJSON.');
  }
}

/** Does not keep the schema's output, which is a copy of `entry`. */
function isFeature(entry: unknown): entry is z.output<typeof featureSchema> {
  return featureSchema.safeParse(entry).success;
}

/** A layer's attribute table, with more columns for each feature's own id and geometry. */
function* listRows(entries: unknown[]): Generator<SourceRow> {
  const features = entries.map((entry) => (isFeature(entry) ? entry : undefined));
  const names = [...new Set(features.flatMap((feature) => Object.keys(feature?.properties ?? {})))];
  checkColumnCount(names.length);
  checkCellCount(names.length * features.length);
  const hasIds = features.some((feature) => feature?.id != null);

  yield { rowNumber: 0, cells: [...names, ...(hasIds ? [FEATURE_ID_HEADER] : []), 'geometry'] };
  for (const [index, feature] of features.entries()) {
    const attributes = names.map((name) => feature?.properties?.[name]);
    if (feature && !feature.geometry && attributes.every(isBlank)) continue;
    const values = [...attributes, ...(hasIds ? [feature?.id] : []), feature?.geometry];
    const error = feature ? undefined : 'This is not a GeoJSON feature.';
    yield { rowNumber: index + 1, cells: values.map(convertValue), error };
  }
}

export async function readGeoJson(filePath: string): Promise<Sheet[]> {
  const { data: entries } = featuresSchema.safeParse(await readJsonFile(filePath));
  if (!entries)
    throw createFileError(
      'This file is JSON, but not a GeoJSON FeatureCollection. Export the layer as GeoJSON.',
    );
  if (entries.length === 0) throw createFileError('This layer has no features.');
  if (entries.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();

  const rows = await createRowSource(compressRows(listRows(entries)));
  return [{ name: 'GeoJSON', isLayer: true, ...rows }];
}
