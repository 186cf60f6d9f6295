import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type City, searchCities } from '../api/generated';

export function useCitySearch(query: string): UseQueryResult<City[]> {
  return useQuery({
    queryKey: ['cities', query],
    queryFn: async ({ signal }) => (await searchCities({ query: { q: query }, signal })).data,
    enabled: query !== '',
    staleTime: Infinity,
    // The last results stay while the user types, but "no results" must not.
    placeholderData: (cities) => (cities?.length ? cities : undefined),
  });
}
