import { listMissingLoadInputs } from '../../loads';
import type { LoadFactors } from '../../loads';
import { getIntervalDays } from '../../maintenance';
import { getDefinition } from '../../resources';
import type { ResourceName } from '../../schemas';
import { capitalizeText } from '../../text';
import type { ReportContext, ReportData, ReportRow } from '../types';
import { getInventoryFactors, matchesFilters } from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';

export interface IncompleteRecord {
  resource: ResourceName;
  id: string;
  name: string;
  projectId: string | null;
  projectName: string | null;
  /** Sentences that say what is missing, by kind. */
  gaps: Partial<Record<'input' | 'date' | 'location' | 'photo', string | null>>;
}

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

function findBmpGaps(bmp: InventoryBmp, factors: LoadFactors): IncompleteRecord['gaps'] {
  if (bmp.status === 'removed') {
    return bmp.removedDate ? {} : { date: 'The removal date is missing, so no year credits it.' };
  }
  return {
    input: listMissingLoadInputs(bmp, factors).join(' '),
    date: bmp.status === 'installed' ? describeDateGaps(bmp, factors) : null,
    location: bmp.hasLocation ? null : 'The location is missing.',
  };
}

function createRow({
  resource,
  id,
  name,
  projectId,
  projectName,
  gaps,
}: IncompleteRecord): ReportRow {
  return {
    resource,
    recordId: id,
    recordName: name,
    recordKind: capitalizeText(getDefinition(resource).label),
    projectId,
    projectName,
    missing: [gaps.input, gaps.date, gaps.location, gaps.photo].filter(Boolean).join(' '),
    lacksInput: Boolean(gaps.input),
    lacksDate: Boolean(gaps.date),
    lacksLocation: Boolean(gaps.location),
    lacksPhoto: Boolean(gaps.photo),
  };
}

export function calculateMissingData(
  inventory: BmpInventory,
  otherRecords: readonly IncompleteRecord[],
  { parameters }: ReportContext,
): ReportData {
  const factors = getInventoryFactors(inventory);
  const bmpRecords = inventory.bmps
    .filter((bmp) => matchesFilters(bmp, parameters))
    .map((bmp): IncompleteRecord => {
      const { id, name, projectId, projectName } = bmp;
      return {
        resource: 'bmps',
        id,
        name,
        projectId,
        projectName,
        gaps: findBmpGaps(bmp, factors),
      };
    })
    .filter(({ gaps }) => Object.values(gaps).some(Boolean));
  return { rows: [...bmpRecords, ...otherRecords].map(createRow), totals: {} };
}
