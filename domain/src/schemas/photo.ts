import { z } from 'zod';
import type { Timestamp } from '../dates';
import type { BaseRecord } from './base';
import {
  allowBlank,
  createNumberSchema,
  createOptionalTextSchema,
  idSchema,
  timestampSchema,
} from './fields';
import { PHOTO_URL_PREFIX } from './photo-file';

const PHOTO_PARENT_TYPES = ['inspection', 'work_item', 'complaint', 'plan'] as const;
export type PhotoParentType = (typeof PHOTO_PARENT_TYPES)[number];

export const PHOTO_PARENT_RESOURCES = {
  inspection: 'inspections',
  work_item: 'work-items',
  complaint: 'complaints',
  plan: 'submittals',
} as const satisfies Record<PhotoParentType, string>;

export const photoRecordSchema = z.object({
  parentType: z.enum(PHOTO_PARENT_TYPES, 'Choose what the photo belongs to.'),
  parentId: idSchema,
  /** `null` on creation means the time of creation. */
  takenAt: allowBlank(timestampSchema),
  lat: allowBlank(
    createNumberSchema((lat) => Math.abs(lat) <= 90, 'Latitude must be between -90 and 90.'),
  ),
  lng: allowBlank(
    createNumberSchema((lng) => Math.abs(lng) <= 180, 'Longitude must be between -180 and 180.'),
  ),
  /** The original name of an attached file. Empty for a camera photo. */
  fileName: createOptionalTextSchema(),
});

/** A photo or a plan file. `url` and `contentType` are `null` until the file is uploaded. */
export interface PhotoRecord extends BaseRecord, z.output<typeof photoRecordSchema> {
  takenAt: Timestamp;
  url: string | null;
  contentType: string | null;
}

/** The inverse of `getPhotoUrl`. Returns `null` for any other URL. */
export function parsePhotoId(url: string): string | null {
  if (!url.startsWith(PHOTO_URL_PREFIX)) return null;
  return idSchema.safeParse(url.slice(PHOTO_URL_PREFIX.length)).data ?? null;
}
