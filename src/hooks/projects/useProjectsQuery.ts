import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ApiError } from '@/lib/errors';
import type { Project } from '@/lib/project';

const OFFLINE_ERROR = new ApiError('unreachable', 'unreachable', 'The phone has no connection');
const EXPIRED_ERROR = new ApiError('unauthorized', 'invalid_token', 'The session has expired');

interface ProjectsQuery {
  /** `undefined` until the projects have been fetched once. */
  data: readonly Project[] | undefined;
  error: Error | null;
  isFetching: boolean;
  /** Also sends the records that wait. Never rejects. */
  refetch(): Promise<{ error: Error | null }>;
}

/** The stored projects, refreshed on mount, in the shape that `PagedList` and `QueryContent` take. */
export function useProjectsQuery(): ProjectsQuery {
  const { credentials, outbox, projects } = useAccount();
  const data = useStore(projects.store, (state) => state.projects ?? undefined);
  const refreshError = useStore(projects.refreshStatus, (state) => state.error);
  const isExpired = useStore(credentials.store, (state) => state.isExpired);
  const isOnline = useIsOnline();
  // In these two states a refresh is skipped, so it reports no error of its own.
  const pauseError = isExpired ? EXPIRED_ERROR : isOnline ? null : OFFLINE_ERROR;

  useEffect(() => {
    void projects.refreshTask.requestRun();
  }, [projects]);

  return {
    data,
    error: refreshError ?? pauseError,
    isFetching: false,
    refetch: async () => {
      void outbox.syncAllRecords();
      await projects.refreshTask.requestRun();
      return { error: projects.refreshStatus.getState().error };
    },
  };
}
