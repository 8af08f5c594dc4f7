import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useProfile } from '@/hooks/useAccount';
import { profileFormSchema, type ProfileFormValues } from '@/lib/profileForm';

export function useProfileForm(): UseFormReturn<ProfileFormValues> {
  const { displayName, community, termsAccepted } = useProfile();
  return useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName, community: community ?? '', termsAccepted },
  });
}
