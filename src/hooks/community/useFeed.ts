import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { listFeedPosts, type FeedPage } from '@/lib/feed';
import { fetchPostPage } from '@/services/api/community';
import type { PostResponse } from '@/services/api/generated';
import { PERSISTED_QUERY_META } from '@/stores/account/queryCache';

import { useAccount } from '../useAccount';
import { useServices } from '../useServices';
import { FEED_KEY, refreshFeedInPlace, updateFeedPages } from './postCache';

interface Feed {
  query: UseInfiniteQueryResult<unknown>;
  posts: PostResponse[];
  hasNewPosts: boolean;
  /** Call before a refetch from the top, which would otherwise request every loaded page. */
  dropOlderPages(): void;
  showNewPosts(): Promise<void>;
}

/** The first page stays readable offline. */
export function useFeed(): Feed {
  const account = useAccount();
  const { client, queryClient } = account;
  const { toasts } = useServices();
  const query = useInfiniteQuery({
    queryKey: FEED_KEY,
    queryFn: ({ pageParam }): Promise<FeedPage> => fetchPostPage(client, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // A refetch inserts new posts, so only the reader starts one. See `refreshFeedInPlace`.
    staleTime: 'static',
    meta: PERSISTED_QUERY_META,
  });
  const pages = query.data?.pages;

  useFocusEffect(
    useCallback(() => {
      if (queryClient.getQueryData(FEED_KEY)) {
        void refreshFeedInPlace(account);
      }
    }, [account, queryClient]),
  );

  function dropOlderPages(): void {
    updateFeedPages(queryClient, (loadedPages) => loadedPages.slice(0, 1));
  }

  return {
    query,
    posts: useMemo(() => listFeedPosts(pages ?? []), [pages]),
    hasNewPosts: pages?.[0]?.hasNewPosts ?? false,
    dropOlderPages,
    showNewPosts: async () => {
      dropOlderPages();
      const { error } = await query.refetch();
      if (error) {
        toasts.showError(error);
      }
    },
  };
}
