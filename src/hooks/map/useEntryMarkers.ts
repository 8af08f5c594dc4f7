import { useMemo } from 'react';

import { getSpeciesLabel } from '@/lib/species';
import type { MapMarker } from '@/services/device/mapView';

import { useEntries } from '../useEntries';
import { useSpeciesById } from '../useSpecies';

export function useEntryMarkers(): readonly MapMarker[] {
  const entries = useEntries();
  const speciesById = useSpeciesById();
  return useMemo(
    () =>
      entries.map((entry) => {
        const { name, group } = getSpeciesLabel(entry, speciesById);
        return { id: entry.id, lat: entry.lat, lng: entry.lng, label: name, group };
      }),
    [entries, speciesById],
  );
}
