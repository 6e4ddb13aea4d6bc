import { POLLUTANTS } from '../../loads/pollutants';
import type { Pollutant } from '../../loads/pollutants';
import type { ReportColumn } from '../types';

export const PROJECT_COLUMN: ReportColumn = { key: 'projectName', label: 'Project', kind: 'text' };
export const STATUS_COLUMN: ReportColumn = { key: 'status', label: 'Status', kind: 'status' };
export const BMP_TYPE_COLUMN: ReportColumn = { key: 'bmpTypeName', label: 'Type', kind: 'text' };

export const INSPECTOR_COLUMN: ReportColumn = {
  key: 'inspectorName',
  label: 'Inspector',
  kind: 'text',
};

export const WATERSHED_COLUMN: ReportColumn = {
  key: 'watershedName',
  label: 'Watershed',
  kind: 'text',
};

export const PROJECT_COLUMNS: ReportColumn[] = [
  PROJECT_COLUMN,
  { key: 'permitNo', label: 'Permit number', kind: 'text', isHidden: true },
];

export const BMP_COLUMNS: ReportColumn[] = [
  { key: 'bmpId', label: 'BMP ID', kind: 'text', isHidden: true },
  { key: 'bmpName', label: 'BMP', kind: 'text' },
  PROJECT_COLUMN,
];

/** For the prefix "credit": `creditSedimentLb`, `creditNLb` or `creditPLb`. */
export function getPollutantKey(prefix: string, pollutant: Pollutant): string {
  return pollutant.loadField.replace('load', prefix);
}

export function createLoadColumn(key: string, label: string): ReportColumn {
  return { key, label, kind: 'load', unit: 'lb/yr' };
}

export function createPollutantColumns(prefix: string, labelSuffix = ''): ReportColumn[] {
  return POLLUTANTS.map((pollutant) =>
    createLoadColumn(getPollutantKey(prefix, pollutant), pollutant.label + labelSuffix),
  );
}

/** A credit keeps six decimals in the CSV, so that a spreadsheet's sum matches the total. */
export function convertToCreditColumn(column: ReportColumn): ReportColumn {
  return { ...column, kind: 'credit' };
}

export const CREDIT_COLUMNS = createPollutantColumns('credit', ' credit').map(
  convertToCreditColumn,
);
