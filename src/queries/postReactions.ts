import { useMutation, useMutationState } from '@tanstack/react-query';

import { getErrorCode } from '../api/errors';
import { likePost, type Post, savePost, unlikePost, unsavePost } from '../api/generated';
import { showErrorToast } from '../stores/toastStore';
import { postKeys, removeListedPost, updateCachedPost } from './postCache';
import { queryClient } from './queryClient';

type Reaction = 'like' | 'save';

const REQUESTS = {
  like: { add: likePost, remove: unlikePost },
  save: { add: savePost, remove: unsavePost },
};

function applyReaction(post: Post, reaction: Reaction, isSet: boolean): Post {
  if (reaction === 'save') {
    return { ...post, is_saved: isSet };
  }
  const countChange = Number(isSet) - Number(post.is_liked);
  return { ...post, is_liked: isSet, like_count: post.like_count + countChange };
}

/**
 * Returns `post` as it will be once its pending requests succeed, and a function that sets the
 * reaction. The cache changes only on success, so a failure rolls back by itself.
 */
export function usePostReaction(post: Post, reaction: Reaction): [Post, (isSet: boolean) => void] {
  const mutationKey = ['postReaction', post.id, reaction];
  const pendingValue = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as boolean,
  }).at(-1);

  const { mutate } = useMutation({
    mutationKey,
    // One scope sends quick repeated taps in order.
    scope: { id: mutationKey.join() },
    mutationFn: (isSet: boolean) =>
      REQUESTS[reaction][isSet ? 'add' : 'remove']({ path: { post_id: post.id } }),
    onSuccess(_, isSet) {
      updateCachedPost(post.id, (cachedPost) => applyReaction(cachedPost, reaction, isSet));
      if (reaction === 'save') {
        void queryClient.invalidateQueries({ queryKey: postKeys.list({ kind: 'saved' }) });
      }
    },
    onError(error) {
      showErrorToast(error);
      if (getErrorCode(error) === 'not_found') {
        removeListedPost(post.id);
      }
    },
  });

  return [pendingValue === undefined ? post : applyReaction(post, reaction, pendingValue), mutate];
}
