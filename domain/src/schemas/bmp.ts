import { z } from 'zod';
import type { CalendarDate, Timestamp } from '../dates';
import type { BaseRecord } from './base';
import { OWNERSHIPS, RECORDED_BMP_STATUSES } from './choices';
import type { BmpStatus, RecordedBmpStatus } from './choices';
import {
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  acresSchema,
  allowBlank,
  createIdSchema,
  createNumberSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  intervalDaysSchema,
  optionalDateSchema,
  optionalIdSchema,
  quantitySchema,
} from './fields';
import { optionalGeometrySchema } from './geometry';
import { projectIdSchema } from './project';

const removalPercentSchema = allowBlank(
  createNumberSchema(
    (percent) => percent >= 0 && percent <= 100,
    'Enter a percentage from 0 to 100.',
  ),
);

export const bmpTypeSchema = z.object({
  name: createRequiredTextSchema('Enter a name.'),
  removalSedimentPct: removalPercentSchema,
  removalNPct: removalPercentSchema,
  removalPPct: removalPercentSchema,
  defaultMaintenanceIntervalDays: allowBlank(intervalDaysSchema),
  source: createOptionalTextSchema(1000),
});

export interface BmpType extends BaseRecord, z.output<typeof bmpTypeSchema> {}

export const loadingRateSchema = z.object({
  landUse: createRequiredTextSchema('Enter a land use.'),
  sedimentLbAcYr: allowBlank(quantitySchema),
  nLbAcYr: allowBlank(quantitySchema),
  pLbAcYr: allowBlank(quantitySchema),
  source: createOptionalTextSchema(1000),
});

export interface LoadingRate extends BaseRecord, z.output<typeof loadingRateSchema> {}

export const watershedSchema = z.object({
  name: createRequiredTextSchema('Enter a name.'),
  targetSedimentLb: allowBlank(quantitySchema),
  targetNLb: allowBlank(quantitySchema),
  targetPLb: allowBlank(quantitySchema),
  targetDate: optionalDateSchema,
});

export interface Watershed extends BaseRecord, z.output<typeof watershedSchema> {}

export const bmpSchema = z.object({
  projectId: projectIdSchema,
  bmpTypeId: createIdSchema('Choose a BMP type.'),
  name: createRequiredTextSchema('Enter a BMP name.'),
  externalId: allowBlank(createTextSchema(MAX_NAME_LENGTH)),
  status: z.enum(RECORDED_BMP_STATUSES, 'Choose planned, installed or removed.').default('planned'),
  installDate: optionalDateSchema,
  removedDate: optionalDateSchema,
  /** The whole contributing area, including that of BMPs upstream. */
  drainageAcres: allowBlank(acresSchema),
  /** The land use of the acres that `additionalLandUses` does not cover. */
  landUse: allowBlank(createTextSchema(MAX_NAME_LENGTH)),
  additionalLandUses: z
    .array(
      z.object({ landUse: createRequiredTextSchema('Choose a land use.'), acres: acresSchema }),
    )
    .max(50, 'Add at most 50 land uses.')
    .default([]),
  location: optionalGeometrySchema,
  /** `null` means the type's `defaultMaintenanceIntervalDays`. */
  maintenanceIntervalDays: allowBlank(intervalDaysSchema),
  importedLastInspectionDate: optionalDateSchema,
  downstreamBmpId: optionalIdSchema,
  watershedId: optionalIdSchema,
  responsibleContactId: optionalIdSchema,
  ownership: allowBlank(z.enum(OWNERSHIPS, 'Choose public or private.')),
  notes: createOptionalTextSchema(MAX_TEXT_LENGTH),
});

/** A BMP as it is stored. `status` is what staff recorded. */
export interface Bmp extends BaseRecord, z.output<typeof bmpSchema> {
  lastInspectedAt: Timestamp | null;
  /** The day of `lastInspectedAt` in the organization's time zone. */
  lastInspectedDate: CalendarDate | null;
}

/** A BMP as it is read, with the values that are derived from other records and today's date. */
export interface BmpView extends Omit<Bmp, 'status'> {
  status: BmpStatus;
  recordedStatus: RecordedBmpStatus;
  maintenanceReasons: string[];
  loadSedimentLb: number | null;
  loadNLb: number | null;
  loadPLb: number | null;
}
