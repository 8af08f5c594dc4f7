import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { useEntries } from '@/hooks/useEntries';

import { EntryForm } from './EntryForm';

export function EditEntryScreen({ entryId }: { entryId: string }): ReactElement {
  const entry = useEntries().find(({ id }) => id === entryId);
  // Kept as it was opened, so that a sync neither changes nor closes the form.
  const [openedEntry, setOpenedEntry] = useState(entry);
  if (entry && !openedEntry) {
    setOpenedEntry(entry);
  }

  if (openedEntry) {
    return <EntryForm savedEntry={openedEntry} />;
  }
  return (
    <Screen title="Entry">
      <EmptyState
        illustration="jellyfish"
        title="This entry isn’t here"
        message="It was deleted, or it hasn’t reached this phone yet."
        action={{ label: 'Open the diary', onPress: () => router.dismissTo('/diary') }}
      />
    </Screen>
  );
}
