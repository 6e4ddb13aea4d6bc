import { createDuePage, findDueEntries } from '@siltline/domain/due';
import type { DuePage, DueQuery } from '@siltline/domain/due';
import { countOpenWorkItemsByBmpId } from '@siltline/domain/maintenance';
import { useMemo } from 'react';
import { useFocusedValue } from '../../navigation/use-focused-value';
import { useRecords, useSettings, useToday } from '../../sync';
import { useLoadFactors } from '../load-factors/use-load-factors';

export function useDueList({ order, inspectorId, kind, state, origin }: DueQuery): DuePage {
  const bmps = useRecords('bmps');
  const projects = useRecords('projects');
  const workItems = useRecords('work-items');
  const factors = useLoadFactors();
  const settings = useSettings();
  const today = useToday();
  const latestInputs = useMemo(
    () => ({
      bmps,
      projects,
      openWorkItemCounts: countOpenWorkItemsByBmpId(workItems),
      factors,
      settings,
      today,
    }),
    [bmps, projects, workItems, factors, settings, today],
  );
  const inputs = useFocusedValue(latestInputs);
  const entries = useMemo(
    () => findDueEntries(inputs, { inspectorId, origin }),
    [inputs, inspectorId, origin],
  );
  return useMemo(
    () => createDuePage(entries, inputs, { order, kind, state, omitsCredit: true }),
    [entries, inputs, order, kind, state],
  );
}
