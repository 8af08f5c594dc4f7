import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { ApiError } from './errors';
import { formatCount } from './formatting';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_DELAY_MS = 30_000;
const MAX_EMAIL_LENGTH = 254;
const DEFAULT_LOCK_DURATION_MS = 15 * millisecondsInMinute;
const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.org';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, 'Enter your email')
    .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
    .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, INVALID_EMAIL_MESSAGE),
});

/** `sentAt` is in epoch milliseconds. */
export const codeRequestSchema = z.object({ email: z.string(), sentAt: z.number() });

export type CodeRequest = z.infer<typeof codeRequestSchema>;

export function isCodeCurrent({ sentAt }: CodeRequest, now: number): boolean {
  return now - sentAt < CODE_LIFETIME_MINUTES * millisecondsInMinute;
}

/** Finds the code in typed or pasted text, such as "123 456" or a whole line of the email. */
export function extractCode(text: string): string {
  return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** The `messagesByCode` for `error`, which supplies the waiting time. */
export function getSignInMessages(error: unknown): Record<string, string> {
  const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : null;
  const minuteCount = Math.ceil((retryAfterMs ?? DEFAULT_LOCK_DURATION_MS) / millisecondsInMinute);
  const retryAdvice = `Try again in ${formatCount(minuteCount, 'minute')}.`;
  return {
    email_locked: `Too many wrong codes. ${retryAdvice}`,
    rate_limited: `Too many codes were requested. ${retryAdvice}`,
    validation_error: 'That email can’t be used. Check it and try again.',
  };
}
