import { useRef, useState } from 'react';

export interface Action<Parameters extends unknown[]> {
  /** Does nothing while an earlier call is running, and never rejects. */
  run(...parameters: Parameters): Promise<void>;
  isRunning: boolean;
  /** The failure of the latest call, or `null`. */
  error: unknown;
  clearError(): void;
}

/** Unlike a mutation it needs no query client, which is replaced at sign-in and sign-out. */
export function useAction<Parameters extends unknown[]>(
  operation: (...parameters: Parameters) => Promise<unknown>,
): Action<Parameters> {
  const isStarted = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function run(...parameters: Parameters): Promise<void> {
    if (isStarted.current) {
      return;
    }
    isStarted.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await operation(...parameters);
    } catch (operationError) {
      setError(operationError);
    }
    isStarted.current = false;
    setIsRunning(false);
  }

  return { run, isRunning, error, clearError: () => setError(null) };
}
