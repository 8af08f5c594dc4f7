import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { useAccount } from '@/hooks/useAccount';
import { useEntries } from '@/hooks/useEntries';
import { useServices } from '@/hooks/useServices';
import { describeDeliveryProblem } from '@/lib/entryLabels';

/** Says why an entry was rejected or has failed, and offers the manual retry. */
export function DeliveryNotice({ entryId }: { entryId: string }): ReactElement | null {
  const { outbox } = useAccount();
  const { toasts } = useServices();
  const entry = useEntries().find(({ id }) => id === entryId);
  const problem = describeDeliveryProblem(entry?.delivery ?? null);
  if (problem === null) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon={WarningCircleIcon}
      title="This entry hasn’t synced"
      message={problem}
      action={{
        label: 'Retry',
        onPress: () => outbox.retryRecord(entryId).catch(toasts.showError),
      }}
    />
  );
}
