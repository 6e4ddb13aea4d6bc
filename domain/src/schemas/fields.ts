/**
 * Field schemas shared by all resources. Each accepts both an API value and the text of a form
 * control, so one schema validates a form, an import row and a request.
 */
import Big from 'big.js';
import { z } from 'zod';
import { groupDigits } from '../text';
import { isBlank } from './predicates';

export const MAX_NAME_LENGTH = 300;
export const MAX_TEXT_LENGTH = 10_000;
const MAX_ACRES = 100_000;

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;
const DECIMAL_PATTERN = /^-?((\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?|\.\d+)$/;

/** Converts typed text such as " 1,250.5 " to a number. Other input is returned for zod to reject. */
function parseNumberText(value: unknown): unknown {
  if (typeof value !== 'string' || !DECIMAL_PATTERN.test(value.trim())) return value;
  return Number(value.replaceAll(',', ''));
}

/** Reads an absent, null or blank value as `null`. */
export function allowBlank<Output>(schema: z.ZodType<Output>): z.ZodType<Output | null> {
  return z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).default(null);
}

export function createTextSchema(maxLength: number, message = 'Enter text.'): z.ZodString {
  return z
    .string(message)
    .trim()
    .max(maxLength, `Use at most ${groupDigits(String(maxLength))} characters.`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'Remove the unreadable character from this text.',
    );
}

export function createRequiredTextSchema(
  message: string,
  maxLength = MAX_NAME_LENGTH,
): z.ZodString {
  return createTextSchema(maxLength, message).min(1, message);
}

/** Reads an absent or null value as the empty string. */
export function createOptionalTextSchema(maxLength = MAX_NAME_LENGTH): z.ZodType<string> {
  return z.preprocess((value) => value ?? '', createTextSchema(maxLength)).default('');
}

export function createNumberSchema(
  isValid: (value: number) => boolean,
  message: string,
): z.ZodType<number> {
  return z.preprocess(
    parseNumberText,
    z.number('Enter a number, such as 3.2.').refine(isValid, message),
  );
}

export function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number> {
  const message = `Enter a whole number from ${minimum} to ${groupDigits(String(maximum))}.`;
  return z.preprocess(parseNumberText, z.int(message).min(minimum, message).max(maximum, message));
}

export function createIdSchema(message: string): z.ZodType<string> {
  return z.guid(message).toLowerCase();
}

export function createDateSchema(message: string): z.ZodType<string> {
  return z.iso
    .date({
      error: (issue) => (isBlank(issue.input) ? message : 'Enter a real date as YYYY-MM-DD.'),
    })
    .refine((date) => date >= '1800' && date < '2200', 'Enter a year from 1800 to 2199.');
}

export const idSchema = createIdSchema('Choose an item from the list.');
export const optionalIdSchema = allowBlank(idSchema);
export const idListSchema = z
  .array(idSchema, 'Choose items from the list.')
  .max(5000, 'Choose at most 5,000 items.')
  .transform((ids) => [...new Set(ids)])
  .default([]);

export const optionalDateSchema = allowBlank(createDateSchema('Enter a date.'));

export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'Enter a date and time, such as 2026-03-05T14:30:00.000Z.' })
  .refine((text) => text >= '1900' && text < '2200', 'Enter a year from 1900 to 2199.')
  .transform((text) => new Date(text).toISOString());

export const acresSchema = createNumberSchema(
  (acres) => acres > 0 && acres <= MAX_ACRES,
  'Acres must be greater than 0 and at most 100,000.',
);

export const quantitySchema = createNumberSchema(
  (quantity) => quantity >= 0 && quantity <= 1e12,
  'Enter a number from 0 to 1,000,000,000,000.',
);

export const intervalDaysSchema = createIntegerSchema(1, 36_500);

/** Accepts 1250, "1250.5" and "$1,250.00", and returns a decimal string with two places. */
export const amountSchema = z
  .preprocess(
    (value) =>
      parseNumberText(typeof value === 'string' ? value.replace(/^\s*(-?)\$\s*/, '$1') : value),
    z
      .number('Enter an amount, such as 1,250.00.')
      .min(0, 'The amount must be at least 0.')
      .lt(1e12, 'The amount must be less than 1,000,000,000,000.')
      .refine((amount) => new Big(amount).round(2).eq(amount), 'Use at most two decimal places.'),
  )
  .transform((amount) => new Big(amount).abs().toFixed(2));
