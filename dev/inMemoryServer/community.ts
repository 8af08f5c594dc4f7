import { applyLike } from '@/lib/feed';
import type * as Api from '@/services/api/generated';

import { defineRoute, HttpError, type Route } from './routes';
import type { UsersResource } from './users';

const PAGE_SIZE = 20;

export interface CommunityResource {
  routes: Route[];
  /** By ID, as the signed-in user sees them. */
  posts: Map<string, Api.PostResponse>;
  comments: Map<string, Api.CommentResponse>;
  blockedUsers: Map<string, Api.AuthorResponse>;
  putPost(post: Api.PostResponse): Api.PostResponse;
  putComment(comment: Api.CommentResponse): Api.CommentResponse;
}

export function createAuthor(overrides: Partial<Api.AuthorResponse> = {}): Api.AuthorResponse {
  return {
    id: crypto.randomUUID(),
    displayName: 'Tomas',
    community: 'Santa Barbara',
    ...overrides,
  };
}

export function createPost(overrides: Partial<Api.PostResponse> = {}): Api.PostResponse {
  return {
    id: crypto.randomUUID(),
    author: createAuthor(),
    body: 'Gray whales off Anacapa',
    photoKey: null,
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createComment(overrides: Partial<Api.CommentResponse> = {}): Api.CommentResponse {
  return {
    id: crypto.randomUUID(),
    postId: crypto.randomUUID(),
    author: createAuthor({ displayName: 'Aiko' }),
    body: 'We saw them too',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createCommunityResource(users: UsersResource): CommunityResource {
  const posts: CommunityResource['posts'] = new Map();
  const comments: CommunityResource['comments'] = new Map();
  const blockedUsers: CommunityResource['blockedUsers'] = new Map();

  function putPost(post: Api.PostResponse): Api.PostResponse {
    posts.set(post.id, post);
    return post;
  }

  function putComment(comment: Api.CommentResponse): Api.CommentResponse {
    comments.set(comment.id, comment);
    return comment;
  }

  function getCurrentAuthor(): Api.AuthorResponse {
    const { id, displayName, community } = users.current;
    return { id, displayName, community };
  }

  function isVisible({ author }: Api.PostResponse | Api.CommentResponse): boolean {
    return !blockedUsers.has(author.id);
  }

  function listComments(postId: string): Api.CommentResponse[] {
    return [...comments.values()].filter((item) => item.postId === postId && isVisible(item));
  }

  function getPost(id: string): Api.PostResponse {
    const post = posts.get(id);
    if (!post || !isVisible(post)) throw new HttpError(404, 'not_found');
    return { ...post, commentCount: listComments(id).length };
  }

  /** The cursor is the creation time of the previous page's last post. */
  function listPosts(cursor: string | undefined): Api.PostPage {
    const olderPosts = [...posts.values()]
      .filter((post) => isVisible(post) && (cursor === undefined || post.createdAt < cursor))
      .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
    const page = olderPosts.slice(0, PAGE_SIZE).map(({ id }) => getPost(id));
    const lastPost = olderPosts.length > PAGE_SIZE ? page.at(-1) : undefined;
    return { posts: page, nextCursor: lastPost?.createdAt ?? null };
  }

  function setLike(id: string, isLiked: boolean): Api.PostLikeResponse {
    return { isLiked, likeCount: putPost(applyLike(getPost(id), isLiked)).likeCount };
  }

  function blockUser(id: string): void {
    const content = [...posts.values(), ...comments.values()].find(
      ({ author }) => author.id === id,
    );
    if (!content) throw new HttpError(404, 'not_found');
    blockedUsers.set(id, content.author);
  }

  const routes = [
    defineRoute<Api.ListPostsData, Api.PostPage>('GET', '/posts', ({ query }) =>
      listPosts(query.cursor),
    ),
    defineRoute<Api.CreatePostData, Api.PostResponse>(
      'POST',
      '/posts',
      ({ body }) =>
        posts.get(body.id) ?? putPost(createPost({ ...body, author: getCurrentAuthor() })),
    ),
    defineRoute<Api.GetPostData, Api.PostResponse>('GET', '/posts/{post_id}', ({ path }) =>
      getPost(path.post_id),
    ),
    defineRoute<Api.DeletePostData, void>('DELETE', '/posts/{post_id}', ({ path }) => {
      if (!posts.delete(path.post_id)) throw new HttpError(404, 'not_found');
    }),
    defineRoute<Api.LikePostData, Api.PostLikeResponse>(
      'PUT',
      '/posts/{post_id}/like',
      ({ path }) => setLike(path.post_id, true),
    ),
    defineRoute<Api.UnlikePostData, Api.PostLikeResponse>(
      'DELETE',
      '/posts/{post_id}/like',
      ({ path }) => setLike(path.post_id, false),
    ),
    defineRoute<Api.ReportPostData, void>('POST', '/posts/{post_id}/abuse-reports', () => {}),
    defineRoute<Api.ListCommentsData, Api.CommentPage>(
      'GET',
      '/posts/{post_id}/comments',
      ({ path }) => ({ comments: listComments(path.post_id), nextCursor: null }),
    ),
    defineRoute<Api.CreateCommentData, Api.CommentResponse>(
      'POST',
      '/posts/{post_id}/comments',
      ({ path, body }) =>
        comments.get(body.id) ??
        putComment(createComment({ ...body, postId: path.post_id, author: getCurrentAuthor() })),
    ),
    defineRoute<Api.DeleteCommentData, void>('DELETE', '/comments/{comment_id}', ({ path }) => {
      if (!comments.delete(path.comment_id)) throw new HttpError(404, 'not_found');
    }),
    defineRoute<Api.ReportCommentData, void>(
      'POST',
      '/comments/{comment_id}/abuse-reports',
      () => {},
    ),
    defineRoute<Api.ListBlockedUsersData, Api.BlockedUserList>('GET', '/me/blocks', () => ({
      users: [...blockedUsers.values()],
    })),
    defineRoute<Api.BlockUserData, void>('PUT', '/me/blocks/{user_id}', ({ path }) =>
      blockUser(path.user_id),
    ),
    defineRoute<Api.UnblockUserData, void>('DELETE', '/me/blocks/{user_id}', ({ path }) => {
      blockedUsers.delete(path.user_id);
    }),
  ];

  return { routes, posts, comments, blockedUsers, putPost, putComment };
}
