import { useEffect, useState, type ReactElement } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useSpeciesList } from '@/hooks/useSpecies';
import { findSpeciesByKey } from '@/lib/speciesSearch';

import { EntryForm } from './EntryForm';

export function NewEntryScreen({ speciesKey }: { speciesKey?: string }): ReactElement {
  const { diary } = useAccount();
  const { toasts } = useServices();
  const speciesList = useSpeciesList();
  const [initialSpecies] = useState(() =>
    speciesKey === undefined
      ? null
      : findSpeciesByKey(speciesKey, diary.listEntries(), speciesList),
  );
  // The previous entry's "Catch saved" would read as if this entry were saved. Undo stays.
  useEffect(() => {
    if (!toasts.store.getState().toast?.action) {
      toasts.hideToast();
    }
  }, [toasts]);
  return <EntryForm initialSpecies={initialSpecies} />;
}
