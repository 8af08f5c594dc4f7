import { getRetryDelayMs } from '@/lib/delivery';
import { isUnreachable } from '@/lib/errors';

export interface RetryingTask {
  /** Resolves, and never rejects, after a run that started later than this call. */
  requestRun(): Promise<void>;
  stop(): void;
}

interface RetryingTaskOptions {
  run: () => Promise<void>;
  /** While this is `false`, requested runs are skipped and no retry is scheduled. */
  canRun: () => boolean;
  /** The epoch milliseconds of the next run that the work itself asks for. */
  getNextRunTime?: (runStartTime: number) => number;
}

/** Network work that runs once at a time and retries by itself with the outbox's backoff. */
export function createRetryingTask({
  run,
  canRun,
  getNextRunTime = () => Infinity,
}: RetryingTaskOptions): RetryingTask {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runAndSchedule(): Promise<void> {
    isRunQueued = false;
    clearTimeout(timer);
    if (isStopped || !canRun()) {
      return;
    }
    const runStartTime = Date.now();
    let retryDelayMs = Infinity;
    try {
      await run();
      failureCount = 0;
    } catch (error) {
      // Having no signal is not a failure, so its delay stays at the shortest.
      failureCount = isUnreachable(error) ? 1 : failureCount + 1;
      retryDelayMs = getRetryDelayMs(failureCount);
    }
    const delayMs = Math.min(retryDelayMs, getNextRunTime(runStartTime) - Date.now());
    if (!isStopped && delayMs < Infinity) {
      timer = setTimeout(requestRun, Math.max(delayMs, 0));
    }
  }

  function requestRun(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(runAndSchedule);
    }
    return lastRun;
  }

  return {
    requestRun,
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
