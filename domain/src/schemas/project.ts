import { z } from 'zod';
import type { CalendarDate } from '../dates';
import type { BaseRecord } from './base';
import { PROJECT_STATUSES, SUBMITTAL_DECISIONS } from './choices';
import type { ProjectStatus } from './choices';
import {
  MAX_TEXT_LENGTH,
  acresSchema,
  allowBlank,
  createDateSchema,
  createIdSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  intervalDaysSchema,
  optionalDateSchema,
  optionalIdSchema,
} from './fields';
import { optionalAreaSchema, optionalPointSchema } from './geometry';

export const projectIdSchema = createIdSchema('Choose a project.');

export const projectSchema = z.object({
  name: createRequiredTextSchema('Enter a project name.'),
  permitNo: createRequiredTextSchema('Enter a permit number.'),
  address: createOptionalTextSchema(1000),
  status: z.enum(PROJECT_STATUSES, 'Choose a status.').default('submitted'),
  disturbedAcres: allowBlank(acresSchema),
  boundary: optionalAreaSchema,
  /** A pin for a project whose boundary is not drawn. */
  location: optionalPointSchema,
  approvedDate: optionalDateSchema,
  ownerContactId: optionalIdSchema,
  assignedInspectorId: optionalIdSchema,
  /** `null` means the organization's `defaultSiteIntervalDays`. */
  inspectionIntervalDays: allowBlank(intervalDaysSchema),
});

export interface Project extends BaseRecord, z.output<typeof projectSchema> {
  boundaryAcres: number | null;
  /** Each status with the day it began, oldest first. */
  statusHistory: { status: ProjectStatus; date: CalendarDate }[];
  lastInspectedDate: CalendarDate | null;
}

export const submittalSchema = z.object({
  projectId: projectIdSchema,
  revision: createIntegerSchema(0, 9999),
  receivedDate: createDateSchema('Enter the date the plan was received.'),
  reviewerId: optionalIdSchema,
  decision: z.enum(SUBMITTAL_DECISIONS, 'Choose a decision.').default('pending'),
  decisionDate: optionalDateSchema,
  comments: createOptionalTextSchema(MAX_TEXT_LENGTH),
  attachmentUrls: z.array(createTextSchema(200)).max(200, 'Attach at most 200 files.').default([]),
});

export interface Submittal extends BaseRecord, z.output<typeof submittalSchema> {}

export const commentSchema = z.object({
  projectId: projectIdSchema,
  text: createRequiredTextSchema('Write a comment.', MAX_TEXT_LENGTH),
});

export interface Comment extends BaseRecord, z.output<typeof commentSchema> {
  authorId: string;
}
