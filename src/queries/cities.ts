import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type City, searchCities } from '../api/generated';

export function useCitySearch(query: string): UseQueryResult<City[]> {
  return useQuery({
    queryKey: ['cities', query],
    queryFn: async ({ signal }) => (await searchCities({ query: { q: query }, signal })).data,
    enabled: query !== '',
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}
