import { createLoadFactors } from '@siltline/domain/loads';
import type { LoadFactors } from '@siltline/domain/loads';
import { useMemo } from 'react';
import { useRecords } from '../../sync';

export function useLoadFactors(): LoadFactors {
  const bmpTypes = useRecords('bmp-types');
  const loadingRates = useRecords('loading-rates');
  return useMemo(() => createLoadFactors(bmpTypes, loadingRates), [bmpTypes, loadingRates]);
}
