import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchPost } from '@/services/api/community';
import type { PostResponse } from '@/services/api/generated';

import { useAccount } from '../useAccount';
import { findCachedPost, POSTS_KEY } from './postCache';

/** Starts from the feed's copy, which also keeps the post readable offline. */
export function usePost(postId: string): UseQueryResult<PostResponse> {
  const { client, queryClient } = useAccount();
  return useQuery({
    queryKey: [...POSTS_KEY, postId],
    queryFn: () => fetchPost(client, postId),
    initialData: () => findCachedPost(queryClient, postId),
  });
}
