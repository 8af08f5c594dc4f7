import type { PostPage, PostResponse } from '@/services/api/generated';

export interface FeedPage extends PostPage {
  /** Set on the first page when the server has posts that the feed is withholding. */
  hasNewPosts?: boolean;
}

/** Returns the changed post, or `null` to remove it. */
export type PostUpdate = (post: PostResponse) => PostResponse | null;

export function listFeedPosts(pages: readonly FeedPage[]): PostResponse[] {
  return pages.flatMap((page) => page.posts);
}

export function getCreationTime(post: PostResponse): number {
  return Date.parse(post.createdAt);
}

export function updateFeedPosts(pages: readonly FeedPage[], update: PostUpdate): FeedPage[] {
  return pages.map((page) => ({
    ...page,
    posts: page.posts.flatMap((post) => update(post) ?? []),
  }));
}

/** Idempotent: `likeCount` moves only when `isLiked` changes. */
export function applyLike(post: PostResponse, isLiked: boolean): PostResponse {
  const likeCount = Math.max(post.likeCount + Number(isLiked) - Number(post.isLiked), 0);
  return { ...post, isLiked, likeCount };
}

/** Whether `pages` reach back far enough to contain `post`, were it visible when they loaded. */
function coversPost(pages: readonly FeedPage[], post: PostResponse): boolean {
  const oldestPost = listFeedPosts(pages).at(-1);
  const isComplete = pages.at(-1)?.nextCursor === null;
  return isComplete || !oldestPost || getCreationTime(post) > getCreationTime(oldestPost);
}

/**
 * Updates the loaded posts from the server's first page and removes those that are gone. It adds
 * none, so that the list stays where it is, and sets `hasNewPosts` instead.
 */
export function mergeLatestPage(pages: readonly FeedPage[], latestPage: PostPage): FeedPage[] {
  const latestPostsById = new Map(latestPage.posts.map((post) => [post.id, post]));
  const mergedPages = updateFeedPosts(pages, (post) => {
    const latestPost = latestPostsById.get(post.id);
    if (latestPost) {
      // `latestPage` may have been requested before the viewer's most recent like.
      return applyLike(latestPost, post.isLiked);
    }
    return coversPost([latestPage], post) ? null : post;
  });
  const loadedIds = new Set(listFeedPosts(mergedPages).map((post) => post.id));
  if (loadedIds.size === 0) {
    return [latestPage];
  }
  const hasNewPosts = latestPage.posts.some(
    (post) => !loadedIds.has(post.id) && coversPost(pages, post),
  );
  return mergedPages.map((page, index) => (index === 0 ? { ...page, hasNewPosts } : page));
}

export function prependPost(pages: readonly FeedPage[], newPost: PostResponse): FeedPage[] {
  return updateFeedPosts(pages, (post) => (post.id === newPost.id ? null : post)).map(
    (page, index) => (index === 0 ? { ...page, posts: [newPost, ...page.posts] } : page),
  );
}
