import {
  MAX_IMPORT_ROW_COUNT,
  checkColumnCount,
  createFileError,
  createRowLimitError,
} from '@siltline/domain/imports';
import type { Cell, Sheet, SourceRow } from '@siltline/domain/imports';
import { z } from 'zod';
import { decodeText } from './decode-text';

const featureSchema = z.object({
  type: z.literal('Feature'),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});

const featuresSchema = z.union([
  z
    .object({ type: z.literal('FeatureCollection'), features: z.array(z.unknown()) })
    .transform(({ features }) => features),
  featureSchema.transform((feature) => [feature]),
]);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createFileError(`This file is not valid GeoJSON: ${(error as SyntaxError).message}`);
  }
}

function convertValue(value: unknown): Cell {
  if (value == null) return '';
  return typeof value === 'string' || typeof value === 'number' ? value : JSON.stringify(value);
}

/** Reads a layer as its attribute table, with one more column for the geometry. */
export function readGeoJson(bytes: Buffer): Sheet[] {
  const { data: entries } = featuresSchema.safeParse(parseJson(decodeText(bytes)));
  if (!entries)
    throw createFileError(
      'This file is JSON, but not a GeoJSON FeatureCollection. Export the layer as GeoJSON.',
    );
  if (entries.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();

  const features = entries.map((entry) => featureSchema.safeParse(entry).data);
  const names = [...new Set(features.flatMap((feature) => Object.keys(feature?.properties ?? {})))];
  checkColumnCount(names.length);
  const rows = features.map((feature, index): SourceRow => ({
    rowNumber: index + 1,
    cells: [...names.map((name) => feature?.properties?.[name]), feature?.geometry].map(
      convertValue,
    ),
    error: feature ? undefined : 'This is not a GeoJSON feature.',
  }));
  return [
    {
      name: 'GeoJSON',
      isLayer: true,
      rows: [{ rowNumber: 0, cells: [...names, 'geometry'] }, ...rows],
    },
  ];
}
