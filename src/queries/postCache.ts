import type { InfiniteData } from '@tanstack/react-query';

import type { Post, PostPage } from '../api/generated';
import { queryClient } from './queryClient';

export type PostList = { kind: 'feed'; styleTag?: string } | { kind: 'own' | 'saved' };

export const postKeys = {
  all: ['posts'],
  lists: ['posts', 'list'],
  list: (list: PostList) => ['posts', 'list', list],
  detail: (postId: string) => ['posts', 'detail', postId],
};

export function findCachedPost(postId: string): Post | undefined {
  return queryClient
    .getQueriesData<InfiniteData<PostPage>>({ queryKey: postKeys.lists })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find((post) => post.id === postId);
}

/**
 * Runs the idempotent `write` now, and again after the fetches in flight. A page fetch appends to
 * the pages that it read when it started, which would undo the first write.
 */
function writeAroundFetches(write: () => void): void {
  write();
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: postKeys.all, fetchStatus: 'fetching' });
  if (queries.length > 0) {
    void Promise.allSettled(queries.map((query) => query.promise)).then(write);
  }
}

function updateLists(updatePosts: (posts: Post[]) => Post[]): void {
  queryClient.setQueriesData<InfiniteData<PostPage>>(
    { queryKey: postKeys.lists },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updatePosts(page.items) })),
      },
  );
}

/** Applies the idempotent `update` to every cached copy of the post. */
export function updateCachedPost(postId: string, update: (post: Post) => Post): void {
  writeAroundFetches(() => {
    updateLists((posts) => posts.map((post) => (post.id === postId ? update(post) : post)));
    queryClient.setQueryData<Post>(postKeys.detail(postId), (post) => post && update(post));
  });
}

export function removeListedPost(postId: string): void {
  writeAroundFetches(() => updateLists((posts) => posts.filter((post) => post.id !== postId)));
}

export function refetchPostLists(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: postKeys.lists });
}
