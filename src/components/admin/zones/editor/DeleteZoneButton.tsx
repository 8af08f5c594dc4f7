import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { IconButton } from '@/components/common/IconButton';
import { useDeleteZone } from '@/hooks/adminZones/useAdminZones';
import type { Zone } from '@/lib/zone';
import { tones } from '@/theme';

interface DeleteZoneButtonProps {
  zone: Zone;
  onDeleted: () => void;
}

export function DeleteZoneButton({ zone, onDeleted }: DeleteZoneButtonProps): ReactElement {
  const deletion = useDeleteZone(zone.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <IconButton
        icon={TrashIcon}
        label="Delete zone"
        color={tones.danger.foreground}
        onPress={openDialog}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this zone?"
          message={`${zone.name} and its rules will leave everyone’s map, and its alerts will stop. This can’t be undone.`}
          confirmLabel="Delete"
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
          onCancel={() => setIsConfirming(false)}
        >
          <ErrorNotice error={deletion.error} />
        </ConfirmDialog>
      )}
    </>
  );
}
