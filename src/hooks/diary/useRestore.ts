import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../useAccount';
import { useEntries } from '../useEntries';
import { useIsOnline } from '../useIsOnline';

export interface Restore {
  /** `offline` and `failed` are pauses: the outbox resumes by itself. */
  status: 'running' | 'offline' | 'failed' | 'finished';
  /** From 0 to 1; `null` until the first page says how much follows. */
  progress: number | null;
  retry(): void;
}

/** The first download of the diary to this phone. */
export function useRestore(): Restore {
  const { diary, outbox } = useAccount();
  const { isRestored, remainingCount } = useStore(diary.pullState);
  const entryCount = useEntries().length;
  const isOnline = useIsOnline();
  const [isAttemptRunning, setIsAttemptRunning] = useState(true);
  const [wasOnline, setWasOnline] = useState(isOnline);
  // The outbox resumes on a reconnect, which must not read as "failed".
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    setIsAttemptRunning(isAttemptRunning || isOnline);
  }

  useEffect(() => {
    if (!isRestored && isAttemptRunning) {
      void outbox.syncDueRecords().then(() => setIsAttemptRunning(false));
    }
  }, [isAttemptRunning, isRestored, outbox]);

  const pausedStatus = isOnline ? 'failed' : 'offline';
  const unfinishedStatus = isAttemptRunning ? 'running' : pausedStatus;
  return {
    status: isRestored ? 'finished' : unfinishedStatus,
    progress: remainingCount > 0 ? entryCount / (entryCount + remainingCount) : null,
    retry: () => setIsAttemptRunning(true),
  };
}
