import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { blockAuthor, clearBlocks, getBlockSummary } from '../api/generated';
import { refetchPostLists, removeListedPost } from './postCache';
import { queryClient } from './queryClient';

const BLOCKS_KEY = ['blocks'];

/** Returns undefined while the count is loading or unavailable. */
export function useBlockedCount(): number | undefined {
  return useQuery({
    queryKey: BLOCKS_KEY,
    queryFn: async ({ signal }) => (await getBlockSummary({ signal })).data.blocked_count,
  }).data;
}

export function useBlockAuthor(postId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => blockAuthor({ path: { post_id: postId } }),
    onSuccess() {
      removeListedPost(postId);
      // Only the server knows which other posts have the same author.
      void refetchPostLists();
    },
  });
}

export function useClearBlocks(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => clearBlocks(),
    onSuccess() {
      queryClient.setQueryData(BLOCKS_KEY, 0);
      void refetchPostLists();
    },
  });
}
