import { NO_CREDIT } from '../../credits';
import { POLLUTANTS, combineByPollutant, mapPollutants, roundLoadLb } from '../../loads';
import type { ByPollutant, FixedPoint, Pollutant } from '../../loads';
import { getPollutantKey } from '../catalog';
import { TOP_REPAIR_COUNT, selectTopRepairs } from '../dashboard';
import type { ReportRow } from '../types';
import { findDueBmps } from './due-bmps';
import type { DueOptions } from './due-bmps';
import type { BmpInventory } from './inventory';
import { createDueRow } from './maintenance-due';
import { mergeInInventoryOrder } from './partitions';
import type { BmpValues, Partition } from './partitions';

/** One partition's part in the dashboard's list of repairs. */
export interface RepairCandidates {
  /** The largest load of a flagged BMP. No BMP has more credit at risk than its load. */
  maxLoadLb: ByPollutant<number>;
  /** Calculates the rows of `maintenance-due` at its first call. */
  getRows(): BmpValues<ReportRow>;
}

function selectLarger(amount: FixedPoint, otherAmount: FixedPoint | null): FixedPoint {
  return otherAmount !== null && otherAmount > amount ? otherAmount : amount;
}

export function createRepairCandidates(
  partition: Partition,
  flaggedNodes: Partition['network'],
  options: DueOptions,
): RepairCandidates {
  let rows: BmpValues<ReportRow> | undefined;
  const maxLoadLb = flaggedNodes.reduce(
    (maxLb, { loadLb }) => combineByPollutant(maxLb, loadLb, selectLarger),
    NO_CREDIT,
  );
  return {
    maxLoadLb: mapPollutants(({ key }) => roundLoadLb(maxLoadLb[key])),
    getRows: () =>
      (rows ??= findDueBmps(partition, options).map(
        (dueBmp) => dueBmp && createDueRow(dueBmp, partition.factors, options.today),
      )),
  };
}

/** Takes `parts` by descending load, until no other can have one of the largest risks. */
function selectLeadingParts(parts: RepairCandidates[], pollutant: Pollutant): RepairCandidates[] {
  const riskKey = getPollutantKey('creditAtRisk', pollutant);
  const getMaxLoadLb = (part: RepairCandidates): number => part.maxLoadLb[pollutant.key];
  const leadingParts: RepairCandidates[] = [];
  let topRows: ReportRow[] = [];
  for (const part of [...parts].sort(
    (first, second) => getMaxLoadLb(second) - getMaxLoadLb(first),
  )) {
    const minRiskLb = Number(topRows[TOP_REPAIR_COUNT - 1]?.[riskKey] ?? 0);
    if (getMaxLoadLb(part) === 0 || getMaxLoadLb(part) < minRiskLb) break;
    leadingParts.push(part);
    const rows = part.getRows().filter((row) => row !== undefined);
    topRows = selectTopRepairs([...topRows, ...rows], riskKey);
  }
  return leadingParts;
}

/** The rows with the most credit at risk for any pollutant. `parts` has one item for each partition. */
export function findTopRepairs(inventory: BmpInventory, parts: RepairCandidates[]): ReportRow[] {
  const leadingParts = new Set(
    POLLUTANTS.flatMap((pollutant) => selectLeadingParts(parts, pollutant)),
  );
  // Equal risks are ordered by name.
  const rows = mergeInInventoryOrder(
    inventory,
    parts.map((part) => (leadingParts.has(part) ? part.getRows() : [])),
  );
  const topRows = POLLUTANTS.flatMap((pollutant) =>
    selectTopRepairs(rows, getPollutantKey('creditAtRisk', pollutant)),
  );
  return [...new Set(topRows)];
}
