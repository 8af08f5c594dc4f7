import { z } from 'zod';

const REF_CODE_PATTERN = /^[A-Z0-9]{8}$/;
/** Whitespace and hyphens, including the dashes that phone keyboards substitute. */
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015]/g;

/** Parses a typed code to its stored form, ignoring case, spaces and hyphens. */
export const refCodeSchema = z
  .string()
  .transform((text) => text.replace(SEPARATOR_PATTERN, '').toUpperCase())
  .pipe(z.string().regex(REF_CODE_PATTERN, 'A code has 8 letters and numbers'));

export const reportLookupSchema = z.object({ refCode: refCodeSchema });

/** "K7QM-3XWD". */
export function formatRefCode(refCode: string): string {
  return `${refCode.slice(0, 4)}-${refCode.slice(4)}`;
}
