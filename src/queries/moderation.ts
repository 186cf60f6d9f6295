import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hidePost, listReportedPosts, type ReportedPost, restorePost } from '../api/generated';
import { type PagedQuery, usePagedQuery } from './pagedQuery';
import { refetchPostLists } from './postCache';
import { queryClient } from './queryClient';

const QUEUE_KEY = ['reportedPosts'];

const REQUESTS = { hide: hidePost, restore: restorePost };

export type ModerationDecision = keyof typeof REQUESTS;

export function useReportedPosts(): PagedQuery<ReportedPost> {
  return usePagedQuery(QUEUE_KEY, (request) => listReportedPosts(request));
}

export function useModeratePost(
  postId: string,
): UseMutationResult<unknown, Error, ModerationDecision> {
  return useMutation({
    mutationFn: (decision) => REQUESTS[decision]({ path: { post_id: postId } }),
    onSuccess() {
      void refetchPostLists();
      return queryClient.invalidateQueries({ queryKey: QUEUE_KEY });
    },
  });
}
