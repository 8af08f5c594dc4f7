import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchBlockedUsers, sendBlock, sendUnblock } from '@/services/api/community';
import type { AuthorResponse } from '@/services/api/generated';
import { PERSISTED_QUERY_META } from '@/stores/account/queryCache';

import { useAccount } from '../useAccount';
import { useServices } from '../useServices';
import { COMMENTS_KEY, POSTS_KEY, updateFeed } from './postCache';

const BLOCKED_USERS_KEY = ['blockedUsers'];

export function isUserBlocked(queryClient: QueryClient, userId: string): boolean {
  const users = queryClient.getQueryData<AuthorResponse[]>(BLOCKED_USERS_KEY) ?? [];
  return users.some((user) => user.id === userId);
}

export function useBlockedUsers(): UseQueryResult<AuthorResponse[]> {
  const { client } = useAccount();
  return useQuery({
    queryKey: BLOCKED_USERS_KEY,
    queryFn: () => fetchBlockedUsers(client),
    meta: PERSISTED_QUERY_META,
  });
}

export function useBlockUser(user: AuthorResponse): UseMutationResult<void, Error, void> {
  const { client, queryClient } = useAccount();
  const { toasts } = useServices();
  return useMutation({
    mutationFn: () => sendBlock(client, user.id),
    onSuccess: () => {
      toasts.showSuccess(`${user.displayName} is blocked`);
      updateFeed(queryClient, (post) => (post.author.id === user.id ? null : post));
      for (const queryKey of [BLOCKED_USERS_KEY, POSTS_KEY, COMMENTS_KEY]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}

export function useUnblockUser(): UseMutationResult<void, Error, AuthorResponse> {
  const { client, queryClient } = useAccount();
  const { toasts } = useServices();
  return useMutation({
    mutationFn: (user) => sendUnblock(client, user.id),
    onSuccess: (_, { id, displayName }) => {
      toasts.showSuccess(`${displayName} is unblocked`);
      queryClient.setQueryData<AuthorResponse[]>(BLOCKED_USERS_KEY, (users) =>
        users?.filter((user) => user.id !== id),
      );
    },
    onError: (error) => toasts.showError(error),
  });
}
