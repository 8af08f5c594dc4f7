import { useEffect, useState } from 'react';

const INTERVAL_MS = 15_000;

/** Epoch milliseconds, for what changes with the clock alone. At most `INTERVAL_MS` behind. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
