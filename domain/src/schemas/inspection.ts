import { z } from 'zod';
import type { Timestamp } from '../dates';
import type { BaseRecord } from './base';
import { ANSWERS, INSPECTION_RESULTS, INSPECTION_STATUSES, VISIT_TYPES } from './choices';
import {
  MAX_TEXT_LENGTH,
  allowBlank,
  createIdSchema,
  createIntegerSchema,
  createNumberSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idListSchema,
  idSchema,
  timestampSchema,
} from './fields';
import { projectIdSchema } from './project';
import { checklistKeySchema } from './template';

const checklistResponseSchema = z.object({
  key: checklistKeySchema,
  /** Set in a section that repeats for each BMP. */
  bmpId: idSchema.nullish(),
  answer: allowBlank(z.enum(ANSWERS, 'Choose Pass, Fail or N/A.')),
  /** The number, the chosen option's label or the text, by the item's `answerType`. */
  value: z.union([z.number(), createTextSchema(MAX_TEXT_LENGTH)]).nullish(),
  note: createOptionalTextSchema(MAX_TEXT_LENGTH),
  photoIds: idListSchema,
});

export type ChecklistResponse = z.output<typeof checklistResponseSchema>;

export const certificationSchema = z.object({
  name: createRequiredTextSchema('Enter your name.'),
  certificateNumber: createRequiredTextSchema('Enter your certificate number.'),
});

export type Certification = z.output<typeof certificationSchema>;

const MAX_REOPEN_REASON_LENGTH = 2000;

export const reopeningSchema = z.object({
  reopenReason: createRequiredTextSchema(
    'Give the reason for reopening this inspection.',
    MAX_REOPEN_REASON_LENGTH,
  ),
});

/** Keeps a draft, which is saved on every tap, well under the 2 MB that Android can store as one value. */
export const MAX_VISIT_BMP_COUNT = 100;

export const inspectionSchema = z.object({
  projectId: projectIdSchema,
  templateId: createIdSchema('Choose a checklist.'),
  /** `null` on creation selects the latest version. */
  templateVersion: allowBlank(createIntegerSchema(1, 1_000_000)),
  /** `null` on creation means the time of creation. */
  date: allowBlank(timestampSchema),
  status: z.enum(INSPECTION_STATUSES, 'Choose draft or submitted.').default('draft'),
  visitType: z.enum(VISIT_TYPES, 'Choose the kind of visit.').default('routine'),
  bmpIds: idListSchema.refine(
    (ids) => ids.length <= MAX_VISIT_BMP_COUNT,
    `Choose at most ${MAX_VISIT_BMP_COUNT} BMPs for one inspection.`,
  ),
  weather: createOptionalTextSchema(),
  rainfallInches: allowBlank(
    createNumberSchema(
      (inches) => inches >= 0 && inches <= 100,
      'Enter rainfall from 0 to 100 inches.',
    ),
  ),
  attendees: createOptionalTextSchema(1000),
  siteInaccessible: z.boolean().default(false),
  overviewPhotoIds: idListSchema,
  notes: createOptionalTextSchema(MAX_TEXT_LENGTH),
  responses: z
    .array(checklistResponseSchema)
    .max(20_000, 'An inspection can have at most 20,000 answers.')
    .default([]),
  result: allowBlank(z.enum(INSPECTION_RESULTS, 'Choose an overall result.')),
  certification: allowBlank(certificationSchema),
  reopenReason: createOptionalTextSchema(MAX_REOPEN_REASON_LENGTH),
});

export type InspectionValues = z.output<typeof inspectionSchema>;

/** A BMP as it was when inspected, so that renaming or retyping it does not change the record. */
export interface InspectedBmp {
  id: string;
  name: string;
  bmpTypeId: string;
}

export interface InspectionContent extends InspectionValues {
  templateVersion: number;
  templateVersionId: string;
  date: Timestamp;
  inspectorId: string;
  inspectedBmps: InspectedBmp[];
  /** The items that failed, set on submission so that reports need not evaluate each response. */
  failedItemKeys: string[];
  submittedAt: Timestamp | null;
  submittedBy: string | null;
}

/** What was submitted before an administrator reopened the inspection for `reopenReason`. */
export interface PreviousSubmission extends InspectionContent {
  reopenedAt: Timestamp;
  reopenedBy: string;
}

export interface Inspection extends BaseRecord, InspectionContent {
  previousSubmissions: PreviousSubmission[];
}
