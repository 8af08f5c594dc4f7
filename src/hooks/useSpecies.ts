import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Species, SpeciesById } from '@/lib/species';

import { useServices } from './useServices';

/** Empty until the table has been downloaded once. */
export function useSpeciesList(): readonly Species[] {
  return useStore(useServices().speciesCatalog.store, (state) => state.species);
}

/** Builds an index of the table: call it once a screen, not once a row. */
export function useSpeciesById(): SpeciesById {
  const speciesList = useSpeciesList();
  return useMemo(() => new Map(speciesList.map((species) => [species.id, species])), [speciesList]);
}
