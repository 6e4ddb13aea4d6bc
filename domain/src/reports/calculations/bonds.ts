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
  const releasedAmount = new Big(getReleasedAmount(endState)).minus(getReleasedAmount(startState));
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
    heldAmount: calculateBondBalance(endState),
    releasedInRangeAmount: releasedAmount.toFixed(2),
    isHeld: isBondHeld(endState),
    isReleasable: isReleasable(bond),
    hasRelease: releasedAmount.gt(0),
  };
}

/** `bonds` were held at some time in the range. Each is reported as it stood at the range's end. */
export function calculateBonds(
  bonds: readonly ReportedBond[],
  { parameters }: ReportContext,
): ReportData {
  const rows = bonds.map((bond) => createBondRow(bond, parameters));
  const totals = {
    amount: sumAmounts(rows.map((row) => row.amount)),
    heldAmount: sumAmounts(rows.map((row) => row.heldAmount)),
    calledAmount: calculateBondTotals(rows.filter((row) => row.status === 'called')).called,
    releasedInRangeAmount: sumAmounts(rows.map((row) => row.releasedInRangeAmount)),
    releasableAmount: sumAmounts(
      rows.filter((row) => row.isReleasable).map((row) => row.heldAmount),
    ),
  };
  const note = 'A bond could be released when its site is stabilized and has no open work item.';
  return { rows, totals, notes: [note] };
}
