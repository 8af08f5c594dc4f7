import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { ProfileChanges } from '@/lib/profile';

/** For switches: the change shows at once, and a failure shows as a toast. */
export function useUpdateProfile(): (changes: ProfileChanges) => void {
  const { profile } = useAccount();
  const { adapters, toasts } = useServices();
  return (changes) => {
    adapters.system.playHaptic('selection');
    profile.updateProfile(changes).catch(toasts.showError);
  };
}
