import {
  MAP_LAYERS,
  PHONE_REGION_MARGIN_DEGREES,
  createPlacementSet,
  hasSamePlacements,
  listPlacements,
} from '@siltline/domain/map';
import type { MapRecords, PlacementSet } from '@siltline/domain/map';
import { useMemo, useState } from 'react';
import { useFocusedValue } from '../../navigation/use-focused-value';
import { useRecords, useToday } from '../../sync';

export function useMapRecords(): MapRecords {
  const projects = useRecords('projects');
  const bmps = useRecords('bmps');
  const complaints = useRecords('complaints');
  const bmpTypes = useRecords('bmp-types');
  const workItems = useRecords('work-items');
  const today = useToday();
  const latestRecords = useMemo(
    () => ({ projects, bmps, complaints, bmpTypes, workItems, today }),
    [projects, bmps, complaints, bmpTypes, workItems, today],
  );
  return useFocusedValue(latestRecords);
}

/** Keeps its indexes until a record is added, moved or removed. */
export function usePlacementSet(records: MapRecords): PlacementSet {
  const placements = useMemo(
    () => MAP_LAYERS.flatMap((layer) => listPlacements(layer, records[layer])),
    [records],
  );
  const [placementSet, setPlacementSet] = useState(() =>
    createPlacementSet(placements, PHONE_REGION_MARGIN_DEGREES),
  );
  const isCurrent = useMemo(
    () => hasSamePlacements(placementSet, placements),
    [placementSet, placements],
  );
  if (!isCurrent) setPlacementSet(createPlacementSet(placements, PHONE_REGION_MARGIN_DEGREES));
  return placementSet;
}
