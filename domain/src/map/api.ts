import { z } from 'zod';
import type { Bounds } from '../geometry';
import { MAP_LAYERS } from './layers';
import { MAX_MAP_ZOOM } from './projection';

const BBOX_MESSAGE = 'Give west, south, east and north in degrees, separated by commas.';
const ZOOM_MESSAGE = `Give a zoom from 0 to ${MAX_MAP_ZOOM}.`;

export const bboxSchema = z
  .string(BBOX_MESSAGE)
  .regex(/^-?\d{1,4}(\.\d+)?(,-?\d{1,4}(\.\d+)?){3}$/, BBOX_MESSAGE)
  .transform((text) => text.split(',').map(Number) as Bounds);

/** The query of `GET /map/features`, which answers with `ViewportFeatures`. */
export const viewportQuerySchema = z.object({
  bbox: bboxSchema,
  zoom: z.coerce.number(ZOOM_MESSAGE).min(0, ZOOM_MESSAGE).max(MAX_MAP_ZOOM, ZOOM_MESSAGE),
  layers: z
    .string()
    .default(MAP_LAYERS.join())
    .transform((text) => text.split(','))
    .pipe(z.array(z.enum(MAP_LAYERS, 'Choose from projects, bmps and complaints.'))),
});

export type ViewportQuery = z.output<typeof viewportQuerySchema>;

/** The body of `GET /map/overview`. */
export interface MapOverview {
  /** Where the map opens. */
  bounds: Bounds;
  featureCount: number;
}
