import Big from 'big.js';
import {
  calculateBondBalance,
  calculateBondTotals,
  getReleasedAmount,
  sumAmounts,
} from '../../projects';
import { isBondHeld } from '../../schemas';
import type { Bond, ProjectStatus } from '../../schemas';
import type { DateRange, ReportContext, ReportData } from '../types';
import { listReleaseStates } from './bond-releases';
import type { BondState } from './bond-releases';

export type ReportedBond = Pick<
  Bond,
  'projectId' | 'type' | 'status' | 'amount' | 'postedDate' | 'releasedDate' | 'releasedAmount'
> & {
  bondId: string;
  projectName: string;
  permitNo: string;
  projectStatus: ProjectStatus;
  hasOpenWorkItem: boolean;
  /** The values that each edit replaced, newest first. */
  previousValues: Partial<BondState>[];
};

type BondRow = Omit<ReportedBond, 'previousValues' | 'projectStatus' | 'hasOpenWorkItem'> &
  Record<'heldAmount' | 'releasedInRangeAmount', string> &
  Record<'isHeld' | 'isReleasable' | 'hasRelease', boolean>;

const FINISHED_STATUSES: ProjectStatus[] = ['stabilized', 'post_construction'];

function isReleasable(bond: ReportedBond): boolean {
  return (
    isBondHeld(bond) && FINISHED_STATUSES.includes(bond.projectStatus) && !bond.hasOpenWorkItem
  );
}

function calculateReleaseBetween(startState: BondState, endState: BondState): string {
  if (startState === endState) return '0.00';
  return new Big(getReleasedAmount(endState)).minus(getReleasedAmount(startState)).toFixed(2);
}

/** Skips decimal arithmetic, which is slow, for a bond without a release. */
function createBondRow(bond: ReportedBond, { startDate, endDate }: DateRange): BondRow {
  const states = listReleaseStates(bond, bond.previousValues);
  const heldState: BondState = {
    status: 'held',
    amount: bond.amount,
    releasedDate: null,
    releasedAmount: null,
  };
  const startState = states.find((state) => String(state.releasedDate) < startDate) ?? heldState;
  const endState = states.find((state) => String(state.releasedDate) <= endDate) ?? heldState;
  const releasedInRangeAmount = calculateReleaseBetween(startState, endState);
  return {
    bondId: bond.bondId,
    type: bond.type,
    amount: bond.amount,
    postedDate: bond.postedDate,
    projectId: bond.projectId,
    projectName: bond.projectName,
    permitNo: bond.permitNo,
    status: endState.status,
    releasedDate: endState.releasedDate,
    releasedAmount: endState.releasedAmount,
    heldAmount: endState === heldState ? bond.amount : calculateBondBalance(endState),
    releasedInRangeAmount,
    isHeld: isBondHeld(endState),
    isReleasable: isReleasable(bond),
    hasRelease: Number(releasedInRangeAmount) > 0,
  };
}

/** Each bond of `bondBatches` was held at some time in the range, and is reported as of its end. */
export async function calculateBonds(
  bondBatches: AsyncIterable<ReportedBond[]>,
  { parameters }: ReportContext,
): Promise<ReportData> {
  const rows: BondRow[] = [];
  for await (const bonds of bondBatches) {
    rows.push(...bonds.map((bond) => createBondRow(bond, parameters)));
  }
  const totals = {
    amount: sumAmounts(rows.map((row) => row.amount)),
    heldAmount: sumAmounts(rows.map((row) => row.heldAmount)),
    calledAmount: calculateBondTotals(rows.filter((row) => row.status === 'called')).called,
    releasedInRangeAmount: sumAmounts(
      rows.filter((row) => row.hasRelease).map((row) => row.releasedInRangeAmount),
    ),
    releasableAmount: sumAmounts(
      rows.filter((row) => row.isReleasable).map((row) => row.heldAmount),
    ),
  };
  const note = 'A bond could be released when its site is stabilized and has no open work item.';
  return { rows, totals, notes: [note] };
}
