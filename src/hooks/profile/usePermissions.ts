import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { Permissions, PermissionStep } from '@/lib/onboarding';

interface PermissionControls {
  /** `null` until the system has been read. */
  permissions: Permissions | null;
  /** Shows the system's prompt. `permissions` has the answer when this resolves. */
  requestPermission(step: PermissionStep): Promise<void>;
}

/** Like every query, it is read again on return to the app, which covers changes in Settings. */
export function usePermissions(): PermissionControls {
  const { adapters, position } = useServices();
  const latestLocation = useStore(position.store, (state) => state.permission);
  const { data, refetch } = useQuery({
    queryKey: ['permissions'],
    // A permission that cannot be read is asked for, rather than blocking onboarding.
    queryFn: async (): Promise<Permissions> => ({
      location: await adapters.location.getPermission().catch(() => 'undetermined' as const),
      notifications: await adapters.notifier.getPermission().catch(() => 'undetermined' as const),
    }),
  });
  const requestsByStep = {
    location: () => position.requestForegroundPermission(),
    backgroundLocation: () => position.requestBackgroundPermission(),
    notifications: () => adapters.notifier.requestPermission(),
  };

  return {
    permissions: data ? { ...data, location: latestLocation ?? data.location } : null,
    requestPermission: async (step) => {
      await requestsByStep[step]();
      await refetch();
    },
  };
}
