import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/common/OptionSheet';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import type { DiaryIndex } from '@/lib/diaryIndex';
import { formatCount } from '@/lib/formatting';
import { getSpeciesLabel, type SpeciesById } from '@/lib/species';

const ALL_SPECIES = 'all';

interface SpeciesFilterSheetProps {
  index: DiaryIndex;
  speciesById: SpeciesById;
  speciesKey: string | null;
  onSelect: (speciesKey: string | null) => void;
  onDismiss: () => void;
}

export function SpeciesFilterSheet({
  index,
  speciesById,
  speciesKey,
  onSelect,
  onDismiss,
}: SpeciesFilterSheetProps): ReactElement {
  const options = [...index.totalsBySpeciesKey.values()]
    .map(({ speciesKey: value, entries }) => {
      const { name, group } = getSpeciesLabel(entries[0].entry, speciesById);
      return {
        value,
        label: name,
        subtitle: formatCount(entries.length, 'entry', 'entries'),
        leading: <SpeciesIllustration group={group} size={40} />,
      };
    })
    .sort((left, right) => left.label.localeCompare(right.label));
  return (
    <OptionSheet
      title="Species"
      options={[{ value: ALL_SPECIES, label: 'All species' }, ...options]}
      selectedValue={speciesKey ?? ALL_SPECIES}
      onSelect={(value) => onSelect(value === ALL_SPECIES ? null : value)}
      onDismiss={onDismiss}
    />
  );
}
