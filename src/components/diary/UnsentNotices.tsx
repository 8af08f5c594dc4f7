import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useMemo, useState, type ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { useAccount } from '@/hooks/useAccount';
import { useEntries } from '@/hooks/useEntries';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatCount } from '@/lib/formatting';

function FailedNotice({ entryCount }: { entryCount: number }): ReactElement {
  const { outbox } = useAccount();
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState<'none' | 'running' | 'failed'>('none');

  async function retrySync(): Promise<void> {
    setAttempt('running');
    await outbox.syncAllRecords();
    setAttempt('failed');
  }

  const messages = {
    none: 'Everything is safe on this phone.',
    running: 'Trying again…',
    failed: isOnline
      ? 'That didn’t work either. Try again later.'
      : 'No signal. Shoalbook tries again when you’re back online.',
  };
  return (
    <Notice
      tone="danger"
      icon={WarningCircleIcon}
      title={`${formatCount(entryCount, 'entry', 'entries')} didn’t sync`}
      message={messages[attempt]}
      action={attempt === 'running' ? undefined : { label: 'Retry', onPress: retrySync }}
    />
  );
}

/** Entries that the outbox will not send again without the user. */
export function UnsentNotices(): ReactElement {
  const entries = useEntries();
  const unsentEntries = useMemo(() => entries.filter((entry) => entry.delivery), [entries]);
  const failedEntries = unsentEntries.filter((entry) => entry.delivery?.state === 'failed');
  const rejectedEntries = unsentEntries.filter((entry) => entry.delivery?.state === 'rejected');
  const [firstRejectedEntry] = rejectedEntries;
  return (
    <>
      {failedEntries.length > 0 && <FailedNotice entryCount={failedEntries.length} />}
      {firstRejectedEntry && (
        <Notice
          tone="warning"
          icon={PencilSimpleIcon}
          title={`${formatCount(rejectedEntries.length, 'entry needs', 'entries need')} a change to sync`}
          action={{
            label: 'Open',
            onPress: () => router.navigate(`/entries/${firstRejectedEntry.id}`),
          }}
        />
      )}
    </>
  );
}
