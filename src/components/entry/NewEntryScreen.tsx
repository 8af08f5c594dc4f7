import { useState, type ReactElement } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useSpeciesList } from '@/hooks/useSpecies';
import { findSpeciesByKey } from '@/lib/speciesSearch';

import { EntryForm } from './EntryForm';

export function NewEntryScreen({ speciesKey }: { speciesKey?: string }): ReactElement {
  const { diary } = useAccount();
  const speciesList = useSpeciesList();
  const [initialSpecies] = useState(() =>
    speciesKey === undefined
      ? null
      : findSpeciesByKey(speciesKey, diary.listEntries(), speciesList),
  );
  return <EntryForm initialSpecies={initialSpecies} />;
}
