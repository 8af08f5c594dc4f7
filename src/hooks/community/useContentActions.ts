import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  sendCommentDeletion,
  sendCommentReport,
  sendPostDeletion,
  sendPostReport,
} from '@/services/api/community';
import type { AbuseReason, CommentResponse, PostResponse } from '@/services/api/generated';

import { useAccount } from '../useAccount';
import { useServices } from '../useServices';
import { refreshComments, refreshFeedInPlace, removePost } from './postCache';

export type Content = PostResponse | CommentResponse;

export function isComment(content: Content): content is CommentResponse {
  return 'postId' in content;
}

export function useDeleteContent(content: Content): UseMutationResult<void, Error, void> {
  const account = useAccount();
  const { toasts } = useServices();
  return useMutation({
    mutationFn: async () => {
      if (isComment(content)) {
        await sendCommentDeletion(account.client, content.id);
        await refreshComments(account, content.postId);
      } else {
        await sendPostDeletion(account.client, content.id);
        removePost(account.queryClient, content.id);
      }
    },
    onSuccess: () => toasts.showSuccess(isComment(content) ? 'Comment deleted' : 'Post deleted'),
  });
}

export function useReportContent(content: Content): UseMutationResult<void, Error, AbuseReason> {
  const account = useAccount();
  const { toasts } = useServices();
  return useMutation({
    mutationFn: async (reason) => {
      if (isComment(content)) {
        await sendCommentReport(account.client, content.id, reason);
      } else {
        await sendPostReport(account.client, content.id, reason);
        // This report may be the one that hides the post.
        void refreshFeedInPlace(account);
      }
    },
    onSuccess: () => toasts.showSuccess('Reported. Thanks for telling us.'),
  });
}
