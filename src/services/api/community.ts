import { hasErrorCode } from '@/lib/errors';

import type { ApiClient } from './client';
import {
  blockUser,
  createComment,
  createPost,
  deleteComment,
  deletePost,
  getPost,
  likePost,
  listBlockedUsers,
  listComments,
  listPosts,
  reportComment,
  reportPost,
  unblockUser,
  unlikePost,
  type AbuseReason,
  type AuthorResponse,
  type CommentPage,
  type CommentResponse,
  type CreateCommentRequest,
  type CreatePostRequest,
  type PostLikeResponse,
  type PostPage,
  type PostResponse,
} from './generated';

const COMMENT_PAGE_SIZE = 100;

/** A deletion that is resent after a lost reply finds nothing to delete. */
function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}

/** Newest first. */
export async function fetchPostPage(client: ApiClient, cursor?: string): Promise<PostPage> {
  const { data } = await listPosts({ client, query: { cursor } });
  return data;
}

export async function fetchPost(client: ApiClient, postId: string): Promise<PostResponse> {
  const { data } = await getPost({ client, path: { post_id: postId } });
  return data;
}

/** A resend with the same `id` resolves to the stored post. */
export async function sendPost(client: ApiClient, body: CreatePostRequest): Promise<PostResponse> {
  const { data } = await createPost({ client, body });
  return data;
}

export async function sendPostDeletion(client: ApiClient, postId: string): Promise<void> {
  await deletePost({ client, path: { post_id: postId } }).catch(ignoreNotFound);
}

export async function sendLike(
  client: ApiClient,
  postId: string,
  isLiked: boolean,
): Promise<PostLikeResponse> {
  const sendRequest = isLiked ? likePost : unlikePost;
  const { data } = await sendRequest({ client, path: { post_id: postId } });
  return data;
}

export async function sendPostReport(
  client: ApiClient,
  postId: string,
  reason: AbuseReason,
): Promise<void> {
  await reportPost({ client, path: { post_id: postId }, body: { reason } });
}

/** Oldest first. */
export async function fetchCommentPage(
  client: ApiClient,
  postId: string,
  cursor?: string,
): Promise<CommentPage> {
  const { data } = await listComments({
    client,
    path: { post_id: postId },
    query: { cursor, limit: COMMENT_PAGE_SIZE },
  });
  return data;
}

/** A resend with the same `id` resolves to the stored comment. */
export async function sendComment(
  client: ApiClient,
  postId: string,
  body: CreateCommentRequest,
): Promise<CommentResponse> {
  const { data } = await createComment({ client, path: { post_id: postId }, body });
  return data;
}

export async function sendCommentDeletion(client: ApiClient, commentId: string): Promise<void> {
  await deleteComment({ client, path: { comment_id: commentId } }).catch(ignoreNotFound);
}

export async function sendCommentReport(
  client: ApiClient,
  commentId: string,
  reason: AbuseReason,
): Promise<void> {
  await reportComment({ client, path: { comment_id: commentId }, body: { reason } });
}

export async function fetchBlockedUsers(client: ApiClient): Promise<AuthorResponse[]> {
  const { data } = await listBlockedUsers({ client });
  return data.users;
}

export async function sendBlock(client: ApiClient, userId: string): Promise<void> {
  await blockUser({ client, path: { user_id: userId } });
}

export async function sendUnblock(client: ApiClient, userId: string): Promise<void> {
  await unblockUser({ client, path: { user_id: userId } });
}
