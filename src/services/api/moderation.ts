import type { ApiClient } from './client';
import {
  listHiddenPosts,
  listReportedComments,
  removeHiddenPost,
  removeReportedComment,
  restoreHiddenPost,
  restoreReportedComment,
  type HiddenPostResponse,
  type ReportedCommentResponse,
} from './generated';

export type ModerationDecision = 'restore' | 'remove';
export type ReportedContent = HiddenPostResponse | ReportedCommentResponse;

interface ModerationPage {
  items: ReportedContent[];
  nextCursor: string | null;
}

export async function fetchHiddenPostPage(
  client: ApiClient,
  cursor?: string,
): Promise<ModerationPage> {
  const { data } = await listHiddenPosts({ client, query: { cursor } });
  return { items: data.posts, nextCursor: data.nextCursor };
}

export async function fetchReportedCommentPage(
  client: ApiClient,
  cursor?: string,
): Promise<ModerationPage> {
  const { data } = await listReportedComments({ client, query: { cursor } });
  return { items: data.comments, nextCursor: data.nextCursor };
}

export async function sendPostDecision(
  client: ApiClient,
  postId: string,
  decision: ModerationDecision,
): Promise<void> {
  const sendRequest = decision === 'restore' ? restoreHiddenPost : removeHiddenPost;
  await sendRequest({ client, path: { post_id: postId } });
}

export async function sendCommentDecision(
  client: ApiClient,
  commentId: string,
  decision: ModerationDecision,
): Promise<void> {
  const sendRequest = decision === 'restore' ? restoreReportedComment : removeReportedComment;
  await sendRequest({ client, path: { comment_id: commentId } });
}
