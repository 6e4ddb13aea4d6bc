import type { ReactElement } from 'react';
import { LoadingState } from '../../components';
import { useFirstSyncStatus } from '../../sync';
import { OrganizationMap } from './OrganizationMap';
import { useMapRecords, usePlacementSet } from './use-map-records';

function IndexedMap(): ReactElement {
  const records = useMapRecords();
  const placementSet = usePlacementSet(records);
  // The key reopens an empty map on the first record that gets a location.
  const isEmpty = placementSet.placements.length === 0;
  return <OrganizationMap key={String(isEmpty)} records={records} placementSet={placementSet} />;
}

export function MapTabScreen(): ReactElement {
  return useFirstSyncStatus().isRunning ? (
    <LoadingState message="Downloading your agency's records…" />
  ) : (
    <IndexedMap />
  );
}
