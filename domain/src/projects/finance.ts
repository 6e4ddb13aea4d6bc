import Big from 'big.js';
import { isBondHeld } from '../schemas';
import type { Bond, Fee } from '../schemas';

type BondAmounts = Pick<Bond, 'status' | 'amount' | 'releasedAmount'>;

export type FeeTotals = Record<Fee['status'], string>;
export type BondTotals = Record<'held' | 'released' | 'called', string>;

export function sumAmounts(amounts: readonly string[]): string {
  return amounts.reduce((total, amount) => total.plus(amount), new Big(0)).toFixed(2);
}

export function calculateFeeTotals(fees: readonly Pick<Fee, 'status' | 'amount'>[]): FeeTotals {
  const sumByStatus = (status: Fee['status']): string =>
    sumAmounts(fees.filter((fee) => fee.status === status).map((fee) => fee.amount));
  return { due: sumByStatus('due'), paid: sumByStatus('paid'), waived: sumByStatus('waived') };
}

export function getReleasedAmount(bond: BondAmounts): string {
  if (bond.status === 'released') return bond.amount;
  return bond.status === 'held' ? '0.00' : (bond.releasedAmount ?? '0.00');
}

function calculateUnreleasedAmount(bond: BondAmounts): string {
  return new Big(bond.amount).minus(getReleasedAmount(bond)).toFixed(2);
}

/** The amount that the agency still holds. */
export function calculateBondBalance(bond: BondAmounts): string {
  return isBondHeld(bond) ? calculateUnreleasedAmount(bond) : '0.00';
}

/** The three totals add up to the amount posted. */
export function calculateBondTotals(bonds: readonly BondAmounts[]): BondTotals {
  const calledBonds = bonds.filter((bond) => bond.status === 'called');
  return {
    held: sumAmounts(bonds.map(calculateBondBalance)),
    released: sumAmounts(bonds.map(getReleasedAmount)),
    called: sumAmounts(calledBonds.map(calculateUnreleasedAmount)),
  };
}
