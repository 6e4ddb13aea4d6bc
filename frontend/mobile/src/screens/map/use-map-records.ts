import {
  PHONE_REGION_MARGIN_DEGREES,
  createPlacementSet,
  hasSamePlacements,
  listPlacements,
} from '@siltline/domain/map';
import type { MapLayer, MapRecords, Placement, PlacementSet } from '@siltline/domain/map';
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

function usePlacements(layer: MapLayer, records: MapRecords): Placement[] {
  const layerRecords = records[layer];
  return useMemo(() => listPlacements(layer, layerRecords), [layer, layerRecords]);
}

/** Keeps its indexes until a record is added, moved or removed. */
export function usePlacementSet(records: MapRecords): PlacementSet {
  const projects = usePlacements('projects', records);
  const bmps = usePlacements('bmps', records);
  const complaints = usePlacements('complaints', records);
  const placements = useMemo(() => projects.concat(bmps, complaints), [projects, bmps, complaints]);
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
