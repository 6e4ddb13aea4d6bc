import Big from 'big.js';
import { POLLUTANTS } from '../loads/pollutants';
import type { Pollutant } from '../loads/pollutants';

export type ByPollutant<Value> = Record<Pollutant['key'], Value>;

/** Exact lb/yr of each pollutant. `null` means unknown. */
export type PollutantAmounts = ByPollutant<Big | null>;

export interface PollutantTotals {
  totalLb: ByPollutant<Big>;
  itemCount: number;
  /** How many of the summed items have an unknown amount, which `totalLb` leaves out. */
  unknownCount: number;
}

export const ZERO = new Big(0);
export const NO_CREDIT: ByPollutant<Big> = { sediment: ZERO, nitrogen: ZERO, phosphorus: ZERO };

export function mapPollutants<Value>(
  getValue: (pollutant: Pollutant) => Value,
): ByPollutant<Value> {
  return {
    sediment: getValue(POLLUTANTS[0]),
    nitrogen: getValue(POLLUTANTS[1]),
    phosphorus: getValue(POLLUTANTS[2]),
  };
}

export function hasUnknownAmount(amounts: PollutantAmounts): boolean {
  return POLLUTANTS.some(({ key }) => amounts[key] === null);
}

export function createTotals(): PollutantTotals {
  return { totalLb: { ...NO_CREDIT }, itemCount: 0, unknownCount: 0 };
}

export function addToTotals(totals: PollutantTotals, amounts: PollutantAmounts): void {
  totals.itemCount += 1;
  if (hasUnknownAmount(amounts)) totals.unknownCount += 1;
  for (const { key } of POLLUTANTS) {
    const amountLb = amounts[key];
    if (amountLb) totals.totalLb[key] = totals.totalLb[key].plus(amountLb);
  }
}

export function sumAmounts(items: Iterable<PollutantAmounts>): PollutantTotals {
  const totals = createTotals();
  for (const amounts of items) addToTotals(totals, amounts);
  return totals;
}

export function subtractAmounts(
  minuend: ByPollutant<Big>,
  subtrahend: ByPollutant<Big>,
): ByPollutant<Big> {
  return mapPollutants(({ key }) => minuend[key].minus(subtrahend[key]));
}
