import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { CommentNewEvent, PostLikeEvent, PostNewEvent } from '@/services/api/generated';
import type { RealtimeSocket } from '@/services/device/network';
import type { Account } from '@/stores/account/openAccount';

import { useAccount } from '../useAccount';
import { useServices } from '../useServices';
import {
  COMMENTS_KEY,
  findCachedPost,
  POSTS_KEY,
  refreshComments,
  refreshFeedInPlace,
  updatePost,
} from './postCache';
import { isUserBlocked, useBlockedUsers } from './useBlockedUsers';
import { hasPendingLike } from './useLike';

function addListeners(socket: RealtimeSocket, account: Account): void {
  const { queryClient } = account;

  // The server does not replay the events that were sent while the socket was closed.
  socket.on('connect', () => {
    void refreshFeedInPlace(account);
    void queryClient.invalidateQueries({ queryKey: POSTS_KEY });
    void queryClient.invalidateQueries({ queryKey: COMMENTS_KEY });
  });
  socket.on<PostNewEvent>('post:new', ({ authorId }) => {
    if (!isUserBlocked(queryClient, authorId)) {
      void refreshFeedInPlace(account);
    }
  });
  socket.on<PostLikeEvent>('post:like', ({ postId, likeCount }) => {
    // `likeCount` may already include the pending like, which would then count twice.
    if (!hasPendingLike(queryClient, postId)) {
      updatePost(queryClient, postId, { likeCount });
    }
  });
  socket.on<CommentNewEvent>('comment:new', ({ postId, authorId }) => {
    if (findCachedPost(queryClient, postId) && !isUserBlocked(queryClient, authorId)) {
      void refreshComments(account, postId);
    }
  });
}

/** Holds a socket open while the screen is focused, in the foreground, online and signed in. */
export function useLiveUpdates(): void {
  const account = useAccount();
  const { adapters, connectivity } = useServices();
  const isActive = useStore(connectivity.store, (state) => state.isConnected && state.isForeground);
  const token = useStore(account.credentials.store, (state) =>
    state.isExpired ? null : state.token,
  );
  // Fills the cache that `isUserBlocked` reads.
  useBlockedUsers();

  useFocusEffect(
    useCallback(() => {
      if (!isActive || token === null) {
        return;
      }
      const socket = adapters.connectSocket({ url: adapters.apiUrl, token });
      addListeners(socket, account);
      return () => socket.disconnect();
    }, [account, adapters, isActive, token]),
  );
}
