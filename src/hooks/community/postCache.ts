/** Keeps the feed and the open post in step. Every update must be idempotent. */
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { mergeLatestPage, updateFeedPosts, type FeedPage, type PostUpdate } from '@/lib/feed';
import { fetchPost, fetchPostPage } from '@/services/api/community';
import type { PostResponse } from '@/services/api/generated';
import type { Account } from '@/stores/account/openAccount';

type FeedData = InfiniteData<FeedPage, string | undefined>;

export const FEED_KEY = ['feed'];
export const POSTS_KEY = ['posts'];
export const COMMENTS_KEY = ['comments'];

function updateQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  function applyUpdate(): void {
    queryClient.setQueryData<Data>(queryKey, (data) => data && update(data));
  }
  applyUpdate();
  // A fetch that is in flight resolves to data from before the update.
  const fetchingQuery = queryClient.getQueryCache().find({ queryKey, fetchStatus: 'fetching' });
  fetchingQuery?.promise?.then(applyUpdate, () => undefined);
}

export function updateFeedPages(
  queryClient: QueryClient,
  update: (pages: FeedPage[]) => FeedPage[],
): void {
  updateQueryData<FeedData>(queryClient, FEED_KEY, (feed) => {
    const pages = update(feed.pages);
    return { pages, pageParams: feed.pageParams.slice(0, pages.length) };
  });
}

export function updateFeed(queryClient: QueryClient, update: PostUpdate): void {
  updateFeedPages(queryClient, (pages) => updateFeedPosts(pages, update));
}

export function updatePost(
  queryClient: QueryClient,
  postId: string,
  changes: Partial<PostResponse>,
): void {
  const applyChanges = (post: PostResponse): PostResponse =>
    post.id === postId ? { ...post, ...changes } : post;
  updateFeed(queryClient, applyChanges);
  updateQueryData(queryClient, [...POSTS_KEY, postId], applyChanges);
}

export function removePost(queryClient: QueryClient, postId: string): void {
  updateFeed(queryClient, (post) => (post.id === postId ? null : post));
}

export function findCachedPost(queryClient: QueryClient, postId: string): PostResponse | undefined {
  const feedPosts = queryClient
    .getQueryData<FeedData>(FEED_KEY)
    ?.pages.flatMap((page) => page.posts);
  return (
    feedPosts?.find((post) => post.id === postId) ??
    queryClient.getQueryData([...POSTS_KEY, postId])
  );
}

/** Never rejects: the feed keeps what it had, and the next reconnect tries again. */
export async function refreshFeedInPlace({ client, queryClient }: Account): Promise<void> {
  const latestPage = await fetchPostPage(client).catch(() => null);
  if (!latestPage) {
    return;
  }
  if (queryClient.getQueryState(FEED_KEY)?.data) {
    updateFeedPages(queryClient, (pages) => mergeLatestPage(pages, latestPage));
  } else {
    queryClient.setQueryData<FeedData>(FEED_KEY, { pages: [latestPage], pageParams: [undefined] });
  }
}

/** Refetches the post's comment count and, if they are on screen, its comments. Never rejects. */
export async function refreshComments(
  { client, queryClient }: Account,
  postId: string,
): Promise<void> {
  const [post] = await Promise.all([
    fetchPost(client, postId).catch(() => null),
    queryClient.invalidateQueries({ queryKey: [...COMMENTS_KEY, postId] }),
  ]);
  if (post) {
    updatePost(queryClient, postId, { commentCount: post.commentCount });
  }
}
