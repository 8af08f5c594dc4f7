import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useRsvp } from '@/hooks/events/useEvent';
import { getRsvpState } from '@/lib/event';
import type { EventResponse } from '@/services/api/generated';

const REFUSAL_LABELS = { full: 'Full', started: 'Started', cancelled: 'Cancelled' };

interface RsvpButtonProps {
  event: EventResponse;
  /** For a card, where the button also shows the state. */
  isCompact?: boolean;
}

export function RsvpButton({ event, isCompact = false }: RsvpButtonProps): ReactElement {
  const { mutate, isPending } = useRsvp(event.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const state = getRsvpState(event, new Date());
  const sharedProps = { isCompact, isBusy: isPending, style: isCompact && styles.compact };

  if (state !== 'going') {
    const label = state === 'open' ? 'RSVP' : REFUSAL_LABELS[state];
    return (
      <Button
        {...sharedProps}
        label={label}
        accessibilityLabel={`${label}: ${event.title}`}
        isDisabled={state !== 'open'}
        onPress={() => mutate(true)}
      />
    );
  }
  const label = isCompact ? 'Going' : 'Cancel RSVP';
  return (
    <>
      <Button
        {...sharedProps}
        label={label}
        accessibilityLabel={`${label}: ${event.title}`}
        variant={isCompact ? 'success' : 'secondary'}
        icon={isCompact ? CheckIcon : undefined}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Cancel your RSVP?"
          message={`Your place at “${event.title}” goes back to the community.`}
          confirmLabel="I can’t make it"
          cancelLabel="Keep my place"
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            mutate(false);
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  compact: { minWidth: 88 },
});
