import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Notice } from '@/components/common/Notice';
import { useAction } from '@/hooks/useAction';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useUnsentWork } from '@/hooks/account/useUnsentWork';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { formatCount } from '@/lib/formatting';

export function SignOutDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const account = useAccount();
  const { itemCount } = useUnsentWork();
  const hasRefCodes = useStore(account.reports.refCodes, (refCodes) => refCodes.length > 0);
  const isConnected = useIsConnected();
  const isOnline = useIsOnline();
  const [hasTriedSync, setHasTriedSync] = useState(false);
  const signOut = useAction(useServices().session.signOut);
  const sync = useAction(async () => {
    await account.syncEverything();
    setHasTriedSync(true);
  });
  const hasUnsentWork = itemCount > 0;

  return (
    <ConfirmDialog
      title={hasUnsentWork ? `${formatCount(itemCount, 'item')} not synced` : 'Sign out?'}
      message={
        hasUnsentWork
          ? 'If you sign out now, unsynced work stays on this phone only, until you sign in here again.'
          : 'Everything is synced. Your diary leaves this phone and comes back when you sign in.'
      }
      confirmLabel={hasUnsentWork ? 'Sign out anyway' : 'Sign out'}
      isDestructive={hasUnsentWork}
      isBusy={signOut.isRunning}
      onConfirm={signOut.run}
      onCancel={onCancel}
    >
      {!isOnline && (
        <Notice
          tone="warning"
          icon={WarningIcon}
          message="You’re offline. You can’t sync, or sign in again, until you have signal."
        />
      )}
      {isOnline && hasUnsentWork && hasTriedSync && (
        <Notice
          tone="warning"
          icon={WarningIcon}
          message="Not everything went through. See why under “Waiting to sync”."
        />
      )}
      {hasRefCodes && (
        <Notice
          tone="neutral"
          icon={FlagIcon}
          message="Your report codes are only on this phone and won’t come back. Note them down first."
        />
      )}
      <ErrorNotice error={signOut.error} />
      {hasUnsentWork && (
        <Button
          label="Sync first"
          icon={ArrowsClockwiseIcon}
          isDisabled={!isConnected}
          isBusy={sync.isRunning}
          onPress={sync.run}
        />
      )}
    </ConfirmDialog>
  );
}
