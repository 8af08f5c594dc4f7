import { useInfiniteQuery, useMutation, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchCommentPage, sendComment } from '@/services/api/community';
import type { CommentResponse, CreateCommentRequest } from '@/services/api/generated';

import { useAccount } from '../useAccount';
import { useAdapters } from '../useServices';
import { COMMENTS_KEY, refreshComments } from './postCache';

export function useComments(postId: string): UseInfiniteQueryResult<CommentResponse[]> {
  const { client } = useAccount();
  return useInfiniteQuery({
    queryKey: [...COMMENTS_KEY, postId],
    queryFn: ({ pageParam }) => fetchCommentPage(client, postId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.comments),
  });
}

export interface CommentComposer {
  text: string;
  setText(text: string): void;
  isSending: boolean;
  error: unknown;
  submitComment(): void;
}

export function useCommentComposer(postId: string, onSent: () => void): CommentComposer {
  const account = useAccount();
  const { system } = useAdapters();
  // The ID changes with the text, so that resending the same text makes no duplicate.
  const [comment, setComment] = useState<CreateCommentRequest>({ id: '', body: '' });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (request: CreateCommentRequest) => sendComment(account.client, postId, request),
    onSuccess: async (_, { id }) => {
      system.playHaptic('success');
      await refreshComments(account, postId);
      setComment((current) => (current.id === id ? { id: '', body: '' } : current));
      onSent();
    },
  });
  return {
    text: comment.body,
    setText: (body) => setComment({ id: system.createId(), body }),
    isSending: isPending,
    error,
    submitComment: () => mutate(comment),
  };
}
