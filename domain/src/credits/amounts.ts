import { mapPollutants } from '../loads';
import type { ByPollutant, FixedPoint, PollutantAmounts } from '../loads';

export type KnownAmounts = ByPollutant<FixedPoint>;

export interface PollutantTotals {
  totalLb: KnownAmounts;
  itemCount: number;
  /** How many of the summed items have an unknown amount, which `totalLb` leaves out. */
  unknownCount: number;
}

export const NO_CREDIT: KnownAmounts = { sediment: 0n, nitrogen: 0n, phosphorus: 0n };

export function hasUnknownAmount({ sediment, nitrogen, phosphorus }: PollutantAmounts): boolean {
  return sediment === null || nitrogen === null || phosphorus === null;
}

/** Leaves out the unknown ones of `amounts`. */
export function addKnownAmounts(sum: KnownAmounts, amounts: PollutantAmounts): KnownAmounts {
  return {
    sediment: sum.sediment + (amounts.sediment ?? 0n),
    nitrogen: sum.nitrogen + (amounts.nitrogen ?? 0n),
    phosphorus: sum.phosphorus + (amounts.phosphorus ?? 0n),
  };
}

export function createTotals(): PollutantTotals {
  return { totalLb: NO_CREDIT, itemCount: 0, unknownCount: 0 };
}

export function addToTotals(totals: PollutantTotals, amounts: PollutantAmounts): void {
  totals.itemCount += 1;
  if (hasUnknownAmount(amounts)) totals.unknownCount += 1;
  totals.totalLb = addKnownAmounts(totals.totalLb, amounts);
}

export function sumLoads(items: Iterable<PollutantAmounts>): PollutantTotals {
  const totals = createTotals();
  for (const amounts of items) addToTotals(totals, amounts);
  return totals;
}

export function mergeTotals(parts: readonly PollutantTotals[]): PollutantTotals {
  const totals = createTotals();
  for (const { totalLb, itemCount, unknownCount } of parts) {
    totals.totalLb = addKnownAmounts(totals.totalLb, totalLb);
    totals.itemCount += itemCount;
    totals.unknownCount += unknownCount;
  }
  return totals;
}

export function subtractAmounts(minuend: KnownAmounts, subtrahend: KnownAmounts): KnownAmounts {
  return mapPollutants(({ key }) => minuend[key] - subtrahend[key]);
}
