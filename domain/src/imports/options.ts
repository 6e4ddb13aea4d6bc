import { z } from 'zod';

export const MAX_IMPORT_ROW_COUNT = 100_000;

export const IMPORT_RESOURCES = [
  'bmps',
  'projects',
  'contacts',
  'bmp-types',
  'loading-rates',
] as const;
export type ImportResource = (typeof IMPORT_RESOURCES)[number];

export const AREA_UNITS = ['acres', 'square_feet', 'hectares'] as const;
export type AreaUnit = (typeof AREA_UNITS)[number];

/** How to read cells that have two readings. One that is not given is inferred from the file. */
const conventionsSchema = z.object({
  dateOrder: z.enum(['month_first', 'day_first'], 'Choose month_first or day_first.').optional(),
  decimalSeparator: z.enum(['.', ','], 'Choose a point or a comma.').optional(),
  percentScale: z.enum(['percent', 'fraction'], 'Choose percent or fraction.').optional(),
});

export type Conventions = z.output<typeof conventionsSchema>;

/** Locates the table within a file. */
export const sourceOptionsSchema = z.object({
  resource: z.enum(IMPORT_RESOURCES, `Choose one of ${IMPORT_RESOURCES.join(', ')}.`),
  sheetName: z.string().optional(),
  delimiter: z.enum([',', ';', '\t', '|'], 'Choose a comma, semicolon, tab or bar.').optional(),
  headerRowNumber: z.int('Enter a row number.').min(1, 'The first row is row 1.').optional(),
});

export type SourceOptions = z.output<typeof sourceOptionsSchema>;

const mappedValueSchema = z.union([z.string(), z.number(), z.null()]);

const defaultValueSchema: z.ZodType = z.union(
  [
    mappedValueSchema.optional(),
    z.array(z.union([z.string(), z.object({ landUse: z.unknown(), acres: z.unknown() })])),
    z.object({ type: z.string(), coordinates: z.unknown() }),
  ],
  'Enter text, a number, a list or a GeoJSON geometry.',
);

export const importOptionsSchema = z.strictObject({
  ...sourceOptionsSchema.shape,
  ...conventionsSchema.shape,
  columnMappings: z
    .record(z.string(), z.string('Name a column.'), 'Match at least one column to a field.')
    .refine(
      (mappings) => Object.keys(mappings).length > 0,
      'Match at least one column to a field.',
    ),
  defaultValues: z.record(z.string(), defaultValueSchema).default({}),
  valueMappings: z.record(z.string(), z.record(z.string(), mappedValueSchema)).default({}),
  areaUnit: z.enum(AREA_UNITS, 'Choose acres, square_feet or hectares.').optional(),
  /** The fields whose unmatched values become new records, such as `bmpTypeName`. */
  createMissing: z.array(z.string()).default([]),
  /** Whether an empty cell erases the value of an existing record. */
  clearEmptyFields: z.boolean().default(false),
  dryRun: z.boolean().default(false),
});

export type ImportOptions = z.output<typeof importOptionsSchema>;
export type ImportOptionsInput = z.input<typeof importOptionsSchema>;
