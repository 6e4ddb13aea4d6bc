/** A bond stores only its latest release, so the earlier ones are read from its edit history. */
import Big from 'big.js';
import { getReleasedAmount } from '../../projects';
import type { Bond } from '../../schemas';

/** `releasedAmount` is the total of all releases up to `releasedDate`. */
export type BondState = Pick<Bond, 'status' | 'amount' | 'releasedDate' | 'releasedAmount'>;

/** False when `laterState` corrects `state`: its date is no later, or nothing more was released or called. */
function isEarlierRelease(state: BondState, laterState: BondState): boolean {
  if (state.status !== 'partially_released') return false;
  if (String(state.releasedDate) >= String(laterState.releasedDate)) return false;
  const addedAmount = new Big(getReleasedAmount(laterState)).minus(getReleasedAmount(state));
  return laterState.status === state.status ? addedAmount.gt(0) : addedAmount.gte(0);
}

/** The state of `bond` after each release or call. Both `previousValues` and the result are newest first. */
export function listReleaseStates(
  bond: BondState,
  previousValues: readonly Partial<BondState>[],
): BondState[] {
  if (bond.status === 'held') return [];
  const states: BondState[] = [];
  let state = bond;
  for (const values of [{}, ...previousValues]) {
    const { status, releasedDate, releasedAmount } = { ...state, ...values };
    if (status === 'held') break;
    state = { status, releasedDate, releasedAmount, amount: bond.amount };
    const laterState = states.at(-1);
    if (!laterState || isEarlierRelease(state, laterState)) states.push(state);
  }
  return states;
}
