import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { OptionSheet } from '@/components/common/OptionSheet';
import { EMPTY_FILTER, formatDayRange, isFilterEmpty, type DiaryFilter } from '@/lib/diaryFilter';
import type { DiaryIndex } from '@/lib/diaryIndex';
import { getSpeciesLabel, type SpeciesById } from '@/lib/species';

import { DateFilterSheet } from './DateFilterSheet';
import { SpeciesFilterPicker } from './SpeciesFilterPicker';

const KIND_LABELS = { sighting: 'Sightings', catch: 'Catches' };
const KIND_OPTIONS = [
  { value: 'all', label: 'All types' },
  { value: 'sighting', label: KIND_LABELS.sighting },
  { value: 'catch', label: KIND_LABELS.catch },
] as const;

interface FilterChipsProps {
  index: DiaryIndex;
  filter: DiaryFilter;
  speciesById: SpeciesById;
  today: Date;
  onChange: (filter: DiaryFilter) => void;
}

export function FilterChips({
  index,
  filter,
  speciesById,
  today,
  onChange,
}: FilterChipsProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<keyof DiaryFilter | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { kind, speciesKey, dayRange } = filter;
  const total = speciesKey === null ? undefined : index.totalsBySpeciesKey.get(speciesKey);
  const chips = [
    { field: 'kind', label: kind ? KIND_LABELS[kind] : 'Type' },
    {
      field: 'speciesKey',
      label: total ? getSpeciesLabel(total.entries[0].entry, speciesById).name : 'Species',
    },
    { field: 'dayRange', label: dayRange ? formatDayRange(dayRange, today) : 'Dates' },
  ] as const;

  return (
    <>
      <ChipRow>
        <Chip
          label="All"
          isSelected={isFilterEmpty(filter)}
          onPress={() => onChange(EMPTY_FILTER)}
        />
        {chips.map(({ field, label }) => (
          <Chip
            key={field}
            label={label}
            isSelected={filter[field] !== null}
            trailingIcon={CaretDownIcon}
            onPress={() => setOpenSheet(field)}
          />
        ))}
      </ChipRow>
      {openSheet === 'kind' && (
        <OptionSheet
          title="Type"
          options={KIND_OPTIONS}
          selectedValue={kind ?? 'all'}
          onSelect={(value) => onChange({ ...filter, kind: value === 'all' ? null : value })}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'speciesKey' && (
        <SpeciesFilterPicker
          index={index}
          speciesById={speciesById}
          speciesKey={speciesKey}
          onSelect={(value) => onChange({ ...filter, speciesKey: value })}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'dayRange' && (
        <DateFilterSheet
          dayRange={dayRange}
          today={today}
          onSelect={(value) => onChange({ ...filter, dayRange: value })}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
