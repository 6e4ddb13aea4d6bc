import type { ReportQuery, ReportType } from '../types';
import { CREDIT_COLUMNS } from './columns';
import type { ReportTarget } from './definition';

/** A line of the annual summary. Its value is a total of the report that it opens. */
export interface AnnualMeasure extends ReportTarget {
  label: string;
  totalKey: string;
  unit?: string;
}

function createCountMeasure(
  label: string,
  reportType: ReportType,
  figureKey: string,
  query: ReportQuery = {},
): AnnualMeasure {
  return { label, reportType, totalKey: figureKey, query: { ...query, subset: figureKey } };
}

const MEASURES_BY_SECTION: Record<string, Record<string, AnnualMeasure>> = {
  'Plan review': {
    plansReceived: createCountMeasure('Plans received', 'plan-reviews', 'openedCount'),
    plansApproved: createCountMeasure('Plans approved', 'plan-reviews', 'approvedCount'),
    plansReturned: createCountMeasure(
      'Plans returned for revision',
      'plan-reviews',
      'returnedCount',
    ),
    plansDenied: createCountMeasure('Plans denied', 'plan-reviews', 'deniedCount'),
  },
  'Construction sites': {
    activeSites: createCountMeasure(
      'Active construction sites',
      'inspection-frequency',
      'siteCount',
    ),
    disturbedAcres: {
      label: 'Area disturbed at active sites',
      reportType: 'inspection-frequency',
      query: {},
      totalKey: 'disturbedAcres',
      unit: 'acres',
    },
    siteInspections: createCountMeasure('Site inspections', 'inspection-log', 'constructionCount'),
    nonCompliantSiteInspections: createCountMeasure(
      'Non-compliant site inspections',
      'inspection-log',
      'constructionFailureCount',
    ),
    sitesWithMissedInterval: createCountMeasure(
      'Sites that missed an inspection interval',
      'inspection-frequency',
      'missedSiteCount',
    ),
    correctionsRequired: createCountMeasure(
      'Corrections required',
      'work-items',
      'siteOpenedCount',
    ),
    correctionsCompleted: createCountMeasure(
      'Corrections completed',
      'work-items',
      'siteClosedCount',
    ),
  },
  Complaints: {
    complaintsReceived: createCountMeasure('Complaints received', 'complaints', 'openedCount'),
    complaintsResolved: createCountMeasure('Complaints resolved', 'complaints', 'resolvedCount'),
    complaintsUnfounded: createCountMeasure('Complaints unfounded', 'complaints', 'unfoundedCount'),
  },
  'Post-construction': {
    bmpsInService: createCountMeasure('BMPs in service', 'load-credits', 'inServiceCount'),
    publicBmps: createCountMeasure('Publicly owned BMPs', 'load-credits', 'publicCount'),
    privateBmps: createCountMeasure('Privately owned BMPs', 'load-credits', 'privateCount'),
    bmpsWithUnknownOwnership: createCountMeasure(
      'BMPs with no recorded ownership',
      'load-credits',
      'unknownOwnershipCount',
    ),
    bmpsInstalled: createCountMeasure(
      'BMPs brought into service',
      'load-credits',
      'installedCount',
    ),
    bmpsInspected: createCountMeasure('BMPs inspected', 'inspection-log', 'installedBmpCount', {
      groupBy: 'bmp',
    }),
    postConstructionInspections: createCountMeasure(
      'Post-construction inspections',
      'inspection-log',
      'postConstructionCount',
    ),
    nonCompliantPostConstructionInspections: createCountMeasure(
      'Non-compliant post-construction inspections',
      'inspection-log',
      'postConstructionFailureCount',
    ),
    repairsRequired: createCountMeasure('Repairs required', 'work-items', 'maintenanceOpenedCount'),
    repairsCompleted: createCountMeasure(
      'Repairs completed',
      'work-items',
      'maintenanceClosedCount',
    ),
  },
  'Load reduction': {
    ...Object.fromEntries(
      CREDIT_COLUMNS.map(({ key, label, unit }): [string, AnnualMeasure] => [
        key,
        { label, unit, reportType: 'load-credits', query: {}, totalKey: key },
      ]),
    ),
    bmpsWithUnknownCredit: createCountMeasure(
      'BMPs left out because their credit is unknown',
      'load-credits',
      'unknownCount',
    ),
  },
};

export const ANNUAL_MEASURES = Object.entries(MEASURES_BY_SECTION).flatMap(([section, measures]) =>
  Object.entries(measures).map(([key, measure]) => ({ ...measure, key, section })),
);
