import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../useAccount';
import { useIsOnline } from '../useIsOnline';

export interface Restore {
  /** `offline` and `failed` are pauses: the outbox resumes by itself. */
  status: 'running' | 'offline' | 'failed' | 'finished';
  retry(): void;
}

/** The first download of the diary to this phone. */
export function useRestore(): Restore {
  const { diary, outbox } = useAccount();
  const isRestored = useStore(diary.pullState, (state) => state.isRestored);
  const isOnline = useIsOnline();
  const [isAttemptRunning, setIsAttemptRunning] = useState(true);

  useEffect(() => {
    if (!isRestored && isAttemptRunning) {
      void outbox.syncDueRecords().then(() => setIsAttemptRunning(false));
    }
  }, [isAttemptRunning, isRestored, outbox]);

  const pausedStatus = isOnline ? 'failed' : 'offline';
  const unfinishedStatus = isAttemptRunning ? 'running' : pausedStatus;
  return {
    status: isRestored ? 'finished' : unfinishedStatus,
    retry: () => setIsAttemptRunning(true),
  };
}
