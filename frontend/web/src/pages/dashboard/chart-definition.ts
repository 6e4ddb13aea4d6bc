import type { RecordTarget, ReportTarget } from '@siltline/domain/reports';
import type { Tone } from '@siltline/theme';

export interface ChartSeries {
  label: string;
  tone: Tone;
  /** Tells the series of one chart apart without color. */
  fill: 'solid' | 'hatched' | 'outlined';
}

export interface ChartBar {
  /** One or two lines. */
  label: string[];
  /** One value for each series. They are stacked. */
  values: number[];
  /** Drawn at the end of the bar. */
  totalText: string;
  target: ReportTarget | RecordTarget;
}

export interface ChartDefinition {
  title: string;
  description: string;
  emptyMessage: string;
  report: ReportTarget;
  isHorizontal?: boolean;
  series: ChartSeries[];
  bars: ChartBar[];
  /** Follows each value in a tooltip and in the table for screen readers. */
  unitSuffix?: string;
  /** A value that the axis always includes, and marks with a stronger line. */
  goal?: number;
}
