import { z } from 'zod';

const editableProfileSchema = z.object({
  displayName: z.string(),
  community: z.string().nullable(),
  alertsOn: z.boolean(),
  scienceSharingEnabled: z.boolean(),
  termsAccepted: z.boolean(),
});

export const profileChangesSchema = editableProfileSchema.partial();

export const profileSchema = editableProfileSchema.extend({
  id: z.string(),
  email: z.string(),
  role: z.enum(['member', 'project_member', 'admin']),
  organisations: z.array(z.object({ id: z.string(), name: z.string() })),
  scienceSharingAnswered: z.boolean(),
});

export type Profile = z.infer<typeof profileSchema>;
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export function applyProfileChanges(profile: Profile, changes: ProfileChanges): Profile {
  const scienceSharingAnswered =
    profile.scienceSharingAnswered || changes.scienceSharingEnabled !== undefined;
  return { ...profile, ...changes, scienceSharingAnswered };
}
