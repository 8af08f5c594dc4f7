import type { PostResponse } from '@/services/api/generated';

import { createPost } from '../../dev/inMemoryServer/community';
import { applyLike, listFeedPosts, mergeLatestPage, prependPost, type FeedPage } from './feed';

/** A higher `minute` is a newer post. */
function createPostAt(minute: number, overrides: Partial<PostResponse> = {}): PostResponse {
  const createdAt = new Date(Date.UTC(2027, 0, 8, 9, minute)).toISOString();
  return createPost({ id: String(minute), createdAt, ...overrides });
}

function createPage(minutes: number[], nextCursor: string | null = 'next'): FeedPage {
  return { posts: minutes.map((minute) => createPostAt(minute)), nextCursor };
}

function listIds(pages: FeedPage[]): number[] {
  return listFeedPosts(pages).map((post) => Number(post.id));
}

describe('mergeLatestPage', () => {
  test('withholds a newer post and flags it', () => {
    const pages = mergeLatestPage([createPage([3, 2])], createPage([4, 3]));

    expect(listIds(pages)).toEqual([3, 2]);
    expect(pages[0]?.hasNewPosts).toBe(true);
  });

  test('keeps the loaded posts when more than a page of newer ones arrived', () => {
    expect(listIds(mergeLatestPage([createPage([3, 2])], createPage([9, 8])))).toEqual([3, 2]);
  });

  test('removes a post that the server no longer lists', () => {
    expect(listIds(mergeLatestPage([createPage([4, 3, 2])], createPage([4, 2, 1])))).toEqual([
      4, 2,
    ]);
  });

  test('does not flag an older post that moved up into the first page', () => {
    const [firstPage] = mergeLatestPage([createPage([4, 3, 2])], createPage([4, 2, 1]));

    expect(firstPage?.hasNewPosts).toBe(false);
  });

  test('flags a restored post between loaded ones', () => {
    const [firstPage] = mergeLatestPage([createPage([4, 2])], createPage([4, 3]));

    expect(firstPage?.hasNewPosts).toBe(true);
  });

  test('fills an empty feed at once', () => {
    expect(listIds(mergeLatestPage([createPage([], null)], createPage([1], null)))).toEqual([1]);
  });

  test('keeps a like that is newer than the page', () => {
    const pages = mergeLatestPage(
      [{ posts: [createPostAt(1, { isLiked: true, likeCount: 1 })], nextCursor: null }],
      { posts: [createPostAt(1, { likeCount: 5 })], nextCursor: null },
    );

    expect(listFeedPosts(pages)).toMatchObject([{ isLiked: true, likeCount: 6 }]);
  });
});

test('applyLike counts a repeated like once', () => {
  expect(applyLike(applyLike(createPost({ likeCount: 2 }), true), true).likeCount).toBe(3);
});

test('prependPost does not duplicate a post that is already loaded', () => {
  expect(listIds(prependPost([createPage([2, 1])], createPostAt(2)))).toEqual([2, 1]);
});
