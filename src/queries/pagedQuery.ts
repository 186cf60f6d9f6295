import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { queryClient } from './queryClient';

type Page<Entry> = { items: Entry[]; next_cursor: string | null };
type PageRequest = { query: { cursor?: string }; signal: AbortSignal };

export type PagedQuery<Entry> = {
  entries: Entry[];
  isLoading: boolean;
  isLoadingMore: boolean;
  error: Error | null;
  loadMore: () => void;
  /** Repeats the request that failed. */
  retry: () => void;
  /** Loads the first page again and drops the others. */
  refresh: () => Promise<unknown>;
};

/** Reads a list that the API pages with a keyset cursor. */
export function usePagedQuery<Entry>(
  queryKey: QueryKey,
  fetchPage: (request: PageRequest) => Promise<{ data: Page<Entry> }>,
  staleTime = 0,
): PagedQuery<Entry> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam, signal }) =>
      (await fetchPage({ query: { cursor: pageParam }, signal })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor ?? undefined,
    select: selectEntries,
    staleTime,
  });

  return {
    entries: query.data ?? [],
    isLoading: query.isPending,
    isLoadingMore: query.isFetchingNextPage,
    error: query.error,
    loadMore: () => loadNextPage(query),
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
    refresh() {
      queryClient.setQueryData<InfiniteData<Page<Entry>>>(
        queryKey,
        (data) =>
          data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      );
      return query.refetch();
    },
  };
}

/** Does nothing at the end of the list, or during a fetch, which `fetchNextPage` would cancel. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching) {
    void query.fetchNextPage();
  }
}

function selectEntries<Entry>(data: InfiniteData<Page<Entry>>): Entry[] {
  return data.pages.flatMap((page) => page.items);
}
