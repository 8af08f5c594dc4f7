import { addDays, startOfToday } from 'date-fns';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../useServices';

/** The start of the phone's day. It changes at midnight, also when the app slept through it. */
export function useToday(): Date {
  const [today, setToday] = useState(startOfToday);
  const isForeground = useStore(useServices().connectivity.store, (state) => state.isForeground);
  useEffect(() => {
    const delayMs = addDays(today, 1).getTime() - Date.now();
    const timer = setTimeout(() => setToday(startOfToday()), Math.max(delayMs, 0));
    return () => clearTimeout(timer);
  }, [today, isForeground]);
  return today;
}
