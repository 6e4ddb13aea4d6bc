import { createFeatureSet, createMapFeatures, deriveBmpStatuses } from '@siltline/domain/map';
import type { FeatureSet } from '@siltline/domain/map';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useRecords, useToday } from '../../sync';

/** Follows the store only while the screen is focused, so that saves elsewhere rebuild no index. */
export function useFeatureSet(): FeatureSet {
  const projects = useRecords('projects');
  const bmps = useRecords('bmps');
  const complaints = useRecords('complaints');
  const bmpTypes = useRecords('bmp-types');
  const workItems = useRecords('work-items');
  const today = useToday();
  const latestInputs = useMemo(
    () => ({ projects, bmps, complaints, bmpTypes, workItems, today }),
    [projects, bmps, complaints, bmpTypes, workItems, today],
  );

  const isFocused = useIsFocused();
  const [inputs, setInputs] = useState(latestInputs);
  if (isFocused && inputs !== latestInputs) setInputs(latestInputs);

  return useMemo(
    () => createFeatureSet(createMapFeatures({ ...inputs, bmps: deriveBmpStatuses(inputs) })),
    [inputs],
  );
}
