import { useMutation, useMutationState, type QueryClient } from '@tanstack/react-query';

import { applyLike } from '@/lib/feed';
import { sendLike } from '@/services/api/community';
import type { PostLikeResponse, PostResponse } from '@/services/api/generated';

import { useAccount } from '../useAccount';
import { useServices } from '../useServices';
import { updatePost } from './postCache';

const LIKES_KEY = ['likes'];

interface LikeRequest {
  postId: string;
  isLiked: boolean;
}

export function hasPendingLike(queryClient: QueryClient, postId: string): boolean {
  return queryClient.isMutating({ mutationKey: [...LIKES_KEY, postId] }) > 0;
}

/**
 * Shows the latest pending request on top of the server's state, so a failure needs no rollback.
 * The requests for one post are sent one at a time, in the order of the taps.
 */
export function useLike(post: PostResponse): PostLikeResponse & { toggleLike(): void } {
  const { client, queryClient } = useAccount();
  const { adapters, toasts } = useServices();
  const { mutate } = useMutation({
    mutationKey: [...LIKES_KEY, post.id],
    scope: { id: post.id },
    mutationFn: ({ postId, isLiked }: LikeRequest) => sendLike(client, postId, isLiked),
    onSuccess: (like, { postId }) => updatePost(queryClient, postId, like),
    onError: (error) => toasts.showError(error),
  });
  const pendingRequest = useMutationState({
    filters: { mutationKey: LIKES_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as LikeRequest,
  })
    .filter((request) => request.postId === post.id)
    .at(-1);
  const { isLiked, likeCount } = applyLike(post, pendingRequest?.isLiked ?? post.isLiked);

  return {
    isLiked,
    likeCount,
    toggleLike: () => {
      adapters.system.playHaptic('selection');
      mutate({ postId: post.id, isLiked: !isLiked });
    },
  };
}
