import { POLLUTANTS } from '../loads';
import type { DueEntry } from './entries';
import type { DueState } from './schedules';

export const DUE_ORDERS = ['urgency', 'credit_at_risk', 'distance'] as const;
export type DueOrder = (typeof DUE_ORDERS)[number];

export interface DueQuery {
  order: DueOrder;
  /** Keeps the sites and BMPs of the projects assigned to this user. */
  inspectorId?: string;
  kind?: DueEntry['kind'];
  state?: DueState;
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

const COMPARATORS: Record<DueOrder, Comparator> = {
  urgency: compareUrgency,
  credit_at_risk: compareCreditAtRisk,
  distance: compareDistance,
};

/** `allEntries` must have the credits or distances that `query.order` needs. */
export function createDuePage(allEntries: readonly DueEntry[], query: DueQuery): DuePage {
  const { order, inspectorId, kind, state, offset = 0, limit = Infinity } = query;
  const candidates = allEntries.filter(
    (entry) =>
      (!kind || entry.kind === kind) && (!inspectorId || entry.inspectorId === inspectorId),
  );
  const countsByState = { overdue: 0, due_soon: 0, needs_repair: 0 };
  for (const entry of candidates) countsByState[entry.state] += 1;

  const entries = candidates.filter((entry) => !state || entry.state === state);
  const items = entries.sort(COMPARATORS[order]).slice(offset, offset + limit);
  return {
    items,
    hasMore: offset + items.length < entries.length,
    totalCount: entries.length,
    countsByState,
  };
}
