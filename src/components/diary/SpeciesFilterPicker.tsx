import { FlashList } from '@shopify/flash-list';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FullScreenModal } from '@/components/common/FullScreenModal';
import { IconBadge } from '@/components/common/IconBadge';
import { ListRow } from '@/components/common/ListRow';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import type { DiaryIndex } from '@/lib/diaryIndex';
import { formatCount } from '@/lib/formatting';
import { getSpeciesLabel, type Species, type SpeciesById } from '@/lib/species';
import { colors, sizes, spacing } from '@/theme';

const THUMBNAIL_SIZE = 44;

interface SpeciesOption {
  speciesKey: string | null;
  name: string;
  group: Species['group'] | null;
  entryCount: number;
}

interface SpeciesFilterPickerProps {
  index: DiaryIndex;
  speciesById: SpeciesById;
  speciesKey: string | null;
  onSelect: (speciesKey: string | null) => void;
  onDismiss: () => void;
}

/** The most often logged first. */
function listOptions(index: DiaryIndex, speciesById: SpeciesById): SpeciesOption[] {
  const options = Array.from(index.totalsBySpeciesKey.values(), ({ speciesKey, entries }) => ({
    ...getSpeciesLabel(entries[0].entry, speciesById),
    speciesKey,
    entryCount: entries.length,
  }));
  return [
    { speciesKey: null, name: 'All species', group: null, entryCount: index.entries.length },
    ...options.sort((left, right) => right.entryCount - left.entryCount),
  ];
}

/** A screen rather than a sheet, because a diary can hold hundreds of species. */
export function SpeciesFilterPicker({
  index,
  speciesById,
  speciesKey: selectedKey,
  onSelect,
  onDismiss,
}: SpeciesFilterPickerProps): ReactElement {
  const insets = useSafeAreaInsets();

  function renderOption({ speciesKey, name, group, entryCount }: SpeciesOption): ReactElement {
    const isSelected = speciesKey === selectedKey;
    const subtitle = formatCount(entryCount, 'entry', 'entries');
    return (
      <ListRow
        title={name}
        subtitle={subtitle}
        accessibilityLabel={`${name}, ${subtitle}${isSelected ? ', selected' : ''}`}
        leading={
          group ? (
            <SpeciesIllustration group={group} size={THUMBNAIL_SIZE} />
          ) : (
            <IconBadge icon={SquaresFourIcon} size={THUMBNAIL_SIZE} />
          )
        }
        trailing={isSelected && <CheckIcon size={20} color={colors.primary} weight="bold" />}
        onPress={() => {
          onDismiss();
          onSelect(speciesKey);
        }}
      />
    );
  }

  return (
    <FullScreenModal title="Filter by species" isScrollable={false} onDismiss={onDismiss}>
      <FlashList
        data={listOptions(index, speciesById)}
        keyExtractor={({ speciesKey }) => speciesKey ?? 'all'}
        renderItem={({ item }) => renderOption(item)}
        contentContainerStyle={{
          paddingHorizontal: sizes.screenMargin,
          paddingBottom: insets.bottom + spacing.md,
        }}
      />
    </FullScreenModal>
  );
}
