import type { CreditInputs } from '../../credits';
import type { CalendarDate } from '../../dates';
import {
  createLoadFactors,
  createRounder,
  mapPollutants,
  roundLoadLb,
  toFixedPoint,
} from '../../loads';
import type { FixedPoint, LoadFactors, PollutantAmounts } from '../../loads';
import { getMaintenanceFlag } from '../../maintenance';
import type { MaintenanceFlag, MaintenanceInputs } from '../../maintenance';
import type { Bmp, BmpType, LoadingRate, Watershed } from '../../schemas';
import { formatCount } from '../../text';
import { getPollutantKey } from '../catalog';
import { UNASSIGNED } from '../types';
import type { ReportFilters, ReportRow } from '../types';
import { memoizeByReference } from '../../memoize';

export interface InventoryBmp
  extends
    CreditInputs,
    MaintenanceInputs,
    Pick<Bmp, 'name' | 'projectId' | 'watershedId' | 'ownership'> {
  projectName: string;
  /** The inspector assigned to the BMP's project. */
  inspectorId: string | null;
  openWorkItemCount: number;
  hasLocation: boolean;
}

export interface LoadFactorRecords {
  bmpTypes: readonly BmpType[];
  loadingRates: readonly LoadingRate[];
}

/** Every input of the load reports. A snapshot stores it as JSON. */
export interface BmpInventory extends LoadFactorRecords {
  /** Ordered by `compareBmps`. */
  bmps: readonly InventoryBmp[];
  watersheds: readonly Watershed[];
}

export function compareBmps(first: InventoryBmp, second: InventoryBmp): number {
  return (
    first.projectName.localeCompare(second.projectName) ||
    first.name.localeCompare(second.name) ||
    first.id.localeCompare(second.id)
  );
}

function matchesFilter(id: string | null, filterValue: string | undefined): boolean {
  return !filterValue || filterValue === (id ?? UNASSIGNED);
}

export function matchesFilters(bmp: InventoryBmp, filters: ReportFilters): boolean {
  return (
    matchesFilter(bmp.projectId, filters.projectId) &&
    matchesFilter(bmp.watershedId, filters.watershedId) &&
    matchesFilter(bmp.inspectorId, filters.inspectorId) &&
    matchesFilter(bmp.bmpTypeId, filters.bmpTypeId)
  );
}

const getFactorsByTypes = memoizeByReference((bmpTypes: readonly BmpType[]) =>
  memoizeByReference((rates: readonly LoadingRate[]) => createLoadFactors(bmpTypes, rates)),
);

/** Inventories that share both arrays get the same factors, and so can share partitions. */
export function getInventoryFactors({ bmpTypes, loadingRates }: LoadFactorRecords): LoadFactors {
  return getFactorsByTypes(bmpTypes)(loadingRates);
}

export function getInventoryFlag(
  bmp: InventoryBmp,
  factors: LoadFactors,
  today: CalendarDate,
): MaintenanceFlag {
  return getMaintenanceFlag(bmp, { factors, today, openWorkItemCount: bmp.openWorkItemCount });
}

const roundToMillionths = createRounder(6);
const MILLIONTH = toFixedPoint(1e-6);

/** Rounds to six decimals, but never up to a value such as 1.25, which a display would round up again. */
export function roundCreditLb(creditLb: FixedPoint | null): number | null {
  if (creditLb === null) return null;
  const roundedLb = roundToMillionths(creditLb);
  const isMidpoint = Math.abs(Math.round(roundedLb * 1e6)) % 100_000 === 50_000;
  return isMidpoint ? roundToMillionths(creditLb - (creditLb % MILLIONTH)) : roundedLb;
}

/** Returns a function that adds three rounded amounts to a row, under keys that start with `prefix`. */
export function createCellWriter(
  prefix: string,
  roundAmount: (amount: FixedPoint | null) => number | null = roundLoadLb,
): (row: ReportRow, amounts: PollutantAmounts) => ReportRow {
  const cellKeys = mapPollutants((pollutant) => getPollutantKey(prefix, pollutant));
  return (row, amounts) => {
    row[cellKeys.sediment] = roundAmount(amounts.sediment);
    row[cellKeys.nitrogen] = roundAmount(amounts.nitrogen);
    row[cellKeys.phosphorus] = roundAmount(amounts.phosphorus);
    return row;
  };
}

export function describeUnknownLoads(unknownCount: number): string[] {
  if (unknownCount === 0) return [];
  return [`The totals leave out the unknown loads of ${formatCount(unknownCount, 'BMP')}.`];
}
