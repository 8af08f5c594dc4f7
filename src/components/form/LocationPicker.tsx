import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FullScreenModal } from '@/components/common/FullScreenModal';
import type { Bounds } from '@/lib/coordinates';
import type { FormLocation } from '@/lib/formLocation';

import { PinEditor } from './PinEditor';

interface LocationPickerProps {
  title: string;
  initialLocation: FormLocation | null;
  /** The view while `initialLocation` is `null`. The default is the home map's. */
  defaultBounds?: Bounds;
  /** Called after `onDismiss`, with a pinned location. */
  onConfirm: (location: FormLocation) => void;
  onDismiss: () => void;
}

/** A full-screen map with a pin and typed coordinates. Open while it is mounted. */
export function LocationPicker({
  title,
  initialLocation,
  defaultBounds,
  onConfirm,
  onDismiss,
}: LocationPickerProps): ReactElement {
  const [isEdited, setIsEdited] = useState(false);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <>
      <FullScreenModal
        title={title}
        isScrollable={false}
        onDismiss={isEdited ? () => setIsAskingToDiscard(true) : onDismiss}
      >
        <PinEditor
          initialLocation={initialLocation}
          defaultBounds={defaultBounds}
          onEdit={() => setIsEdited(true)}
          onConfirm={(location) => {
            onDismiss();
            onConfirm(location);
          }}
        />
      </FullScreenModal>
      {isAskingToDiscard && (
        <ConfirmDialog
          title="Discard this position?"
          message="To keep it, go back to the map and tap “Use this position”."
          confirmLabel="Discard"
          cancelLabel="Back to the map"
          isDestructive
          onConfirm={onDismiss}
          onCancel={() => setIsAskingToDiscard(false)}
        />
      )}
    </>
  );
}
