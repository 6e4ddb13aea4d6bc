import { z } from 'zod';
import { isTimeZone } from '../dates';
import type { BaseRecord } from './base';
import { ROLES } from './choices';
import {
  allowBlank,
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  intervalDaysSchema,
} from './fields';

export const userSchema = z.object({
  displayName: createRequiredTextSchema('Enter a name.'),
  role: z.enum(ROLES, 'Choose a role.'),
  active: z.boolean('Choose whether this account is active.'),
});

export interface User extends BaseRecord, z.output<typeof userSchema> {
  email: string;
}

function isTileUrlTemplate(url: string): boolean {
  return (
    /^https?:\/\/[\w.-]+(:\d+)?\/\S+$/.test(url) &&
    ['{z}', '{x}', '{y}'].every((placeholder) => url.includes(placeholder))
  );
}

export const settingsSchema = z.object({
  organizationName: createRequiredTextSchema("Enter the agency's name."),
  timeZone: createRequiredTextSchema('Choose a time zone.').refine(
    isTimeZone,
    'Enter a time zone name, such as America/New_York.',
  ),
  reportingYearStartMonth: createIntegerSchema(1, 12).default(1),
  defaultSiteIntervalDays: intervalDaysSchema.default(14),
  dueSoonDays: createIntegerSchema(0, 365).default(7),
  tileUrlTemplate: allowBlank(
    createTextSchema(2000).refine(
      isTileUrlTemplate,
      'Enter a web address that contains {z}, {x} and {y}.',
    ),
  ),
});

/** An organization has one settings record, whose `id` is the organization's id. */
export interface Settings extends BaseRecord, z.output<typeof settingsSchema> {}
