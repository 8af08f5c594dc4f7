import { z } from 'zod';

import { photoSchema } from './photo';

/** Of a post and of a comment. */
export const MAX_BODY_LENGTH = 1000;

/** Counts code points, as the server does: an emoji is one, not two. */
export function getBodyLength(body: string): number {
  return Array.from(body.trim()).length;
}

/** `id` is kept across attempts, so that a resend makes no duplicate. */
export const postDraftSchema = z.object({
  id: z.string(),
  body: z.string(),
  photos: z.array(photoSchema),
});

export const postFormSchema = postDraftSchema.extend({
  body: z
    .string()
    .trim()
    .min(1, 'Write something first')
    .refine((body) => getBodyLength(body) <= MAX_BODY_LENGTH, 'Shorten it to 1,000 characters'),
});

export type PostDraft = z.infer<typeof postDraftSchema>;
