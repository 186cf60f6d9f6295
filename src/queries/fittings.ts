import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { Image } from 'expo-image';

import { getErrorCode } from '../api/errors';
import {
  createFitting,
  deleteFitting,
  type Fitting,
  type FittingCreate,
  type FittingPage,
  getFitting,
  listFittings,
} from '../api/generated';
import { useSyncStatus } from '../stores/closetHooks';
import { queryClient } from './queryClient';

const FITTINGS_KEY = ['fittings'];
const HISTORY_KEY = [...FITTINGS_KEY, 'history'];
const DETAILS_KEY = [...FITTINGS_KEY, 'detail'];
/** A socket can die without closing, so a pending fitting is always polled at least this often. */
const SLOW_POLL_INTERVAL_MS = 15_000;

type HistoryPages = InfiniteData<FittingPage>;

/** The loaded fittings, newest first, with the availability and quota of the server. */
export type FittingHistory = Omit<FittingPage, 'next_cursor'>;

function updateHistory(update: (page: FittingPage, pageIndex: number) => FittingPage): void {
  queryClient.setQueryData<HistoryPages>(
    HISTORY_KEY,
    (history) => history && { ...history, pages: history.pages.map(update) },
  );
}

function findInHistory(fittingId: string): Fitting | undefined {
  const pages = queryClient.getQueryData<HistoryPages>(HISTORY_KEY)?.pages;
  return pages?.flatMap((page) => page.items).find(({ id }) => id === fittingId);
}

function replaceInHistory(fitting: Fitting): void {
  updateHistory((page) => ({
    ...page,
    items: page.items.map((other) => (other.id === fitting.id ? fitting : other)),
  }));
}

function removeFromHistory(fittingId: string): void {
  updateHistory((page) => ({ ...page, items: page.items.filter(({ id }) => id !== fittingId) }));
}

function prependToHistory(fitting: Fitting): void {
  if (!findInHistory(fitting.id)) {
    updateHistory((page, pageIndex) =>
      pageIndex === 0
        ? {
            ...page,
            items: [fitting, ...page.items],
            remaining_count: Math.max(0, page.remaining_count - 1),
          }
        : page,
    );
  }
}

function refetchHistory(): void {
  void queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
}

async function fetchHistoryPage(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<FittingPage> {
  const { data: page } = await listFittings({ query: { cursor }, signal });
  // Events stop once the history shows nothing pending, so each fitting's query must follow now.
  for (const fitting of page.items.filter(({ status }) => status !== 'pending')) {
    queryClient.setQueryData<Fitting>([...DETAILS_KEY, fitting.id], (cached) => cached && fitting);
  }
  return page;
}

async function fetchFitting(fittingId: string, signal?: AbortSignal): Promise<Fitting> {
  try {
    const { data: fitting } = await getFitting({ path: { fitting_id: fittingId }, signal });
    replaceInHistory(fitting);
    return fitting;
  } catch (error) {
    if (getErrorCode(error) === 'not_found') {
      removeFromHistory(fittingId);
    }
    throw error;
  }
}

async function removeFitting(fittingId: string): Promise<void> {
  try {
    await deleteFitting({ path: { fitting_id: fittingId } });
  } catch (error) {
    if (getErrorCode(error) !== 'not_found') {
      throw error;
    }
  }
  removeFromHistory(fittingId);
  // A fetch in flight may still contain the fitting.
  refetchHistory();
}

function mergePages({ pages }: HistoryPages): FittingHistory {
  return { ...pages[0]!, items: pages.flatMap((page) => page.items) };
}

export function useFittingHistory(): UseInfiniteQueryResult<FittingHistory> {
  return useInfiniteQuery({
    queryKey: HISTORY_KEY,
    queryFn: ({ pageParam, signal }) => fetchHistoryPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: mergePages,
  });
}

/** Starts from the history's copy of the fitting, and polls while it is pending. */
export function useFitting(
  fittingId: string,
  pollIntervalMs = SLOW_POLL_INTERVAL_MS,
): UseQueryResult<Fitting> {
  return useQuery({
    queryKey: [...DETAILS_KEY, fittingId],
    queryFn: ({ signal }) => fetchFitting(fittingId, signal),
    initialData: () => findInHistory(fittingId),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && pollIntervalMs,
  });
}

export function useCreateFitting(): UseMutationResult<Fitting, Error, FittingCreate> {
  const { unsentCount, refresh } = useSyncStatus();
  return useMutation({
    async mutationFn(body) {
      // The server must have an item or outfit before it can try it on.
      if (unsentCount > 0) {
        await refresh();
      }
      return (await createFitting({ body })).data;
    },
    onSuccess: prependToHistory,
    // Also after an error: a request whose response was lost has still started a fitting.
    onSettled: refetchHistory,
  });
}

export function useDeleteFitting(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: removeFitting });
}

/** Deletes a fitting only if the server agrees that it failed, so that no late result is lost. */
export function useDiscardFailedFitting(): UseMutationResult<void, Error, string> {
  return useMutation({
    async mutationFn(fittingId) {
      if ((await fetchFitting(fittingId)).status === 'failed') {
        await removeFitting(fittingId);
      }
    },
  });
}

/** Fetches each fitting that a component is using. */
export function refetchActiveFittings(): void {
  void queryClient.invalidateQueries({ queryKey: DETAILS_KEY });
}

/** Shows a fitting as timed out until a response from the server says otherwise. */
export function markFittingTimedOut(fittingId: string): void {
  const fitting = findInHistory(fittingId);
  if (fitting?.status === 'pending') {
    const failedFitting: Fitting = { ...fitting, status: 'failed', error: 'timeout' };
    replaceInHistory(failedFitting);
    queryClient.setQueryData([...DETAILS_KEY, fittingId], failedFitting);
  }
}

/** Drops the device's copies of the body photo, after the server has deleted its own. */
export async function clearBodyPhotoCopies(): Promise<void> {
  void queryClient.resetQueries({ queryKey: FITTINGS_KEY });
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
