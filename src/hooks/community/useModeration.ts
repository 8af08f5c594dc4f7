import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import {
  fetchHiddenPostPage,
  fetchReportedCommentPage,
  sendCommentDecision,
  sendPostDecision,
  type ModerationDecision,
  type ReportedContent,
} from '@/services/api/moderation';

import { useAccount } from '../useAccount';
import { useServices } from '../useServices';

const QUEUES = {
  post: {
    fetchPage: fetchHiddenPostPage,
    sendDecision: sendPostDecision,
    messages: { restore: 'Post restored', remove: 'Post removed' },
  },
  comment: {
    fetchPage: fetchReportedCommentPage,
    sendDecision: sendCommentDecision,
    messages: { restore: 'Comment kept', remove: 'Comment removed' },
  },
};

export type ModerationKind = keyof typeof QUEUES;

function getQueueKey(kind: ModerationKind): string[] {
  return ['admin', 'moderation', kind];
}

export function useModerationQueue(
  kind: ModerationKind,
): UseInfiniteQueryResult<ReportedContent[]> {
  const { client } = useAccount();
  return useInfiniteQuery({
    queryKey: getQueueKey(kind),
    queryFn: ({ pageParam }) => QUEUES[kind].fetchPage(client, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useModerationDecision(
  kind: ModerationKind,
  contentId: string,
): UseMutationResult<void, Error, ModerationDecision> {
  const { client, queryClient } = useAccount();
  const { toasts } = useServices();
  return useMutation({
    mutationKey: ['moderation', contentId],
    mutationFn: (decision) => QUEUES[kind].sendDecision(client, contentId, decision),
    onSuccess: (_, decision) => toasts.showSuccess(QUEUES[kind].messages[decision]),
    onError: (error) => toasts.showError(error, { not_found: 'This was already dealt with.' }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: getQueueKey(kind) }),
  });
}
