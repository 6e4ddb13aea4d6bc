import { hasUnknownAmount } from '../../credits';
import type { DrainageNode } from '../../credits';
import { listMissingLoadInputs } from '../../loads';
import type { LoadFactors } from '../../loads';
import { getIntervalDays } from '../../maintenance';
import type { ReportFilters } from '../types';
import { matchesFilters } from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';
import { createPartitionMapper } from './partitions';
import type { Partition } from './partitions';

export type GapKind = 'input' | 'date' | 'location' | 'photo';

/** Sentences that say what is missing. A kind with nothing missing is absent or empty. */
type Gaps = Partial<Record<GapKind, string>>;

export type IncompleteBmp = Pick<InventoryBmp, 'id' | 'name' | 'projectId' | 'projectName'> & Gaps;

function describeDateGaps(bmp: InventoryBmp, factors: LoadFactors): string {
  const sentences: string[] = [];
  if (!bmp.installDate) {
    sentences.push(
      bmp.lastInspectedDate
        ? 'The install date is missing.'
        : 'It has no install date and no inspection, so it never comes due.',
    );
  }
  if (getIntervalDays(bmp, factors) === null)
    sentences.push('The maintenance interval is missing.');
  return sentences.join(' ');
}

function findBmpGaps({ bmp, loadLb }: DrainageNode<InventoryBmp>, factors: LoadFactors): Gaps {
  if (bmp.status === 'removed') {
    return bmp.removedDate ? {} : { date: 'The removal date is missing, so no year credits it.' };
  }
  return {
    input: hasUnknownAmount(loadLb) ? listMissingLoadInputs(bmp, factors).join(' ') : '',
    date: bmp.status === 'installed' ? describeDateGaps(bmp, factors) : '',
    location: bmp.hasLocation ? '' : 'The location is missing.',
  };
}

function findIncompleteBmps(
  { network, factors }: Partition,
  filters: ReportFilters,
): IncompleteBmp[] {
  const incompleteBmps: IncompleteBmp[] = [];
  for (const node of network) {
    if (!matchesFilters(node.bmp, filters)) continue;
    const { id, name, projectId, projectName } = node.bmp;
    const gaps = findBmpGaps(node, factors);
    if (Object.values(gaps).some(Boolean)) {
      incompleteBmps.push({ id, name, projectId, projectName, ...gaps });
    }
  }
  return incompleteBmps;
}

const mapPartitions = createPartitionMapper(findIncompleteBmps);

/** The result is unordered. */
export function listIncompleteBmps(
  inventory: BmpInventory,
  filters: ReportFilters,
): IncompleteBmp[] {
  return mapPartitions(inventory, filters).flat();
}
