export const PAGE_SIZE = 25;

/** `values` are URL parameters. The list is ordered by urgency until a distance has its origin. */
export function getDueCriteria(values: Record<string, string | undefined>): Record<string, string> {
  const {
    state = '',
    kind = '',
    inspectorId = '',
    originProjectId = '',
    order = 'urgency',
  } = values;
  const isAwaitingOrigin = order === 'distance' && !originProjectId;
  return { state, kind, inspectorId, originProjectId, order: isAwaitingOrigin ? 'urgency' : order };
}

export function getDuePageQuery(values: Record<string, string>, pageNumber: number): object {
  return { ...getDueCriteria(values), limit: PAGE_SIZE, offset: (pageNumber - 1) * PAGE_SIZE };
}
