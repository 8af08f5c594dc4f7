import { useInfiniteQuery, useMutation, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchCommentPage, sendComment, sendCommentDeletion } from '@/services/api/community';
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

interface CommentComposer {
  text: string;
  setText(text: string): void;
  isSending: boolean;
  error: unknown;
  submitComment(): void;
}

export function useCommentComposer(postId: string, onSent: () => void): CommentComposer {
  const account = useAccount();
  const { system } = useAdapters();
  // The ID lasts until the input is emptied, so that a resend makes no duplicate.
  const [comment, setComment] = useState(() => ({ id: system.createId(), body: '' }));

  async function publishComment({ id, body }: CreateCommentRequest): Promise<void> {
    const request = { id, body: body.trim() };
    const storedComment = await sendComment(account.client, postId, request);
    if (storedComment.body !== request.body) {
      // An earlier attempt was stored although its reply was lost, and the text has changed since.
      await sendCommentDeletion(account.client, id);
      await sendComment(account.client, postId, request);
    }
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: publishComment,
    onSuccess: async (_, sentComment) => {
      system.playHaptic('success');
      await refreshComments(account, postId);
      // Text that was typed during the request stays, as a new comment.
      const id = system.createId();
      setComment(({ body }) => ({ id, body: body === sentComment.body ? '' : body }));
      onSent();
    },
  });
  return {
    text: comment.body,
    setText: (body) => setComment({ id: body === '' ? system.createId() : comment.id, body }),
    isSending: isPending,
    error,
    submitComment: () => mutate(comment),
  };
}
