import type { ReactElement } from 'react';
import { OrganizationMap } from './OrganizationMap';
import { useFeatureSet } from './use-feature-set';

export function MapTabScreen(): ReactElement {
  const featureSet = useFeatureSet();
  // The key reopens an empty map on the first record that gets a location.
  return <OrganizationMap key={String(featureSet.features.length > 0)} featureSet={featureSet} />;
}
