import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/common/Notice';
import { useAccount } from '@/hooks/useAccount';

/** Not a toast, because the refusal can come hours after a change that was made offline. */
export function RefusedNameNotice({ onEdit }: { onEdit?: () => void }): ReactElement | null {
  const wasNameRefused = useStore(useAccount().profile.store, (state) => state.wasNameRefused);
  if (!wasNameRefused) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={WarningIcon}
      title="Your name and community weren’t saved"
      message="Type them again, without unusual symbols."
      action={onEdit && { label: 'Edit', onPress: onEdit }}
    />
  );
}
