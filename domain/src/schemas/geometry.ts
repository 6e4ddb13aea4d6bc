import { z } from 'zod';
import { closeRing, findGeometryError } from '../geometry';
import type { Geometry, Position } from '../geometry';

// GIS files may add an elevation as a third coordinate.
const positionSchema = z
  .tuple([z.number(), z.number()], z.number().nullable())
  .transform(([longitude, latitude]): Position => [longitude, latitude]);
const ringsSchema = z.array(z.array(positionSchema).transform(closeRing)).min(1);

const pointSchema = z.object({ type: z.literal('Point'), coordinates: positionSchema });
const polygonSchema = z.object({ type: z.literal('Polygon'), coordinates: ringsSchema });
const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(ringsSchema),
});

/** Reports every error at the geometry field itself, where a form can show it. */
function createGeometrySchema<Output extends Geometry>(
  shapeSchema: z.ZodType<Output>,
  shapeMessage: string,
): z.ZodType<Output | null> {
  return z
    .unknown()
    .transform((value, context): Output | null => {
      if (value === null) return null;
      const { data: geometry = null } = shapeSchema.safeParse(value);
      const message = geometry ? findGeometryError(geometry) : shapeMessage;
      if (message) context.addIssue({ code: 'custom', message });
      return geometry;
    })
    .default(null);
}

export const optionalPointSchema = createGeometrySchema(
  pointSchema,
  'The location must be a GeoJSON Point.',
);

export const optionalAreaSchema = createGeometrySchema(
  z.discriminatedUnion('type', [polygonSchema, multiPolygonSchema]),
  'The boundary must be a GeoJSON Polygon or MultiPolygon.',
);

export const optionalGeometrySchema = createGeometrySchema(
  z.discriminatedUnion('type', [pointSchema, polygonSchema, multiPolygonSchema]),
  'The location must be a GeoJSON Point, Polygon or MultiPolygon.',
);
