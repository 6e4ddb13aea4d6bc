import Big from 'big.js';
import { createCreditModel, mapPollutants } from '../../credits';
import type { CreditInputs, CreditModel, PollutantAmounts } from '../../credits';
import { POLLUTANTS, createLoadFactors, roundLoadLb } from '../../loads';
import type { LoadFactors } from '../../loads';
import type { MaintenanceInputs } from '../../maintenance';
import type { Bmp, BmpType, LoadingRate, Watershed } from '../../schemas';
import { formatCount } from '../../text';
import { getPollutantKey } from '../catalog';
import { UNASSIGNED } from '../types';
import type { ReportFilters, ReportRow } from '../types';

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
  /** Ordered by project name, then by name. */
  bmps: readonly InventoryBmp[];
  watersheds: readonly Watershed[];
}

const BMP_FILTERS = ['projectId', 'watershedId', 'inspectorId', 'bmpTypeId'] as const;

export function matchesFilters(bmp: InventoryBmp, filters: ReportFilters): boolean {
  return BMP_FILTERS.every(
    (filter) => !filters[filter] || filters[filter] === (bmp[filter] ?? UNASSIGNED),
  );
}

export function getInventoryFactors({ bmpTypes, loadingRates }: LoadFactorRecords): LoadFactors {
  return createLoadFactors(bmpTypes, loadingRates);
}

export function createInventoryModel(inventory: BmpInventory): CreditModel<InventoryBmp> {
  return createCreditModel(inventory.bmps, getInventoryFactors(inventory));
}

export function roundCreditLb(creditLb: Big | null): number | null {
  return creditLb?.round(6, Big.roundHalfUp).toNumber() ?? null;
}

/** Returns a function that adds three rounded amounts to a row, under keys that start with `prefix`. */
export function createCellWriter(
  prefix: string,
  roundAmount = roundLoadLb,
): (row: ReportRow, amounts: PollutantAmounts) => ReportRow {
  const cellKeys = mapPollutants((pollutant) => getPollutantKey(prefix, pollutant));
  return (row, amounts) => {
    for (const { key } of POLLUTANTS) row[cellKeys[key]] = roundAmount(amounts[key]);
    return row;
  };
}

export function describeUnknownLoads(unknownCount: number): string[] {
  if (unknownCount === 0) return [];
  return [`The totals leave out the unknown loads of ${formatCount(unknownCount, 'BMP')}.`];
}
