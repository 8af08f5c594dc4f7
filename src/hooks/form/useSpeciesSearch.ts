import { useMemo } from 'react';

import {
  getSpeciesKey,
  getSpeciesLabel,
  normalizeSearchText,
  type SpeciesLabel,
  type SpeciesReference,
} from '@/lib/species';
import {
  findMatchedOtherName,
  getSpeciesIndex,
  listDistinctSpecies,
  searchSpecies,
} from '@/lib/speciesSearch';

import { useEntries } from '../useEntries';
import { useSpeciesById, useSpeciesList } from '../useSpecies';

interface SpeciesResult {
  key: string;
  reference: SpeciesReference;
  label: SpeciesLabel;
  otherName?: string;
}

/** An empty `query` gives the user's own species, most recently logged first. */
export function useSpeciesSearch(
  query: string,
  includesFreeText: boolean,
): { results: SpeciesResult[]; isTableMissing: boolean } {
  const speciesList = useSpeciesList();
  const speciesById = useSpeciesById();
  const entries = useEntries();
  const index = getSpeciesIndex(speciesList);
  const ownSpecies = useMemo(
    () =>
      listDistinctSpecies(entries).filter(
        ({ speciesId }) => includesFreeText || speciesId !== null,
      ),
    [entries, includesFreeText],
  );

  const results = useMemo(() => {
    const createResult = (reference: SpeciesReference): SpeciesResult => ({
      key: getSpeciesKey(reference),
      reference,
      label: getSpeciesLabel(reference, speciesById),
    });
    if (query.trim() === '') {
      return ownSpecies.map(createResult);
    }
    const text = normalizeSearchText(query);
    const ownTextMatches = ownSpecies.filter(
      ({ speciesId, speciesText }) =>
        speciesId === null && normalizeSearchText(speciesText ?? '').includes(text),
    );
    const ownIds = new Set(ownSpecies.flatMap(({ speciesId }) => speciesId ?? []));
    return [
      ...ownTextMatches.map(createResult),
      ...searchSpecies(index, query, ownIds).map((species) => ({
        ...createResult({ speciesId: species.id, speciesText: null }),
        otherName: findMatchedOtherName(species, query),
      })),
    ];
  }, [index, ownSpecies, query, speciesById]);

  return { results, isTableMissing: speciesList.length === 0 };
}
