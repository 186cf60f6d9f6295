import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as generateId } from 'uuid';

import {
  createPost,
  deletePost,
  getPost,
  listOwnPosts,
  listPosts,
  listSavedPosts,
  type Post,
  type PostCreate,
  type ReportReason,
  reportPost,
} from '../api/generated';
import { uploadPhoto } from '../api/uploadPhoto';
import { useServices } from '../services/ServicesContext';
import { type PagedQuery, usePagedQuery } from './pagedQuery';
import {
  findCachedPost,
  postKeys,
  type PostList,
  refetchPostLists,
  removeListedPost,
} from './postCache';

/** The feed must not reorder itself each time the user returns to it. */
const FEED_STALE_TIME_MS = 5 * 60_000;

export type NewPost = Required<Pick<PostCreate, 'caption' | 'style_tags'>> & {
  source: { fittingId: string } | { captureImage: () => Promise<string> };
};

export function usePosts(list: PostList): PagedQuery<Post> {
  return usePagedQuery(
    postKeys.list(list),
    ({ query, signal }) => {
      switch (list.kind) {
        case 'feed':
          return listPosts({ query: { ...query, style_tag: list.styleTag }, signal });
        case 'own':
          return listOwnPosts({ query, signal });
        case 'saved':
          return listSavedPosts({ query, signal });
      }
    },
    list.kind === 'feed' ? FEED_STALE_TIME_MS : 0,
  );
}

export function usePost(postId: string): UseQueryResult<Post> {
  return useQuery({
    queryKey: postKeys.detail(postId),
    queryFn: async ({ signal }) => (await getPost({ path: { post_id: postId }, signal })).data,
    initialData: () => findCachedPost(postId),
  });
}

/** Every attempt of one mounted form sends the same ID, so a retry cannot post twice. */
export function useCreatePost(): UseMutationResult<unknown, Error, NewPost> {
  const { files, photos } = useServices();
  const [id] = useState(() => generateId());

  async function uploadImage(captureImage: () => Promise<string>): Promise<string> {
    const uri = await photos.compressPhoto(await captureImage());
    return (await uploadPhoto({ files, uri, purpose: 'post' })).path;
  }

  return useMutation({
    async mutationFn({ source, ...fields }) {
      const image =
        'fittingId' in source
          ? { fitting_id: source.fittingId }
          : { image_path: await uploadImage(source.captureImage) };
      return createPost({ body: { id, ...fields, ...image } });
    },
    onSuccess: () => void refetchPostLists(),
  });
}

export function useDeletePost(postId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => deletePost({ path: { post_id: postId } }),
    onSuccess: () => removeListedPost(postId),
  });
}

export function useReportPost(postId: string): UseMutationResult<unknown, Error, ReportReason> {
  return useMutation({
    mutationFn: (reason) => reportPost({ path: { post_id: postId }, body: { reason } }),
    onSuccess: () => removeListedPost(postId),
  });
}
