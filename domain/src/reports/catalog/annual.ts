import { POLLUTANTS } from '../../loads/pollutants';
import type { ResourceName } from '../../schemas';
import { ANNUAL_MEASURES } from './annual-measures';
import {
  BMP_COLUMNS,
  PROJECT_COLUMN,
  convertToCreditColumn,
  createLoadColumn,
  createPollutantColumns,
  getPollutantKey,
} from './columns';
import { createCountFigure, createRecordGetter } from './definition';
import type { ReportDefinition } from './definition';

export const annualSummary: ReportDefinition = {
  title: 'Annual summary',
  question: 'What do we put in our MS4 annual report?',
  category: 'Annual report',
  period: 'range',
  filters: ['projectId'],
  usesLoads: true,
  sources: ANNUAL_MEASURES,
  hasPdf: true,
  emptyMessage: 'Nothing was recorded in this range.',
  views: [
    {
      groupBy: 'measure',
      label: 'By measure',
      sectionKey: 'section',
      columns: [
        { key: 'section', label: 'Section', kind: 'text', isHidden: true },
        { key: 'measure', label: 'Measure', kind: 'text' },
        { key: 'value', label: 'Value', kind: 'quantity' },
        { key: 'unit', label: 'Unit', kind: 'text', isHidden: true },
      ],
      figures: [],
      getDrillDown: (row, columnKey) =>
        (columnKey === 'value' && ANNUAL_MEASURES.find(({ key }) => key === row.key)) || null,
    },
  ],
};

export const missingData: ReportDefinition = {
  title: 'Missing data',
  question: 'What would an auditor find first?',
  category: 'Annual report',
  period: 'today',
  filters: ['projectId'],
  emptyMessage: 'No load inputs, dates, locations or photos are missing.',
  views: [
    {
      groupBy: 'record',
      label: 'By record',
      columns: [
        { key: 'recordName', label: 'Record', kind: 'text' },
        { key: 'recordKind', label: 'Kind', kind: 'text' },
        { key: 'missing', label: 'Missing', kind: 'text' },
        PROJECT_COLUMN,
        { key: 'recordId', label: 'Record ID', kind: 'text', isHidden: true },
      ],
      figures: [
        createCountFigure('inputCount', 'Missing an input', { lacksInput: true }),
        createCountFigure('dateCount', 'Missing a date', { lacksDate: true }),
        createCountFigure('locationCount', 'Missing a location', { lacksLocation: true }),
        createCountFigure('photoCount', 'Missing a photo', { lacksPhoto: true }),
      ],
      getRecord(row) {
        const target = createRecordGetter(row.resource as ResourceName, 'recordId')(row);
        return target && { ...target, opensForm: true };
      },
    },
  ],
};

/** The causes of a change in credit, in the order in which they are applied. */
export const CHANGE_CAUSE_LABELS = {
  removed: 'BMPs removed',
  added: 'BMPs added',
  resized: 'BMPs resized',
  rerouted: 'BMPs rerouted',
  rates_changed: 'Loading rates changed',
  efficiencies_changed: 'Efficiencies changed',
};
export type ChangeCause = keyof typeof CHANGE_CAUSE_LABELS;

const CHANGE_COLUMNS = createPollutantColumns('change', ' change');
const getBmp = createRecordGetter('bmps', 'bmpId');

export const loadChanges: ReportDefinition = {
  title: 'Load changes',
  question: 'Why is the total credit not the one we filed?',
  category: 'Annual report',
  period: 'endDate',
  filters: ['snapshotId', 'projectId', 'watershedId', 'bmpTypeId'],
  usesLoads: true,
  emptyMessage: 'There are no changes to explain.',
  views: [
    {
      groupBy: 'cause',
      label: 'By cause',
      columns: [
        { key: 'causeLabel', label: 'Cause', kind: 'text' },
        { key: 'bmpCount', label: 'BMPs affected', kind: 'count' },
        ...CHANGE_COLUMNS,
      ],
      figures: POLLUTANTS.flatMap((pollutant) => [
        createLoadColumn(getPollutantKey('filed', pollutant), `${pollutant.label} as filed`),
        createLoadColumn(getPollutantKey('current', pollutant), `${pollutant.label} now`),
      ]),
      totalsLabel: 'Change since filing',
      getDrillDown: ({ cause }, columnKey) =>
        columnKey === 'bmpCount'
          ? { reportType: 'load-changes', query: { groupBy: 'bmp', subset: String(cause) } }
          : null,
    },
    {
      groupBy: 'bmp',
      label: 'By BMP',
      columns: [
        ...BMP_COLUMNS,
        { key: 'causeLabel', label: 'Cause', kind: 'text' },
        ...CHANGE_COLUMNS.map(convertToCreditColumn),
      ],
      figures: Object.entries(CHANGE_CAUSE_LABELS).map(([cause, label]) =>
        createCountFigure(cause, label, { cause }),
      ),
      totalsLabel: 'Change since filing',
      getRecord: (row) => (row.isDeleted ? null : getBmp(row)),
    },
  ],
};
