import { calculateBondBalance, calculateBondTotals, sumAmounts } from '../../projects';
import { isBondHeld } from '../../schemas';
import type { Bond, ProjectStatus } from '../../schemas';
import { isInRange } from '../ranges';
import type { ReportContext, ReportData } from '../types';

export type ReportedBond = Pick<
  Bond,
  'projectId' | 'type' | 'status' | 'amount' | 'postedDate' | 'releasedDate' | 'releasedAmount'
> & {
  bondId: string;
  projectName: string;
  permitNo: string;
  projectStatus: ProjectStatus;
  hasOpenWorkItem: boolean;
};

const FINISHED_STATUSES: ProjectStatus[] = ['stabilized', 'post_construction'];

function isReleasable(bond: ReportedBond): boolean {
  return (
    isBondHeld(bond) && FINISHED_STATUSES.includes(bond.projectStatus) && !bond.hasOpenWorkItem
  );
}

/** `bonds` were held at some time in the range. Each is reported as it stood at the range's end. */
export function calculateBonds(
  bonds: readonly ReportedBond[],
  { parameters }: ReportContext,
): ReportData {
  const rows = bonds.map((currentBond) => {
    const bond: ReportedBond =
      currentBond.releasedDate && currentBond.releasedDate > parameters.endDate
        ? { ...currentBond, status: 'held', releasedDate: null, releasedAmount: null }
        : currentBond;
    const hasReleasedAmount = bond.status === 'released' || bond.releasedAmount !== null;
    return {
      heldAmount: calculateBondBalance(bond),
      isHeld: isBondHeld(bond),
      isReleasable: isReleasable(currentBond),
      hasRelease: hasReleasedAmount && isInRange(bond.releasedDate, parameters),
      ...bond,
    };
  });
  const { held, called } = calculateBondTotals(rows);
  const totals = {
    amount: sumAmounts(rows.map((row) => row.amount)),
    heldAmount: held,
    calledAmount: called,
    releasedAmount: calculateBondTotals(rows.filter((row) => row.hasRelease)).released,
    releasableAmount: calculateBondTotals(rows.filter((row) => row.isReleasable)).held,
  };
  const note = 'A bond could be released when its site is stabilized and has no open work item.';
  return { rows, totals, notes: [note] };
}
