import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import { useEntries } from '@/hooks/useEntries';
import { useSpeciesById } from '@/hooks/useSpecies';
import { describeKindAndTime } from '@/lib/entryLabels';
import { formatCount, formatNumber } from '@/lib/formatting';
import { getSpeciesLabel } from '@/lib/species';

/** A sheet mounts all its rows, and a favourite mark can hold thousands of entries. */
const PAGE_SIZE = 30;

interface EntriesAtSpotSheetProps {
  entryIds: ReadonlySet<string>;
  onSelect: (entryId: string) => void;
  onDismiss: () => void;
}

export function EntriesAtSpotSheet({
  entryIds,
  onSelect,
  onDismiss,
}: EntriesAtSpotSheetProps): ReactElement {
  const entries = useEntries().filter(({ id }) => entryIds.has(id));
  const speciesById = useSpeciesById();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <BottomSheet
      title={`${formatCount(entries.length, 'entry', 'entries')} here`}
      onDismiss={onDismiss}
    >
      <View>
        {entries.slice(0, rowCount).map((entry) => {
          const { name, group } = getSpeciesLabel(entry, speciesById);
          return (
            <ListRow
              key={entry.id}
              leading={<SpeciesIllustration group={group} size={48} />}
              title={name}
              subtitle={describeKindAndTime(entry)}
              value={`×${formatNumber(entry.count)}`}
              onPress={() => onSelect(entry.id)}
            />
          );
        })}
      </View>
      {entries.length > rowCount && (
        <Button
          label="Show older entries"
          variant="secondary"
          isCompact
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </BottomSheet>
  );
}
