import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { getSpeciesLabel } from '@/lib/species';
import type { MapMarker } from '@/services/device/mapView';

import { useEntries } from '../useEntries';
import { useSpeciesById } from '../useSpecies';

/** Returns the same array while only sync states change, since a new one is clustered again. */
export function useEntryMarkers(): readonly MapMarker[] {
  const entries = useEntries();
  const speciesById = useSpeciesById();
  const latestMarkers = useMemo(
    () =>
      entries.map((entry) => {
        const { name, group } = getSpeciesLabel(entry, speciesById);
        return { id: entry.id, lat: entry.lat, lng: entry.lng, label: name, group };
      }),
    [entries, speciesById],
  );
  const [previousMarkers, setPreviousMarkers] = useState(latestMarkers);
  const markers = useMemo(
    () => replaceEqualDeep(previousMarkers, latestMarkers),
    [previousMarkers, latestMarkers],
  );
  if (markers !== previousMarkers) {
    setPreviousMarkers(markers);
  }
  return markers;
}
