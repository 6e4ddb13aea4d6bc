import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import {
  MAX_IMPORT_ROW_COUNT,
  checkCellCount,
  checkColumnCount,
  createFileError,
  createRowLimitError,
} from '@siltline/domain/imports';
import type { Cell, Sheet } from '@siltline/domain/imports';
import { isBlank } from '@siltline/domain/schemas';
import { formatCount } from '@siltline/domain/text';
import { z } from 'zod';
import { countBytes } from '../../http/count-bytes';
import { decodeText } from './decode-text';
import { createRowSource } from './serialized-rows';
import type { SerializedRow } from './serialized-rows';

/** JSON objects and arrays. 50 MB of vertices with six decimals are about 2,200,000 arrays. */
const MAX_CONTAINER_COUNT = 2_500_000;
const FEATURES_PER_YIELD = 200;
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

/** Reads a layer as its attribute table, with more columns for the feature's own id and geometry. */
export async function readGeoJson(filePath: string): Promise<Sheet[]> {
  const { data: entries } = featuresSchema.safeParse(await readJsonFile(filePath));
  if (!entries)
    throw createFileError(
      'This file is JSON, but not a GeoJSON FeatureCollection. Export the layer as GeoJSON.',
    );
  if (entries.length === 0) throw createFileError('This layer has no features.');
  if (entries.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();

  const features = entries.map((entry) => featureSchema.safeParse(entry).data);
  const names = [...new Set(features.flatMap((feature) => Object.keys(feature?.properties ?? {})))];
  checkColumnCount(names.length);
  checkCellCount(names.length * features.length);
  const hasIds = features.some((feature) => feature?.id != null);
  const headers = [...names, ...(hasIds ? [FEATURE_ID_HEADER] : []), 'geometry'];
  const rows: SerializedRow[] = [{ rowNumber: 0, cellsJson: JSON.stringify(headers) }];
  for (const [index, feature] of features.entries()) {
    if (index % FEATURES_PER_YIELD === 0) await setImmediate();
    const attributes = names.map((name) => feature?.properties?.[name]);
    if (feature && !feature.geometry && attributes.every(isBlank)) continue;
    const values = [...attributes, ...(hasIds ? [feature?.id] : []), feature?.geometry];
    rows.push({
      rowNumber: index + 1,
      cellsJson: JSON.stringify(values.map(convertValue)),
      error: feature ? undefined : 'This is not a GeoJSON feature.',
    });
  }
  return [{ name: 'GeoJSON', isLayer: true, ...createRowSource(rows) }];
}
