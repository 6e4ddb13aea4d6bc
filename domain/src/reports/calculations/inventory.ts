import Big from 'big.js';
import { createDrainageNetwork } from '../../credits';
import type { CreditInputs, DrainageNetwork, PollutantAmounts } from '../../credits';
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

/** Every input of the load reports. A snapshot stores it as JSON. */
export interface BmpInventory {
  /** Ordered by project name, then by name. */
  bmps: readonly InventoryBmp[];
  bmpTypes: readonly BmpType[];
  loadingRates: readonly LoadingRate[];
  watersheds: readonly Watershed[];
}

const BMP_FILTERS = ['projectId', 'watershedId', 'inspectorId', 'bmpTypeId'] as const;

export function matchesFilters(bmp: InventoryBmp, filters: ReportFilters): boolean {
  return BMP_FILTERS.every(
    (filter) => !filters[filter] || filters[filter] === (bmp[filter] ?? UNASSIGNED),
  );
}

export function getInventoryFactors({ bmpTypes, loadingRates }: BmpInventory): LoadFactors {
  return createLoadFactors(bmpTypes, loadingRates);
}

export function createInventoryNetwork(inventory: BmpInventory): DrainageNetwork<InventoryBmp> {
  return createDrainageNetwork(inventory.bmps, getInventoryFactors(inventory));
}

export function roundCreditLb(creditLb: Big | null): number | null {
  return creditLb?.round(6, Big.roundHalfUp).toNumber() ?? null;
}

/** Returns a function that rounds three amounts into the cells whose keys start with `prefix`. */
export function createCellGetter(
  prefix: string,
  roundAmount = roundLoadLb,
): (amounts: PollutantAmounts) => ReportRow {
  const cellKeys = POLLUTANTS.map((pollutant) => ({
    pollutantKey: pollutant.key,
    cellKey: getPollutantKey(prefix, pollutant),
  }));
  return (amounts) => {
    const cells: ReportRow = {};
    for (const { pollutantKey, cellKey } of cellKeys)
      cells[cellKey] = roundAmount(amounts[pollutantKey]);
    return cells;
  };
}

export function describeUnknownLoads(unknownCount: number): string[] {
  if (unknownCount === 0) return [];
  return [`The totals leave out the unknown loads of ${formatCount(unknownCount, 'BMP')}.`];
}
