import { createLoadFactors } from '@siltline/domain/loads';
import type { LoadFactors } from '@siltline/domain/loads';
import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { API_QUERY_KEY, useApiClient } from '../../components';

export function useLoadFactors(): UseQueryResult<LoadFactors> {
  const { listAllRecords } = useApiClient();
  return useQuery({
    queryKey: [API_QUERY_KEY, 'load-factors'],
    queryFn: async () =>
      createLoadFactors(
        ...(await Promise.all([listAllRecords('bmp-types'), listAllRecords('loading-rates')])),
      ),
  });
}
