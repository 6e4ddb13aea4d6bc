import {
  addCreditsAtRisk,
  addDistances,
  calculateEntryRisks,
  createDuePage,
  findDueEntries,
} from '@siltline/domain/due';
import type { DuePage, DueQuery } from '@siltline/domain/due';
import { getRepresentativePosition } from '@siltline/domain/geometry';
import type { Position } from '@siltline/domain/geometry';
import { countOpenWorkItemsByBmpId } from '@siltline/domain/maintenance';
import { getRecordGeometry } from '@siltline/domain/map';
import type { LocatedRecord } from '@siltline/domain/map';
import { useMemo } from 'react';
import { useFocusedValue } from '../../navigation/use-focused-value';
import { useRecords, useSettings, useToday } from '../../sync';
import { useLoadFactors } from '../load-factors/use-load-factors';

function createPositionLookup(records: LocatedRecord[]): (id: string) => Position | undefined {
  const geometriesById = new Map(records.map((record) => [record.id, getRecordGeometry(record)]));
  return (id) => {
    const geometry = geometriesById.get(id);
    return geometry ? getRepresentativePosition(geometry) : undefined;
  };
}

/** Credits are calculated only for their own order, and distances only from an `origin`. */
export function useDueList({
  order,
  inspectorId,
  kind,
  state,
  origin,
}: DueQuery & { origin?: Position }): DuePage {
  const bmps = useRecords('bmps');
  const projects = useRecords('projects');
  const workItems = useRecords('work-items');
  const factors = useLoadFactors();
  const settings = useSettings();
  const today = useToday();
  const latestInputs = useMemo(
    () => ({
      bmps,
      projects: inspectorId
        ? projects.filter((project) => project.assignedInspectorId === inspectorId)
        : projects,
      openWorkItemCounts: countOpenWorkItemsByBmpId(workItems),
      factors,
      settings,
      today,
    }),
    [bmps, projects, inspectorId, workItems, factors, settings, today],
  );
  const inputs = useFocusedValue(latestInputs);
  const entries = useMemo(() => findDueEntries(inputs), [inputs]);
  const detailedEntries = useMemo(() => {
    if (order === 'credit_at_risk')
      return addCreditsAtRisk(entries, calculateEntryRisks(entries, inputs));
    if (!origin) return entries;
    return addDistances(
      entries,
      origin,
      createPositionLookup([...inputs.projects, ...inputs.bmps]),
    );
  }, [entries, inputs, order, origin]);
  return useMemo(
    () => createDuePage(detailedEntries, { order, kind, state }),
    [detailedEntries, order, kind, state],
  );
}
