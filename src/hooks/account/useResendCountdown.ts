import { useEffect, useState } from 'react';

import { RESEND_DELAY_MS } from '@/lib/signIn';

/** The whole seconds until another code may be requested. Follows the clock, not the ticks. */
export function useResendCountdown(sentAt: number): number {
  const [now, setNow] = useState(Date.now);
  const remainingMs = Math.min(sentAt + RESEND_DELAY_MS - now, RESEND_DELAY_MS);
  const isCounting = remainingMs > 0;

  useEffect(() => {
    if (isCounting) {
      const timer = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isCounting]);

  return Math.max(Math.ceil(remainingMs / 1000), 0);
}
