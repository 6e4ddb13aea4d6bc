import type { z } from 'zod';
import type { bmpTypeSchema, loadingRateSchema } from '../schemas';

const EXAMPLE_SOURCE =
  'Example from the Model My Watershed BMP Spreadsheet Tool (WikiWatershed, BSD-3-Clause)';

export const EXAMPLE_NOTICE =
  'Add your own, or start with examples from the Model My Watershed BMP Spreadsheet Tool. ' +
  'Before you file a report, check them against the figures your regulator accepts.';

/** A common default, not a figure from `EXAMPLE_SOURCE`. */
const EXAMPLE_INTERVAL_DAYS = 365;

type ExampleRow = [name: string, sediment: number, nitrogen: number, phosphorus: number];

const REMOVAL_PERCENT_ROWS: ExampleRow[] = [
  ['Bioretention, A/B soils, underdrain', 80, 70, 75],
  ['Bioretention, A/B soils, no underdrain', 90, 80, 85],
  ['Bioretention, C/D soils', 55, 25, 45],
  ['Bioswale', 80, 70, 75],
  ['Dry pond', 10, 5, 10],
  ['Extended dry pond', 60, 20, 20],
  ['Filtering practice', 80, 40, 60],
  ['Infiltration practice', 95, 85, 85],
];

const LOADING_RATE_ROWS: ExampleRow[] = [
  ['High-density mixed', 2953.49, 4.06, 0.86],
  ['Medium-density mixed', 2188.9, 3.08, 0.67],
  ['Low-density mixed', 1327.4, 1.03, 0.36],
];

export const EXAMPLE_BMP_TYPES: z.output<typeof bmpTypeSchema>[] = REMOVAL_PERCENT_ROWS.map(
  ([name, removalSedimentPct, removalNPct, removalPPct]) => ({
    name,
    removalSedimentPct,
    removalNPct,
    removalPPct,
    defaultMaintenanceIntervalDays: EXAMPLE_INTERVAL_DAYS,
    source: EXAMPLE_SOURCE,
  }),
);

export const EXAMPLE_LOADING_RATES: z.output<typeof loadingRateSchema>[] = LOADING_RATE_ROWS.map(
  ([landUse, sedimentLbAcYr, nLbAcYr, pLbAcYr]) => ({
    landUse,
    sedimentLbAcYr,
    nLbAcYr,
    pLbAcYr,
    source: EXAMPLE_SOURCE,
  }),
);

export const EXAMPLES_BY_RESOURCE = {
  'bmp-types': EXAMPLE_BMP_TYPES,
  'loading-rates': EXAMPLE_LOADING_RATES,
};

export type FactorResource = keyof typeof EXAMPLES_BY_RESOURCE;
