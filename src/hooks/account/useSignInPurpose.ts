import { useSyncExternalStore } from 'react';

import { useOptionalAccount } from '@/hooks/useAccount';

interface SignInPurpose {
  isSignInNeeded: boolean;
  /** The email of the open account, whose session is to be renewed. */
  accountEmail: string | null;
}

const subscribeToNothing = (): (() => void) => () => undefined;

export function useSignInPurpose(): SignInPurpose {
  const account = useOptionalAccount();
  const isSignInNeeded = useSyncExternalStore(
    account?.credentials.store.subscribe ?? subscribeToNothing,
    () => account?.credentials.store.getState().isExpired ?? true,
  );
  return { isSignInNeeded, accountEmail: account?.profile.store.getState().profile.email ?? null };
}
