import { z } from 'zod';

const MAX_DISPLAY_NAME_LENGTH = 50;
const MAX_COMMUNITY_LENGTH = 80;

/** Counts code points, as the server does. Pasted line breaks and tabs become spaces. */
function createLineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ').trim())
    .refine((text) => Array.from(text).length <= maxLength, `Use ${maxLength} characters or fewer`);
}

export const profileFormSchema = z.object({
  displayName: createLineSchema(MAX_DISPLAY_NAME_LENGTH).min(1, 'Enter the name others will see'),
  community: createLineSchema(MAX_COMMUNITY_LENGTH),
  termsAccepted: z
    .boolean()
    .refine((isAccepted): boolean => isAccepted, 'Accept the terms to continue'),
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;
