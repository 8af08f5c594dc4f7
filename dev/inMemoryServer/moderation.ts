import type * as Api from '@/services/api/generated';

import { defineRoute, HttpError, type Route } from './routes';

export interface ModerationResource {
  routes: Route[];
  /** By ID. Either decision takes an item out of its queue. */
  hiddenPosts: Map<string, Api.HiddenPostResponse>;
  reportedComments: Map<string, Api.ReportedCommentResponse>;
}

function removeFromQueue(queue: Map<string, unknown>, id: string): void {
  if (!queue.delete(id)) throw new HttpError(404, 'not_found');
}

export function createModerationResource(): ModerationResource {
  const hiddenPosts: ModerationResource['hiddenPosts'] = new Map();
  const reportedComments: ModerationResource['reportedComments'] = new Map();

  return {
    hiddenPosts,
    reportedComments,
    routes: [
      defineRoute<Api.ListHiddenPostsData, Api.HiddenPostPage>(
        'GET',
        '/admin/moderation/posts',
        () => ({ posts: [...hiddenPosts.values()], nextCursor: null }),
      ),
      defineRoute<Api.RestoreHiddenPostData, void>(
        'POST',
        '/admin/moderation/posts/{post_id}/restore',
        ({ path }) => removeFromQueue(hiddenPosts, path.post_id),
      ),
      defineRoute<Api.RemoveHiddenPostData, void>(
        'DELETE',
        '/admin/moderation/posts/{post_id}',
        ({ path }) => removeFromQueue(hiddenPosts, path.post_id),
      ),
      defineRoute<Api.ListReportedCommentsData, Api.ReportedCommentPage>(
        'GET',
        '/admin/moderation/comments',
        () => ({ comments: [...reportedComments.values()], nextCursor: null }),
      ),
      defineRoute<Api.RestoreReportedCommentData, void>(
        'POST',
        '/admin/moderation/comments/{comment_id}/restore',
        ({ path }) => removeFromQueue(reportedComments, path.comment_id),
      ),
      defineRoute<Api.RemoveReportedCommentData, void>(
        'DELETE',
        '/admin/moderation/comments/{comment_id}',
        ({ path }) => removeFromQueue(reportedComments, path.comment_id),
      ),
    ],
  };
}
