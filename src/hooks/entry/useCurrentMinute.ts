import { startOfMinute } from 'date-fns';
import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 5000;

function getCurrentMinute(): number {
  return startOfMinute(new Date()).getTime();
}

/** The start of the current minute, in epoch milliseconds. */
export function useCurrentMinute(): number {
  const [minute, setMinute] = useState(getCurrentMinute);
  useEffect(() => {
    const timer = setInterval(() => setMinute(getCurrentMinute()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return minute;
}
