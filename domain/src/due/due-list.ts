import { selectConnectedBmps } from '../bmps';
import { calculateCreditsAtRisk, createDrainageNetwork } from '../credits';
import { POLLUTANTS, mapPollutants, roundLoadLb } from '../loads';
import { findDueEntries } from './entries';
import type { DueEntry, DueInputs, DueScope } from './entries';
import type { DueState } from './schedules';

export const DUE_ORDERS = ['urgency', 'credit_at_risk', 'distance'] as const;
export type DueOrder = (typeof DUE_ORDERS)[number];

export interface DueQuery extends DueScope {
  order: DueOrder;
  kind?: DueEntry['kind'];
  state?: DueState;
  /** Leaves `creditAtRiskLb` as `null`, unless it decides the order. */
  omitsCredit?: boolean;
  offset?: number;
  limit?: number;
}

export interface DuePage {
  items: DueEntry[];
  hasMore: boolean;
  totalCount: number;
  /** Counted before the `state` filter applies. */
  countsByState: Record<DueState, number>;
}

type Comparator = (first: DueEntry, second: DueEntry) => number;

/** Ascending, with unknown values last. */
function compareValues<Value extends number | string>(
  first: Value | null,
  second: Value | null,
): number {
  if (first === second) return 0;
  return second === null || (first !== null && first < second) ? -1 : 1;
}

/** Ties keep a project's entries together, and the id makes the order stable across pages. */
const compareUrgency: Comparator = (first, second) =>
  compareValues(first.daysUntilDue, second.daysUntilDue) ||
  compareValues(first.projectName, second.projectName) ||
  compareValues(first.name, second.name) ||
  compareValues(first.id, second.id);

const compareCreditAtRisk: Comparator = (first, second) => {
  for (const { key } of POLLUTANTS) {
    const difference = (second.creditAtRiskLb?.[key] ?? -1) - (first.creditAtRiskLb?.[key] ?? -1);
    if (difference !== 0) return difference;
  }
  return compareUrgency(first, second);
};

const compareDistance: Comparator = (first, second) =>
  compareValues(first.distanceMeters, second.distanceMeters) || compareUrgency(first, second);

function addCreditsAtRisk(entries: DueEntry[], { bmps, factors, today }: DueInputs): DueEntry[] {
  const connectedBmps = selectConnectedBmps(
    bmps,
    entries.map(({ id }) => id),
  );
  const risksByBmpId = calculateCreditsAtRisk(createDrainageNetwork(connectedBmps, factors), today);
  return entries.map((entry) => {
    const riskLb = risksByBmpId.get(entry.id);
    return riskLb
      ? { ...entry, creditAtRiskLb: mapPollutants(({ key }) => roundLoadLb(riskLb[key])) }
      : entry;
  });
}

/** Credit is the costly part, so it is calculated for the page alone unless it decides the order. */
function selectPage(
  entries: DueEntry[],
  inputs: DueInputs,
  { order, omitsCredit, offset = 0, limit = Infinity }: DueQuery,
): DueEntry[] {
  if (order === 'credit_at_risk') {
    return addCreditsAtRisk(entries, inputs)
      .sort(compareCreditAtRisk)
      .slice(offset, offset + limit);
  }
  const sortedEntries = [...entries].sort(order === 'distance' ? compareDistance : compareUrgency);
  const page = sortedEntries.slice(offset, offset + limit);
  return omitsCredit ? page : addCreditsAtRisk(page, inputs);
}

/** Filters, orders and pages the result of `findDueEntries`, which a caller can keep meanwhile. */
export function createDuePage(
  allEntries: readonly DueEntry[],
  inputs: DueInputs,
  query: Omit<DueQuery, keyof DueScope>,
): DuePage {
  const { kind, state, offset = 0 } = query;
  const candidates = allEntries.filter((entry) => !kind || entry.kind === kind);
  const countsByState = { overdue: 0, due_soon: 0, needs_repair: 0 };
  for (const entry of candidates) countsByState[entry.state] += 1;

  const entries = candidates.filter((entry) => !state || entry.state === state);
  const items = selectPage(entries, inputs, query);
  return {
    items,
    hasMore: offset + items.length < entries.length,
    totalCount: entries.length,
    countsByState,
  };
}

/** Construction sites and BMPs that are overdue or due soon, and BMPs with open work items. */
export function buildDueList(inputs: DueInputs, query: DueQuery): DuePage {
  return createDuePage(findDueEntries(inputs, query), inputs, query);
}
